"""What happens outside: money arrives, providers fail or change their answer, and time passes."""

from datetime import timedelta
from decimal import Decimal

from hypothesis import strategies as st
from hypothesis.stateful import initialize, precondition, rule

from canji.integrations.chains.protocol import DepositState
from canji.integrations.paypal.protocol import CaptureStatus
from dev.fakes.prices import FIXED_PRICES
from dev.fakes.rail import RailMode, RailName
from tests.properties.base_machine import BaseMachine, coin_codes, customer_indexes, naira_values
from tests.support.remittances import PayPalDriver, get_handle

MONEY_RAIL_NAMES = [RailName.PAYOUTS, RailName.BILLS, RailName.CHAINS, RailName.FUNDING]
# Each passes a different deadline: a retry, a price refresh, a USSD request, a remittance hold,
# a loan, an investment.
CLOCK_JUMPS = [
    timedelta(seconds=5),
    timedelta(minutes=2),
    timedelta(hours=1),
    timedelta(days=3),
    timedelta(days=31),
    timedelta(days=90),
]
NEXT_EVENT_NAMES = {
    CaptureStatus.PENDING: ["COMPLETED", "DENIED"],
    CaptureStatus.COMPLETED: ["REVERSED", "REFUNDED"],
    CaptureStatus.PARTIALLY_REFUNDED: ["REVERSED", "REFUNDED"],
}

rail_modes = st.fixed_dictionaries(
    dict.fromkeys(MONEY_RAIL_NAMES, st.just(RailMode.SUCCEED) | st.sampled_from(RailMode))
)
dollar_amounts = st.decimals(1, 900, places=2)


class ProviderRules(BaseMachine):
    def __init__(self, client, environment):
        super().__init__(client, environment)
        self.paypal = PayPalDriver(client, environment)
        self.paypal_events = []

    @rule(duration=st.sampled_from(CLOCK_JUMPS))
    def jump_clock(self, duration):
        self.advance_clock(duration)

    @initialize(modes=rail_modes)
    def set_rail_modes(self, modes):
        for name, mode in modes.items():
            self.environment.rails[name].set_mode(mode)

    @rule(modes=rail_modes)
    def change_rail_modes(self, modes):
        self.set_rail_modes(modes)
        self.advance_clock(timedelta(seconds=30))

    @rule(asset_code=coin_codes, factor=st.decimals(Decimal("0.7"), Decimal("1.3"), places=4))
    def move_price(self, asset_code, factor):
        price = FIXED_PRICES[asset_code] * factor
        self.environment.price_feed.overrides.set_value(asset_code, price)
        self.advance_clock(timedelta(minutes=1))

    def list_revisable_payouts(self):
        if self.environment.rails[RailName.PAYOUTS].get_mode() is RailMode.TIMEOUT:
            return []
        return [
            withdrawal
            for withdrawal in self.list_transactions(type="withdraw")
            if withdrawal["externalRef"] and withdrawal["reference"] not in self.late_references
        ]

    @precondition(list_revisable_payouts)
    @rule(data=st.data())
    def revise_payout_result(self, data):
        """The bank returns a payout, or pays one that it had returned."""
        withdrawal = self.draw_item(data, self.list_revisable_payouts())
        outcome = "complete" if withdrawal["status"] == "reversed" else "reverse"
        if outcome == "complete":
            self.late_references.add(withdrawal["reference"])
        response = self.client.post(f"/dev/payouts/{withdrawal['reference']}/{outcome}")
        self.record_outcome(f"{outcome} payout", response.raise_for_status())

    @rule(index=customer_indexes, amount=naira_values, is_settled=st.booleans())
    def receive_bank_transfer(self, index, amount, is_settled):
        """The webhook is lost, so only polling finds the transfer."""
        user_id = self.customers[index].id
        self.environment.bank_rail.receive_deposit(user_id, amount, is_settled=is_settled)
        self.advance_clock(timedelta(seconds=15))

    @rule(
        index=customer_indexes,
        amount=naira_values,
        paid_amounts=st.lists(naira_values, max_size=2),
        delay=st.sampled_from(CLOCK_JUMPS[:3]),
    )
    def fund_by_ussd(self, index, amount, paid_amounts, delay):
        """The request is paid never, once or twice, with any amount, perhaps after it expired."""
        body = {"bankCode": "058", "amount": f"{amount:f}"}
        response = self.customers[index].post("/v1/ussd-requests", body)
        self.record_outcome("USSD request", response)
        if response.is_success:
            self.advance_clock(delay)
            path = f"/dev/ussd-requests/{response.json()['reference']}/pay"
            for paid_amount in paid_amounts:
                self.client.post(path, json={"amount": f"{paid_amount:f}"}).raise_for_status()

    @rule(
        data=st.data(),
        index=customer_indexes,
        asset_code=coin_codes,
        amount=st.decimals("0.01", 9, places=6),
    )
    def receive_coins(self, data, index, asset_code, amount):
        user_id = str(self.customers[index].id)
        body = {"userId": user_id, "assetCode": asset_code, "amount": f"{amount:f}"}
        body["network"] = self.draw_network(data, asset_code)
        response = self.client.post("/dev/chain-deposits", json=body)
        self.record_outcome("chain deposit", response.raise_for_status())

    def list_unfinalized_deposits(self):
        deposits = self.environment.chain_gateway.deposits.list_values()
        return [deposit for deposit in deposits if deposit.state is not DepositState.FINAL]

    @precondition(list_unfinalized_deposits)
    @rule(data=st.data(), confirmation_count=st.sampled_from([64, 1, None]))
    def mine_or_drop_deposit(self, data, confirmation_count):
        deposit = self.draw_item(data, self.list_unfinalized_deposits())
        if confirmation_count is None:
            self.environment.chain_gateway.drop_deposit(deposit)
        else:
            self.environment.chain_gateway.mine_deposit(deposit, confirmation_count)
        self.advance_clock(timedelta(seconds=15))

    @rule(
        index=customer_indexes,
        amount=dollar_amounts,
        variant=st.sampled_from(["plain", "converted", "unsettled", "unmatched"]),
    )
    def receive_remittance(self, index, amount, variant):
        customer = self.customers[index]
        preference = {"convertToNgn": variant == "converted"}
        customer.request("PATCH", "/v1/remittance-profile", json=preference).raise_for_status()
        reference = "for Ada" if variant == "unmatched" else get_handle(customer)
        capture_id = self.paypal.create_capture(reference, amount)
        self._send_paypal_event(capture_id, "PENDING" if variant == "unsettled" else "COMPLETED")

    def list_open_captures(self):
        payments = self.environment.paypal_gateway.payments.list_values()
        return [payment for payment in payments if payment.status in NEXT_EVENT_NAMES]

    @precondition(list_open_captures)
    @rule(data=st.data(), refund_amount=st.none() | st.decimals(1, 200, places=2))
    def settle_or_charge_back_remittance(self, data, refund_amount):
        payment = self.draw_item(data, self.list_open_captures())
        event_name = self.draw_item(data, NEXT_EVENT_NAMES[payment.status])
        self._send_paypal_event(payment.id, event_name, refund_amount)

    @precondition(list_open_captures)
    @rule(data=st.data(), event=st.sampled_from(["dispute_won", "dispute_lost"]))
    def dispute_remittance(self, data, event):
        payment = self.draw_item(data, self.list_open_captures())
        if payment.status is not CaptureStatus.PENDING:
            self.paypal.simulate_event(payment.id, "disputed")
            self.paypal.simulate_event(payment.id, event)

    @precondition(lambda self: self.paypal_events)
    @rule(data=st.data())
    def redeliver_paypal_event(self, data):
        response = self.paypal.post_event(self.draw_item(data, self.paypal_events))
        self.record_outcome("PayPal redelivery", response.raise_for_status())
        assert self.load_wallets() == self.wallets

    def _send_paypal_event(self, capture_id, event_name, refund_amount=None):
        event = self.paypal.create_event(capture_id, event_name, refund_amount)
        self.paypal_events.append(event)
        response = self.paypal.post_event(event)
        self.record_outcome(f"PayPal {event_name}", response.raise_for_status())
