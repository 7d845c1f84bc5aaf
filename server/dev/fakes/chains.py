"""Mainnet-format chains whose deposits the simulator scripts and whose sends follow the rail."""

import secrets
from collections.abc import Iterable
from dataclasses import dataclass, replace
from decimal import Decimal

from btclib import base58, bech32
from btclib.b32 import power_of_2_base_conversion
from eth_utils.address import to_checksum_address

from canji.coins.addresses.formats import BASE58_VERSIONS, Chain
from canji.core.assets import (
    AssetCode,
    ChainType,
    LedgerAssetCode,
    Network,
    get_default_network,
)
from canji.core.networks import (
    ASSET_NETWORKS,
    EVM_CHAIN_IDS,
    NETWORKS,
    AssetNetwork,
    list_held_asset_codes,
)
from canji.core.tron_addresses import encode_tron_address
from canji.integrations.chains.protocol import (
    AddressFilter,
    ChainBalance,
    ChainDeposit,
    ChainPayment,
    DepositScan,
    DepositState,
    SendState,
    SendStatus,
    SignedTransaction,
)
from canji.integrations.provider import ProviderStatus
from dev.fakes.balance import FakeBalance
from dev.fakes.context import FakeContext
from dev.fakes.rail import RailName
from dev.fakes.state_store import Collection, StateStore

# FINALIZED_CONFIRMATION_COUNTS is the usual depth of the newest finalized block.
FINALIZED_CONFIRMATION_COUNTS = {Network.ETHEREUM: 64, Network.BSC: 3, Network.TRON: 19}

NETWORK_FEES = {
    Network.BITCOIN: Decimal("0.0000141"),
    Network.ETHEREUM: Decimal("0.000042"),
    Network.DASH: Decimal("0.00000226"),
    Network.LITECOIN: Decimal("0.0000141"),
    Network.TRON: Decimal("6.7735"),
    Network.BSC: Decimal("0.0000035"),
}

SEND_STATE_BY_STATUS = {
    ProviderStatus.NOT_FOUND: SendState.NOT_FOUND,
    ProviderStatus.PENDING: SendState.PENDING,
    ProviderStatus.SUCCEEDED: SendState.CONFIRMED,
    ProviderStatus.FAILED: SendState.REVERTED,
}


@dataclass(frozen=True)
class FakeSend:
    network: Network
    asset_code: AssetCode
    amount: Decimal
    address: str


def get_final_confirmation_count(deposit: ChainDeposit) -> int:
    asset = ASSET_NETWORKS[deposit.asset_code, deposit.network]
    return asset.deposit_confirmations or FINALIZED_CONFIRMATION_COUNTS[deposit.network]


class FakeChainGateway:
    networks = tuple(Network)

    def __init__(self, context: FakeContext) -> None:
        self._rail = context.rails[RailName.CHAINS]
        self._lock = context.store.lock
        self._store = context.store
        self._sends = Collection(context.store, "chain_sends", FakeSend)
        self._references_by_hash = Collection(context.store, "chain_send_references", str)
        self.hidden_outcomes = Collection(context.store, "chain_hidden_outcomes", bool)
        self._clock = context.clock
        _add_deposit_networks(context.store)
        self._rail.status_listeners.append(self._debit_final_send)
        self.deposits = Collection(context.store, "chain_deposits", ChainDeposit)
        # Each network logs the key of every deposit that changes. A cursor is a log length.
        self._log_entries = Collection(context.store, "chain_log_entries", str)
        self._log_lengths = Collection(context.store, "chain_log_lengths", int)

    def create_deposit_address(self, network: Network, index: int) -> str:
        key_hash = secrets.token_bytes(20)
        match network:
            case Network.TRON:
                return encode_tron_address(key_hash)
            case Network.ETHEREUM | Network.BSC:
                return to_checksum_address(key_hash)
            case Network.DASH:
                version, _ = BASE58_VERSIONS[Chain(network, ChainType.MAIN)]
                return base58.encode(bytes([version]) + key_hash).decode()
            case Network.BITCOIN | Network.LITECOIN:
                prefix = "bc" if network is Network.BITCOIN else "ltc"
                digits = power_of_2_base_conversion(key_hash, 8, 5)
                return bech32.encode(prefix, [0, *digits]).decode()

    def scan_deposits(
        self, network: Network, cursor: str | None, filter_addresses: AddressFilter
    ) -> DepositScan:
        self._rail.require_availability()
        log_length = self._log_lengths.find_value(network) or 0
        deposits = [
            deposit
            for index in range(int(cursor or 0), log_length)
            if (key := self._log_entries.find_value(f"{network}:{index}"))
            and (deposit := self.deposits.find_value(key))
            and deposit.state is not DepositState.DROPPED
        ]
        addresses = set(filter_addresses([deposit.address for deposit in deposits]))
        return DepositScan(
            [deposit for deposit in deposits if deposit.address in addresses],
            str(log_length),
            self._clock.get_time(),
        )

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        self._rail.require_availability()
        return self.deposits.find_value(deposit.key) or replace(deposit, state=DepositState.DROPPED)

    def sign_send(self, *, reference: str, payment: ChainPayment) -> SignedTransaction:
        network = payment.asset.network
        transaction_hash = _generate_hash(network)
        self._sends.set_value(reference, _build_send(payment))
        self._references_by_hash.set_value(transaction_hash, reference)
        return SignedTransaction(network, transaction_hash, payload=reference.encode())

    def sign_sweep(self, asset: AssetNetwork, index: int) -> SignedTransaction | None:
        """The fake's hot wallet holds every deposit already, as a Bitcoin Core wallet does."""
        return None

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        self._rail.submit_operation(transaction.payload.decode())

    def query_transaction(
        self, transaction: SignedTransaction, rival_hashes: Iterable[str] = ()
    ) -> SendStatus:
        reference = transaction.payload.decode()
        if self.hidden_outcomes.find_value(reference):
            self.hidden_outcomes.set_value(reference, False)
            return SendStatus(SendState.UNDETERMINED)
        state = SEND_STATE_BY_STATUS[self._rail.query_operation(reference)]
        if state in (SendState.CONFIRMED, SendState.REVERTED):
            return SendStatus(state, NETWORK_FEES[transaction.network])
        return SendStatus(state)

    def find_payment_fee(self, payment: ChainPayment, transaction_hash: str) -> Decimal | None:
        reference = self._references_by_hash.find_value(transaction_hash) or ""
        is_paid = self._rail.query_operation(reference) is ProviderStatus.SUCCEEDED
        is_match = self._sends.find_value(reference) == _build_send(payment)
        return NETWORK_FEES[payment.asset.network] if is_paid and is_match else None

    def is_node_behind(self, network: Network, cursor: str) -> bool:
        return False

    def fetch_balances(
        self, network: Network, deposit_addresses: Iterable[str]
    ) -> dict[LedgerAssetCode, ChainBalance]:
        amounts = self.fetch_spendable_amounts(network)
        return {code: ChainBalance(amount) for code, amount in amounts.items()}

    def fetch_spendable_amounts(self, network: Network) -> dict[LedgerAssetCode, Decimal]:
        self._rail.require_reply()
        return {
            code: self.get_balance(network, code).get_amount()
            - self._get_frozen_balance(network, code).get_amount()
            for code in list_held_asset_codes(network)
        }

    def get_balance(self, network: Network, asset_code: LedgerAssetCode) -> FakeBalance:
        return FakeBalance(self._store, f"{network}:{asset_code}")

    def create_deposit(
        self, asset_code: AssetCode, network: Network, address: str, amount: Decimal
    ) -> ChainDeposit:
        """Put a payment to address in the mempool."""
        transaction_hash = _generate_hash(network)
        deposit = ChainDeposit(
            key=transaction_hash,
            asset_code=asset_code,
            network=network,
            address=address,
            amount=amount,
            transaction_hash=transaction_hash,
            confirmation_count=0,
            state=DepositState.PENDING,
        )
        return self._store_deposit(deposit)

    def mine_deposit(self, deposit: ChainDeposit, confirmation_count: int) -> ChainDeposit:
        is_final = confirmation_count >= get_final_confirmation_count(deposit)
        state = DepositState.FINAL if is_final else DepositState.PENDING
        return self._store_deposit(
            replace(deposit, confirmation_count=confirmation_count, state=state)
        )

    def freeze_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        self._get_frozen_balance(deposit.network, deposit.asset_code).add_amount(deposit.amount)
        count = get_final_confirmation_count(deposit)
        return self._store_deposit(
            replace(deposit, confirmation_count=count, state=DepositState.FROZEN)
        )

    def drop_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        return self._store_deposit(
            replace(deposit, confirmation_count=0, state=DepositState.DROPPED)
        )

    def _get_frozen_balance(self, network: Network, asset_code: LedgerAssetCode) -> FakeBalance:
        return FakeBalance(self._store, f"{network}:{asset_code}:frozen")

    def _debit_final_send(
        self, reference: str, previous_status: ProviderStatus, status: ProviderStatus
    ) -> None:
        send = self._sends.find_value(reference)
        if send is None or status in (previous_status, ProviderStatus.PENDING):
            return
        fee_balance = self.get_balance(send.network, NETWORKS[send.network].fee_asset_code)
        fee_balance.add_amount(-NETWORK_FEES[send.network])
        if status is ProviderStatus.SUCCEEDED:
            self.get_balance(send.network, send.asset_code).add_amount(-send.amount)

    def _store_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        network = deposit.network
        with self._lock:
            log_length = self._log_lengths.find_value(network) or 0
            previous = self.deposits.find_value(deposit.key)
            was_final = previous is not None and previous.state.is_final
            sign = deposit.state.is_final - was_final
            self.get_balance(network, deposit.asset_code).add_amount(sign * deposit.amount)
            self.deposits.set_value(deposit.key, deposit)
            self._log_entries.set_value(f"{network}:{log_length}", deposit.key)
            self._log_lengths.set_value(network, log_length + 1)
        return deposit


def _build_send(payment: ChainPayment) -> FakeSend:
    return FakeSend(
        payment.asset.network, payment.asset.asset_code, payment.amount, payment.address
    )


def _add_deposit_networks(store: StateStore) -> None:
    """Upgrade the state file of release 1.1.0, whose deposits name no network."""
    for asset_code, _ in ASSET_NETWORKS:
        store.execute_sql(
            "UPDATE records SET value = json_insert(CAST(value AS TEXT), '$.network', ?) "
            "WHERE name = 'chain_deposits' AND CAST(value AS TEXT) ->> 'asset_code' = ?",
            get_default_network(asset_code),
            asset_code,
        )


def _generate_hash(network: Network) -> str:
    prefix = "0x" if network in EVM_CHAIN_IDS else ""
    return prefix + secrets.token_hex(32)
