import pytest


def start_deposit(client, customer, asset_code, amount):
    body = {"userId": str(customer.id), "assetCode": asset_code, "amount": amount}
    transaction_hash = client.post("/dev/chain-deposits", json=body).json()["transactionHash"]
    return f"/dev/chain-deposits/{transaction_hash}"


def complete_deposit(client, customer, asset_code, amount):
    path = start_deposit(client, customer, asset_code, amount)
    client.put(f"{path}/confirmations", json={"confirmationCount": 64}).raise_for_status()


def count_notifications(customer):
    return len(customer.get("/v1/notifications").json()["items"])


def test_dust_is_credited_and_listed_only_in_full_activity(client, create_customer):
    customer = create_customer()

    for _ in range(6):
        complete_deposit(client, customer, "ETH", "0.000000001")

    assert customer.get_available("ETH") == "0.000000006000000000"
    assert count_notifications(customer) == 0
    assert customer.list_transactions(excludeDust=True) == []
    assert len(customer.list_transactions()) == 6


@pytest.mark.parametrize(("amount", "expected"), [("0.064516", (0, 0)), ("0.064517", (2, 1))])
def test_threshold_is_100_naira(client, create_customer, amount, expected):
    customer = create_customer()

    complete_deposit(client, customer, "USDT", amount)

    row_count = len(customer.list_transactions(excludeDust=True))
    assert (count_notifications(customer), row_count) == expected


def test_dropped_dust_sends_no_notification(client, create_customer):
    customer = create_customer()

    client.post(f"{start_deposit(client, customer, 'ETH', '0.000000001')}/drop")

    assert count_notifications(customer) == 0
