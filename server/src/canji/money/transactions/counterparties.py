"""How a notification names the other party of a transaction."""

from canji.core.contacts import NIGERIA_CALLING_CODE
from canji.core.display_text import isolate_text, mask_number
from canji.core.unit_of_work import UnitOfWork
from canji.money.nicknames.service import find_nickname
from canji.money.transactions.details import BillDetails, ChainDetails
from canji.money.transactions.models import Transaction


def describe_counterparty(uow: UnitOfWork, transaction: Transaction) -> str:
    """Return "Mum", "Ngozi Okafor", "bc1qw5…f3t4" or "Ikeja Electric (Home meter)"."""
    nickname = find_nickname(uow, transaction.user_id, transaction.counterparty_id)
    match transaction.details:
        case BillDetails() as details:
            account = nickname or _describe_bill_account(details)
            return f"{details.provider_name} ({isolate_text(account)})"
        case ChainDetails() as details:
            return isolate_text(nickname or shorten_address(details.address))
        case _:
            return isolate_text(nickname or transaction.counterparty or "a bank account")


def shorten_address(address: str) -> str:
    return f"{address[:6]}…{address[-4:]}"


def _describe_bill_account(details: BillDetails) -> str:
    match details.category:
        case "airtime" | "data":
            return details.customer_ref.replace(NIGERIA_CALLING_CODE, "0")
        case "electricity":
            return f"meter {mask_number(details.customer_ref)}"
        case "tv":
            return f"smartcard {mask_number(details.customer_ref)}"
