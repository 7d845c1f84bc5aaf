"""The public page from which a sender continues to PayPal with a user's handle attached."""

import re
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response, status
from fastapi.responses import RedirectResponse

from canji.accounts.users.models import User
from canji.accounts.users.names import get_display_name
from canji.core.assets import AssetCode
from canji.core.errors import ApiError, ErrorCode
from canji.core.money import format_amount
from canji.dependencies import AppDependencies, Dependencies
from canji.products.remittances import checkout
from canji.products.remittances.page_rendering import PageRoute, render_page
from canji.products.remittances.profiles import find_profile_by_handle
from canji.web.client_address import CLIENT_ADDRESS_LIMIT

router = APIRouter(prefix="/pay", route_class=PageRoute, dependencies=[CLIENT_ADDRESS_LIMIT])

ORDER_ID_PATTERN = re.compile(r"[A-Z0-9]{1,36}")


@dataclass(frozen=True)
class Recipient:
    handle: str
    name: str


def get_recipient(handle: str, dependencies: AppDependencies) -> Recipient:
    """Raises not_found, also for the handle of a deleted account."""
    with dependencies.begin_read() as uow:
        profile = find_profile_by_handle(uow, handle)
        user = uow.session.get_one(User, profile.user_id) if profile else None
    if profile is None or user is None or user.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, "handle does not exist")
    return Recipient(profile.handle, get_display_name(user))


RequestedRecipient = Annotated[Recipient, Depends(get_recipient)]


@router.get("")
def render_handle_form(
    request: Request, dependencies: AppDependencies, handle: str | None = None
) -> Response:
    if handle is None:
        return render_page(request, "handle.html")
    recipient = get_recipient(handle, dependencies)
    return RedirectResponse(f"/pay/{recipient.handle}", status.HTTP_303_SEE_OTHER)


@router.get("/estimate")
def render_estimate(request: Request, dependencies: AppDependencies, amount: str = "") -> Response:
    """The text under the amount field, which the page requests as the sender types."""
    return render_page(request, "estimate.html", estimate=_load_estimate(dependencies, amount))


@router.get("/{handle}")
def render_amount_form(
    request: Request, recipient: RequestedRecipient, dependencies: AppDependencies
) -> Response:
    estimate = _load_estimate(dependencies, "")
    return render_page(request, "amount.html", recipient=recipient, estimate=estimate)


@router.post("/{handle}")
def start_checkout(
    request: Request,
    recipient: RequestedRecipient,
    dependencies: AppDependencies,
    amount: Annotated[str, Form()] = "",
) -> Response:
    amount_usd = checkout.parse_dollar_amount(amount)
    error = _describe_amount_error(amount_usd)
    if amount_usd is None or error is not None:
        return render_page(
            request,
            "amount.html",
            status.HTTP_422_UNPROCESSABLE_CONTENT,
            recipient=recipient,
            estimate=_load_estimate(dependencies, ""),
            amount=amount,
            error=error,
        )
    approval_url = checkout.create_order(dependencies, recipient.handle, amount_usd)
    return RedirectResponse(approval_url, status.HTTP_303_SEE_OTHER)


@router.get("/{handle}/return")
def finish_checkout(
    request: Request, recipient: RequestedRecipient, dependencies: AppDependencies, token: str = ""
) -> Response:
    """PayPal sends the sender here after approval. token is the order id."""
    is_order_id = ORDER_ID_PATTERN.fullmatch(token) is not None
    transfer = checkout.capture_order(dependencies, token) if is_order_id else None
    if transfer is not None and transfer.custom_id != recipient.handle:
        raise ApiError(ErrorCode.NOT_FOUND, f"order_id={token} is for another handle")
    return render_page(request, "outcome.html", recipient=recipient, transfer=transfer)


@router.get("/{handle}/cancel")
def render_cancellation(request: Request, recipient: RequestedRecipient) -> Response:
    return render_page(request, "cancelled.html", recipient=recipient)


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
