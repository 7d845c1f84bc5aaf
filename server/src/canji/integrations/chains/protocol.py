"""The platform's wallets on every network.

Addresses are in canonical form: EIP-55 on Ethereum, lower case for bech32. Every method raises
ProviderError if the node is unavailable.

A transaction is sent in this order, so that no retry, crash or second worker can pay twice:

1. Sign. Signing reserves no nonce and no input, so bytes that are never persisted block nothing.
2. Persist the SignedTransaction under the payment's lock. If the payment already has one, discard
   the new one and continue with the stored one. If the payment is no longer pending, stop.
   transaction_hash must be unique: two equal payments signed at once can get the same bytes.
3. Broadcast the stored bytes, and again whenever the state is NOT_FOUND.
4. Delete the stored bytes and sign again only when their state is CONFLICTED. This is what resolves
   two payments that were signed with the same nonce or input. A missing record is never proof of
   it: that state is UNDETERMINED.
"""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Protocol

from canji.core.assets import AssetCode, LedgerAssetCode, Network, get_default_network
from canji.core.money import ZERO
from canji.core.networks import AssetNetwork
from canji.integrations.provider import ProviderError

# An AddressFilter returns those of the given addresses that are customers' deposit addresses.
AddressFilter = Callable[[Collection[str]], Collection[str]]


class DepositState(StrEnum):
    PENDING = auto()
    # Has the asset's deposit_confirmations or is in a finalized block. Only this is credited.
    FINAL = auto()
    # The deposit was replaced, evicted or reorganized away. If it is mined after all, a later scan
    # reports it again under the same key, and it must then be credited.
    DROPPED = auto()
    # The deposit is final, but the token's issuer has blacklisted the address, so the amount cannot
    # be moved.
    FROZEN = auto()

    @property
    def is_final(self) -> bool:
        return self in (DepositState.FINAL, DepositState.FROZEN)


@dataclass(frozen=True, kw_only=True)
class ChainDeposit:
    # key is unique across networks. One key always has the same asset_code, address and amount.
    key: str
    asset_code: AssetCode
    network: Network
    address: str
    amount: Decimal
    transaction_hash: str
    confirmation_count: int
    state: DepositState


@dataclass(frozen=True)
class DepositScan:
    deposits: list[ChainDeposit]
    # Persist cursor only after every deposit is recorded.
    cursor: str
    # block_time is that of the newest block read or, on a network with finality, of the newest
    # final one.
    block_time: datetime
    # has_backlog says whether final blocks are left for the next scan.
    has_backlog: bool = False


@dataclass(frozen=True)
class ChainPayment:
    asset: AssetNetwork
    address: str
    amount: Decimal

    @property
    def base_units(self) -> int:
        return self.asset.convert_to_base_units(self.amount)


@dataclass(frozen=True)
class SignedTransaction:
    network: Network
    transaction_hash: str
    payload: bytes
    # The next two are set on signing only. They name the nonce or the inputs that it uses: of the
    # transactions that share a key on one network, at most one is mined.
    conflict_keys: tuple[str, ...] = ()
    # cancellation_hashes has the transactions that a wallet may broadcast instead of this one.
    cancellation_hashes: tuple[str, ...] = ()


class SendState(StrEnum):
    # The node lacks the transaction, or the cancellation that it needs: broadcast it again.
    NOT_FOUND = auto()
    PENDING = auto()
    # The transaction is final, and the recipient was paid.
    CONFIRMED = auto()
    # The transaction is final, but execution failed: the fee was paid and the amount did not move.
    REVERTED = auto()
    # These bytes were not mined and never can be: a known final transaction used their nonce or an
    # input, or they have expired and are in none of the final blocks that could hold them.
    CONFLICTED = auto()
    # These bytes cannot be mined now, but the node does not show whether the recipient was paid.
    UNDETERMINED = auto()


@dataclass(frozen=True)
class SendStatus:
    state: SendState
    # fee is in the network's fee asset, and is set once state is final. For CONFLICTED, it is that
    # of a cancellation.
    fee: Decimal = ZERO
    # current_hash is set where a fee bump or a malleated copy can make the payment under another
    # hash.
    current_hash: str | None = None


@dataclass(frozen=True)
class ChainBalance:
    # amount is what the platform's wallets hold in final blocks, less unconfirmed_outflow.
    amount: Decimal
    # unconfirmed_outflow totals the payments to other wallets that are not final, without their
    # fees. A wallet that reads only final blocks leaves it zero.
    unconfirmed_outflow: Decimal = ZERO


class SendRejectedError(Exception):
    """The recipient cannot be paid, such as a contract that refuses ETH. Nothing was signed."""


def build_deposit_key(asset: AssetNetwork, transaction_hash: str, output_id: str) -> str:
    """Keys are stored, so their format cannot change: the default network is not named."""
    is_default = asset.network is get_default_network(asset.asset_code)
    prefix = asset.asset_code if is_default else f"{asset.asset_code}@{asset.network}"
    return f"{prefix}:{transaction_hash}:{output_id}"


def require_balance(balance: int, required: int, asset_code: LedgerAssetCode) -> None:
    """Raises ProviderError if the sender's balance is below required. Both are in base units."""
    if balance < required:
        raise ProviderError(
            f"sender has balance={balance} of required={required} base units of {asset_code}"
        )


class ChainGateway(Protocol):
    @property
    def networks(self) -> Collection[Network]:
        """The networks that have a node."""

    def create_deposit_address(self, network: Network, index: int) -> str:
        """Return an address for index, which the caller never gives to two users on one network.

        index is below 2**31. A repeated call can return a different address, so store the result.
        """

    def scan_deposits(
        self, network: Network, cursor: str | None, filter_addresses: AddressFilter
    ) -> DepositScan:
        """Return the deposits since cursor, which is None on the first scan.

        A deposit can be reported many times, and is reported at least once after it is FINAL.
        Transfers from the platform's own wallets (change, sweeps, gas top-ups) are never reported.
        """

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        """Return a PENDING deposit with its current state and confirmation_count."""

    def is_node_behind(self, network: Network, cursor: str) -> bool:
        """Whether the node lacks blocks that a scan has read, as while it synchronizes again."""

    def sign_send(self, *, reference: str, payment: ChainPayment) -> SignedTransaction:
        """Sign exactly payment.amount; the platform pays the fee. Broadcasts nothing.

        Raises SendRejectedError, and ProviderError if the hot wallet lacks the funds.
        """

    def sign_sweep(self, asset: AssetNetwork, index: int) -> SignedTransaction | None:
        """Sign the next step of moving the deposits at index to the hot wallet.

        A step is a fee top-up or the sweep itself. Returns None if nothing is worth moving.
        Raises SendRejectedError if the token refuses the transfer, as from a blacklisted address,
        and if the hot wallet is blacklisted, because it would still receive the tokens.
        """

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        """Offer transaction to the network. Safe to repeat; query_transaction gives the outcome.

        If its fee has become too low, a wallet may offer a cancellation instead, which pays nobody
        and makes transaction CONFLICTED.
        """

    def query_transaction(
        self, transaction: SignedTransaction, rival_hashes: Collection[str] = ()
    ) -> SendStatus:
        """Return the current state of a persisted transaction.

        rival_hashes are other payments that can have used its nonce or an input. Each is checked
        on the chain.
        """

    def find_payment_fee(self, payment: ChainPayment, transaction_hash: str) -> Decimal | None:
        """Return the fee if the hot wallet made payment in the final transaction_hash."""

    def fetch_spendable_amounts(self, network: Network) -> dict[LedgerAssetCode, Decimal]:
        """Return what the hot wallet can send now, of every asset of network and its fee asset."""

    def fetch_balances(
        self, network: Network, deposit_addresses: Collection[str]
    ) -> dict[LedgerAssetCode, ChainBalance]:
        """Return the balance of every asset of network. Deposits and fees count once final.

        deposit_addresses are those that have ever been paid, and so can hold unswept coins.
        Tokens at a blacklisted address cannot be moved, so they are excluded.
        """
