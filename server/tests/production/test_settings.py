import re

import pytest

from canji.core.settings import load_settings
from canji.integrations.chains.ethereum.keys import EthereumKeys
from canji.production.chains import load_signing_keys
from canji.production.settings import WorkerSettings
from dev.schema import SERVER_DIRECTORY
from tests.integration.harness.settings import build_settings

VALID_SETTINGS = build_settings(
    database_url="sqlite://", redis_port=1, gateway_url="https://gateway.example", smtp_port=1
)


@pytest.fixture
def load_env_file(tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    for name in WorkerSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)

    def load_with_overrides(**overrides):
        lines = [f"{name}={value}" for name, value in (VALID_SETTINGS | overrides).items()]
        (tmp_path / ".env").write_text("\n".join(lines))
        return load_settings(WorkerSettings)

    return load_with_overrides


@pytest.fixture
def key_path(tmp_path):
    EthereumKeys.create_key_file(tmp_path / "ethereum.key")
    return tmp_path / "ethereum.key"


@pytest.fixture
def ethereum_settings(key_path):
    return {
        "ETHEREUM_RPC_URL": "https://node.example",
        "ETHEREUM_XPUB": EthereumKeys.load_signing_key(key_path).xpub,
        "ETHEREUM_START_BLOCK": "0",
    }


def test_support_number_is_read_as_people_write_it(load_env_file):
    assert load_env_file(SUPPORT_WHATSAPP="0803 123 4567").support_whatsapp == "+2348031234567"


def test_env_example_names_every_setting():
    text = (SERVER_DIRECTORY / ".env.example").read_text()

    names = re.findall(r"^(?:# )?([A-Z_]+)=", text, re.MULTILINE)

    assert sorted(names) == sorted(name.upper() for name in WorkerSettings.model_fields)


@pytest.mark.parametrize(
    "name",
    ["HASH_SECRET", "REDIS_URL", "SMS_URL", "PAYPAL_CLIENT_SECRET", "TERMS_URL", "INVESTMENT_RISK"],
)
def test_empty_setting_stops_start_up_with_its_name(load_env_file, name):
    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_env_file(**{name: ""})


@pytest.mark.parametrize("name", ["SESSION_SECRET", "REDIS_URL", "DASH_RPC_URL", "ETHEREUM_XPUB"])
def test_invalid_setting_is_named_without_its_value(load_env_file, name):
    with pytest.raises(SystemExit, match=name) as exit_info:
        load_env_file(**{name: "hunter2"})

    assert "hunter2" not in str(exit_info.value)


def test_enabled_asset_requires_its_node(load_env_file):
    with pytest.raises(SystemExit, match="DASH_RPC_URL must be set"):
        load_env_file(DISABLED_ASSETS='["BTC", "LTC", "ETH", "USDT"]')


def test_usdt_is_offered_only_on_networks_with_a_node(load_env_file, ethereum_settings):
    settings = load_env_file(**ethereum_settings, DISABLED_ASSETS='["BTC", "DASH", "LTC"]')

    offered = [
        (item.asset_code, item.network) for item in settings.list_asset_networks() if item.enabled
    ]
    assert offered == [("ETH", "ethereum"), ("USDT", "ethereum")]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"BSC_RPC_URL": "https://node.example"}, "ETHEREUM_XPUB, BSC_START_BLOCK must be set"),
        ({"TRON_RPC_URL": "https://node.example"}, "TRON_SOLIDITY_RPC_URL, TRON_XPUB, TRON_START"),
        ({"TRON_USDT_CONTRACT": "1HJSw2rPG35Ds1LYM6NY1i2aaDyhgMwBU5"}, "TRON_USDT_CONTRACT"),
        ({"TRON_USDT_CONTRACT": "TR7NHq"}, "TRON_USDT_CONTRACT"),
        ({"EXPLORER_URLS": '{"bsc":"https://bscscan.com/tx/"}'}, "EXPLORER_URLS"),
    ],
)
def test_incomplete_network_setting_stops_start_up(load_env_file, overrides, expected_message):
    with pytest.raises(SystemExit, match=expected_message):
        load_env_file(**overrides)


def test_private_key_is_refused_as_xpub(load_env_file, ethereum_settings, key_path):
    with pytest.raises(SystemExit, match=r"ETHEREUM_XPUB: .*not an extended public key"):
        load_env_file(**ethereum_settings | {"ETHEREUM_XPUB": key_path.read_text()})


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [
        ("", "ETHEREUM_KEY_FILE must be set"),
        (".env", "does not hold an extended private key"),
        ("other.key", "does not hold the private key of ETHEREUM_XPUB"),
    ],
)
def test_worker_requires_private_key_of_xpub(
    load_env_file, ethereum_settings, tmp_path, file_name, expected_message
):
    EthereumKeys.create_key_file(tmp_path / "other.key")
    settings = load_env_file(**ethereum_settings, ETHEREUM_KEY_FILE=file_name)

    with pytest.raises(SystemExit, match=expected_message):
        load_signing_keys(settings)
