from decimal import Decimal

import pytest

from canji.integrations.billers.http import HttpBiller
from canji.integrations.billers.protocol import (
    BillAccount,
    BillCategory,
    BillCustomer,
    BillOrder,
    BillPlan,
    BillProvider,
    MeterType,
    TokenKind,
)
from canji.integrations.provider import ProviderError, ProviderStatus
from dev.fakes.rail import RailMode, RailName
from tests.support.environment import START_TIME

ORDER = BillOrder(
    reference="CJ-7K2M-9XQ4-TD",
    created_at=START_TIME.replace(microsecond=123_456),
    payer_phone="+2348031234567",
    category=BillCategory.ELECTRICITY,
    provider_code="ikedc",
    customer_ref="45028814333",
    meter_type=MeterType.PREPAID,
    amount_ngn=Decimal("10000.00"),
)


@pytest.fixture
def biller(select_adapter, environment):
    return select_adapter(environment.biller, lambda client: HttpBiller(client, client))


def test_list_providers_includes_phone_prefixes(biller):
    assert biller.list_providers(BillCategory.DATA)[-1] == BillProvider(
        BillCategory.DATA, "9mobile", "9mobile", ("0809", "0817", "0818", "0908", "0909")
    )


def test_list_plans_returns_prices(biller):
    plans = biller.list_plans(BillCategory.TV, "dstv")

    assert plans[0] == BillPlan("dstv-padi", "Padi", Decimal(4400), 30)


@pytest.mark.parametrize(
    ("provider_code", "customer_ref", "expected"),
    [
        (
            "gotv",
            "7031642208",
            BillCustomer("Adaeze Okafor", BillPlan("gotv-renewal", "Jinja", Decimal(3650), 30)),
        ),
        ("startimes", "7031642208", BillCustomer("Adaeze Okafor")),
        ("gotv", "0000000000", None),
    ],
)
def test_find_customer(biller, provider_code, customer_ref, expected):
    account = BillAccount(
        category=BillCategory.TV, provider_code=provider_code, customer_ref=customer_ref
    )

    assert biller.find_customer(account) == expected


def test_commission_is_a_negative_fee(biller, environment):
    environment.biller.fees.set_current_fee(Decimal("-27.75"))

    assert biller.submit_payment(ORDER).provider_fee == Decimal("-27.75")


def test_submit_payment_returns_every_token(biller):
    kinds = [token.kind for token in biller.submit_payment(ORDER).tokens]

    assert kinds == [TokenKind.CREDIT, TokenKind.KEY_CHANGE, TokenKind.KEY_CHANGE]


def test_repeat_and_query_return_first_result(biller):
    result = biller.submit_payment(ORDER)

    assert (
        biller.submit_payment(ORDER)
        == biller.query_payment(ORDER.reference, ORDER.created_at)
        == result
    )


def test_query_payment_reports_unknown_reference(biller):
    assert (
        biller.query_payment(ORDER.reference, ORDER.created_at).status is ProviderStatus.NOT_FOUND
    )


def test_timeout_raises_provider_error(biller, environment):
    environment.rails[RailName.BILLS].set_mode(RailMode.TIMEOUT)

    with pytest.raises(ProviderError):
        biller.submit_payment(ORDER)


def test_repeated_payment_lowers_balance_once(biller):
    balance_before = biller.fetch_balance().amount

    biller.submit_payment(ORDER)
    biller.submit_payment(ORDER)

    assert balance_before - biller.fetch_balance().amount == Decimal(10_000)
