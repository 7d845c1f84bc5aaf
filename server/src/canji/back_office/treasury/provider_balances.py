"""Asks every provider what it holds."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlmodel import col, exists, select

from canji.coins.deposits.models import Deposit, DepositAddress
from canji.core.assets import Network
from canji.core.failure_isolation import isolate_failure
from canji.core.money import ZERO
from canji.core.networks import get_address_network
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError
from canji.money.ledger.holdings import BANK_HOLDING, BILLER_HOLDING, PAYPAL_HOLDING
from canji.money.ledger.models import AccountKey, LedgerAccount

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ReportedBalance:
    amount: Decimal
    # amount includes every change before this time, and may include later ones.
    as_of: datetime
    # See ChainBalance.
    unconfirmed_outflow: Decimal = ZERO


def fetch_balances(dependencies: Dependencies) -> dict[AccountKey, ReportedBalance]:
    """Omit the holdings of a provider that does not answer.

    The bank is last: it is the busiest, and what moves after a provider's answer widens the range
    in which its balance is accepted.
    """
    balances: dict[AccountKey, ReportedBalance] = {}
    for network in dependencies.chain_gateway.networks:
        with isolate_provider(network):
            balances |= _fetch_network_balances(dependencies, network)
    for holding, provider in (
        (PAYPAL_HOLDING, dependencies.paypal_gateway),
        (BILLER_HOLDING, dependencies.biller),
        (BANK_HOLDING, dependencies.bank_rail),
    ):
        with isolate_provider(holding.account):
            start_time = dependencies.clock.get_time()
            balance = provider.fetch_balance()
            as_of = min(balance.as_of or start_time, start_time)
            balances[holding] = ReportedBalance(balance.amount, as_of)
    return balances


@contextmanager
def isolate_provider(name: str) -> Iterator[None]:
    with isolate_failure(f"provider={name}"):
        try:
            yield
        except ProviderError as error:
            logger.warning("Balance is unknown: provider=%s error=%s", name, error)


def _fetch_network_balances(
    dependencies: Dependencies, network: Network
) -> dict[AccountKey, ReportedBalance]:
    # The time precedes the query, so a first deposit that the query misses counts as in flight.
    with dependencies.begin_read() as uow:
        query = select(col(DepositAddress.address)).where(
            DepositAddress.network == get_address_network(network),
            exists().where(col(Deposit.deposit_address_id) == DepositAddress.id),
        )
        addresses = [address for address in uow.session.exec(query) if address]
    balances = dependencies.chain_gateway.fetch_balances(network, addresses)
    return {
        AccountKey(LedgerAccount.CHAIN_SETTLEMENT, asset_code, network): ReportedBalance(
            balance.amount, uow.now, balance.unconfirmed_outflow
        )
        for asset_code, balance in balances.items()
    }
