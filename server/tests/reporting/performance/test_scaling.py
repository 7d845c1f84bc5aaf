from datetime import timedelta
from functools import partial

from benchmarks.ledger_history import copy_ledger_history
from canji.reporting.performance.jobs import snapshot_positions
from tests.support.sqlite import count_instructions, requires_sqlite
from tests.support.trades import execute_swap

HOME_PATHS = ["portfolio", "rates", "transactions?limit=5&excludeDust=true"]
GAIN_PATHS = ["positions/BTC", "performance?period=24h", "performance?period=1y"]


def count_instructions_by_path(environment, source, customer, transaction_count):
    dependencies = environment.dependencies
    copy_ledger_history(
        dependencies, source_id=source.id, user_id=customer.id, transaction_count=transaction_count
    )
    snapshot_positions(dependencies)

    def send_request(path):
        customer.request("GET", f"/v1/{path}").raise_for_status()

    return {
        path: count_instructions(dependencies.database, partial(send_request, path))
        for path in HOME_PATHS + GAIN_PATHS
    }


@requires_sqlite
def test_request_cost_does_not_grow_with_history(environment, create_customer):
    environment.advance_clock(timedelta(days=366))
    source = create_customer(NGN="50000", BTC="0.01")
    execute_swap(source, "20000", "NGN", "BTC")
    execute_swap(source, "0.005")

    small_counts, large_counts = (
        count_instructions_by_path(environment, source, create_customer(), transaction_count)
        for transaction_count in (100, 3_000)
    )

    ratios = {path: large_counts[path] / count for path, count in small_counts.items()}
    assert {path: ratio for path, ratio in ratios.items() if ratio > 1.1} == {}
