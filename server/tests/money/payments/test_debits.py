from decimal import Decimal
from uuid import UUID

import pytest

from canji.accounts.users.models import UserStatus
from canji.accounts.users.service import lock_user
from canji.core.assets import AssetCode
from canji.core.errors import ApiError
from canji.money.ledger.service import get_available_amount
from canji.money.payments.debits import DebitKey, apply_debit
from canji.products.trades.models import TradeType
from canji.products.trades.service import confirm_quote, create_quote
from tests.support.environment import START_TIME


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="5000")


def buy_bitcoin(uow, user):
    quote = create_quote(
        uow,
        user_id=user.id,
        trade_type=TradeType.BUY,
        from_asset=AssetCode.NGN,
        to_asset=AssetCode.BTC,
        from_amount=Decimal(2000),
    )
    return confirm_quote(uow, user, quote_id=quote.id)


def apply_purchase(uow, customer):
    key = DebitKey(user_id=customer.id, idempotency_key=UUID(int=1), fingerprint="purchase")
    return apply_debit(uow, key, buy_bitcoin)


def test_repeated_key_debits_once(environment, customer):
    for _ in range(2):
        with environment.dependencies.begin_write() as uow:
            apply_purchase(uow, customer)

    assert customer.get_available("NGN") == "3000.00"


def test_balance_read_sees_debit_of_same_transaction(environment, customer):
    with environment.dependencies.begin_write() as uow:
        apply_purchase(uow, customer)

        assert get_available_amount(uow, customer.id, AssetCode.NGN) == Decimal(3000)


@pytest.mark.parametrize(
    ("user_fields", "expected_code"),
    [
        ({"status": UserStatus.FROZEN}, "account_frozen"),
        ({"deleted_at": START_TIME}, "unauthenticated"),
    ],
)
def test_debit_needs_active_account(environment, customer, user_fields, expected_code):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).sqlmodel_update(user_fields)

    with pytest.raises(ApiError) as error_info, environment.dependencies.begin_write() as uow:
        apply_purchase(uow, customer)

    assert error_info.value.code == expected_code
