from datetime import timedelta
from uuid import UUID

import pytest
from pydantic import ValidationError

from canji.products.investments.plans import PlanTerms, create_plan, update_plan
from tests.support.investments import create_investment_path, get_plan, request_investment
from tests.support.responses import get_error
from tests.support.users import renew_session

VALID_TERMS = {"name": "Flex", "annualRatePct": "6", "termDays": 60, "minUsd": "10", "active": True}


def change_plan(environment, plan, **changes):
    with environment.dependencies.begin_write() as uow:
        update_plan(uow, UUID(plan["id"]), PlanTerms.model_validate(plan | changes))


def list_plan_names(customer):
    return [plan["name"] for plan in customer.get("/v1/investment-plans").json()["items"]]


def test_migrated_database_has_four_plans(create_customer):
    plans = create_customer().get("/v1/investment-plans").json()["items"]

    assert [(plan["termDays"], plan["annualRatePct"], plan["minUsd"]) for plan in plans] == [
        (30, "5", "10.00"),
        (90, "8", "10.00"),
        (180, "12", "50.00"),
        (365, "25", "100.00"),
    ]


def test_created_plan_is_listed_by_term(create_customer, environment):
    with environment.dependencies.begin_write() as uow:
        create_plan(uow, PlanTerms.model_validate(VALID_TERMS))

    assert list_plan_names(create_customer()) == ["Starter", "Flex", "Builder", "Steady", "Harvest"]


@pytest.mark.parametrize(
    "changes",
    [
        {"annualRatePct": "4.99"},
        {"annualRatePct": "25.01"},
        {"annualRatePct": "NaN"},
        {"minUsd": "9.99"},
        {"minUsd": "10.001"},
        {"termDays": 0},
    ],
)
def test_plan_terms_reject_values_out_of_bounds(changes):
    with pytest.raises(ValidationError):
        PlanTerms.model_validate(VALID_TERMS | changes)


@pytest.mark.parametrize(
    ("changes", "expected"), [({}, (200, None)), ({"annualRatePct": "6"}, (409, "plan_changed"))]
)
def test_purchase_requires_reviewed_version(create_customer, environment, changes, expected):
    customer = create_customer(USD="500")
    plan = get_plan(customer, "Steady")
    change_plan(environment, plan, **changes)

    assert get_error(request_investment(customer, planVersion=plan["version"])) == expected


def test_inactive_plan_is_neither_listed_nor_sold(create_customer, environment):
    customer = create_customer(USD="500")
    plan = get_plan(customer, "Starter")
    change_plan(environment, plan, active=False)

    assert list_plan_names(customer) == ["Builder", "Steady", "Harvest"]
    assert get_error(request_investment(customer, planId=plan["id"])) == (409, "plan_changed")


def test_investment_keeps_terms_of_purchase(create_customer, environment):
    customer = create_customer(USD="500")
    create_investment_path(customer)
    change_plan(environment, get_plan(customer, "Steady"), annualRatePct="5", termDays=365)

    environment.advance_clock(timedelta(days=180))
    renew_session(environment, customer)

    assert customer.get_available("USD") == "529.58"
