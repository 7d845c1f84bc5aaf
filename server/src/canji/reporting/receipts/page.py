"""The public page that a receipt's QR code opens."""

from pathlib import Path

from fastapi import APIRouter, Request, Response

from canji.dependencies import AppDependencies
from canji.reporting.documents.descriptions import format_long_timestamp
from canji.reporting.documents.links import DocumentToken
from canji.reporting.receipts.service import load_shared_receipt
from canji.web.client_address import CLIENT_ADDRESS_LIMIT
from canji.web.public_pages import PageRenderer, PublicPageRoute

router = APIRouter(route_class=PublicPageRoute, dependencies=[CLIENT_ADDRESS_LIMIT])
render_page = PageRenderer(Path(__file__).parent / "templates").render_page


@router.get("/r/{token}")
def render_receipt_page(
    token: DocumentToken, request: Request, dependencies: AppDependencies
) -> Response:
    with dependencies.begin_read() as uow:
        receipt = load_shared_receipt(uow, token)
    return render_page(
        request, "receipt.html", receipt=receipt, check_time=format_long_timestamp(uow.now)
    )
