import pytest

from canji.products.funding.jobs import poll_virtual_accounts
from dev.fakes.rail import RailMode
from tests.support.concurrency import run_in_parallel
from tests.support.identity import request_verification
from tests.support.notifications import list_notifications
from tests.support.responses import get_error
from tests.support.users import set_legal_name


def get_account(customer):
    return customer.get("/v1/virtual-account").json()


def set_policy(client, customer, **policy):
    client.put(f"/dev/virtual-accounts/{customer.id}", json=policy).raise_for_status()


def post_id_number(customer, id_number="222 1234 5678"):
    return customer.post("/v1/virtual-account", {"idNumber": id_number})


def test_parallel_first_requests_open_one_account(customer):
    accounts = run_in_parallel([lambda: get_account(customer)] * 6)

    assert len({account["accountNumber"] for account in accounts}) == 1


def test_account_of_unverified_user_shows_only_last_phone_digits(customer):
    assert get_account(customer)["accountName"] == f"Canji / Customer {customer.phone[-4:]}"


def test_account_takes_legal_name_and_keeps_number(customer, environment):
    account = get_account(customer)

    set_legal_name(environment, customer, "Tunde Bakare")

    assert get_account(customer) == {**account, "accountName": "Canji / Tunde Bakare"}


def test_existing_account_is_shown_during_outage(customer, environment, funding_rail):
    account = get_account(customer)
    set_legal_name(environment, customer, "Tunde Bakare")

    funding_rail.set_mode(RailMode.TIMEOUT)

    assert get_account(customer) == account


def test_first_request_reports_outage(customer, funding_rail):
    funding_rail.set_mode(RailMode.TIMEOUT)

    assert get_error(customer.get("/v1/virtual-account")) == (503, "provider_unavailable")


def test_verification_opens_account_that_needs_identity(client, customer):
    set_policy(client, customer, requiresIdentity=True)
    assert get_account(customer)["status"] == "identity_required"

    request_verification(customer)

    assert get_account(customer)["accountName"] == "Canji / Adaeze Okafor"


def test_verification_gives_bank_the_contacts_names_and_number(customer, environment):
    request_verification(customer)

    assert environment.bank_rail.holders.find_value(str(customer.id)).model_dump() == {
        "holder_name": "Adaeze Okafor",
        "first_name": "Adaeze",
        "last_name": "Okafor",
        "email": customer.email,
        "phone": customer.phone,
        "identity": {"id_type": "bvn", "id_number": "22212345678"},
    }


def test_pending_account_has_no_number_until_bank_opens_it(client, customer):
    set_policy(client, customer, isPending=True)
    pending_account = get_account(customer)

    set_policy(client, customer, isPending=False)

    assert (pending_account["status"], pending_account["accountNumber"]) == ("pending", None)
    assert get_account(customer)["status"] == "active"


@pytest.mark.parametrize(
    ("policy", "expected_titles"),
    [
        ({"isPending": True}, []),
        ({"isPending": False}, ["Your account number is ready"]),
        ({"requiresIdentity": True}, ["Your account number needs one more step"]),
    ],
)
def test_job_notifies_the_end_of_a_wait_once(
    client, customer, environment, policy, expected_titles
):
    set_policy(client, customer, isPending=True)
    get_account(customer)
    set_policy(client, customer, **policy)

    poll_virtual_accounts(environment.dependencies)
    poll_virtual_accounts(environment.dependencies)

    assert [item["title"] for item in list_notifications(customer)] == expected_titles


def test_account_that_opens_at_once_is_not_notified(customer):
    get_account(customer)

    assert list_notifications(customer) == []


def test_existing_account_is_shown_while_its_renaming_is_pending(client, customer, environment):
    account = get_account(customer)
    set_legal_name(environment, customer, "Tunde Bakare")

    set_policy(client, customer, isPending=True)

    assert get_account(customer) == account


def test_user_verified_during_bank_outage_opens_account_with_number(client, customer, funding_rail):
    set_policy(client, customer, requiresIdentity=True)
    funding_rail.set_mode(RailMode.TIMEOUT)
    assert request_verification(customer).json()["kycTier"] == 1
    funding_rail.set_mode(RailMode.SUCCEED)
    assert get_account(customer)["status"] == "identity_required"

    assert post_id_number(customer).json()["status"] == "active"


def test_number_other_than_the_verified_one_is_refused(customer):
    request_verification(customer)

    assert get_error(post_id_number(customer, "22212345679")) == (422, "identity_mismatch")


def test_guesses_of_the_verified_number_are_limited(customer):
    request_verification(customer)
    for _ in range(10):
        post_id_number(customer, "22212345679")

    assert get_error(post_id_number(customer)) == (429, "rate_limited")


def test_number_of_unverified_user_is_refused(customer):
    assert get_error(post_id_number(customer)) == (409, "state_conflict")
