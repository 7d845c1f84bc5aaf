"""What each viewer is told about a request."""

from collections.abc import Sequence
from uuid import UUID

from canji.accounts.users.names import get_display_name
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.counterparty_ids import derive_person_id
from canji.money.nicknames.service import load_nicknames
from canji.products.payment_requests.models import PaymentRequestStatus
from canji.products.payment_requests.records import RequestRecord
from canji.products.payment_requests.schemas import (
    PaymentRequestResponse,
    PaymentRequestSummary,
    RequestParty,
)
from canji.products.transfers.recipients import build_recipient_response


def build_summaries(
    uow: UnitOfWork, records: Sequence[RequestRecord], viewer_id: UUID
) -> list[PaymentRequestSummary]:
    nicknames = load_nicknames(uow, viewer_id) if records else {}
    return [_build_summary(uow, record, viewer_id, nicknames) for record in records]


def build_response(
    uow: UnitOfWork, record: RequestRecord, viewer_id: UUID
) -> PaymentRequestResponse:
    [summary] = build_summaries(uow, [record], viewer_id)
    requester = build_recipient_response(uow, viewer_id, record.requester)
    return PaymentRequestResponse(
        **dict(summary),
        is_requester_verified=requester.has_verified_name,
        payment_count=requester.payment_count,
    )


def _build_summary(
    uow: UnitOfWork, record: RequestRecord, viewer_id: UUID, nicknames: dict[UUID | None, str]
) -> PaymentRequestSummary:
    request = record.request
    url = uow.settings.build_public_url(f"/request/{request.id}")
    return PaymentRequestSummary(
        id=request.id,
        status=record.status,
        is_own=request.user_id == viewer_id,
        counterparty=_find_counterparty(record, viewer_id, nicknames),
        asset_code=request.asset_code,
        amount=request.amount,
        note=request.note,
        url=None if request.payer_id else url,
        transaction_id=_find_transaction_id(record, viewer_id),
        created_at=request.created_at,
        expires_at=request.expires_at,
    )


def _find_counterparty(
    record: RequestRecord, viewer_id: UUID, nicknames: dict[UUID | None, str]
) -> RequestParty | None:
    def build_party(user_id: UUID, name: str, phone: str | None) -> RequestParty:
        nickname = nicknames.get(derive_person_id(viewer_id, user_id))
        return RequestParty(display_name=name, nickname=nickname, phone=phone)

    request, requester, payer = record.request, record.requester, record.payer
    if requester.id != viewer_id:
        return build_party(requester.id, get_display_name(requester), request.requester_phone)
    if payer:
        return build_party(payer.id, get_display_name(payer), request.payer_phone)
    if record.debit and record.transfer and record.status is PaymentRequestStatus.PAID:
        return build_party(record.debit.user_id, record.transfer.sender_name, None)
    return None


def _find_transaction_id(record: RequestRecord, viewer_id: UUID) -> UUID | None:
    if record.status not in (PaymentRequestStatus.PAID, PaymentRequestStatus.PROCESSING):
        return None
    if record.transfer and record.request.user_id == viewer_id:
        return record.transfer.credit_transaction_id
    return record.debit.id if record.debit and record.debit.user_id == viewer_id else None
