from functools import partial

import pytest

from tests.support.concurrency import run_in_parallel
from tests.support.investments import get_plan
from tests.support.responses import count_statuses
from tests.support.staff import create_signed_in_staff

TERMS = {"name": "Flex", "annualRatePct": "6.5", "termDays": 45, "minUsd": "20", "active": "true"}


def test_created_plan_is_offered_to_customers(staff, customer):
    staff.post("/plans", action="create_plan", note="Approved by finance", **TERMS)

    assert get_plan(customer, "Flex")["annualRatePct"] == "6.5"


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("annualRatePct", "25.01", "Enter 25 or less."),
        ("annualRatePct", "6.125", "Use at most 2 decimal places."),
        ("annualRatePct", "NaN", "Enter a number."),
        ("minUsd", "9.99", "Enter 10 or more."),
        ("minUsd", "$1,000", "Enter a number, without symbols or commas."),
        ("termDays", "3651", "Enter 3,650 or less."),
        ("termDays", "30 days", "Enter a whole number, without symbols or commas."),
        ("name", "x" * 141, "Use at most 140 characters."),
    ],
)
def test_term_outside_bounds_is_marked_invalid(staff, field, value, expected_message):
    response = staff.post("/plans", action="create_plan", note="New", **TERMS | {field: value})

    assert response.status_code == 422
    assert f'name="{field}" aria-invalid="true"' in response.text
    assert expected_message in response.text


def test_hidden_plan_is_not_offered(staff, customer):
    plan_id = get_plan(customer, "Starter")["id"]

    staff.post_decision("/plans", "update_plan", plan_id, version=1, **TERMS | {"active": "false"})

    plans = customer.get("/v1/investment-plans").json()["items"]
    assert [plan["name"] for plan in plans] == ["Builder", "Steady", "Harvest"]


def test_parallel_edits_of_one_version_save_once(client, customer):
    arguments = ("/plans", "update_plan", get_plan(customer, "Starter")["id"])
    requests = [
        partial(create_signed_in_staff(client).post_decision, *arguments, version=1, **TERMS)
        for _ in range(2)
    ]

    assert count_statuses(run_in_parallel(requests)) == {303: 1, 409: 1}
