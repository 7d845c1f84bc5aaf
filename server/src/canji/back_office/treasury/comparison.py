"""Compares what the providers hold with the ledger. Nothing here writes."""

from dataclasses import dataclass
from decimal import Decimal

from canji.back_office.treasury.chain_allowances import (
    UnpostedPayments,
    allow_incoming_payments,
    allow_outgoing_payments,
    load_unposted_payments,
)
from canji.back_office.treasury.expectations import Expectation, load_expectations
from canji.back_office.treasury.provider_balances import (
    ReportedBalance,
    ReportedBalances,
)
from canji.core.money import ZERO
from canji.dependencies import Dependencies
from canji.integrations.chains.protocol import ChainGateway
from canji.integrations.provider import isolate_provider_failure
from canji.money.ledger.models import AccountKey


@dataclass(frozen=True)
class Comparison:
    balance: ReportedBalance
    expectation: Expectation

    @property
    def is_below_minimum(self) -> bool:
        return self.balance.amount < self.expectation.minimum

    @property
    def is_above_maximum(self) -> bool:
        return self.balance.amount > self.expectation.maximum

    @property
    def difference(self) -> Decimal:
        """What money in flight does not explain. Negative for a shortfall."""
        amount, expectation = self.balance.amount, self.expectation
        if self.is_above_maximum:
            return amount - expectation.maximum
        shortfall = expectation.minimum - expectation.awaited_amount - amount
        return -shortfall if shortfall > expectation.max_unposted_fees else ZERO

    def has_received(self, amount: Decimal) -> bool:
        """Whether the balance is complete, and too high to explain without an awaited amount."""
        expectation = self.expectation
        is_complete = self.balance.amount >= expectation.minimum - expectation.max_unposted_fees
        return is_complete and self.balance.amount > expectation.maximum - amount


def compare_balances(
    dependencies: Dependencies, balances: ReportedBalances
) -> dict[AccountKey, Comparison]:
    with dependencies.begin_snapshot() as uow:
        expectations = load_expectations(uow, {key: item.as_of for key, item in balances.items()})
        comparisons = {key: Comparison(balances[key], expectations[key]) for key in balances}
        payments_by_holding = {
            holding: load_unposted_payments(uow, holding.network, holding.asset_code)
            for holding, comparison in comparisons.items()
            if holding.network and (comparison.is_below_minimum or comparison.is_above_maximum)
        }

    for holding, payments in payments_by_holding.items():
        comparison = comparisons.pop(holding)
        with isolate_provider_failure(f"holding={holding}"):
            _allow_payments(dependencies.chain_gateway, payments, comparison)
            comparisons[holding] = comparison
    return comparisons


def _allow_payments(
    gateway: ChainGateway, payments: UnpostedPayments, comparison: Comparison
) -> None:
    if comparison.is_below_minimum:
        outflow = comparison.balance.unconfirmed_outflow
        allow_outgoing_payments(gateway, payments, comparison.expectation, outflow)
    else:
        allow_incoming_payments(gateway, payments, comparison.expectation)
