from uuid import UUID

from fastapi import APIRouter
from sqlmodel import select

from canji.accounts.sessions.authentication import CurrentUser
from canji.accounts.users.models import UserSnapshot
from canji.accounts.users.ownership import get_row
from canji.core.events import Topic
from canji.core.pagination import Page, RequestedPage, fetch_page
from canji.core.settings import Settings
from canji.dependencies import AppDependencies
from canji.money.limits.tiers import HOLD_THRESHOLDS_USD, HOLD_WINDOW_DAYS
from canji.products.remittances.checkout import MAX_AMOUNT_USD, MIN_AMOUNT_USD
from canji.products.remittances.conversions import calculate_convertible_amount
from canji.products.remittances.crediting import HOLD_HOURS
from canji.products.remittances.models import RemittanceProfile, RemittanceTransfer
from canji.products.remittances.profiles import get_or_create_profile, get_pay_url
from canji.products.remittances.schemas import (
    RemittanceDetailResponse,
    RemittanceProfileResponse,
    RemittanceProfileUpdate,
    RemittanceResponse,
)
from canji.products.trades.pricing import SPREAD_PCT

router = APIRouter(tags=[Topic.REMITTANCES])


@router.get("/remittance-profile")
def get_remittance_profile(
    user: CurrentUser, dependencies: AppDependencies
) -> RemittanceProfileResponse:
    with dependencies.begin_read() as uow:
        profile = uow.session.get(RemittanceProfile, user.id)
    if profile is None:
        with dependencies.begin_write() as uow:
            profile = get_or_create_profile(uow, user.id)
    return _build_profile_response(dependencies.settings, user, profile)


@router.patch("/remittance-profile")
def update_remittance_profile(
    body: RemittanceProfileUpdate, user: CurrentUser, dependencies: AppDependencies
) -> RemittanceProfileResponse:
    with dependencies.begin_write() as uow:
        profile = get_or_create_profile(uow, user.id)
        profile.convert_to_ngn = body.convert_to_ngn
        uow.publish_topics(user.id, Topic.REMITTANCES)
    return _build_profile_response(dependencies.settings, user, profile)


@router.get("/remittances")
def list_remittances(
    page: RequestedPage, user: CurrentUser, dependencies: AppDependencies
) -> Page[RemittanceResponse]:
    with dependencies.begin_read() as uow:
        return fetch_page(
            uow.session,
            select(RemittanceTransfer).where(RemittanceTransfer.user_id == user.id),
            table=RemittanceTransfer,
            page=page,
            build_item=RemittanceResponse.model_validate,
        )


@router.get("/remittances/{transfer_id}", tags=[Topic.TRANSACTIONS])
def get_remittance(
    transfer_id: UUID, user: CurrentUser, dependencies: AppDependencies
) -> RemittanceDetailResponse:
    with dependencies.begin_read() as uow:
        transfer = get_row(uow, RemittanceTransfer, transfer_id, user_id=user.id)
        return RemittanceDetailResponse(
            **dict(RemittanceResponse.model_validate(transfer)),
            convertible_amount=calculate_convertible_amount(uow, transfer),
        )


def _build_profile_response(
    settings: Settings, user: UserSnapshot, profile: RemittanceProfile
) -> RemittanceProfileResponse:
    return RemittanceProfileResponse(
        handle=profile.handle,
        pay_url=get_pay_url(settings, profile.handle),
        minimum_usd=MIN_AMOUNT_USD,
        maximum_usd=MAX_AMOUNT_USD,
        convert_to_ngn=profile.convert_to_ngn,
        hold_threshold_usd=HOLD_THRESHOLDS_USD[user.kyc_tier],
        hold_window_days=HOLD_WINDOW_DAYS,
        hold_hours=HOLD_HOURS,
        conversion_fee_pct=SPREAD_PCT,
    )
