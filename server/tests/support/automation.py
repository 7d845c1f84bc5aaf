from datetime import datetime

from canji.core.clock import LAGOS_TIME_ZONE
from tests.support.naira import save_bank_account
from tests.support.notifications import list_notifications

# Bitcoin starts at $96,400, which is ₦149,420,000. This trigger is 5% lower, at $91,580.
BITCOIN_DIP = {
    "assetCode": "BTC",
    "condition": "at_or_below",
    "triggerPrice": "141949000",
    "currency": "NGN",
}
BUY_ORDER = {**BITCOIN_DIP, "type": "buy", "fromAmount": "100000"}
BITCOIN_BUY = {"kind": "buy", "assetCode": "BTC", "amountNgn": "20000"}
# The tests start at 10 am on 8 January 2027.
DAILY_SCHEDULE = {"payment": BITCOIN_BUY, "frequency": "daily", "startDate": "2027-01-09"}


def request_order(customer, **fields):
    return customer.post_payment("/v1/orders", BUY_ORDER | fields)


def place_order(customer, **fields):
    return request_order(customer, **fields).raise_for_status().json()


def request_alert(customer, **fields):
    return customer.post("/v1/price-alerts", BITCOIN_DIP | fields)


def request_schedule(customer, payment=BITCOIN_BUY, **fields):
    return customer.post_payment("/v1/schedules", DAILY_SCHEDULE | {"payment": payment} | fields)


def create_schedule(customer, payment=BITCOIN_BUY, **fields):
    return request_schedule(customer, payment, **fields).raise_for_status().json()


def edit_schedule(customer, schedule, payment=BITCOIN_BUY, **fields):
    body = DAILY_SCHEDULE | {"payment": payment} | fields
    return customer.post_payment(f"/v1/schedules/{schedule['id']}/edit", body)


def build_withdrawal(customer, amount_ngn="20000"):
    bank_account_id = save_bank_account(customer).json()["id"]
    return {"kind": "withdrawal", "bankAccountId": bank_account_id, "amountNgn": amount_ngn}


def build_transfer(recipient, amount="5000"):
    return {
        "kind": "transfer",
        "recipientPhone": recipient.phone,
        "assetCode": "NGN",
        "amount": amount,
    }


def request_cash_out_rule(customer, **fields):
    body = {"assetCode": "USDT", "bankAccountId": save_bank_account(customer).json()["id"]}
    return customer.post_payment("/v1/cash-out-rules", body | fields)


def create_cash_out_rule(customer, **fields):
    return request_cash_out_rule(customer, **fields).raise_for_status().json()


def get_overview(customer):
    return customer.get("/v1/instructions").json()


def get_instruction(customer, instruction):
    return customer.get(f"/v1/instructions/{instruction['id']}").json()


def list_events(customer, instruction):
    """Return the type and reason of each event after the creation, oldest first."""
    events = customer.get(f"/v1/instructions/{instruction['id']}/events").json()["items"]
    return [(event["type"], event["reason"]) for event in reversed(events[:-1])]


def list_notices(customer, category="instruction"):
    """Return the title and body of each notification of category, oldest first."""
    notifications = reversed(list_notifications(customer))
    return [(item["title"], item["body"]) for item in notifications if item["category"] == category]


def set_lagos_time(environment, text):
    """Move the clock to an ISO date and time in Lagos, and run no job."""
    target_time = datetime.fromisoformat(text).replace(tzinfo=LAGOS_TIME_ZONE)
    environment.clock.advance_time(target_time - environment.clock.get_time())


def run_jobs_at(environment, text):
    set_lagos_time(environment, text)
    environment.run_due_jobs()
