"""Random trades, flows and prices give the gains and positions that the ledger implies.

The expected figures come from exact fractions, the raw entries and the prices that the test set.
"""

import random
from collections import defaultdict
from datetime import datetime, timedelta
from decimal import Context, Decimal
from fractions import Fraction
from typing import NamedTuple

import pytest
from sqlmodel import col, select

from canji.core.assets import AssetCode, BaseCurrency, is_fiat
from canji.core.money import round_down
from canji.money.ledger.models import LedgerAccount, LedgerEntry
from canji.money.prices.jobs import refresh_prices
from canji.products.withdrawals.jobs import dispatch_withdrawals
from canji.reporting.performance.jobs import snapshot_positions
from dev.deposits import simulate_deposit
from dev.fakes.rail import RailMode, RailName
from dev.price_records import record_skipped_prices
from tests.support.naira import request_withdrawal
from tests.support.performance import (
    PERFORMANCE_FIELDS,
    get_performance,
    get_position_figures,
    set_base_currency,
)
from tests.support.trades import execute_swap
from tests.support.transfers import send_transfer

STEP_COUNT = 60
DURATIONS = {"24h": timedelta(1), "7d": timedelta(7), "30d": timedelta(30), "1y": timedelta(365)}
# A gain is the sum of four figures, each rounded by less than 0.01.
TOLERANCE = 0.03


class Posting(NamedTuple):
    time: datetime
    # amounts has the user's net change by asset: one for a flow, and two for a trade.
    amounts: dict
    fee: Fraction


class Scenario:
    def __init__(self, environment, customer, recipient, seed):
        self.environment, self.customer, self.recipient = environment, customer, recipient
        self.generator = random.Random(seed)
        self.price_changes = [(self.get_time(), environment.price_feed.fetch_prices())]

    def get_time(self):
        return self.environment.clock.get_time()

    def run_random_step(self):
        steps = [self.trade_assets] * 4 + [self.move_prices, self.deposit_funds] * 2
        steps += [self.send_funds, self.withdraw_naira, self.store_snapshots]
        self.generator.choice(steps)()

    def move_prices(self):
        environment, feed = self.environment, self.environment.price_feed
        duration = timedelta(minutes=self.generator.choice([7, 190, 800, 3_000, 15_000]))
        record_skipped_prices(environment.dependencies, duration)
        environment.clock.advance_time(duration)
        for code, value in feed.fetch_prices().items():
            factor = Decimal(self.generator.randint(900, 1100)) / 1000
            feed.overrides.set_value(code, Context(prec=7).multiply(value, factor))
        refresh_prices(environment.dependencies)
        self.price_changes.append((self.get_time(), feed.fetch_prices()))

    def deposit_funds(self):
        code = self.generator.choice(list(AssetCode))
        amount = self.generator.randint(20, 150) * self.get_rate("USD", code, self.get_time())
        simulate_deposit(
            self.environment, self.customer.id, code, round_down(Decimal(float(amount)), code)
        )

    def trade_assets(self):
        code, amount = self.choose_funds()
        to_code = self.generator.choice([other for other in AssetCode if other != code])
        execute_swap(self.customer, amount, code, to_code).raise_for_status()

    def send_funds(self):
        code, amount = self.choose_funds(shares=["0.2", "0.5"])
        send_transfer(self.customer, self.recipient.phone, amount, code).raise_for_status()

    def withdraw_naira(self):
        simulate_deposit(self.environment, self.customer.id, AssetCode.NGN, Decimal(9000))
        request_withdrawal(self.customer, "5000").raise_for_status()
        rail = self.environment.rails[RailName.PAYOUTS]
        rail.set_mode(self.generator.choice([RailMode.SUCCEED, RailMode.PENDING, RailMode.FAIL]))
        dispatch_withdrawals(self.environment.dependencies)
        rail.set_mode(RailMode.SUCCEED)

    def store_snapshots(self):
        snapshot_positions(self.environment.dependencies)

    def choose_funds(self, shares=("0.37", "0.6", "1")):
        balances = self.customer.get("/v1/portfolio").json()["balances"]
        balance = self.generator.choice(
            [row for row in balances if Decimal(row["available"]) * Decimal(row["price"]) > 1000]
        )
        code, share = AssetCode(balance["assetCode"]), Decimal(self.generator.choice(shares))
        return code, f"{round_down(Decimal(balance['available']) * share, code):f}"

    def get_rate(self, code, currency, time):
        earlier = [prices for changed_at, prices in self.price_changes if changed_at <= time]
        prices = {"USD": 1, **(earlier or [self.price_changes[0][1]])[-1]}
        source_usd, target_usd = (
            Fraction(prices[unit]) ** (-1 if is_fiat(unit) else 1) for unit in (code, currency)
        )
        return source_usd / target_usd


def list_postings(environment, user_id):
    entries_by_posting = defaultdict(list)
    with environment.dependencies.begin_read() as uow:
        for entry in uow.session.exec(select(LedgerEntry).order_by(col(LedgerEntry.id))):
            entries_by_posting[entry.posting_id].append(entry)
    postings = []
    for entries in entries_by_posting.values():
        amounts = defaultdict(Fraction)
        for entry in entries:
            amounts[entry.asset_code] += Fraction(entry.amount) if entry.user_id == user_id else 0
        fee = sum(entry.amount for entry in entries if entry.account is LedgerAccount.FEE_REVENUE)
        changes = {code: amount for code, amount in amounts.items() if amount}
        postings.append(Posting(entries[0].created_at, changes, Fraction(fee)))
    return postings


def calculate_performance(scenario, postings, currency, start_time):
    def calculate_value(time):
        return sum(
            amount * scenario.get_rate(code, currency, time)
            for posting in postings
            if posting.time <= time
            for code, amount in posting.amounts.items()
        )

    flows = [
        amount * scenario.get_rate(code, currency, posting.time)
        for posting in postings
        if posting.time > start_time and len(posting.amounts) == 1
        for code, amount in posting.amounts.items()
    ]
    start_value, end_value = calculate_value(start_time), calculate_value(scenario.get_time())
    inflow = sum(flow for flow in flows if flow > 0)
    return start_value, inflow, inflow - sum(flows), end_value - start_value - sum(flows), end_value


def get_receipt_fee(amounts, paid_code):
    """A purchase's receipt states its fee as 1% of the amount paid."""
    fee = -amounts[paid_code] / 100
    return Fraction(round_down(Decimal(fee.numerator) / fee.denominator, paid_code))


def calculate_position(scenario, postings, currency, code):
    """Return the figures of the route, and the gain that sends took out of the position."""
    quantity = cost = realized_gain = fees = sent_gain = Fraction()
    for time, amounts, fee in (posting for posting in postings if code in posting.amounts):
        paid_code, received_code = min(amounts, key=amounts.get), max(amounts, key=amounts.get)
        cash_code = next(unit for unit in (currency, "NGN", "USD", paid_code) if unit in amounts)
        value = abs(amounts[cash_code]) * scenario.get_rate(cash_code, currency, time)
        if code != cash_code:
            cash_fee = fee if cash_code == received_code else get_receipt_fee(amounts, paid_code)
            fees += cash_fee * scenario.get_rate(cash_code, currency, time)
        cost_change = value if amounts[code] > 0 else cost * amounts[code] / quantity
        if amounts[code] < 0 and len(amounts) == 2:
            realized_gain += value + cost_change
        elif amounts[code] < 0:
            sent_gain += value + cost_change
        quantity, cost = quantity + amounts[code], cost + cost_change
    value = quantity * scenario.get_rate(code, currency, scenario.get_time())
    return (cost / quantity if quantity else None, value - cost, realized_gain, fees), sent_gain


def assert_figures_match(texts, expected_values):
    values = [None if text is None else float(text) for text in texts]
    expected = [None if value is None else float(value) for value in expected_values]
    assert values == pytest.approx(expected, abs=TOLERANCE)


def assert_figures_add_up(performance):
    names = ("startValue", "inflow", "outflow", "priceGain", "fees", "gain", "endValue")
    start, inflow, outflow, price_gain, fees, gain, end = (Decimal(performance[n]) for n in names)
    assert start + inflow - outflow + gain == end
    assert price_gain - fees == gain
    assert sum(Decimal(asset["gain"]) for asset in performance["assets"]) == gain
    assert performance["points"][-1]["gain"] == performance["gain"]


def assert_figures_match_ledger(scenario, currency):
    customer = scenario.customer
    set_base_currency(customer, currency)
    postings = list_postings(scenario.environment, customer.id)
    performances = {period: get_performance(customer, period) for period in DURATIONS}
    for period, performance in performances.items():
        start_time = scenario.get_time() - DURATIONS[period]
        expected = calculate_performance(scenario, postings, currency, start_time)
        assert_figures_match([performance[name] for name in PERFORMANCE_FIELDS], expected)
        assert_figures_add_up(performance)

    position_gain = 0
    for code in AssetCode:
        figures = get_position_figures(customer, code)
        expected, sent_gain = calculate_position(scenario, postings, currency, code)
        assert_figures_match(figures, expected)
        position_gain += float(figures[1]) + float(figures[2]) + sent_gain
    # The year covers the whole history.
    assert position_gain == pytest.approx(float(performances["1y"]["gain"]), abs=0.1)

    portfolio = customer.get("/v1/portfolio").json()
    assert portfolio["totalValue"] == performances["24h"]["endValue"]
    assert portfolio["dailyChange"] == performances["24h"]["gain"]


@pytest.mark.parametrize(("seed", "currency"), list(enumerate(BaseCurrency)))
def test_gains_and_positions_reconcile_with_the_ledger(
    environment, create_customer, seed, currency
):
    customer = create_customer(kyc_tier=2, NGN="200000")
    scenario = Scenario(environment, customer, create_customer(), seed)

    for _ in range(STEP_COUNT):
        scenario.run_random_step()

    assert_figures_match_ledger(scenario, currency)
    scenario.store_snapshots()
    assert_figures_match_ledger(scenario, "NGN")
