"""The fields of java-tron's protobuf messages that Canji uses.

A node hashes its own encoding of RawData, so fields are in numerical order, and one that can be
zero is None instead, which omits it.
"""

import hashlib
from dataclasses import dataclass
from typing import Annotated, ClassVar

from eth_keys.datatypes import PrivateKey
from pure_protobuf.annotations import Field
from pure_protobuf.message import BaseMessage

# These are the parts of a block id by which a transaction names its reference block. The first is
# the low 16 bits of the block's number.
REFERENCE_NUMBER_BYTES = slice(6, 8)
REFERENCE_HASH_BYTES = slice(8, 16)


@dataclass
class TransferContract(BaseMessage):
    CONTRACT_TYPE: ClassVar[int] = 1

    owner_address: Annotated[bytes, Field(1)]
    to_address: Annotated[bytes, Field(2)]
    # amount is in sun.
    amount: Annotated[int, Field(3)]


@dataclass
class TriggerSmartContract(BaseMessage):
    CONTRACT_TYPE: ClassVar[int] = 31

    owner_address: Annotated[bytes, Field(1)]
    contract_address: Annotated[bytes, Field(2)]
    data: Annotated[bytes, Field(4)]


@dataclass
class AnyMessage(BaseMessage):
    type_url: Annotated[str, Field(1)]
    value: Annotated[bytes, Field(2)]


@dataclass
class Contract(BaseMessage):
    type: Annotated[int, Field(1)]
    parameter: Annotated[AnyMessage, Field(2)]


@dataclass
class RawData(BaseMessage):
    ref_block_bytes: Annotated[bytes, Field(1)]
    ref_block_hash: Annotated[bytes, Field(4)]
    # Like timestamp, expiration is in milliseconds since the epoch.
    expiration: Annotated[int, Field(8)]
    # contract is declared as repeated, but a node accepts exactly one.
    contract: Annotated[Contract, Field(11)]
    timestamp: Annotated[int, Field(14)]
    # fee_limit is in sun.
    fee_limit: Annotated[int | None, Field(18)] = None

    def compute_id(self) -> bytes:
        return hashlib.sha256(bytes(self)).digest()


@dataclass
class Transaction(BaseMessage):
    raw_data: Annotated[RawData, Field(1)]
    signature: Annotated[bytes, Field(2)]


def pack_contract(message: TransferContract | TriggerSmartContract) -> Contract:
    type_url = f"type.googleapis.com/protocol.{type(message).__name__}"
    return Contract(message.CONTRACT_TYPE, AnyMessage(type_url, bytes(message)))


def sign_raw_data(raw_data: RawData, private_key: bytes) -> Transaction:
    signature = PrivateKey(private_key).sign_msg_hash(raw_data.compute_id())
    return Transaction(raw_data, signature.to_bytes())
