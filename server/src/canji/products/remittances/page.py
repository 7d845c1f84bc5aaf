"""The public page from which a sender continues to PayPal with a user's handle attached."""

import logging
import re
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response, status
from fastapi.responses import RedirectResponse

from canji.accounts.users.models import User
from canji.accounts.users.names import get_display_name
from canji.core.assets import AssetCode
from canji.core.display_text import sanitize_text
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount
from canji.core.schemas import MAX_LABEL_LENGTH
from canji.dependencies import AppDependencies, Dependencies
from canji.integrations.provider import ProviderError
from canji.products.remittances import checkout, orders
from canji.products.remittances.page_rendering import PayPageRoute, render_page
from canji.products.remittances.profiles import find_profile_by_handle
from canji.web.client_address import CLIENT_ADDRESS_LIMIT

logger = logging.getLogger(__name__)

router = APIRouter(prefix="/pay", route_class=PayPageRoute, dependencies=[CLIENT_ADDRESS_LIMIT])

ORDER_ID_PATTERN = re.compile(r"[A-Z0-9]{1,36}")


@dataclass(frozen=True)
class Recipient:
    handle: str
    # name is None for a deleted account.
    name: str | None


def load_recipient(handle: str, dependencies: AppDependencies) -> Recipient:
    """Raises not_found."""
    with dependencies.begin_read() as uow:
        profile = find_profile_by_handle(uow, handle)
        user = uow.session.get_one(User, profile.user_id) if profile else None
    if profile is None or user is None:
        raise ApiError(ErrorCode.NOT_FOUND, "handle does not exist")
    return Recipient(profile.handle, None if user.deleted_at else get_display_name(user))


def load_payable_recipient(handle: str, dependencies: AppDependencies) -> Recipient:
    """Raises not_found, also for the handle of a deleted account."""
    recipient = load_recipient(handle, dependencies)
    if recipient.name is None:
        raise ApiError(ErrorCode.NOT_FOUND, "handle belongs to a deleted account")
    return recipient


def parse_link_note(note: str = "") -> str:
    """Return the note in the query of a link, which anyone can have edited."""
    return sanitize_text(note)[:MAX_LABEL_LENGTH]


LinkNote = Annotated[str, Depends(parse_link_note)]
RequestedRecipient = Annotated[Recipient, Depends(load_payable_recipient)]


@router.get("")
def render_handle_form(
    request: Request, dependencies: AppDependencies, handle: str | None = None
) -> Response:
    if handle is None:
        return render_page(request, "handle.html")
    recipient = load_payable_recipient(handle, dependencies)
    return RedirectResponse(f"/pay/{recipient.handle}", status.HTTP_303_SEE_OTHER)


@router.get("/estimate")
def render_estimate(request: Request, dependencies: AppDependencies, amount: str = "") -> Response:
    """The text under the amount field, which the page requests as the sender types."""
    return render_page(request, "estimate.html", estimate=_load_estimate(dependencies, amount))


@router.get("/{handle}")
def render_amount_form(
    request: Request,
    recipient: RequestedRecipient,
    dependencies: AppDependencies,
    note: LinkNote,
    amount: str = "",
) -> Response:
    estimate = _load_estimate(dependencies, amount)
    return render_page(
        request, "amount.html", recipient=recipient, estimate=estimate, amount=amount, note=note
    )


@router.post("/{handle}")
def start_checkout(
    request: Request,
    recipient: RequestedRecipient,
    dependencies: AppDependencies,
    note: LinkNote,
    amount: Annotated[str, Form()] = "",
) -> Response:
    amount_usd = checkout.parse_dollar_amount(amount)
    error = _describe_amount_error(amount_usd)
    status_code = status.HTTP_422_UNPROCESSABLE_CONTENT
    if amount_usd is not None and error is None:
        try:
            approval_url = orders.create_order(dependencies, recipient.handle, amount_usd, note)
            return RedirectResponse(approval_url, status.HTTP_303_SEE_OTHER)
        except ProviderError as provider_error:
            logger.warning("PayPal call failed: %s", provider_error)
            status_code = status.HTTP_503_SERVICE_UNAVAILABLE
            error = "PayPal isn’t responding. You haven’t been charged. Try again a little later."
    return render_page(
        request,
        "amount.html",
        status_code,
        recipient=recipient,
        estimate=_load_estimate(dependencies, ""),
        amount=amount,
        note=note,
        error=error,
    )


@router.get("/{handle}/return")
def finish_checkout(
    request: Request,
    recipient: Annotated[Recipient, Depends(load_recipient)],
    dependencies: AppDependencies,
    token: str = "",
) -> Response:
    """PayPal sends the sender here after approval. token is the order id."""
    is_order_id = ORDER_ID_PATTERN.fullmatch(token) is not None
    transfer = orders.capture_order(dependencies, token) if is_order_id else None
    if transfer is not None and transfer.custom_id != recipient.handle:
        raise ApiError(ErrorCode.NOT_FOUND, f"order_id={token} is for another handle")
    return render_page(request, "outcome.html", recipient=recipient, transfer=transfer)


@router.get("/{handle}/cancel")
def render_cancellation(
    request: Request, recipient: RequestedRecipient, note: LinkNote, amount: str = ""
) -> Response:
    return render_page(request, "cancelled.html", recipient=recipient, amount=amount, note=note)


def _load_estimate(dependencies: Dependencies, text: str) -> checkout.Estimate | None:
    """Estimate the amount in text, or one dollar if it has none."""
    with dependencies.begin_read() as uow:
        return checkout.estimate_conversion(uow, checkout.parse_dollar_amount(text) or Decimal(1))


def _describe_amount_error(amount_usd: Decimal | None) -> str | None:
    if amount_usd is None:
        return "Enter an amount in US dollars, like 50 or 1,200.50."
    if not checkout.MIN_AMOUNT_USD <= amount_usd <= checkout.MAX_AMOUNT_USD:
        minimum = format_amount(checkout.MIN_AMOUNT_USD, AssetCode.USD)
        maximum = format_amount(checkout.MAX_AMOUNT_USD, AssetCode.USD)
        return f"You can send from {minimum} to {maximum} at a time."
    return None
