from sqlmodel import select

from canji.deposits.models import DepositAddress

# The dumps' requests have this key prefix, followed by their sequence number.
KEY_PREFIX = "00000000-0000-4000-8000-0000000000"


def test_transactions_get_the_key_of_their_request_or_else_their_id(customer):
    request_keys = [
        (transaction["type"], transaction["idempotencyKey"].removeprefix(KEY_PREFIX))
        for transaction in reversed(customer.list_transactions(limit=100))
        if transaction["idempotencyKey"] != transaction["id"]
    ]

    assert request_keys == [
        ("swap", "01"),
        ("sell", "02"),
        ("withdraw", "02"),
        ("send", "03"),
        ("bill", "04"),
        ("invest", "05"),
        ("loan_repay", "07"),
        ("send", "08"),
        ("withdraw", "09"),
        ("send", "10"),
        ("bill", "11"),
    ]


def test_deposit_addresses_get_the_native_asset_of_their_network(environment):
    query = select(DepositAddress.network, DepositAddress.asset_code).order_by(DepositAddress.id)

    with environment.dependencies.begin_read() as uow:
        rows = uow.session.exec(query).all()

    assert rows == [("bitcoin", "BTC"), ("ethereum", "ETH"), ("litecoin", "LTC")]
