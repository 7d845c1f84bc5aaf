"""The test logins that the seed creates."""

from dataclasses import dataclass

TEST_PIN = "2580"
STAFF_EMAIL = "ops@example.com"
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
    staff_line = f"Staff: {STAFF_EMAIL}, password {STAFF_PASSWORD}, code on the simulator page"
    return [*customer_lines, staff_line]
