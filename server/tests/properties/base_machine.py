"""The state that every group of rules shares."""

from hypothesis import event
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine
from sqlmodel import select

from canji.core.assets import AssetCode
from canji.core.money import get_smallest_unit, round_down
from canji.core.networks import ASSET_NETWORKS
from dev.fakes.prices import FIXED_PRICES
from dev.treasury import add_capital_to_fakes
from tests.properties.wallet import load_wallet
from tests.support.customer import Customer
from tests.support.investments import request_investment
from tests.support.loans import create_disbursed_loan, request_loan
from tests.support.naira import request_withdrawal
from tests.support.queue_items import create_held_remittance
from tests.support.users import renew_session

# There is one asset for each number of decimals and each kind of deposit.
OPENING_BALANCES = {
    "NGN": "400000.01",
    "USD": "400",
    "BTC": "0.1",
    "ETH": "0.219919999999999999",
    "USDT": "300",
}
PROVIDER_FEES = {"depositFee": "53.75", "payoutFee": "26.88", "billFee": "10.01"}

customer_indexes = st.sampled_from([0, 1])
coin_codes = st.sampled_from(["BTC", "ETH", "USDT"])
asset_codes = st.sampled_from(list(OPENING_BALANCES))
# These values are within the bounds of every kind of payment.
naira_values = st.decimals(32_000, 50_000, places=2)


class BaseMachine(RuleBasedStateMachine):
    """Two funded customers, with enough history that most rules apply from the first step."""

    def __init__(self, client, environment):
        super().__init__()
        self.client = client
        self.environment = client.app.state.environment = environment
        client.app.state.dependencies = environment.dependencies
        add_capital_to_fakes(environment)
        client.put("/dev/provider-fees", json=PROVIDER_FEES).raise_for_status()
        environment.run_due_jobs()

        self.customers = [self._create_customer(kyc_tier) for kyc_tier in (1, 2)]
        create_disbursed_loan(self.customers[0], "50000")
        request_loan(self.customers[1]).raise_for_status()
        create_held_remittance(environment, self.customers[1])
        request_investment(self.customers[0], "100").raise_for_status()
        request_withdrawal(self.customers[0]).raise_for_status()
        environment.run_due_jobs()
        # wallets is the state at the end of the previous step.
        self.wallets = self.load_wallets()
        # late_references has the payouts that the bank paid after it had reported them as failed.
        self.late_references = set()

    def teardown(self):
        self.environment.store.close()
        self.environment.dependencies.database.close_connections()

    def advance_clock(self, duration):
        self.environment.advance_clock(duration)
        for customer in self.customers:
            renew_session(self.environment, customer)

    def load_wallets(self):
        return [load_wallet(self.environment, customer) for customer in self.customers]

    def get_customer(self, user_id):
        return next(customer for customer in self.customers if customer.id == user_id)

    def list_rows(self, table, *conditions):
        with self.environment.dependencies.begin_read() as uow:
            return uow.session.exec(select(table).where(*conditions).order_by(table.id)).all()

    def list_transactions(self, **fields):
        return [
            transaction
            for wallet in self.wallets
            for transaction in wallet.transactions
            if all(transaction[name] == value for name, value in fields.items())
        ]

    def draw_item(self, data, items):
        """Draw by index, because ids differ between two runs of the same example."""
        return items[-data.draw(st.integers(1, len(items)))]

    def draw_network(self, data, asset_code):
        networks = [network for code, network in ASSET_NETWORKS if code == asset_code]
        return data.draw(st.sampled_from(networks))

    def draw_amount(self, data, customer_index, asset_code):
        """Usually an acceptable amount; otherwise the whole balance, or one unit more."""
        asset_code = AssetCode(asset_code)
        available = self.wallets[customer_index].get_available(asset_code)
        match data.draw(st.sampled_from(["typical"] * 8 + ["whole", "excess"])):
            case "whole":
                amount = available
            case "excess":
                amount = available + get_smallest_unit(asset_code)
            case "typical":
                amount = data.draw(naira_values) / _get_naira_price(asset_code)
        return f"{round_down(amount, asset_code):f}"

    def record_outcome(self, label, response):
        """Count response for --hypothesis-show-statistics."""
        is_json = response.headers.get("Content-Type") == "application/json"
        outcome = "accepted"
        if response.is_error:
            outcome = response.json()["code"] if is_json else response.status_code
        event(f"{label}: {outcome}")
        assert not response.is_server_error or response.status_code == 503

    def _create_customer(self, kyc_tier):
        body = {"kycTier": kyc_tier, "balances": OPENING_BALANCES}
        return Customer(self.client, self.client.post("/dev/users", json=body).json())


def _get_naira_price(asset_code):
    if asset_code is AssetCode.NGN:
        return 1
    return FIXED_PRICES.get(asset_code, 1) * FIXED_PRICES["NGN"]
