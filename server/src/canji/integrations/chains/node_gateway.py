import logging
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from decimal import Decimal

from canji.core.assets import LedgerAssetCode, Network
from canji.core.networks import AssetNetwork
from canji.integrations.chains.bitcoin.wallet import BitcoinWallet
from canji.integrations.chains.ethereum.wallet import EthereumWallet
from canji.integrations.chains.protocol import (
    AddressFilter,
    ChainBalance,
    ChainDeposit,
    ChainPayment,
    DepositScan,
    SendStatus,
    SignedTransaction,
)
from canji.integrations.chains.tron.wallet import TronWallet
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)

Wallet = BitcoinWallet | EthereumWallet | TronWallet


@dataclass(frozen=True)
class NodeChainGateway:
    """Routes each call to the wallet on the operator's node for that network."""

    wallets: Mapping[Network, Wallet]

    @property
    def networks(self) -> Collection[Network]:
        return self.wallets.keys()

    def create_deposit_address(self, network: Network, index: int) -> str:
        return self._get_wallet(network).create_deposit_address(index)

    def scan_deposits(
        self, network: Network, cursor: str | None, filter_addresses: AddressFilter
    ) -> DepositScan:
        return self._get_wallet(network).scanner.scan_deposits(cursor, filter_addresses)

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        return self._get_wallet(deposit.network).scanner.recheck_deposit(deposit)

    def is_node_behind(self, network: Network, cursor: str) -> bool:
        return self._get_wallet(network).scanner.is_node_behind(cursor)

    def sign_send(self, *, reference: str, payment: ChainPayment) -> SignedTransaction:
        signed = self._get_wallet(payment.asset.network).sign_send(payment)
        # After a restore from a backup, this line is the only link from a send to its transaction.
        logger.info("Send signed: reference=%s hash=%s", reference, signed.transaction_hash)
        return signed

    def sign_sweep(self, asset: AssetNetwork, index: int) -> SignedTransaction | None:
        return self._get_wallet(asset.network).sign_sweep(asset, index)

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        self._get_wallet(transaction.network).broadcast_transaction(transaction)

    def query_transaction(
        self, transaction: SignedTransaction, rival_hashes: Collection[str] = ()
    ) -> SendStatus:
        tracker = self._get_wallet(transaction.network).tracker
        return tracker.query_transaction(transaction, rival_hashes)

    def find_payment_fee(self, payment: ChainPayment, transaction_hash: str) -> Decimal | None:
        tracker = self._get_wallet(payment.asset.network).tracker
        return tracker.find_payment_fee(payment, transaction_hash)

    def fetch_balances(
        self, network: Network, deposit_addresses: Collection[str]
    ) -> dict[LedgerAssetCode, ChainBalance]:
        return self._get_wallet(network).holdings.fetch_balances(deposit_addresses)

    def fetch_spendable_amounts(self, network: Network) -> dict[LedgerAssetCode, Decimal]:
        return self._get_wallet(network).holdings.fetch_spendable_amounts()

    def _get_wallet(self, network: Network) -> Wallet:
        if network not in self.wallets:
            raise ProviderError(f"network={network} has no node")
        return self.wallets[network]
