"""Asks every provider what it holds."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor, wait
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from sqlmodel import col, exists, select

from canji.coins.deposits.models import Deposit, DepositAddress, DepositCursor
from canji.core.assets import Network
from canji.core.money import ZERO
from canji.core.networks import get_address_network
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import BankRail
from canji.integrations.billers.protocol import Biller
from canji.integrations.paypal.protocol import PayPalGateway
from canji.integrations.provider import ProviderError, isolate_provider_failure
from canji.money.ledger.holdings import BANK_HOLDING, BILLER_HOLDING, PAYPAL_HOLDING
from canji.money.ledger.models import AccountKey, LedgerAccount

# BATCH_TIMEOUT_SECONDS is how long a balance waits for those of slower providers. What moves after
# a provider's answer widens the range in which its balance is accepted.
BATCH_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class ReportedBalance:
    amount: Decimal
    # amount includes every change before this time, and may include later ones.
    as_of: datetime
    # unconfirmed_outflow has the same meaning as in ChainBalance.
    unconfirmed_outflow: Decimal = ZERO


ReportedBalances = dict[AccountKey, ReportedBalance]


def fetch_balance_batches(dependencies: Dependencies) -> Iterator[ReportedBalances]:
    """Ask every provider at once, and yield the balances as they arrive."""
    providers: dict[AccountKey, PayPalGateway | Biller | BankRail] = {
        PAYPAL_HOLDING: dependencies.paypal_gateway,
        BILLER_HOLDING: dependencies.biller,
        BANK_HOLDING: dependencies.bank_rail,
    }
    networks = dependencies.chain_gateway.networks

    def read_network(network: Network) -> ReportedBalances:
        with isolate_provider_failure(f"provider={network}"):
            return _fetch_network_balances(dependencies, network)
        return {}

    def read_provider(holding: AccountKey) -> ReportedBalances:
        with isolate_provider_failure(f"provider={holding.account}"):
            start_time = dependencies.clock.get_time()
            balance = providers[holding].fetch_balance()
            as_of = min(balance.as_of or start_time, start_time)
            return {holding: ReportedBalance(balance.amount, as_of)}
        return {}

    with ThreadPoolExecutor(len(networks) + len(providers)) as executor:
        pending = {executor.submit(read_network, network) for network in networks}
        pending |= {executor.submit(read_provider, holding) for holding in providers}
        while pending:
            finished, pending = wait(pending, BATCH_TIMEOUT_SECONDS)
            if balances := dict(item for future in finished for item in future.result().items()):
                yield balances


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
        cursor = uow.session.get(DepositCursor, network)
    if cursor is not None and dependencies.chain_gateway.is_node_behind(network, cursor.cursor):
        raise ProviderError(f"node of network={network} is behind cursor={cursor.cursor}")
    balances = dependencies.chain_gateway.fetch_balances(network, addresses)
    return {
        AccountKey(LedgerAccount.CHAIN_SETTLEMENT, asset_code, network): ReportedBalance(
            balance.amount, uow.now, balance.unconfirmed_outflow
        )
        for asset_code, balance in balances.items()
    }
