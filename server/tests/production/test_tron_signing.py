"""tronpy and tronweb give the same addresses, id and signature for this transaction."""

from btclib_wallet import bip32
from eth_account.hdaccount import seed_from_mnemonic
from typer.testing import CliRunner

from canji.core.tron_addresses import decode_key_hash, decode_tron_address
from canji.integrations.chains.keys import get_deposit_path
from canji.integrations.chains.token_abi import encode_transfer
from canji.integrations.chains.tron.keys import TronKeys
from canji.integrations.chains.tron.messages import (
    RawData,
    TriggerSmartContract,
    pack_contract,
    sign_raw_data,
)
from canji.production.commands import tron_app

SEED = seed_from_mnemonic("abandon " * 11 + "about", "")
XPRV = bip32.derive(bip32.rootxprv_from_seed(SEED), TronKeys.ACCOUNT_PATH)
KEYS = TronKeys(bip32.xpub_from_xprv(XPRV), XPRV)
SENDER = "TUEZSdKsoDHQMeZwihtdoBiN46zxhGWYdH"
RECIPIENT = "TSeJkUh4Qv67VNFwY8LaAxERygNdy6NQZK"


def test_public_key_derives_standard_addresses():
    assert [KEYS.derive_address(get_deposit_path(index)) for index in (0, 1)] == [SENDER, RECIPIENT]


def test_token_transfer_has_expected_id_and_signature():
    message = TriggerSmartContract(
        owner_address=decode_tron_address(SENDER),
        contract_address=decode_tron_address("TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t"),
        data=bytes(encode_transfer(decode_key_hash(RECIPIENT), 25_000_000)),
    )
    raw_data = RawData(
        ref_block_bytes=bytes.fromhex("b400"),
        ref_block_hash=bytes.fromhex("0123456789abcdef"),
        expiration=1_800_000_060_000,
        contract=pack_contract(message),
        timestamp=1_800_000_000_000,
        fee_limit=30_000_000,
    )

    transaction = sign_raw_data(raw_data, KEYS.derive_private_key(get_deposit_path(0)))

    assert (
        raw_data.compute_id().hex()
        == "8e1062f311ecb9485f15a81a7eb1a6d339f7f0bfdaf38a1ee75acedd05b0cae1"
    )
    assert transaction.signature.hex() == (
        "2f3110cccc7e62e42e0aadca302de4a137c72feba5d82d45a6a95e8790603613"
        "5db716bd2c6e4ca2761a23e5e5fe318906c2f79dd94debb3954905dc0505450c00"
    )


def test_create_key_prints_public_settings(tmp_path):
    result = CliRunner().invoke(tron_app, [str(tmp_path / "tron.key")])

    assert f"TRON_XPUB={TronKeys.load_signing_key(tmp_path / 'tron.key').xpub}" in result.output
    assert "Hot wallet: T" in result.output
