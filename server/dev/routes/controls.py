from datetime import datetime, timedelta
from typing import Annotated

from fastapi import APIRouter
from pydantic import Field

from canji.back_office.reconciliation.ledger_check import check_ledger
from canji.coins.sends.restores import hold_unfinished_sends
from canji.core.assets import AssetCode
from canji.core.events import LiveEvent, Topic
from canji.core.schemas import ApiModel, DecimalString
from canji.core.settings import APP_VERSION_PATTERN
from canji.money.assets.service import pause_asset_for_shortfall, resume_asset_after_shortfall
from canji.money.switches.models import RailSwitch
from canji.money.switches.service import pause_rail, resume_rail
from dev.environment import AppEnvironment
from dev.fakes.rail import RailMode, RailName

router = APIRouter()

MAX_ADVANCE_SECONDS = 10 * 365 * 24 * 60 * 60


class RailUpdate(ApiModel):
    mode: RailMode


class RailResponse(RailUpdate):
    references: list[str]


class PauseUpdate(ApiModel):
    paused: bool


class ClockAdvance(ApiModel):
    seconds: Annotated[int, Field(ge=0, le=MAX_ADVANCE_SECONDS)]


class ClockResponse(ApiModel):
    now: datetime


class PriceUpdate(ApiModel):
    value: DecimalString


class MinimumVersionUpdate(ApiModel):
    version: Annotated[str, Field(pattern=APP_VERSION_PATTERN)]


class LedgerCheckResponse(ApiModel):
    violations: list[str]


@router.get("/rails/{rail_name}")
def get_rail(rail_name: RailName, environment: AppEnvironment) -> RailResponse:
    rail = environment.rails[rail_name]
    references = [operation.reference for operation in rail.list_operations()]
    return RailResponse(mode=rail.get_mode(), references=references)


@router.put("/rails/{rail_name}")
def update_rail(rail_name: RailName, body: RailUpdate, environment: AppEnvironment) -> RailResponse:
    environment.rails[rail_name].set_mode(body.mode)
    return get_rail(rail_name, environment)


@router.put("/pauses/{target}")
def update_pause(
    target: RailSwitch | AssetCode, body: PauseUpdate, environment: AppEnvironment
) -> PauseUpdate:
    """Pause a rail as staff do, or an asset as a shortfall does."""
    with environment.dependencies.begin_write() as uow:
        if isinstance(target, AssetCode):
            change_asset = (
                pause_asset_for_shortfall if body.paused else resume_asset_after_shortfall
            )
            change_asset(uow, target)
        else:
            change_rail = pause_rail if body.paused else resume_rail
            change_rail(uow, target)
    return body


@router.post("/clock/advance")
def advance_clock(body: ClockAdvance, environment: AppEnvironment) -> ClockResponse:
    environment.advance_clock(timedelta(seconds=body.seconds))
    return ClockResponse(now=environment.clock.get_time())


@router.put("/prices/{code}")
def update_price(code: str, body: PriceUpdate, environment: AppEnvironment) -> PriceUpdate:
    """Set what the fake feed reports from the next refresh on."""
    environment.price_feed.overrides.set_value(code, body.value)
    return body


@router.put("/minimum-app-version")
def update_minimum_app_version(body: MinimumVersionUpdate, environment: AppEnvironment) -> None:
    dependencies = environment.dependencies
    dependencies.settings.minimum_app_version = body.version
    dependencies.event_bus.publish_event(None, LiveEvent(topics=[Topic.APP_VERSION]))


@router.post("/sends/hold")
def hold_sends(environment: AppEnvironment) -> list[str]:
    """Hold the unfinished sends as a restore does, and return their references."""
    with environment.dependencies.begin_write() as uow:
        return hold_unfinished_sends(uow.session, uow.now)


@router.get("/ledger/check")
def get_ledger_violations(environment: AppEnvironment) -> LedgerCheckResponse:
    with environment.dependencies.begin_snapshot() as uow:
        return LedgerCheckResponse(violations=check_ledger(uow.session))
