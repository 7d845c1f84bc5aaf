from canji.accounts.users.service import lock_user
from dev.fakes.rail import RailMode
from tests.support.responses import get_error, run_in_parallel


def get_account(customer):
    return customer.get("/v1/virtual-account").json()


def set_legal_name(environment, customer):
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, customer.id).legal_name = "Tunde Bakare"


def test_parallel_first_requests_open_one_account(customer):
    accounts = run_in_parallel([lambda: get_account(customer)] * 6)

    assert len({account["accountNumber"] for account in accounts}) == 1


def test_account_of_unverified_user_shows_only_last_phone_digits(customer):
    assert get_account(customer)["accountName"] == f"Canji / Customer {customer.phone[-4:]}"


def test_account_takes_legal_name_and_keeps_number(customer, environment):
    account = get_account(customer)

    set_legal_name(environment, customer)

    assert get_account(customer) == {**account, "accountName": "Canji / Tunde Bakare"}


def test_existing_account_is_shown_during_outage(customer, environment, funding_rail):
    account = get_account(customer)
    set_legal_name(environment, customer)

    funding_rail.set_mode(RailMode.TIMEOUT)

    assert get_account(customer) == account


def test_first_request_reports_outage(customer, funding_rail):
    funding_rail.set_mode(RailMode.TIMEOUT)

    assert get_error(customer.get("/v1/virtual-account")) == (503, "provider_unavailable")
