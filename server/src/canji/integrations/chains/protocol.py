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
   two payments that were signed with the same nonce or input.
"""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum, auto
from typing import Protocol

from canji.core.assets import AssetCode, Network
from canji.core.money import ZERO

# Returns those of the given addresses that are customers' deposit addresses.
AddressFilter = Callable[[Collection[str]], Collection[str]]


class DepositState(StrEnum):
    PENDING = auto()
    # Has the asset's deposit_confirmations or is in a finalized block. Only this is credited.
    FINAL = auto()
    # Replaced, evicted or reorganized away. If it is mined after all, a later scan reports it again
    # under the same key, and it must then be credited.
    DROPPED = auto()


@dataclass(frozen=True, kw_only=True)
class ChainDeposit:
    # Unique across networks. One key always has the same asset_code, address and amount.
    key: str
    asset_code: AssetCode
    address: str
    amount: Decimal
    transaction_hash: str
    confirmation_count: int
    state: DepositState


@dataclass(frozen=True)
class DepositScan:
    deposits: list[ChainDeposit]
    # Persist it only after every deposit is recorded.
    cursor: str


@dataclass(frozen=True)
class SignedTransaction:
    network: Network
    transaction_hash: str
    payload: bytes


class SendState(StrEnum):
    # The node lacks the transaction, or the cancellation that it needs: broadcast it again.
    NOT_FOUND = auto()
    PENDING = auto()
    # Final, and the recipient was paid.
    CONFIRMED = auto()
    # Final, but execution failed: the fee was paid and the amount did not move.
    REVERTED = auto()
    # A final transaction used its nonce or an input, so these bytes can never be mined.
    CONFLICTED = auto()


@dataclass(frozen=True)
class SendStatus:
    state: SendState
    # In NATIVE_ASSET_BY_NETWORK[network], once state is final. For CONFLICTED, a cancellation's.
    fee: Decimal = ZERO


@dataclass(frozen=True)
class ChainBalance:
    # What the platform's wallets hold in final blocks, less unconfirmed_outflow.
    amount: Decimal
    # Payments to other wallets that are not final, without their fees. A wallet that reads only
    # final blocks leaves it zero.
    unconfirmed_outflow: Decimal = ZERO


class SendRejectedError(Exception):
    """The recipient cannot be paid, such as a contract that refuses ETH. Nothing was signed."""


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
        """Return the PENDING and FINAL deposits since cursor, which is None on the first scan.

        A deposit can be reported many times, and is reported at least once after it is FINAL.
        Transfers from the platform's own wallets (change, sweeps, gas top-ups) are never reported.
        """

    def recheck_deposit(self, deposit: ChainDeposit) -> ChainDeposit:
        """Return a PENDING deposit with its current state and confirmation_count."""

    def sign_send(
        self, *, reference: str, asset_code: AssetCode, address: str, amount: Decimal
    ) -> SignedTransaction:
        """Sign a payment of exactly amount; the platform pays the fee. Broadcasts nothing.

        Raises SendRejectedError, and ProviderError if the hot wallet lacks the funds.
        """

    def sign_sweep(self, asset_code: AssetCode, index: int) -> SignedTransaction | None:
        """Sign the next step of moving the deposits at index to the hot wallet.

        A step is a gas top-up or the sweep itself. Returns None if nothing is worth moving.
        """

    def broadcast_transaction(self, transaction: SignedTransaction) -> None:
        """Offer transaction to the network. Safe to repeat; query_transaction gives the outcome.

        If its fee has become too low, a wallet may offer a cancellation instead, which pays nobody
        and makes transaction CONFLICTED.
        """

    def query_transaction(self, transaction: SignedTransaction) -> SendStatus:
        """Return the current state of a persisted transaction."""

    def fetch_balances(
        self, network: Network, deposit_addresses: Collection[str]
    ) -> dict[AssetCode, ChainBalance]:
        """Return the balance of every asset of network. Deposits and fees count once final.

        deposit_addresses are those that have ever been paid, and so can hold unswept coins.
        """
