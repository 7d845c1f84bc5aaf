from enum import StrEnum, auto

from canji.core.assets import AssetCode
from canji.core.schemas import ApiModel, DecimalString, Pin, PositiveAmount


class DeletionBlocker(StrEnum):
    FROZEN = auto()
    ACTIVE_LOAN = auto()
    ACTIVE_INVESTMENT = auto()
    OPEN_ORDER = auto()
    PENDING_TRANSACTION = auto()
    PENDING_REMITTANCE = auto()
    OPEN_SUSPENSE_ITEM = auto()


class RemainingBalance(ApiModel):
    asset_code: AssetCode
    amount: DecimalString


class ForfeitedBalance(ApiModel):
    asset_code: AssetCode
    amount: PositiveAmount


class DeletionCheckResponse(ApiModel):
    blockers: list[DeletionBlocker]
    balances: list[RemainingBalance]
    # can_forfeit says whether the balances are together worth less than forfeit_limit_ngn.
    can_forfeit: bool
    forfeit_limit_ngn: DecimalString
    # This counts the schedules and cash-out rules that the deletion stops.
    recurring_instruction_count: int


class AccountDeletionRequest(ApiModel):
    pin: Pin
    # Must equal the balances exactly, so money that arrives after the review is never forfeited.
    forfeited_balances: tuple[ForfeitedBalance, ...] = ()
