from collections.abc import Iterable, Mapping

from canji.back_office.treasury.comparison import Comparison, compare_balances
from canji.back_office.treasury.positions import calculate_positions
from canji.back_office.treasury.provider_balances import fetch_balance_batches
from canji.back_office.treasury.readings import store_readings
from canji.back_office.treasury.shortfalls import pause_for_shortfall
from canji.core.shutdown import raise_if_shutting_down
from canji.dependencies import Dependencies
from canji.money.inventory.service import calculate_bases, store_bases
from canji.money.ledger.holdings import list_provider_holdings
from canji.money.ledger.models import AccountKey
from canji.money.ledger.totals import advance_checkpoint, load_totals


def refresh_inventory(dependencies: Dependencies) -> None:
    """Derive each inventory anew, with what no posting records: interest, suspense, arrivals."""
    update_checkpoint(dependencies)
    with dependencies.begin_snapshot() as uow:
        positions = calculate_positions(uow, load_totals(uow.session))
        bases = calculate_bases(uow, {code: item.inventory for code, item in positions.items()})
    with dependencies.begin_write() as uow:
        store_bases(uow, bases)


def reconcile_holdings(dependencies: Dependencies) -> None:
    """Take one reading of every provider. A slow provider delays only its own."""
    update_checkpoint(dependencies)
    holdings = list_provider_holdings(dependencies.chain_gateway.networks)
    for balances in fetch_balance_batches(dependencies):
        comparisons = compare_balances(dependencies, balances)
        _apply_readings(dependencies, [item for item in holdings if item in balances], comparisons)
        holdings = [item for item in holdings if item not in balances]
    if holdings:
        _apply_readings(dependencies, holdings, {})


def _apply_readings(
    dependencies: Dependencies,
    holdings: Iterable[AccountKey],
    comparisons: Mapping[AccountKey, Comparison],
) -> None:
    with dependencies.begin_write() as uow:
        for reading in store_readings(uow, holdings, comparisons):
            pause_for_shortfall(uow, reading)


def update_checkpoint(dependencies: Dependencies) -> None:
    has_more_entries = True
    while has_more_entries:
        raise_if_shutting_down()
        with dependencies.begin_write() as uow:
            has_more_entries = advance_checkpoint(uow)
