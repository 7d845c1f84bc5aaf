"""What customers do with standing instructions, and the events that make them run."""

from datetime import timedelta
from decimal import Decimal

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from canji.automation.orders.models import Order
from canji.automation.schedules.models import Schedule
from canji.automation.schedules.recurrence import get_first_future_date, get_run_time
from canji.core.clock import get_lagos_date
from dev.fakes.prices import FIXED_PRICES
from tests.properties.base_machine import coin_codes, customer_indexes, naira_values
from tests.properties.customer_rules import CustomerRules
from tests.support.automation import BITCOIN_BUY, build_transfer
from tests.support.bills import TV

order_terms = st.sampled_from(
    [
        ("buy", "at_or_below", "0.97"),
        ("sell", "at_or_below", "0.97"),
        ("sell", "at_or_above", "1.03"),
    ]
)


class AutomationRules(CustomerRules):
    @rule(data=st.data(), index=customer_indexes, asset_code=coin_codes, terms=order_terms)
    def place_order(self, data, index, asset_code, terms):
        order_type, condition, price_factor = terms
        body = {
            "type": order_type,
            "assetCode": asset_code,
            "fromAmount": self.draw_amount(
                data, index, "NGN" if order_type == "buy" else asset_code
            ),
            "condition": condition,
            "triggerPrice": f"{FIXED_PRICES[asset_code] * Decimal(price_factor):f}",
            "currency": "USD",
        }
        self.submit_payment("order", self.customers[index], "/v1/orders", body)

    def list_orders(self):
        return self.list_rows(Order)

    @precondition(list_orders)
    @rule(data=st.data())
    def move_price_to_trigger(self, data):
        order = self.draw_item(data, self.list_orders())
        self.environment.price_feed.overrides.set_value(order.asset_code, order.trigger_price)
        self.advance_clock(timedelta(minutes=1))

    @precondition(list_orders)
    @rule(data=st.data())
    def cancel_order(self, data):
        order = self.draw_item(data, self.list_orders())
        response = self.get_customer(order.user_id).request("DELETE", f"/v1/orders/{order.id}")
        self.record_outcome("order cancellation", response)

    @rule(data=st.data(), index=customer_indexes, amount=naira_values)
    def create_or_edit_schedule(self, data, index, amount):
        customer, amount_ngn = self.customers[index], f"{amount:f}"
        bank_account_id = self.bank_account_ids[index]
        payments = [
            BITCOIN_BUY | {"amountNgn": amount_ngn},
            TV | {"kind": "bill"},
            {"kind": "withdrawal", "bankAccountId": bank_account_id, "amountNgn": amount_ngn},
            build_transfer(self.customers[1 - index], amount_ngn),
        ]
        schedules = self.list_rows(Schedule, Schedule.user_id == customer.id)
        paths = ["/v1/schedules", *(f"/v1/schedules/{schedule.id}/edit" for schedule in schedules)]
        body = {
            "payment": self.draw_item(data, payments),
            "frequency": "daily",
            "startDate": get_lagos_date(self.environment.clock.get_time()).isoformat(),
        }
        self.submit_payment("schedule", customer, self.draw_item(data, paths), body)

    @precondition(lambda self: self.list_rows(Schedule))
    @rule()
    def advance_to_next_run_time(self):
        now = self.environment.clock.get_time()
        self.advance_clock(get_run_time(get_first_future_date(now)) - now)

    @rule(index=customer_indexes, asset_code=coin_codes)
    def save_cash_out_rule(self, index, asset_code):
        body = {"assetCode": asset_code, "bankAccountId": self.bank_account_ids[index]}
        self.submit_payment("cash-out rule", self.customers[index], "/v1/cash-out-rules", body)
