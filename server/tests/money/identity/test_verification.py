from functools import partial

import pytest

from canji.money.identity.models import IdentityRecord
from dev.fakes.rail import RailMode, RailName
from tests.support.concurrency import run_in_parallel
from tests.support.identity import request_verification
from tests.support.responses import count_statuses, get_error
from tests.support.users import mark_user_deleted


def test_verification_sets_tier_name_and_daily_limit(create_customer):
    customer = create_customer()

    request_verification(customer, legalName="  adaeze   OKAFOR ")

    profile = customer.get("/v1/me").json()
    assert (profile["kycTier"], profile["legalName"]) == (1, "Adaeze Okafor")
    assert customer.get("/v1/daily-limit").json()["limitNgn"] == "500000.00"


def test_record_keeps_only_last_digits_of_number(create_customer, environment):
    customer = create_customer()

    identity = request_verification(customer).json()

    assert identity["record"] == {"idType": "bvn", "idNumberLastDigits": "5678"}
    with environment.dependencies.begin_read() as uow:
        assert "22212345678" not in uow.session.get(IdentityRecord, customer.id).model_dump_json()


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"dateOfBirth": "2009-01-08"}, (200, None)),
        ({"dateOfBirth": "2009-01-09"}, (422, "underage")),
        ({"dateOfBirth": "1994-02-30"}, (422, "validation_failed")),
        ({"idNumber": "00000000000"}, (422, "identity_mismatch")),
        ({"idNumber": "2221234567"}, (422, "validation_failed")),
        ({"idNumber": "2221234567x"}, (422, "validation_failed")),
        ({"legalName": "Adaeze"}, (422, "validation_failed")),
    ],
)
def test_verification_validates_claim(create_customer, changes, expected):
    assert get_error(request_verification(create_customer(), **changes)) == expected


@pytest.mark.parametrize("id_number", ["22212345678", " 222 1234 5678\n", "222-1234-5678"])
def test_number_verifies_one_account(create_customer, id_number):
    request_verification(create_customer())

    response = request_verification(create_customer(), idNumber=id_number)

    assert get_error(response) == (409, "identity_taken")


def test_parallel_claims_of_one_number_verify_one_account(create_customer):
    requests = [partial(request_verification, create_customer()) for _ in range(4)]

    assert count_statuses(run_in_parallel(requests)) == {200: 1, 409: 3}


def test_deleted_account_does_not_reserve_number(create_customer, environment):
    customer = create_customer()
    request_verification(customer).raise_for_status()
    mark_user_deleted(environment, customer)

    assert request_verification(create_customer()).status_code == 200


def test_verified_user_cannot_replace_identity(create_customer):
    assert get_error(request_verification(create_customer(kyc_tier=1))) == (409, "state_conflict")


def test_provider_outage_is_not_a_mismatch(create_customer, environment):
    environment.rails[RailName.IDENTITY].set_mode(RailMode.TIMEOUT)

    assert get_error(request_verification(create_customer())) == (503, "provider_unavailable")


def test_eleventh_check_in_a_day_is_rate_limited(create_customer):
    customer = create_customer()
    for _ in range(10):
        request_verification(customer, idNumber="00000000000")

    assert get_error(request_verification(customer)) == (429, "rate_limited")


def test_provider_outage_uses_no_attempts(create_customer, environment):
    customer = create_customer()
    environment.rails[RailName.IDENTITY].set_mode(RailMode.TIMEOUT)
    for _ in range(11):
        request_verification(customer)
    environment.rails[RailName.IDENTITY].set_mode(RailMode.SUCCEED)

    assert request_verification(customer).status_code == 200
