"""Search finds a transaction by anything that its row shows."""

from tests.support.bills import AIRTIME, ELECTRICITY, post_bill
from tests.support.coins import TRON_ADDRESS, send_coins
from tests.support.loans import create_disbursed_loan
from tests.support.naira import receive_bank_transfer, request_withdrawal
from tests.support.nicknames import set_nickname
from tests.support.trades import execute_swap
from tests.support.transactions import record_pending_withdrawal

WITHDRAWAL, DEPOSIT, AIRTIME_BILL, METER_BILL = "7850.00", "4500.50", "500.00", "10000.00"
SWAP, SEND, LOAN = "0.01000000", "25.123456", "20000.00"

EXPECTED_AMOUNTS_BY_SEARCH = {
    "7850": [WITHDRAWAL],
    "₦7,850.00": [WITHDRAWAL],
    "−₦7,850.00": [WITHDRAWAL],
    "N7,850": [WITHDRAWAL],
    "NGN 7 850": [WITHDRAWAL],
    "gtbank 7 850 naira": [WITHDRAWAL],
    "7.85k": [WITHDRAWAL],
    "7850.01": [],
    "4500": [DEPOSIT],
    "4500,5": [DEPOSIT],
    "10k": [METER_BILL],
    "0,01 BTC": [SWAP],
    "+₦1,479,258.00": [SWAP],
    "25.12 USDT": [SEND],
    "Okafor Chidi": [DEPOSIT],
    "Okafor, Chidi": [DEPOSIT],
    "From Chidi Okafor": [DEPOSIT],
    "rice bags": [DEPOSIT],
    "GTBank 6789": [WITHDRAWAL],
    "To GTBank ··6789": [WITHDRAWAL],
    "GTBank · School fees": [WITHDRAWAL],
    "withdrawal": [WITHDRAWAL],
    "loan": [LOAN],
    "Loan received": [LOAN],
    "Glo airtime": [AIRTIME_BILL],
    "airtime +234 803 123 4567": [AIRTIME_BILL],
    "MTN airtime": [],
    "pending bills": [METER_BILL, AIRTIME_BILL],
    "Meter ··4471": [METER_BILL],
    "Swapped BTC": [SWAP],
    "Tron · TXVxkR…pVig": [SEND],
}


def search_amounts(customer, search):
    return [row["amount"] for row in customer.list_transactions(search=search)]


def test_each_search_finds_exactly_its_rows(create_customer):
    customer = create_customer(kyc_tier=1, NGN="90000", BTC="0.02", USDT="100")
    request_withdrawal(customer, "7850", narration="School fees")
    receive_bank_transfer(
        customer, DEPOSIT, senderName="Chidi Okafor", narration="Two bags of rice"
    )
    post_bill(customer, AIRTIME, providerCode="glo")
    post_bill(customer, ELECTRICITY)
    execute_swap(customer)
    send_coins(customer, SEND, "USDT", TRON_ADDRESS, "tron")
    create_disbursed_loan(customer)

    results = {search: search_amounts(customer, search) for search in EXPECTED_AMOUNTS_BY_SEARCH}

    assert results == EXPECTED_AMOUNTS_BY_SEARCH


def test_search_follows_changed_nickname(create_customer):
    customer = create_customer(NGN="9000")
    withdrawal = request_withdrawal(customer, "7850").json()
    set_nickname(customer, withdrawal, "Landlord")

    set_nickname(customer, withdrawal, "Ìyá Bùkọ́lá")

    assert search_amounts(customer, "bukola 7850 iya") == [WITHDRAWAL]
    assert search_amounts(customer, "landlord") == []


def test_amount_does_not_match_inside_session_id(environment, create_customer):
    customer = create_customer(NGN="9000")
    record_pending_withdrawal(environment, customer, external_ref="999058270108107850123456789012")

    assert search_amounts(customer, "7850") == []
