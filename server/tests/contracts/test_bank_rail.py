from datetime import timedelta
from decimal import Decimal
from unittest.mock import patch
from uuid import UUID

import pytest

from canji.integrations.banks.http import HttpBankRail
from canji.integrations.banks.protocol import (
    AccountHolder,
    Bank,
    DepositPage,
    HolderIdentity,
    Payout,
    UssdCharge,
)
from canji.integrations.provider import ProviderError, ProviderResult, ProviderStatus
from dev.fakes.banks import AccountPolicy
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
HOLDER = AccountHolder(
    holder_name="Customer 4567",
    first_name=None,
    last_name=None,
    email="ola@example.com",
    phone="+2348031234567",
    identity=None,
)
VERIFIED_HOLDER = HOLDER.model_copy(
    update={
        "holder_name": "Ọlá Adé",
        "first_name": "Ọlá",
        "last_name": "Adé",
        "identity": HolderIdentity(id_type="bvn", id_number="22212345678"),
    }
)


@pytest.fixture
def bank_rail(select_adapter, environment):
    return select_adapter(environment.bank_rail, lambda client: HttpBankRail(client, client))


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
    account = bank_rail.assign_virtual_account(CUSTOMER_ID, HOLDER).account

    renamed_account = bank_rail.assign_virtual_account(CUSTOMER_ID, VERIFIED_HOLDER).account

    assert renamed_account.account_number == account.account_number
    assert renamed_account.account_name == "Canji / Ọlá Adé"


def test_repeat_without_identity_reports_state_of_earlier_request(bank_rail, environment):
    policy = AccountPolicy(requires_identity=True, is_pending=True)
    environment.bank_rail.account_policies.set_value(str(CUSTOMER_ID), policy)

    statuses = [
        bank_rail.assign_virtual_account(CUSTOMER_ID, holder).status
        for holder in (HOLDER, VERIFIED_HOLDER, HOLDER)
    ]

    assert statuses == ["identity_required", "pending", "pending"]


def test_payout_reports_its_fee(bank_rail, environment):
    environment.bank_rail.payout_fees.set_current_fee(Decimal("26.88"))

    results = [bank_rail.submit_payout(PAYOUT), bank_rail.query_payout(REFERENCE)]

    assert [result.provider_fee for result in results] == [Decimal("26.88")] * 2


def test_ussd_charge_has_prefix_of_bank(bank_rail):
    charge = UssdCharge(
        reference=REFERENCE,
        customer_id=CUSTOMER_ID,
        email="ola@example.com",
        bank_code="057",
        amount=Decimal(5_000),
        expires_at=START_TIME,
    )

    assert bank_rail.create_ussd_charge(charge).startswith("*966*")


def test_find_deposit_returns_only_known_deposit(bank_rail, environment):
    deposit = environment.bank_rail.receive_deposit(CUSTOMER_ID, Decimal("0.01"))

    assert "|" in deposit.id
    assert bank_rail.find_deposit(deposit.id) == deposit
    assert bank_rail.find_deposit("unknown") is None


def test_window_lists_deposits_by_creation_time_in_pages(bank_rail, environment):
    for amount in range(1, 6):
        environment.clock.advance_time(timedelta(minutes=1))
        environment.bank_rail.receive_deposit(CUSTOMER_ID, Decimal(amount))
    window = START_TIME + timedelta(minutes=2), START_TIME + timedelta(minutes=4)

    with patch("dev.fakes.banks.DEPOSIT_PAGE_SIZE", 2):
        first_page = bank_rail.list_deposits(*window, None)
        last_page = bank_rail.list_deposits(*window, first_page.next_page_token)

    assert [deposit.amount for deposit in first_page.deposits + last_page.deposits] == [2, 3, 4]
    assert last_page.next_page_token is None


def test_invalid_deposits_do_not_fail_their_page(shared_gateway, environment):
    app, client = shared_gateway
    app.state.environment = environment
    fake = environment.bank_rail
    first, second, third = (fake.receive_deposit(CUSTOMER_ID, Decimal(5)) for _ in range(3))
    entries = [
        first.model_copy(update={"amount": Decimal(0)}),
        second.model_copy(update={"id": "../payouts"}),
        third,
    ]

    with patch.object(fake, "list_deposits", return_value=DepositPage(entries, None)):
        page = HttpBankRail(client, client).list_deposits(START_TIME, START_TIME, None)

    assert (page.deposits, page.invalid_ids) == ([third], [first.id, None])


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
