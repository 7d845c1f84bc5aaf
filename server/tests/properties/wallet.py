"""A customer's stored balances, and their transaction list as the API returns it."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal

from canji.money.ledger.service import list_balances
from tests.support.automation import get_overview


@dataclass(frozen=True)
class Wallet:
    # balances has the non-zero amounts, by asset code and "available" or "locked".
    balances: dict[tuple[str, str], Decimal]
    transactions: list[dict]
    open_orders: list[dict]

    def get_available(self, asset_code):
        return self.balances.get((asset_code, "available"), Decimal(0))

    def calculate_implied_balances(self):
        """Return the balances that the transactions and open orders alone add up to."""
        totals = defaultdict(Decimal)
        for transaction in self.transactions:
            for asset_code, account, change in _list_changes(transaction):
                totals[asset_code, account] += change
        for order in self.open_orders:
            totals[order["fromAsset"], "available"] -= Decimal(order["fromAmount"])
            totals[order["fromAsset"], "locked"] += Decimal(order["fromAmount"])
        return drop_zeros(totals)


def load_wallet(environment, customer):
    with environment.dependencies.begin_read() as uow:
        balances = {
            (balance.asset_code.value, account): getattr(balance, account)
            for balance in list_balances(uow, customer.id)
            for account in ("available", "locked")
        }
    page = customer.get("/v1/transactions", limit=100).json()
    transactions = page["items"]
    while page["nextCursor"]:
        page = customer.get("/v1/transactions", limit=100, cursor=page["nextCursor"]).json()
        transactions += page["items"]
    return Wallet(drop_zeros(balances), transactions, get_overview(customer)["orders"])


def drop_zeros(amounts):
    return {key: amount for key, amount in amounts.items() if amount}


def _list_changes(transaction):
    asset_code, amount = transaction["assetCode"], Decimal(transaction["amount"])
    match transaction:
        case {"status": "completed", "isCredit": True}:
            return [(asset_code, "available", amount)]
        case {"status": "completed", "toAssetCode": str(to_asset_code), "toAmount": to_amount}:
            return [
                (asset_code, "available", -amount),
                (to_asset_code, "available", Decimal(to_amount)),
            ]
        case {"status": "completed"}:
            return [(asset_code, "available", -amount)]
        case {"status": "pending", "isCredit": False}:
            return [(asset_code, "available", -amount), (asset_code, "locked", amount)]
        case {"status": "reversed", "details": {"shortfall": str(shortfall)}}:
            return [(asset_code, "available", Decimal(shortfall))]
        case _:
            return []
