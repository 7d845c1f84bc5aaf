import pytest

from canji.accounts.consents.service import list_consents
from tests.support.accounts import DEVICE, EMAIL, PHONE, load_customer
from tests.support.concurrency import run_in_parallel
from tests.support.responses import get_error
from tests.support.staff import create_signed_in_staff


def register_with_terms(client, terms_version):
    body = {"email": EMAIL, "phone": PHONE, "termsVersion": terms_version, **DEVICE}
    return load_customer(client, client.post("/v1/sign-up", json=body))


def publish_terms(client, version):
    client.put("/dev/terms-version", json={"version": version}).raise_for_status()


def accept_terms(customer, version):
    return customer.post("/v1/consents", {"termsVersion": version})


def get_acceptance_times(environment, customer):
    with environment.dependencies.begin_read() as uow:
        return {row.terms_version: row.accepted_at for row in list_consents(uow, customer.id)}


def test_operator_is_described_without_a_session(client):
    assert client.get("/v1/operator").json() == {
        "legalName": "Sample Operator Ltd",
        "address": "1 Sample Street, Lagos",
        "licence": "Sample licence, for development only",
        "termsUrl": "http://localhost:8000/dev/sample-documents/terms",
        "privacyUrl": "http://localhost:8000/dev/sample-documents/privacy",
        "termsVersion": "sample-1",
    }


def test_dev_document_is_marked_as_a_sample(client):
    assert "<h1>Sample privacy notice</h1>" in client.get("/dev/sample-documents/privacy").text


@pytest.mark.parametrize(
    ("shown_version", "expected_version"),
    [("sample-1", "sample-1"), ("sample-0", None), (None, None)],
)
def test_sign_up_records_only_the_current_version(client, shown_version, expected_version):
    registration = register_with_terms(client, shown_version)

    assert registration.get("/v1/me").json()["acceptedTermsVersion"] == expected_version


def test_cancelled_sign_up_keeps_no_consent(client, environment):
    registration = register_with_terms(client, "sample-1")

    registration.request("DELETE", "/v1/sign-up").raise_for_status()

    assert get_acceptance_times(environment, registration) == {}


def test_new_version_is_recorded_once_beside_the_old_one(client, environment, create_customer):
    customer = create_customer()
    publish_terms(client, "sample-2")

    responses = run_in_parallel([lambda: accept_terms(customer, "sample-2")] * 3)

    assert {response.json()["acceptedTermsVersion"] for response in responses} == {"sample-2"}
    assert set(get_acceptance_times(environment, customer)) == {"sample-1", "sample-2"}


def test_repeated_consent_keeps_its_first_time(client, environment, create_customer):
    customer = create_customer()
    first_times = get_acceptance_times(environment, customer)
    client.post("/dev/clock/advance", json={"seconds": 60}).raise_for_status()

    accept_terms(customer, "sample-1").raise_for_status()

    assert get_acceptance_times(environment, customer) == first_times


def test_replaced_version_cannot_be_accepted(client, create_customer):
    customer = create_customer()
    publish_terms(client, "sample-3")

    assert get_error(accept_terms(customer, "sample-2")) == (409, "terms_changed")


def test_console_shows_the_accepted_version(client, create_customer):
    customer = create_customer()

    response = create_signed_in_staff(client).browser.get(f"/admin/customers/{customer.id}")

    assert "Accepted terms sample-1" in response.text
