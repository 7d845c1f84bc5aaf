"""The test logins that the seed creates."""

from dataclasses import dataclass

TEST_PIN = "2580"
STAFF_EMAIL = "ops@example.com"
SECOND_STAFF_EMAIL = "approver@example.com"
ADMIN_NAME_BY_EMAIL = {STAFF_EMAIL: "Kemi Adebayo", SECOND_STAFF_EMAIL: "Sani Garba"}
STAFF_PASSWORD = "marigold-indigo"


@dataclass(frozen=True)
class CustomerLogin:
    description: str
    email: str
    phone: str


REGULAR_CUSTOMER = CustomerLogin("Customer with history", "adaeze@example.com", "+2348035550142")
NEW_CUSTOMER = CustomerLogin("New customer", "tunde@example.com", "+2348125550187")


def describe_logins() -> list[str]:
    customer_lines = [
        f"{login.description}: {login.email}, PIN {TEST_PIN}"
        for login in (REGULAR_CUSTOMER, NEW_CUSTOMER)
    ]
    admin_lines = [
        f"Admin: {email}, password {STAFF_PASSWORD}, code on the simulator page"
        for email in ADMIN_NAME_BY_EMAIL
    ]
    return [*customer_lines, *admin_lines]
