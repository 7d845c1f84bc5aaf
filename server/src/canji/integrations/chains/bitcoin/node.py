"""Typed reads of the Bitcoin Core wallet RPC, which Dash Core and Litecoin Core also speak."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import TypeVar

from pydantic import BaseModel, Field

from canji.core.assets import ChainType
from canji.core.money import ZERO
from canji.integrations.chains.rpc_client import RpcClient, RpcError
from canji.integrations.provider import ProviderError

# The node returns this code for an invalid address, or a transaction that is not in the wallet or
# the mempool.
RPC_INVALID_ADDRESS_OR_KEY = -5
RPC_VERIFY_ALREADY_IN_CHAIN = -27

CHAIN_NAMES = {
    ChainType.MAIN: ("main",),
    ChainType.TEST: ("test", "testnet4", "signet"),
    ChainType.REGTEST: ("regtest",),
}

ResultT = TypeVar("ResultT")


class ChainInfo(BaseModel):
    chain: str
    blocks: int
    headers: int


class BlockHeader(BaseModel):
    time: datetime


class EntryDetails(BaseModel):
    category: str
    amount: Decimal
    address: str | None = None
    vout: int | None = None

    @property
    def is_outgoing(self) -> bool:
        """Dash reports a payment of mixed coins as "coinjoin"."""
        return self.category in ("send", "coinjoin")

    @property
    def is_incoming_output(self) -> bool:
        """Litecoin lists an MWEB peg-out twice: without a vout, and as the output that pays it."""
        return self.amount > 0 and self.vout is not None


class WalletEntry(EntryDetails):
    txid: str
    # A negative value means that a conflicting transaction has that many confirmations.
    confirmations: int


class WalletEntries(BaseModel):
    transactions: list[WalletEntry]
    lastblock: str


class WalletTransaction(BaseModel):
    txid: str
    hex: str
    confirmations: int
    # fee is negative, and present only if the wallet funded the transaction.
    fee: Decimal = ZERO
    details: list[EntryDetails]
    walletconflicts: list[str]
    replaced_by_txid: str | None = None


class Outpoint(BaseModel, frozen=True):
    # Both are absent from a coinbase input.
    txid: str = ""
    vout: int = 0


class Script(BaseModel):
    hex: str


class Output(BaseModel):
    # Both are absent from an output in Litecoin's extension block.
    value: Decimal | None = None
    script: Script | None = Field(default=None, alias="scriptPubKey")


class UnsignedFields(BaseModel):
    """The fields that a signature commits to. A malleated copy has the same ones."""

    vin: list[Outpoint]
    vout: list[Output]
    locktime: int


@dataclass(frozen=True)
class BitcoinNode:
    client: RpcClient
    chain_type: ChainType

    def verify_chain(self) -> None:
        """Raises ProviderError if the node follows another chain, whose coins have no value."""
        chain = self.get_chain_info().chain
        if chain not in CHAIN_NAMES[self.chain_type]:
            raise ProviderError(f"node has chain={chain}, expected chain_type={self.chain_type}")

    def get_chain_info(self) -> ChainInfo:
        return self.client.call_method("getblockchaininfo", result_type=ChainInfo)

    def get_best_block_hash(self) -> str:
        return self.client.call_method("getbestblockhash", result_type=str)

    def get_best_block_time(self) -> datetime:
        block_hash = self.get_best_block_hash()
        return self.client.call_method("getblockheader", block_hash, result_type=BlockHeader).time

    def list_entries(self, block_hash: str | None, depth: int = 1) -> WalletEntries:
        """List the entries after block_hash. lastblock is the block with depth confirmations."""
        return self.client.call_method(
            "listsinceblock", block_hash, depth, result_type=WalletEntries
        )

    def list_recent_entries(self, block_count: int) -> list[WalletEntry]:
        """List the entries of the last block_count blocks, and the unconfirmed ones."""
        height = max(self.client.call_method("getblockcount", result_type=int) - block_count, 0)
        block_hash = self.client.call_method("getblockhash", height, result_type=str)
        return self.list_entries(block_hash).transactions

    def get_transaction(self, txid: str) -> WalletTransaction:
        return self.client.call_method("gettransaction", txid, result_type=WalletTransaction)

    def find_transaction(self, txid: str) -> WalletTransaction | None:
        return self._find_by_txid("gettransaction", txid, WalletTransaction)

    def is_in_mempool(self, txid: str) -> bool:
        return self._find_by_txid("getmempoolentry", txid, object) is not None

    def is_unspent(self, outpoint: Outpoint) -> bool:
        """Whether outpoint is mined and no mined transaction spends it."""
        include_mempool = False
        output = self.client.find_result(
            "gettxout", outpoint.txid, outpoint.vout, include_mempool, result_type=object
        )
        return output is not None

    def decode_transaction(self, transaction_hex: str) -> UnsignedFields:
        return self.client.call_method(
            "decoderawtransaction", transaction_hex, result_type=UnsignedFields
        )

    def _find_by_txid(self, method: str, txid: str, result_type: type[ResultT]) -> ResultT | None:
        try:
            return self.client.call_method(method, txid, result_type=result_type)
        except RpcError as error:
            if error.code != RPC_INVALID_ADDRESS_OR_KEY:
                raise
            return None
