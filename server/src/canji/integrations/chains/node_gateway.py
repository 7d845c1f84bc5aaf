import logging
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from decimal import Decimal

from canji.core.assets import ASSETS, AssetCode, Network
from canji.integrations.chains.bitcoin.wallet import BitcoinWallet
from canji.integrations.chains.ethereum.wallet import EthereumWallet
from canji.integrations.chains.protocol import (
    AddressFilter,
    ChainBalance,
    ChainDeposit,
    DepositScan,
    SendStatus,
    SignedTransaction,
)
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)

Wallet = BitcoinWallet | EthereumWallet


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
        return self._get_wallet(ASSETS[deposit.asset_code].network).scanner.recheck_deposit(deposit)

    def sign_send(
        self, *, reference: str, asset_code: AssetCode, address: str, amount: Decimal
    ) -> SignedTransaction:
        signed = self._get_wallet(ASSETS[asset_code].network).sign_send(asset_code, address, amount)
        # After a restore from a backup, this line is the only link from a send to its transaction.
        logger.info("Send signed: reference=%s hash=%s", reference, signed.transaction_hash)
        return signed

    def sign_sweep(self, asset_code: AssetCode, index: int) -> SignedTransaction | None:
        return self._get_wallet(ASSETS[asset_code].network).sign_sweep(asset_code, index)

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        self._get_wallet(transaction.network).broadcast_transaction(transaction)

    def query_transaction(self, transaction: SignedTransaction) -> SendStatus:
        return self._get_wallet(transaction.network).query_transaction(transaction)

    def fetch_balances(
        self, network: Network, deposit_addresses: Collection[str]
    ) -> dict[AssetCode, ChainBalance]:
        return self._get_wallet(network).holdings.fetch_balances(deposit_addresses)

    def _get_wallet(self, network: Network | None) -> Wallet:
        if network is None or network not in self.wallets:
            raise ProviderError(f"network={network} has no node")
        return self.wallets[network]
