"""java-tron's HTTP API over a fake chain, written from its servlets. No real node has checked it.

As on a real node, an error has status 200, a missing record is {}, and zero fields are omitted.
"""

from collections.abc import Mapping
from dataclasses import dataclass

from fastapi import FastAPI, HTTPException, Response
from fastapi.responses import JSONResponse, PlainTextResponse
from pydantic import BaseModel

from canji.integrations.chains.tron.messages import Transaction
from dev.fakes.tron.chain import SOLIDIFICATION_DEPTH, Block, FakeTronChain
from dev.fakes.tron.state import (
    ACTIVATION_BANDWIDTH_FEE,
    ACTIVATION_FEE,
    BANDWIDTH_PRICE,
    ENERGY_PRICE,
    SELECTOR_LENGTH,
    TOKEN_KEY_HASH,
    ChainState,
    JsonObject,
)

BALANCE_OF_SELECTOR = "70a08231"
DECIMALS_SELECTOR = "313ce567"
IS_BLACKLISTED_SELECTOR = "e47d6060"
CHAIN_PARAMETERS = [
    {"key": "getCreateAccountFee", "value": ACTIVATION_BANDWIDTH_FEE},
    {"key": "getTransactionFee", "value": BANDWIDTH_PRICE},
    {"key": "getCreateNewAccountFeeInSystemContract", "value": ACTIVATION_FEE},
    {"key": "getAllowUpdateAccountName"},
    {"key": "getEnergyFee", "value": ENERGY_PRICE},
]


class RequestBody(BaseModel, extra="forbid"):
    """The fields of every endpoint. An address is hex, with its version byte."""

    id_or_num: str = ""
    detail: bool = False
    num: int = 0
    value: str = ""
    address: str = ""
    owner_address: str = ""
    contract_address: str = ""
    data: str = ""
    transaction: str = ""


@dataclass(frozen=True)
class ChainReader:
    """The endpoints that /wallet and /walletsolidity share."""

    blocks: list[Block]
    state: ChainState

    def get_block(self, body: RequestBody) -> object:
        number = int(body.id_or_num or len(self.blocks) - 1)
        if number >= len(self.blocks):
            return {}
        block = self.blocks[number]
        header = _omit_empty_fields(number=block.number, timestamp=block.timestamp)
        transactions = [
            {"txID": transaction_id} for transaction_id in block.receipts if body.detail
        ]
        return _omit_empty_fields(
            blockID=block.id.hex(), block_header={"raw_data": header}, transactions=transactions
        )

    def list_receipts(self, body: RequestBody) -> object:
        if body.num == 0:
            return {}
        return list(self.blocks[body.num].receipts.values()) if body.num < len(self.blocks) else []

    def get_receipt(self, body: RequestBody) -> object:
        receipts = (block.receipts.get(body.value) for block in self.blocks)
        return next(filter(None, receipts), {})

    def get_account(self, body: RequestBody) -> object:
        key_hash = bytes.fromhex(body.address)[1:]
        if key_hash not in self.state.sun_balances:
            return {}
        return _omit_empty_fields(address=body.address, balance=self.state.sun_balances[key_hash])

    def call_contract(self, body: RequestBody) -> object:
        if body.contract_address != f"41{TOKEN_KEY_HASH.hex()}":
            message = b"Smart contract is not exist.".hex()
            return {"result": {"code": "CONTRACT_VALIDATE_ERROR", "message": message}}

        data = bytes.fromhex(body.data)
        selector, argument = data[:SELECTOR_LENGTH].hex(), data[-20:]
        result, energy, output = "SUCCESS", 935, 0
        if selector == BALANCE_OF_SELECTOR:
            output = self.state.token_balances[argument]
        elif selector == DECIMALS_SELECTOR:
            output = 6
        elif selector == IS_BLACKLISTED_SELECTOR:
            output = argument in self.state.blacklist
        else:
            result, energy = self.state.estimate_transfer(
                bytes.fromhex(body.owner_address)[1:], data
            )
        is_reverted = result == "REVERT"
        return {
            "result": {"result": True},
            "energy_used": energy,
            "constant_result": ["" if is_reverted else f"{output:064x}"],
            "transaction": {"ret": [{"ret": "FAILED"} if is_reverted else {}]},
        }


READ_ENDPOINTS = {
    "getblock": ChainReader.get_block,
    "gettransactioninfobyblocknum": ChainReader.list_receipts,
    "gettransactioninfobyid": ChainReader.get_receipt,
    "getaccount": ChainReader.get_account,
    "triggerconstantcontract": ChainReader.call_contract,
}


def create_tron_app(chain: FakeTronChain, reply_overrides: Mapping[str, object]) -> FastAPI:
    """reply_overrides replaces an endpoint's reply: with JSON, or with plain text for a str."""
    app = FastAPI()

    @app.post("/{api_name}/{method}")
    async def handle_request(api_name: str, method: str, body: RequestBody) -> Response:
        with chain.lock:
            reply = (
                reply_overrides[method]
                if method in reply_overrides
                else _call_endpoint(chain, api_name, method, body)
            )
        return PlainTextResponse(reply) if isinstance(reply, str) else JSONResponse(reply)

    return app


def _call_endpoint(chain: FakeTronChain, api_name: str, method: str, body: RequestBody) -> object:
    match api_name, method:
        case "walletsolidity", _ if method in READ_ENDPOINTS:
            blocks = chain.blocks[:-SOLIDIFICATION_DEPTH]
            return READ_ENDPOINTS[method](ChainReader(blocks, blocks[-1].state), body)
        case "wallet", _ if method in READ_ENDPOINTS:
            return READ_ENDPOINTS[method](ChainReader(chain.blocks, chain.state), body)
        case "wallet", "getchainparameters":
            return {"chainParameter": CHAIN_PARAMETERS}
        case "wallet", "gettransactionfrompending":
            return {"txID": body.value} if body.value in chain.mempool else {}
        case "wallet", "broadcasthex":
            transaction = Transaction.loads(bytes.fromhex(body.transaction))
            code = chain.accept_transaction(transaction)
            transaction_id = transaction.raw_data.compute_id().hex()
            return {
                "result": code == "SUCCESS",
                "code": code,
                "message": "",
                "txid": transaction_id,
            }
    raise HTTPException(404)


def _omit_empty_fields(**fields: object) -> JsonObject:
    return {name: value for name, value in fields.items() if value}
