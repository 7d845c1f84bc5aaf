"""The accounts of a fake Tron chain, with Tether's contract and mainnet's prices."""

from collections import Counter
from dataclasses import dataclass, field

from eth_abi.abi import decode

from canji.core.assets import Network
from canji.core.networks import MAINNET_USDT_CONTRACTS
from canji.core.tron_addresses import decode_key_hash
from canji.integrations.chains.tron.messages import TransferContract, TriggerSmartContract

JsonObject = dict[str, object]

TOKEN_KEY_HASH = decode_key_hash(MAINNET_USDT_CONTRACTS[Network.TRON])
TRANSFER_TOPIC = "ddf252ad1be2c89b69c2b068fc378daa952ba7f163c4a11628f55a4df523b3ef"
SELECTOR_LENGTH = 4

# ENERGY_PRICE is in sun.
ENERGY_PRICE = 100
BANDWIDTH_PRICE = 1_000
ACTIVATION_FEE = 1_000_000
ACTIVATION_BANDWIDTH_FEE = 100_000

TRANSFER_ENERGY = 64_285
FIRST_TRANSFER_ENERGY = 130_285
REVERT_ENERGY = 8_624


def build_transfer_log(
    sender: bytes, recipient: bytes, base_units: int, contract: bytes = TOKEN_KEY_HASH
) -> JsonObject:
    topics = [TRANSFER_TOPIC, sender.hex().zfill(64), recipient.hex().zfill(64)]
    return {"address": contract.hex(), "topics": topics, "data": f"{base_units:064x}"}


def decode_transfer(data: bytes) -> tuple[bytes, int]:
    recipient, base_units = decode(["address", "uint256"], data[SELECTOR_LENGTH:])
    return bytes.fromhex(recipient[2:]), base_units


@dataclass
class ChainState:
    """Every key is a 20-byte key hash. An account is activated if sun_balances lists it."""

    sun_balances: Counter[bytes] = field(default_factory=Counter)
    token_balances: Counter[bytes] = field(default_factory=Counter)
    rented_energy: Counter[bytes] = field(default_factory=Counter)
    blacklist: set[bytes] = field(default_factory=set)
    is_token_paused: bool = False

    def estimate_transfer(self, sender: bytes, data: bytes) -> tuple[str, int]:
        """Return the result and the energy of a token transfer, given enough energy."""
        recipient, base_units = decode_transfer(data)
        is_blocked = self.is_token_paused or sender in self.blacklist
        if is_blocked or self.token_balances[sender] < base_units:
            return "REVERT", REVERT_ENERGY
        return "SUCCESS", TRANSFER_ENERGY if self.token_balances[
            recipient
        ] else FIRST_TRANSFER_ENERGY

    def transfer_trx(self, message: TransferContract, bandwidth_fee: int) -> JsonObject:
        """Return the receipt's own fields."""
        sender, recipient = message.owner_address[1:], message.to_address[1:]
        is_activation = recipient not in self.sun_balances
        net_fee = ACTIVATION_BANDWIDTH_FEE if is_activation else bandwidth_fee
        fee = net_fee + (ACTIVATION_FEE if is_activation else 0)
        self.sun_balances[sender] -= message.amount + fee
        self.sun_balances[recipient] += message.amount
        return {"fee": fee, "contractResult": [""], "receipt": {"net_fee": net_fee}}

    def transfer_token(
        self, message: TriggerSmartContract, fee_limit: int, bandwidth_fee: int
    ) -> JsonObject:
        """Return the receipt's own fields. A failed transfer is charged too."""
        sender = message.owner_address[1:]
        result, energy = self.estimate_transfer(sender, message.data)
        affordable_energy = (self.sun_balances[sender] - bandwidth_fee) // ENERGY_PRICE
        energy_limit = min(
            self.rented_energy[sender] + affordable_energy, fee_limit // ENERGY_PRICE
        )
        if energy > energy_limit:
            result, energy = "OUT_OF_ENERGY", energy_limit
        free_energy = min(energy, self.rented_energy[sender])
        fee = bandwidth_fee + (energy - free_energy) * ENERGY_PRICE
        self.rented_energy[sender] -= free_energy
        self.sun_balances[sender] -= fee

        fields = {
            "fee": fee,
            "contract_address": message.contract_address.hex(),
            "receipt": {"energy_usage_total": energy, "net_fee": bandwidth_fee, "result": result},
        }
        if result != "SUCCESS":
            return {**fields, "contractResult": [""], "result": "FAILED"}
        recipient, base_units = decode_transfer(message.data)
        self.token_balances[sender] -= base_units
        self.token_balances[recipient] += base_units
        # Tether's transfer returns false when it succeeds.
        return {
            **fields,
            "contractResult": ["0" * 64],
            "log": [build_transfer_log(sender, recipient, base_units)],
        }
