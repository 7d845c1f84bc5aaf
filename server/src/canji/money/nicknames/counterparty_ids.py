"""The ids under which a user knows the other parties of their payments.

An id is derived, so a payee needs no row of its own. It differs for each user_id, so it reveals
nothing about another customer. Transactions and nicknames store these ids: never change a format.
"""

from uuid import UUID, uuid5

from canji.core.assets import AssetCode, Network


def derive_bank_account_id(user_id: UUID, bank_code: str, account_number: str) -> UUID:
    return uuid5(user_id, f"bank:{bank_code}:{account_number}")


def derive_bill_account_id(user_id: UUID, category: str, customer_ref: str) -> UUID:
    """A phone line has one id for airtime and data, on any network."""
    kind = "phone" if category in ("airtime", "data") else category
    return uuid5(user_id, f"{kind}:{customer_ref}")


def derive_person_id(user_id: UUID, other_user_id: UUID) -> UUID:
    return uuid5(user_id, f"user:{other_user_id}")


def derive_address_id(user_id: UUID, asset_code: AssetCode, network: Network, address: str) -> UUID:
    return uuid5(user_id, f"address:{asset_code}:{network}:{address}")
