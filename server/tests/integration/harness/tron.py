"""The fake java-tron node of dev/, served over HTTP."""

import secrets
import time
from contextlib import closing, contextmanager
from decimal import Decimal

from canji.core.assets import AssetCode, ChainType, Network
from canji.core.database import IN_MEMORY_URL
from canji.core.tron_addresses import decode_key_hash, encode_tron_address
from canji.integrations.chains.tron.client import TronClient
from canji.integrations.chains.tron.keys import TronKeys
from canji.integrations.chains.tron.node import ChainView, TronNode
from canji.integrations.chains.tron.wallet import TronWallet
from dev.fakes.tron.app import create_tron_app
from dev.fakes.tron.chain import SOLIDIFICATION_DEPTH, FakeTronChain
from dev.settings import create_dev_settings
from tests.support.http_server import serve_app

TRON_USDT = create_dev_settings(IN_MEMORY_URL).get_asset_network(AssetCode.USDT, Network.TRON)
# USDT and TRX have the same decimals.
DECIMALS = 6


class FakeTronNode:
    keys_class = TronKeys
    token = TRON_USDT

    def __init__(self, url, chain, reply_overrides):
        self.url = url
        self.chain = chain
        self.reply_overrides = reply_overrides
        views = [ChainView(TronClient(f"{url}/{name}")) for name in ("wallet", "walletsolidity")]
        self.node = TronNode(*views, ChainType.MAIN, TRON_USDT)

    def create_wallet(self, keys):
        return TronWallet(self.node, keys, start_block=len(self.chain.blocks))

    def create_address(self):
        return encode_tron_address(secrets.token_bytes(20))

    def send_coins(self, address, amount, asset_code):
        if asset_code == "USDT":
            self.send_token_batch([(address, amount)])
        else:
            self.chain.state.sun_balances[decode_key_hash(address)] += _convert_amount(amount)

    def send_token_batch(self, payments):
        self.chain.pay_token(
            [(decode_key_hash(address), _convert_amount(amount)) for address, amount in payments]
        )

    def blacklist_address(self, address):
        self.chain.state.blacklist.add(decode_key_hash(address))

    def set_token_paused(self, is_paused):
        self.chain.state.is_token_paused = is_paused

    def get_balance(self, address, asset_code):
        state = self.chain.state
        balances = state.token_balances if asset_code == "USDT" else state.sun_balances
        return Decimal(balances[decode_key_hash(address)]).scaleb(-DECIMALS)

    def mine_until_final(self):
        self.chain.produce_blocks(SOLIDIFICATION_DEPTH + 1)

    def close(self):
        self.node.head.client.close()
        self.node.solidified.client.close()


@contextmanager
def run_tron_node():
    chain, reply_overrides = FakeTronChain(int(time.time()) * 1_000), {}
    with (
        serve_app(create_tron_app(chain, reply_overrides)) as url,
        closing(FakeTronNode(url, chain, reply_overrides)) as node,
    ):
        yield node


def _convert_amount(amount):
    return int(Decimal(amount).scaleb(DECIMALS))
