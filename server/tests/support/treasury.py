from datetime import timedelta

from canji.back_office.treasury.comparison import compare_holdings
from canji.back_office.treasury.jobs import reconcile_holdings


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
