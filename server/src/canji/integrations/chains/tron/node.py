"""Typed reads of a java-tron node. Its JSON omits every field whose value is zero or empty."""

from dataclasses import dataclass

from pydantic import AliasPath, BaseModel, Field

from canji.core.assets import ChainType
from canji.core.networks import AssetNetwork
from canji.core.tron_addresses import decode_key_hash, decode_tron_address
from canji.integrations.chains.token_abi import (
    encode_balance_query,
    encode_blacklist_query,
    encode_decimals_query,
    require_decimals,
)
from canji.integrations.chains.tron.client import TronClient
from canji.integrations.provider import ProviderError

# Each value ends the id of block 0: on mainnet, on Nile, and on any private chain.
GENESIS_ID_SUFFIXES = {
    ChainType.MAIN: "2b6653dc",
    ChainType.TEST: "cd8690dc",
    ChainType.REGTEST: "",
}
BLOCK_INTERVAL_MS = 3_000


class NodeTransaction(BaseModel):
    id: str = Field(alias="txID")


class Block(BaseModel):
    id: str = Field(alias="blockID")
    number: int = Field(0, validation_alias=AliasPath("block_header", "raw_data", "number"))
    # timestamp is in milliseconds since the epoch.
    timestamp: int = Field(0, validation_alias=AliasPath("block_header", "raw_data", "timestamp"))
    transactions: list[NodeTransaction] = []


class Log(BaseModel):
    # address is the emitting contract's key hash. Every field is hex without a prefix.
    address: str = ""
    topics: list[str] = []
    data: str = ""


class Receipt(BaseModel):
    id: str
    block_number: int = Field(alias="blockNumber")
    # fee is in sun.
    fee: int = 0
    result: str | None = None
    # A TRX transfer executes no contract and has no such result.
    execution_result: str = Field("SUCCESS", validation_alias=AliasPath("receipt", "result"))
    log: list[Log] = []

    @property
    def is_success(self) -> bool:
        return self.result != "FAILED" and self.execution_result == "SUCCESS"


class Account(BaseModel):
    address: str
    # balance is in sun.
    balance: int = 0


class CallResult(BaseModel):
    # is_executed is True also for a call that reverts.
    is_executed: bool = Field(False, validation_alias=AliasPath("result", "result"))
    error_code: str | None = Field(None, validation_alias=AliasPath("result", "code"))
    status: str | None = Field(None, validation_alias=AliasPath("transaction", "ret", 0, "ret"))
    output: str = Field("", validation_alias=AliasPath("constant_result", 0))
    energy_used: int = 0

    @property
    def is_reverted(self) -> bool:
        return self.status == "FAILED"


@dataclass(frozen=True)
class ChainView:
    """The chain up to its newest block, or up to its newest solidified block."""

    client: TronClient

    def get_newest_block(self) -> Block:
        return self.client.call_method("getblock", Block, detail=False)

    def get_block(self, number: int, *, include_transactions: bool = False) -> Block:
        return self.client.call_method(
            "getblock", Block, id_or_num=str(number), detail=include_transactions
        )

    def list_receipts(self, block: Block) -> list[Receipt]:
        """block must include its transactions: a node that lacks receipts also replies []."""
        if not block.transactions:
            return []
        receipts = self.client.call_method(
            "gettransactioninfobyblocknum", list[Receipt], num=block.number
        )
        if {receipt.id for receipt in receipts} != {item.id for item in block.transactions}:
            raise ProviderError(
                f"block_number={block.number} has receipt_count={len(receipts)} "
                f"for transaction_count={len(block.transactions)}"
            )
        return receipts

    def find_receipt(self, transaction_id: str) -> Receipt | None:
        return self.client.find_result("gettransactioninfobyid", Receipt, value=transaction_id)

    def get_trx_balance(self, address: str) -> int:
        """Return the balance in sun. An account that is not activated has no record."""
        account = self.client.find_result(
            "getaccount", Account, address=decode_tron_address(address).hex()
        )
        return 0 if account is None else account.balance

    def get_token_balance(self, address: str, token: AssetNetwork) -> int:
        return self.read_integer(address, token, encode_balance_query(decode_key_hash(address)))

    def get_spendable_balance(self, address: str, token: AssetNetwork) -> int:
        balance = self.get_token_balance(address, token)
        return 0 if balance == 0 or self.is_blacklisted(address, token) else balance

    def is_blacklisted(self, address: str, token: AssetNetwork) -> bool:
        data = encode_blacklist_query(decode_key_hash(address))
        return token.has_blacklist and self.read_integer(address, token, data) != 0

    def simulate_call(self, sender: str, token: AssetNetwork, data: bytes) -> CallResult:
        result = self.client.call_method(
            "triggerconstantcontract",
            CallResult,
            owner_address=decode_tron_address(sender).hex(),
            contract_address=decode_tron_address(token.get_contract()).hex(),
            data=data.hex(),
        )
        if not result.is_executed:
            raise ProviderError(f"triggerconstantcontract: code={result.error_code}")
        return result

    def read_integer(self, sender: str, token: AssetNetwork, data: bytes) -> int:
        result = self.simulate_call(sender, token, data)
        if result.is_reverted or not result.output:
            raise ProviderError(f"contract={token.contract} returns nothing for data={data.hex()}")
        return int(result.output, 16)


@dataclass(frozen=True)
class TronNode:
    head: ChainView
    solidified: ChainView
    chain_type: ChainType
    token: AssetNetwork

    def verify_chain(self) -> None:
        """Raises ProviderError if the node follows another chain, whose coins have no value."""
        genesis_id = self.solidified.get_block(0).id
        if not genesis_id.endswith(GENESIS_ID_SUFFIXES[self.chain_type]):
            raise ProviderError(
                f"node has genesis_id={genesis_id}, expected chain_type={self.chain_type}"
            )

    def verify_token(self) -> None:
        """Like verify_chain, and also raises ProviderError if the token has other decimals."""
        self.verify_chain()
        decimals = self.head.read_integer(
            self.token.get_contract(), self.token, encode_decimals_query()
        )
        require_decimals(self.token, decimals)
