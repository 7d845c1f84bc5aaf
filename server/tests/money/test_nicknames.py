import pytest

from canji.money.nicknames import service
from tests.support.automation import build_transfer, build_withdrawal, create_schedule
from tests.support.bills import AIRTIME, ELECTRICITY, TV, pay_bill, post_bill
from tests.support.coins import get_deposit_address, save_address, send_coins
from tests.support.naira import receive_bank_transfer, request_withdrawal, save_bank_account
from tests.support.nicknames import set_nickname
from tests.support.notifications import list_notifications
from tests.support.responses import get_error
from tests.support.transfers import send_transfer


@pytest.fixture
def customer(create_customer):
    return create_customer(NGN="100000", ETH="1")


def list_nicknames(customer, transaction_type):
    return [row["nickname"] for row in customer.list_transactions(type=transaction_type)]


@pytest.mark.parametrize("bill", [AIRTIME, ELECTRICITY, TV])
def test_nickname_names_earlier_and_later_bills(customer, bill):
    set_nickname(customer, post_bill(customer, bill).json(), "Home")

    receipt = post_bill(customer, bill).json()

    assert (receipt["nickname"], list_nicknames(customer, "bill")) == ("Home", ["Home", "Home"])


def test_phone_line_has_one_nickname_for_airtime_and_data(customer):
    set_nickname(customer, post_bill(customer, AIRTIME).json(), "My line")

    data = post_bill(customer, AIRTIME, category="data", amountNgn=None, planCode="mtn-10-gb")

    assert data.json()["nickname"] == "My line"


@pytest.mark.parametrize(
    ("nickname", "expected"), [(" Mum\u202e\n", "Mum"), ("  ", None), (None, None)]
)
def test_nickname_is_replaced_or_removed(customer, nickname, expected):
    account = save_bank_account(customer, nickname="Mama").json()

    set_nickname(customer, account, nickname)

    assert customer.get("/v1/bank-accounts").json()["items"][0]["nickname"] == expected


@pytest.mark.parametrize("nickname", ["a" * 41, "a\x00b"])
def test_invalid_nickname_is_rejected(customer, nickname):
    response = set_nickname(customer, save_bank_account(customer).json(), nickname)

    assert get_error(response) == (422, "validation_failed")


def test_nickname_count_is_limited(customer, monkeypatch):
    monkeypatch.setattr(service, "MAX_NICKNAME_COUNT", 1)
    account = save_bank_account(customer, nickname="Mum").json()

    response = set_nickname(customer, post_bill(customer, TV).json(), "Home")

    assert get_error(response) == (422, "above_maximum")
    assert set_nickname(customer, account, "Mama").is_success


@pytest.mark.parametrize(("number", "expected"), [("0123456789", "Mum"), ("XXXXXX6789", None)])
def test_deposit_takes_nickname_of_its_whole_account_number(customer, number, expected):
    save_bank_account(customer, nickname="Mum")

    assert receive_bank_transfer(customer, senderAccountNumber=number)["nickname"] == expected


def test_nickname_of_person_names_both_directions_for_its_owner_only(customer, create_customer):
    friend = create_customer()
    transfer = send_transfer(customer, friend.phone).json()
    set_nickname(customer, transfer, "Tee")

    send_transfer(friend, customer.phone)

    assert list_nicknames(customer, ["send", "receive"])[:2] == ["Tee", "Tee"]
    assert list_nicknames(friend, ["send", "receive"]) == [None, None]
    assert list_notifications(customer)[0]["body"] == "₦1,000.00 from Tee is now in your wallet."


def test_another_user_cannot_change_nickname(customer, create_customer):
    withdrawal = request_withdrawal(customer).json()

    set_nickname(create_customer(), withdrawal, "Stranger")

    assert list_nicknames(customer, "withdraw") == [None]


def test_recipient_has_nickname_and_payment_count(customer, create_customer):
    phone = create_customer().phone
    send_transfer(customer, phone)
    set_nickname(customer, send_transfer(customer, phone).json(), "Tee")

    recipient = customer.post("/v1/recipients/lookup", {"phone": phone}).json()

    assert (recipient["nickname"], recipient["paymentCount"]) == ("Tee", 2)


@pytest.mark.parametrize(("method", "expected"), [("PATCH", "Trezor"), ("DELETE", None)])
def test_send_follows_label_of_its_saved_address(customer, method, expected):
    entry = save_address(customer, "Ledger").json()
    assert send_coins(customer, "0.01").json()["nickname"] == "Ledger"

    customer.request(method, f"/v1/address-book/{entry['id']}", json={"label": "Trezor"})

    assert list_nicknames(customer, "send") == [expected]


def test_payment_to_deposit_address_has_label_and_no_sender(customer, create_customer):
    owner = create_customer()
    address = get_deposit_address(owner, "ETH")
    save_address(customer, "Shop", address)

    assert send_coins(customer, "0.005", address=address).json()["nickname"] == "Shop"
    assert owner.list_transactions()[0]["counterpartyId"] is None


def test_recent_bill_and_its_notification_have_nickname(environment, customer):
    set_nickname(customer, pay_bill(environment, customer, TV), "Mum’s TV")

    pay_bill(environment, customer, TV)

    notification = list_notifications(customer)[0]
    assert notification["body"].endswith(" to GOtv (Mum’s TV).")
    assert notification["transaction"]["nickname"] == "Mum’s TV"
    assert customer.get("/v1/recent-bills").json()["items"][0]["nickname"] == "Mum’s TV"


def test_schedules_have_nicknames_of_their_payees(customer, create_customer):
    friend = create_customer()
    save_bank_account(customer, nickname="Rent")
    set_nickname(customer, post_bill(customer, TV).json(), "Mum’s TV")
    set_nickname(customer, send_transfer(customer, friend.phone).json(), "Tee")
    payments = [build_withdrawal(customer), TV | {"kind": "bill"}, build_transfer(friend)]

    nicknames = [create_schedule(customer, payment)["nickname"] for payment in payments]

    assert nicknames == ["Rent", "Mum’s TV", "Tee"]
