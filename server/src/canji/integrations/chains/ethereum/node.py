"""Typed reads of an Ethereum node's JSON-RPC."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Literal

from eth_abi.abi import encode
from eth_utils.abi import function_signature_to_4byte_selector
from eth_utils.hexadecimal import encode_hex
from pydantic import BaseModel, BeforeValidator, ConfigDict, RootModel
from pydantic.alias_generators import to_camel

from canji.core.assets import ASSETS, AssetCode
from canji.integrations.chains.rpc_client import RpcClient
from canji.integrations.provider import ProviderError

BlockTag = Literal["finalized", "latest", "pending"]
HexInteger = Annotated[int, BeforeValidator(lambda value: int(str(value), 16))]
Quantity = RootModel[HexInteger]


class NodeModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class Block(NodeModel):
    number: HexInteger
    base_fee_per_gas: HexInteger


class Receipt(NodeModel):
    block_number: HexInteger
    status: HexInteger
    gas_used: HexInteger
    effective_gas_price: HexInteger

    @property
    def fee(self) -> Decimal:
        return convert_from_base_units(self.gas_used * self.effective_gas_price, AssetCode.ETH)


def convert_to_base_units(amount: Decimal, asset_code: AssetCode) -> int:
    return int(amount.scaleb(ASSETS[asset_code].decimals))


def convert_from_base_units(base_units: int, asset_code: AssetCode) -> Decimal:
    return Decimal(base_units).scaleb(-ASSETS[asset_code].decimals)


def encode_call(function_name: str, types: list[str], arguments: list[object]) -> str:
    selector = function_signature_to_4byte_selector(f"{function_name}({','.join(types)})")
    return encode_hex(selector + encode(types, arguments))


@dataclass(frozen=True)
class EthereumNode:
    client: RpcClient
    chain_id: int
    usdt_contract: str

    def verify_chain(self) -> None:
        """Raises ProviderError if the node follows another chain, whose coins have no value."""
        chain_id = self.get_quantity("eth_chainId")
        if chain_id != self.chain_id:
            raise ProviderError(f"node has chain_id={chain_id}, expected {self.chain_id}")

    def get_quantity(self, method: str, *params: object) -> int:
        return self.client.call_method(method, *params, result_type=Quantity).root

    def get_block(self, tag: BlockTag) -> Block:
        include_transactions = False
        return self.client.call_method(
            "eth_getBlockByNumber", tag, include_transactions, result_type=Block
        )

    def get_next_nonce(self, address: str, tag: BlockTag) -> int:
        return self.get_quantity("eth_getTransactionCount", address, tag)

    def get_balance(self, address: str, asset_code: AssetCode) -> int:
        """Return the balance at the latest block, in base units."""
        if asset_code is AssetCode.ETH:
            return self.get_quantity("eth_getBalance", address, "latest")
        call = {"to": self.usdt_contract, "data": encode_call("balanceOf", ["address"], [address])}
        return self.get_quantity("eth_call", call, "latest")

    def find_receipt(self, transaction_hash: str) -> Receipt | None:
        return self.client.find_result(
            "eth_getTransactionReceipt", transaction_hash, result_type=Receipt
        )

    def has_transaction(self, transaction_hash: str) -> bool:
        """Whether the transaction is mined or in the mempool."""
        transaction = self.client.find_result(
            "eth_getTransactionByHash", transaction_hash, result_type=object
        )
        return transaction is not None
