from decimal import Decimal
from uuid import UUID

import pytest

from canji.integrations.banks.http import HttpBankRail
from canji.integrations.banks.protocol import Bank, Payout, UssdCharge
from canji.integrations.provider import ProviderError, ProviderResult, ProviderStatus
from dev.fakes.rail import RailMode, RailName
from tests.support.environment import START_TIME

CUSTOMER_ID = UUID(int=1)
REFERENCE = "CJ-7K2M-9XQ4-TD"
PAYOUT = Payout(
    reference=REFERENCE,
    bank_code="058",
    account_number="0123456789",
    account_name="Adaeze Okafor",
    amount=Decimal("999999999.99"),
)


@pytest.fixture
def bank_rail(select_adapter, environment):
    return select_adapter(environment.bank_rail, HttpBankRail)


def test_list_banks_keeps_leading_zero_of_code(bank_rail):
    bank = Bank(code="058", name="Guaranty Trust Bank", short_name="GTBank", supports_ussd=True)

    assert bank in bank_rail.list_banks()


def test_resolve_account_returns_holder(bank_rail):
    assert bank_rail.resolve_account("058", "0123456789").account_name == "Adaeze Okafor"


def test_resolve_account_returns_none_for_unknown_account(bank_rail):
    assert bank_rail.resolve_account("058", "0000000000") is None


def test_resolve_account_raises_provider_error_in_outage(bank_rail, environment):
    environment.rails[RailName.BANK_LOOKUP].set_mode(RailMode.FAIL)

    with pytest.raises(ProviderError):
        bank_rail.resolve_account("058", "0123456789")


@pytest.mark.parametrize(
    ("mode", "expected_status"),
    [(RailMode.SUCCEED, "succeeded"), (RailMode.PENDING, "pending"), (RailMode.FAIL, "failed")],
)
def test_submit_payout_reports_outcome(bank_rail, environment, mode, expected_status):
    environment.rails[RailName.PAYOUTS].set_mode(mode)

    assert bank_rail.submit_payout(PAYOUT).status == expected_status
    assert environment.bank_rail.payouts.list_values() == [PAYOUT]


def test_repeated_payout_returns_first_result(bank_rail, environment):
    first_result = bank_rail.submit_payout(PAYOUT)
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.FAIL)

    assert bank_rail.submit_payout(PAYOUT) == first_result


def test_payout_that_timed_out_can_be_queried(bank_rail, environment):
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.TIMEOUT)
    with pytest.raises(ProviderError):
        bank_rail.submit_payout(PAYOUT)
    environment.rails[RailName.PAYOUTS].set_mode(RailMode.SUCCEED)

    result = bank_rail.query_payout(REFERENCE)

    assert (result.status, len(result.external_ref)) == ("succeeded", 30)


def test_query_of_unsubmitted_payout_is_not_found(bank_rail):
    assert bank_rail.query_payout(REFERENCE) == ProviderResult(ProviderStatus.NOT_FOUND)


def test_renamed_virtual_account_keeps_number(bank_rail):
    account = bank_rail.assign_virtual_account(CUSTOMER_ID, "Customer 0142")

    renamed_account = bank_rail.assign_virtual_account(CUSTOMER_ID, "Ọlá Adé")

    assert renamed_account.account_number == account.account_number
    assert renamed_account.account_name == "Canji / Ọlá Adé"


def test_ussd_charge_has_prefix_of_bank(bank_rail):
    charge = UssdCharge(
        reference=REFERENCE,
        customer_id=CUSTOMER_ID,
        bank_code="057",
        amount=Decimal(5_000),
        expires_at=START_TIME,
    )

    assert bank_rail.create_ussd_charge(charge).startswith("*966*")


def test_find_deposit_returns_only_known_deposit(bank_rail, environment):
    deposit = environment.bank_rail.receive_deposit(CUSTOMER_ID, Decimal("0.01"))

    assert bank_rail.find_deposit(deposit.id) == deposit
    assert bank_rail.find_deposit("unknown") is None


def test_deposit_reappears_in_feed_only_when_it_changes(bank_rail, environment):
    environment.rails[RailName.FUNDING].set_mode(RailMode.PENDING)
    environment.bank_rail.receive_deposit(CUSTOMER_ID, Decimal(5_000), is_settled=False)
    cursor = bank_rail.list_deposit_changes(None).cursor
    assert bank_rail.list_deposit_changes(cursor).deposits == []

    environment.rails[RailName.FUNDING].set_mode(RailMode.SUCCEED)

    deposits = bank_rail.list_deposit_changes(cursor).deposits
    assert [deposit.status for deposit in deposits] == ["succeeded"]


@pytest.mark.parametrize(
    ("mode", "expected_amount"),
    [(RailMode.SUCCEED, "0.01"), (RailMode.PENDING, "0.01"), (RailMode.FAIL, "1000000000")],
)
def test_balance_is_deposits_less_accepted_payouts(bank_rail, environment, mode, expected_amount):
    balance_before = bank_rail.fetch_balance().amount
    environment.bank_rail.receive_deposit(CUSTOMER_ID, Decimal(1_000_000_000))
    environment.rails[RailName.PAYOUTS].set_mode(mode)

    bank_rail.submit_payout(PAYOUT)

    assert bank_rail.fetch_balance().amount - balance_before == Decimal(expected_amount)
