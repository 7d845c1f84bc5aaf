from concurrent.futures import ThreadPoolExecutor, as_completed
from functools import partial
from itertools import islice

import pytest

from tests.integration.harness.customers import sign_up_customer
from tests.integration.harness.deployment import run_deployment
from tests.support.responses import get_error

pytestmark = pytest.mark.integration


def test_routes_answer_while_48_calls_hang_and_further_calls_are_refused(tmp_path):
    with run_deployment(tmp_path, "sqlite:///" + str(tmp_path / "canji.sqlite3")) as deployment:
        customer = sign_up_customer(deployment)
        requests = [
            partial(customer.get, "/v1/banks"),
            partial(customer.get, "/v1/bill-providers", category="tv"),
        ] * 26
        with ThreadPoolExecutor(len(requests)) as executor, deployment.gateway.simulate_hang():
            futures = [executor.submit(request) for request in requests]
            errors = [get_error(future.result()) for future in islice(as_completed(futures), 4)]

            statuses = [customer.get(path).status_code for path in ("/health", "/v1/bank-accounts")]

            assert sum(not future.done() for future in futures) == 48

    assert errors == [(503, "provider_unavailable")] * 4
    assert statuses == [200, 200]
