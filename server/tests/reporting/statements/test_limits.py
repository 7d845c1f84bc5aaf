from contextlib import ExitStack
from datetime import timedelta

import pytest

from canji.reporting.statements import limits
from canji.reporting.statements.limits import hold_statement_lease
from tests.support.documents import request_pdf, request_statement
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("send_request", "limit_name"),
    [(request_statement, "MAX_CSV_ROW_COUNT"), (request_pdf, "MAX_PDF_ROW_COUNT")],
)
def test_row_limit_counts_every_requested_asset(
    monkeypatch, create_customer, send_request, limit_name
):
    monkeypatch.setattr(limits, limit_name, 1)
    customer = create_customer(NGN="5000", BTC="0.01")

    response = send_request(customer)

    assert get_error(response) == (422, "statement_too_large")
    assert response.json()["details"]["limit"] == "1"
    assert send_request(customer, asset_code="BTC").status_code == 200


@pytest.mark.parametrize("send_request", [request_statement, request_pdf])
def test_user_makes_one_statement_at_a_time(environment, create_customer, send_request):
    customer, other_customer = create_customer(), create_customer()

    with hold_statement_lease(environment.dependencies, customer.id):
        assert get_error(send_request(customer)) == (409, "statement_in_progress")
        assert request_statement(other_customer).status_code == 200

    assert request_statement(customer).status_code == 200


def test_lease_of_a_crashed_process_expires(environment, create_customer):
    customer = create_customer()

    with hold_statement_lease(environment.dependencies, customer.id):
        environment.clock.advance_time(timedelta(minutes=3))

        assert request_statement(customer).status_code == 200


def test_expired_holder_does_not_release_the_next_lease(environment, create_customer):
    customer = create_customer()

    with ExitStack() as next_request:
        with hold_statement_lease(environment.dependencies, customer.id):
            environment.clock.advance_time(timedelta(minutes=3))
            next_request.enter_context(hold_statement_lease(environment.dependencies, customer.id))

        assert get_error(request_statement(customer)) == (409, "statement_in_progress")
