from fastapi import APIRouter

from canji.core.errors import ApiError, ErrorCode
from canji.integrations.banks.protocol import Payout
from canji.integrations.provider import ProviderStatus
from canji.products.withdrawals.webhooks import PayoutEvent, receive_payout_event
from dev.environment import AppEnvironment, DevEnvironment
from dev.fakes.rail import RailName

router = APIRouter()


@router.post("/payouts/{reference}/reverse")
def reverse_payout(reference: str, environment: AppEnvironment) -> Payout:
    """Make the bank return a payout, even one that it reported as paid."""
    return _report_payout_status(environment, reference, ProviderStatus.FAILED)


@router.post("/payouts/{reference}/complete")
def complete_payout(reference: str, environment: AppEnvironment) -> Payout:
    """Make the bank pay a payout, even one that it reported as failed."""
    return _report_payout_status(environment, reference, ProviderStatus.SUCCEEDED)


def _report_payout_status(
    environment: DevEnvironment, reference: str, status: ProviderStatus
) -> Payout:
    payout = environment.bank_rail.payouts.find_value(reference)
    if payout is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"reference={reference} is not a submitted payout")
    environment.rails[RailName.PAYOUTS].set_status(reference, status)
    receive_payout_event(PayoutEvent(reference=reference), environment.dependencies)
    return payout
