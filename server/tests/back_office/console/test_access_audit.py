import pytest

from tests.support.staff import Staff, create_signed_in_staff, list_access_entries
from tests.support.uploads import upload_file


@pytest.fixture
def document_path(customer):
    upload_id = upload_file(customer).json()["id"]
    customer.post("/v1/identity/documents", {"documentType": "passport", "uploadId": upload_id})
    return f"/uploads/{upload_id}"


def test_sign_in_and_views_are_audited(environment, staff, customer, document_path):
    staff.get(f"/customers/{customer.id}")
    staff.get(document_path)

    entries = list_access_entries(environment)

    assert [(entry.action, entry.staff_member_id, entry.user_id) for entry in entries] == [
        ("sign_in", staff.get_id(), None),
        ("view_customer", staff.get_id(), customer.id),
        ("view_document", staff.get_id(), customer.id),
    ]


@pytest.mark.parametrize(
    ("fields", "expected_entries"),
    [
        ({"password": "incorrect"}, [("fail_sign_in", "Wrong password")]),
        ({"code": "12345"}, [("fail_sign_in", "Right password, wrong or used code")]),
        ({"email": "nobody@example.com"}, []),
    ],
)
def test_failed_sign_in_is_audited(client, environment, fields, expected_entries):
    Staff(client).sign_in(**fields)

    entries = list_access_entries(environment)

    assert [(entry.action, entry.note) for entry in entries] == expected_entries


def test_views_are_listed_apart_from_decisions(staff, customer):
    paths = [f"/customers/{customer.id}", "/", "/audit-log", "/audit-log?tab=access"]

    results = ["Viewed customer" in staff.get(path).text for path in paths]

    assert results == [False, False, False, True]


@pytest.mark.parametrize(("role", "expected_status"), [("support", 403), ("compliance", 200)])
def test_identity_document_is_open_only_to_compliance(client, document_path, role, expected_status):
    assert create_signed_in_staff(client, role).get(document_path).status_code == expected_status
