"""Walks every action and section under every role. A new one fails here until it has a row."""

import pytest

from canji.back_office.audit.models import ACCESS_ACTIONS, AuditAction
from canji.back_office.console.app import ACTIONS
from canji.back_office.console.navigation import SECTIONS
from tests.support import queue_items
from tests.support.staff import create_signed_in_staff

ROLES = ["support", "compliance", "finance", "admin"]
CUSTOMER_PATH = "/customers/{customer_id}"

# Each case has the page, the action and the roles beside admin that can submit it.
EXPECTED_ACTION_ROLES = [
    ("/assets", "pause_asset", "compliance finance"),
    ("/assets", "resume_asset", "finance"),
    ("/assets", "resolve_shortfall", "finance"),
    ("/assets", "pause_rail", "compliance finance"),
    ("/assets", "resume_rail", "finance"),
    (CUSTOMER_PATH, "freeze_customer", "support compliance finance"),
    (CUSTOMER_PATH, "unfreeze_customer", "compliance"),
    (CUSTOMER_PATH, "detach_email", "support compliance"),
    (CUSTOMER_PATH, "correct_email", "support compliance"),
    (CUSTOMER_PATH, "correct_phone", "support compliance"),
    (CUSTOMER_PATH, "secure_account", "support compliance finance"),
    ("/documents", "approve_document", "compliance"),
    ("/documents", "reject_document", "compliance"),
    ("/flagged", "release_transaction", "compliance"),
    ("/flagged", "reject_transaction", "compliance finance"),
    ("/flagged", "record_restored_payment", "finance"),
    ("/flagged", "record_send_conflict", "finance"),
    ("/loans", "approve_loan", "finance"),
    ("/loans", "reject_loan", "compliance finance"),
    ("/pending", "requery_operation", "support compliance finance"),
    ("/pending", "reject_transaction", "compliance finance"),
    ("/plans", "create_plan", "finance"),
    ("/plans", "update_plan", "finance"),
    ("/remittances", "match_remittance", "compliance finance"),
    ("/remittances", "release_remittance", "compliance"),
    ("/staff", "change_role", ""),
    ("/staff", "disable_staff", ""),
    ("/suspense", "recover_suspense", "finance"),
    ("/suspense", "write_off_suspense", "finance"),
    ("/suspense", "refund_suspense", "finance"),
    ("/suspense", "forfeit_suspense", "finance"),
    ("/tickets", "answer_ticket", "support compliance"),
    ("/tickets", "close_ticket", "support compliance"),
    ("/treasury/movements", "record_movement", "finance"),
]
# A review takes the roles of the reviewed action.
APPROVAL_ACTIONS = {"request_approval", "grant_approval", "decline_approval"}
COMMAND_ACTIONS = {"create_staff", "reset_staff"}

EXPECTED_CLOSED_SECTIONS = {
    "support": {"audit-log", "documents", "reconciliation", "staff", "treasury"},
    "compliance": {"staff"},
    "finance": {"audit-log", "documents", "staff"},
    "admin": set(),
}


def test_every_action_is_declared_and_has_expected_roles():
    declared_names = [action.name for action in ACTIONS]

    assert sorted(declared_names) == sorted(action for _, action, _ in EXPECTED_ACTION_ROLES)
    assert {*declared_names, *ACCESS_ACTIONS, *APPROVAL_ACTIONS, *COMMAND_ACTIONS} == set(
        AuditAction
    )


@pytest.mark.parametrize("role", ROLES)
def test_role_reaches_validation_only_for_its_actions(client, customer, role):
    staff = create_signed_in_staff(client, role)

    statuses = {
        (path, action): staff.post(path.format(customer_id=customer.id), action=action).status_code
        for path, action, _ in EXPECTED_ACTION_ROLES
    }

    assert statuses == {
        (path, action): 422 if role in [*roles.split(), "admin"] else 403
        for path, action, roles in EXPECTED_ACTION_ROLES
    }


@pytest.mark.parametrize("role", ROLES)
def test_role_opens_only_its_sections(client, role):
    staff = create_signed_in_staff(client, role)

    statuses = {name: staff.get(f"/{name}").status_code for name in SECTIONS}

    assert statuses == {
        name: 403 if name in EXPECTED_CLOSED_SECTIONS[role] else 200 for name in SECTIONS
    }


def test_closed_section_names_the_role_as_the_cause(client):
    page = create_signed_in_staff(client, "support").get("/staff").text

    assert "Your role doesn’t cover this page." in page


@pytest.mark.parametrize("role", ROLES)
def test_overview_links_to_no_closed_section(client, role):
    page = create_signed_in_staff(client, role).get("/").text

    unlinked_names = {name for name in SECTIONS if f'href="/admin/{name}' not in page}

    assert unlinked_names == EXPECTED_CLOSED_SECTIONS[role]


@pytest.mark.parametrize(
    ("role", "expected_controls"),
    [
        ("support", []),
        ("compliance", ["note", "reject_loan"]),
        ("finance", ["note", "reject_loan", "approve_loan"]),
    ],
)
def test_form_has_only_the_controls_of_the_role(
    client, environment, customer, role, expected_controls
):
    queue_items.create_loan_application(environment, customer)

    page = create_signed_in_staff(client, role).get("/loans").text

    controls = [name for name in ("note", "reject_loan", "approve_loan") if f'"{name}"' in page]
    assert controls == expected_controls
