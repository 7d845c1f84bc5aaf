"""Typed reads of the JSON-RPC of an Ethereum or BNB Smart Chain node."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from itertools import compress
from typing import Annotated, Literal

from eth_utils.address import to_checksum_address
from hexbytes import HexBytes
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field, RootModel
from pydantic.alias_generators import to_camel

from canji.core.assets import Network
from canji.core.networks import AssetNetwork
from canji.integrations.chains.rpc_client import RpcClient, RpcError
from canji.integrations.chains.token_abi import (
    encode_balance_query,
    encode_blacklist_query,
    encode_decimals_query,
    require_decimals,
)
from canji.integrations.provider import ProviderError

RPC_EXECUTION_REVERTED = 3

BlockTag = Literal["finalized", "latest", "pending"]
HexInteger = Annotated[int, BeforeValidator(lambda value: int(str(value), 16))]
Address = Annotated[str, AfterValidator(to_checksum_address)]
Quantity = RootModel[HexInteger]


class NodeModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class Block(NodeModel):
    number: HexInteger
    timestamp: HexInteger
    base_fee_per_gas: HexInteger = 0


class Receipt(NodeModel):
    block_number: HexInteger
    status: HexInteger
    gas_used: HexInteger
    effective_gas_price: HexInteger


class NodeTransaction(NodeModel):
    sender: Address = Field(alias="from")
    nonce: HexInteger
    # to is None for a contract creation.
    to: Address | None = None
    value: HexInteger
    data: str = Field(alias="input")


def build_token_call(token: AssetNetwork, data: HexBytes) -> dict[str, str]:
    return {"to": token.get_contract(), "data": data.to_0x_hex()}


@contextmanager
def _suppress_revert() -> Iterator[None]:
    """Tether's getters never revert, but the token of a test network can lack one."""
    try:
        yield
    except RpcError as error:
        if error.code != RPC_EXECUTION_REVERTED:
            raise


@dataclass(frozen=True)
class EthereumNode:
    client: RpcClient
    network: Network
    chain_id: int
    assets: Sequence[AssetNetwork]

    @property
    def tokens(self) -> list[AssetNetwork]:
        return [asset for asset in self.assets if asset.contract is not None]

    def verify_chain(self) -> None:
        """Raises ProviderError if the node follows another chain, whose coins have no value."""
        chain_id = self.get_quantity("eth_chainId")
        if chain_id != self.chain_id:
            raise ProviderError(f"node has chain_id={chain_id}, expected {self.chain_id}")

    def verify_tokens(self) -> None:
        """Like verify_chain, and also raises ProviderError for a token with other decimals."""
        self.verify_chain()
        for token in self.tokens:
            decimals = self._call_optional_getter(token, encode_decimals_query())
            if decimals is not None:
                require_decimals(token, decimals)

    def get_quantity(self, method: str, *params: object) -> int:
        return self.client.call_method(method, *params, result_type=Quantity).root

    def list_quantities(self, method: str, param_lists: Sequence[Sequence[object]]) -> list[int]:
        results = self.client.call_in_batches(method, param_lists, result_type=Quantity)
        return [result.root for result in results]

    def get_block(self, block: BlockTag | int) -> Block:
        include_transactions = False
        parameter = hex(block) if isinstance(block, int) else block
        return self.client.call_method(
            "eth_getBlockByNumber", parameter, include_transactions, result_type=Block
        )

    def get_next_nonce(self, address: str, tag: BlockTag) -> int:
        return self.get_quantity("eth_getTransactionCount", address, tag)

    def get_coin_balance(self, address: str) -> int:
        """Return the balance of the coin that pays fees, at the latest block, in wei."""
        return self.get_quantity("eth_getBalance", address, "latest")

    def get_balance(self, address: str, asset: AssetNetwork) -> int:
        """Return the balance at the latest block, in base units."""
        if asset.contract is None:
            return self.get_coin_balance(address)
        return self._call_token(asset, encode_balance_query(address))

    def get_spendable_balance(self, address: str, asset: AssetNetwork) -> int:
        return 0 if self.is_blacklisted(address, asset) else self.get_balance(address, asset)

    def is_blacklisted(self, address: str, asset: AssetNetwork) -> bool:
        return asset.has_blacklist and bool(
            self._call_optional_getter(asset, encode_blacklist_query(address))
        )

    def filter_blacklisted_addresses(
        self, addresses: Sequence[str], token: AssetNetwork, block: str
    ) -> set[str]:
        """Like is_blacklisted for each of addresses at block, in batches."""
        if token.has_blacklist:
            with _suppress_revert():
                results = self.call_token_in_batches(
                    token, [encode_blacklist_query(address) for address in addresses], block
                )
                return set(compress(addresses, results))
        return set()

    def call_token_in_batches(
        self, token: AssetNetwork, queries: Sequence[HexBytes], block: str
    ) -> list[int]:
        param_lists = [(build_token_call(token, data), block) for data in queries]
        return self.list_quantities("eth_call", param_lists)

    def find_receipt(self, transaction_hash: str) -> Receipt | None:
        return self.client.find_result(
            "eth_getTransactionReceipt", transaction_hash, result_type=Receipt
        )

    def find_transaction(self, transaction_hash: str) -> NodeTransaction | None:
        """Return a transaction that is mined or in the mempool."""
        return self.client.find_result(
            "eth_getTransactionByHash", transaction_hash, result_type=NodeTransaction
        )

    def _call_optional_getter(self, token: AssetNetwork, data: HexBytes) -> int | None:
        with _suppress_revert():
            return self._call_token(token, data)
        return None

    def _call_token(self, token: AssetNetwork, data: HexBytes) -> int:
        return self.get_quantity("eth_call", build_token_call(token, data), "latest")
