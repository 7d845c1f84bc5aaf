import pytest
from btclib_wallet import bip32
from eth_account import Account
from eth_account.hdaccount import seed_from_mnemonic
from typer.testing import CliRunner

from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.integrations.chains.keys import get_deposit_path
from canji.production.commands import ethereum_app

# TEST_MNEMONIC is the published mnemonic of Hardhat's and anvil's development accounts.
TEST_MNEMONIC = "test test test test test test test test test test test junk"
TEST_XPRV = bip32.derive(
    bip32.rootxprv_from_seed(seed_from_mnemonic(TEST_MNEMONIC, "")), EthereumKeys.ACCOUNT_PATH
)


@pytest.mark.parametrize(
    ("index", "expected_address"),
    [
        (0, "0xf39Fd6e51aad88F6F4ce6aB8827279cffFb92266"),
        (1, "0x70997970C51812dc3A010C7d01b50e0d17dc79C8"),
    ],
)
def test_public_key_derives_standard_addresses(index, expected_address):
    xpub = bip32.xpub_from_xprv(TEST_XPRV)

    address = EthereumKeys.parse_public_key(xpub).derive_address(get_deposit_path(index))

    assert address == expected_address


def test_private_key_controls_derived_address():
    keys = EthereumKeys(bip32.xpub_from_xprv(TEST_XPRV), TEST_XPRV)

    account = Account.from_key(keys.derive_private_key(get_deposit_path(0)))

    assert account.address == "0xf39Fd6e51aad88F6F4ce6aB8827279cffFb92266"


@pytest.mark.parametrize("text", [TEST_XPRV, "xpub123", "é", ""])
def test_parse_public_key_refuses_other_text_without_quoting_it(text):
    with pytest.raises(ValueError, match=r"^value is not an extended public key$"):
        EthereumKeys.parse_public_key(text)


def test_create_key_keeps_private_key_in_owner_only_file(tmp_path):
    key_path = tmp_path / "ethereum.key"

    result = CliRunner().invoke(ethereum_app, [str(key_path)])

    assert f"ETHEREUM_XPUB={EthereumKeys.load_signing_key(key_path).xpub}" in result.output
    assert key_path.read_text() not in result.output
    assert key_path.stat().st_mode & 0o777 == 0o600


def test_create_key_refuses_to_overwrite_file(tmp_path):
    key_path = tmp_path / "ethereum.key"
    key_path.write_text("existing key")

    result = CliRunner().invoke(ethereum_app, [str(key_path)])

    assert (result.exit_code, key_path.read_text()) == (1, "existing key")
