"""The public page of a request link, which a phone without the app shows."""

from pathlib import Path
from uuid import UUID

from fastapi import APIRouter, Request, Response

from canji.accounts.users.names import get_display_name
from canji.core.assets import AssetCode
from canji.core.clock import format_day, format_time_of_day, get_lagos_date
from canji.core.display_text import isolate_text
from canji.core.money import format_amount
from canji.dependencies import AppDependencies
from canji.products.funding.virtual_accounts import find_payable_account
from canji.products.payment_requests.models import PaymentRequestStatus
from canji.products.payment_requests.records import get_visible_request, load_record
from canji.web.client_address import CLIENT_ADDRESS_LIMIT
from canji.web.public_pages import PageRenderer, PublicPageRoute

router = APIRouter(route_class=PublicPageRoute, dependencies=[CLIENT_ADDRESS_LIMIT])
render_page = PageRenderer(Path(__file__).parent / "templates").render_page


@router.get("/request/{request_id}")
def render_request_page(
    request: Request, request_id: UUID, dependencies: AppDependencies
) -> Response:
    with dependencies.begin_read() as uow:
        record = load_record(uow, get_visible_request(uow, request_id, viewer_id=None))
        is_naira = record.request.asset_code is AssetCode.NGN
        account = find_payable_account(uow, record.requester.id) if is_naira else None
    # A link stays in chats long after its use, so a closed one shows nothing but its status.
    if record.status is not PaymentRequestStatus.OPEN:
        return render_page(request, "closed_request.html", request_status=record.status)
    expires_at = record.request.expires_at
    return render_page(
        request,
        "open_request.html",
        request_id=request_id,
        name=isolate_text(get_display_name(record.requester)),
        is_verified=record.requester.legal_name is not None,
        amount=format_amount(record.request.amount, record.request.asset_code),
        note=record.request.note,
        expiry=f"{format_day(get_lagos_date(expires_at))}, {format_time_of_day(expires_at)}",
        account=account,
        app_store_url=dependencies.settings.app_store_url,
        play_store_url=dependencies.settings.play_store_url,
    )
