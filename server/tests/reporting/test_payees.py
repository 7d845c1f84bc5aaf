from canji.accounts.users.service import lock_user
from tests.support.bills import TV, pay_bill
from tests.support.coins import BITCOIN_ADDRESS, ETHEREUM_ADDRESS, save_address, send_coins
from tests.support.naira import request_withdrawal, save_bank_account
from tests.support.transfers import send_transfer


def list_payees(customer):
    return customer.get("/v1/payees").json()["items"]


def test_paid_payees_of_every_kind_precede_saved_ones(environment, create_customer):
    customer = create_customer(NGN="50000", ETH="1")
    save_address(customer, "Ledger", BITCOIN_ADDRESS, "BTC")
    save_bank_account(customer, nickname="Mum")
    request_withdrawal(customer, "1000")
    send_transfer(customer, create_customer().phone)
    pay_bill(environment, customer, TV)
    send_coins(customer, "0.01")
    request_withdrawal(customer, "1000")

    payees = list_payees(customer)

    assert [
        (row["destination"]["kind"], row["nickname"], row["recentPaymentCount"]) for row in payees
    ] == [
        ("bank_account", "Mum", 2),
        ("address", None, 1),
        ("bill", None, 1),
        ("person", None, 1),
        ("address", "Ledger", 0),
    ]


def test_paid_address_keeps_its_network(create_customer):
    customer = create_customer(USDT="100")

    send_coins(customer, "30", "USDT", network="bsc")

    assert list_payees(customer)[0]["destination"] == {
        "kind": "address",
        "assetCode": "USDT",
        "network": "bsc",
        "address": ETHEREUM_ADDRESS,
    }


def test_recipient_does_not_learn_phone_of_sender(create_customer):
    recipient = create_customer()

    send_transfer(create_customer(NGN="5000"), recipient.phone)

    assert list_payees(recipient) == []


def test_deleted_customer_is_omitted(environment, create_customer):
    sender, recipient = create_customer(NGN="5000"), create_customer()
    send_transfer(sender, recipient.phone)

    with environment.dependencies.begin_write() as uow:
        lock_user(uow, recipient.id).deleted_at = uow.now

    assert list_payees(sender) == []
