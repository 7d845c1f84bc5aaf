import pytest
from bip32 import BIP32
from eth_account.hdaccount import seed_from_mnemonic
from typer.testing import CliRunner

from canji.integrations.chains.ethereum.keys import ACCOUNT_PATH, EthereumKeys, get_deposit_path
from canji.production.commands import ethereum_app

# The published mnemonic of Hardhat's and anvil's development accounts.
TEST_MNEMONIC = "test test test test test test test test test test test junk"


@pytest.mark.parametrize(
    ("index", "expected_address"),
    [
        (0, "0xf39Fd6e51aad88F6F4ce6aB8827279cffFb92266"),
        (1, "0x70997970C51812dc3A010C7d01b50e0d17dc79C8"),
    ],
)
def test_public_key_derives_standard_addresses(index, expected_address):
    xpub = BIP32.from_seed(seed_from_mnemonic(TEST_MNEMONIC, "")).get_xpub_from_path(ACCOUNT_PATH)

    address = EthereumKeys.parse_public_key(xpub).derive_address(get_deposit_path(index))

    assert address == expected_address


def test_create_key_keeps_private_key_in_owner_only_file(tmp_path):
    key_path = tmp_path / "ethereum.key"

    result = CliRunner().invoke(ethereum_app, [str(key_path)])

    assert f"ETHEREUM_XPUB={EthereumKeys.load_signing_key(key_path).get_xpub()}" in result.output
    assert key_path.read_text() not in result.output
    assert key_path.stat().st_mode & 0o777 == 0o600


def test_create_key_refuses_to_overwrite_file(tmp_path):
    key_path = tmp_path / "ethereum.key"
    key_path.write_text("existing key")

    result = CliRunner().invoke(ethereum_app, [str(key_path)])

    assert (result.exit_code, key_path.read_text()) == (1, "existing key")
