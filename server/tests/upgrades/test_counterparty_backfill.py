from sqlmodel import select

from canji.coins.address_book.models import AddressBookEntry
from canji.money.nicknames import counterparty_ids
from canji.money.nicknames.service import find_nickname
from canji.money.transactions.details import BillDetails, ChainDetails, WithdrawalDetails
from canji.money.transactions.models import Transaction
from canji.products.transfers.models import Transfer


def derive_payee_id(row):
    match row.details:
        case WithdrawalDetails(bank_code=bank_code, account_number=number):
            return counterparty_ids.derive_bank_account_id(row.user_id, bank_code, number)
        case BillDetails(category=category, customer_ref=number):
            return counterparty_ids.derive_bill_account_id(row.user_id, category, number)
        case ChainDetails(network=network, address=address) if not row.is_credit:
            return counterparty_ids.derive_address_id(row.user_id, row.asset_code, network, address)


def test_stored_payments_get_the_ids_of_new_ones(environment):
    with environment.dependencies.begin_read() as uow:
        rows = [row for row in uow.session.exec(select(Transaction)) if derive_payee_id(row)]

    assert {row.type for row in rows} == {"bill", "send", "withdraw"}
    assert [row.counterparty_id for row in rows] == [derive_payee_id(row) for row in rows]


def test_stored_transfer_names_each_party_to_the_other(environment, customer):
    [recipient] = customer.get("/v1/recipients").json()["items"]
    with environment.dependencies.begin_read() as uow:
        transfer = uow.session.exec(select(Transfer).order_by(Transfer.id)).first()
        credit = uow.session.get_one(Transaction, transfer.credit_transaction_id)

    assert recipient["paymentCount"] == 1
    assert credit.counterparty_id == counterparty_ids.derive_person_id(credit.user_id, customer.id)


def test_stored_address_labels_become_nicknames(environment):
    with environment.dependencies.begin_read() as uow:
        entry = uow.session.exec(select(AddressBookEntry)).first()

        assert find_nickname(uow, entry.user_id, entry.counterparty_id) == entry.label
