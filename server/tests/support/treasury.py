from datetime import timedelta
from decimal import Decimal

from canji.back_office.treasury.jobs import reconcile_holdings
from canji.back_office.treasury.models import MovementKind, TreasuryMovement
from canji.back_office.treasury.movements import record_movement
from canji.money.assets.service import load_shortfall_times
from canji.money.ledger.models import AccountKey
from dev.treasury import compare_holdings

BANK = "bank_settlement:NGN"
BILLER = "biller_settlement:NGN"
PAYPAL = "paypal_settlement:USD"
BITCOIN_NODE = "chain_settlement:BTC:bitcoin"
LITECOIN_NODE = "chain_settlement:LTC:litecoin"


def set_inventory(client, **amounts):
    for asset_code, amount in amounts.items():
        client.put(f"/dev/inventory/{asset_code}", json={"amount": amount}).raise_for_status()


def adjust_holding(client, asset_code, amount):
    client.post(f"/dev/holdings/{asset_code}/adjust", json={"amount": amount}).raise_for_status()


def read_treasury(client, asset_code):
    items = client.get("/dev/treasury").json()["items"]
    return next(item for item in items if item["assetCode"] == asset_code)


def list_differences(dependencies):
    """Read the providers now, and return each difference that is not zero."""
    comparisons = compare_holdings(dependencies)
    return {str(key): item.difference for key, item in comparisons.items() if item.difference}


def take_readings(environment, reading_count):
    for _ in range(reading_count):
        environment.clock.advance_time(timedelta(minutes=5))
        reconcile_holdings(environment.dependencies)


def open_holdings(environment, *holding_keys, amount="0"):
    with environment.dependencies.begin_write() as uow:
        for key in holding_keys:
            movement = TreasuryMovement(
                kind=MovementKind.OPENING_BALANCE,
                destination=AccountKey.parse_text(key),
                destination_amount=Decimal(amount),
                note="Checked",
            )
            record_movement(uow, movement)


def list_paused_assets(environment):
    with environment.dependencies.begin_read() as uow:
        return list(load_shortfall_times(uow))
