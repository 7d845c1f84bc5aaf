from datetime import timedelta

import pytest
from sqlmodel import select

from canji.accounts.uploads.models import UploadContent
from tests.support.concurrency import run_in_parallel
from tests.support.responses import count_statuses, get_error
from tests.support.uploads import upload_file


def submit_document(customer, upload_id=None):
    body = {"documentType": "passport", "uploadId": upload_id or upload_file(customer).json()["id"]}
    return customer.post("/v1/identity/documents", body)


def create_decision_path(customer):
    return f"/dev/identity-documents/{submit_document(customer).json()['id']}"


@pytest.mark.parametrize(
    ("kyc_tier", "expected"),
    [(0, (409, "state_conflict")), (1, (200, None)), (2, (409, "state_conflict"))],
)
def test_only_tier_1_user_can_submit(create_customer, kyc_tier, expected):
    assert get_error(submit_document(create_customer(kyc_tier))) == expected


def test_submission_rejects_upload_of_another_user(create_customer):
    upload_id = upload_file(create_customer()).json()["id"]

    assert get_error(submit_document(create_customer(kyc_tier=1), upload_id)) == (404, "not_found")


def test_parallel_submissions_queue_one_document(create_customer):
    customer = create_customer(kyc_tier=1)

    responses = run_in_parallel([lambda: submit_document(customer)] * 3)

    assert count_statuses(responses) == {200: 1, 409: 2}


def test_pruning_keeps_only_submitted_upload(create_customer, environment):
    customer = create_customer(kyc_tier=1)
    upload_file(customer)
    submitted_id = upload_file(customer).json()["id"]
    submit_document(customer, submitted_id)

    environment.advance_clock(timedelta(days=2))

    with environment.dependencies.begin_read() as uow:
        stored_ids = uow.session.exec(select(UploadContent.upload_id)).all()
    assert [str(upload_id) for upload_id in stored_ids] == [submitted_id]


def test_approval_raises_daily_limit(create_customer, client):
    customer = create_customer(kyc_tier=1)

    client.post(f"{create_decision_path(customer)}/approve")

    assert customer.get("/v1/daily-limit").json()["limitNgn"] == "5000000.00"


def test_rejection_shows_reason(create_customer, client):
    customer = create_customer(kyc_tier=1)

    client.post(f"{create_decision_path(customer)}/reject", json={"reason": "It has expired."})

    document = customer.get("/v1/identity").json()["latestDocument"]
    assert (document["status"], document["rejectionReason"]) == ("rejected", "It has expired.")


def test_rejection_allows_resubmission(create_customer, client):
    customer = create_customer(kyc_tier=1)

    client.post(f"{create_decision_path(customer)}/reject", json={"reason": "It has expired."})

    assert submit_document(customer).status_code == 200


def test_parallel_decisions_apply_once(create_customer, client):
    path = create_decision_path(create_customer(kyc_tier=1))

    responses = run_in_parallel(
        [
            lambda: client.post(f"{path}/approve"),
            lambda: client.post(f"{path}/reject", json={"reason": "It has expired."}),
        ]
    )

    assert count_statuses(responses) == {200: 1, 409: 1}
