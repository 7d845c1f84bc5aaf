"""Whether each network can keep paying sends and crediting deposits, from stored readings."""

from collections.abc import Collection, Mapping
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from canji.coins.deposits.models import DepositCursor
from canji.coins.wallets.balances import load_hot_wallet
from canji.core.assets import AssetCode, LedgerAssetCode, Network
from canji.core.networks import NETWORKS, list_asset_codes
from canji.core.unit_of_work import UnitOfWork
from canji.money.operations.risk import LARGE_AMOUNT_USD
from canji.money.prices.rates import RateTable

LOW_FEE_SEND_COUNT = 20
# A scan is late once it lags by this multiple of the network's usual time to finality.
MAX_SCAN_LAG_MULTIPLIER = 4


@dataclass(frozen=True)
class HotWalletLevel:
    asset_code: LedgerAssetCode
    # amount is None if the node has not answered lately.
    amount: Decimal | None
    low_threshold: Decimal

    @property
    def is_low(self) -> bool:
        return self.amount is not None and self.amount < self.low_threshold


@dataclass(frozen=True)
class NetworkHealth:
    network: Network
    coins: list[HotWalletLevel]
    fees: HotWalletLevel
    scan_lag: timedelta | None

    @property
    def has_low_coins(self) -> bool:
        return any(level.is_low for level in self.coins)

    @property
    def is_late(self) -> bool:
        max_lag = NETWORKS[self.network].arrival_time * MAX_SCAN_LAG_MULTIPLIER
        return self.scan_lag is None or self.scan_lag > max_lag


def list_network_health(
    uow: UnitOfWork,
    networks: Collection[Network],
    *,
    owed_amounts: Mapping[AssetCode, Decimal],
    rates: RateTable,
) -> list[NetworkHealth]:
    thresholds = {
        code: _get_low_threshold(code, owed, rates) for code, owed in owed_amounts.items()
    }
    return [_load_health(uow, network, thresholds) for network in Network if network in networks]


def _find_scan_lag(uow: UnitOfWork, network: Network) -> timedelta | None:
    """Return the age of the newest scanned block, or None before the first scan."""
    cursor = uow.session.get(DepositCursor, network)
    return None if cursor is None or cursor.block_time is None else uow.now - cursor.block_time


def _load_health(
    uow: UnitOfWork, network: Network, thresholds: Mapping[AssetCode, Decimal]
) -> NetworkHealth:
    amounts = {code: balance.amount for code, balance in load_hot_wallet(uow, network).items()}
    definition = NETWORKS[network]
    fee_code = definition.fee_asset_code
    return NetworkHealth(
        network,
        coins=[
            HotWalletLevel(code, amounts.get(code), thresholds[code])
            for code in list_asset_codes(network)
        ],
        fees=HotWalletLevel(
            fee_code, amounts.get(fee_code), definition.send_fee_reserve * LOW_FEE_SEND_COUNT
        ),
        scan_lag=_find_scan_lag(uow, network),
    )


def _get_low_threshold(asset_code: AssetCode, owed_amount: Decimal, rates: RateTable) -> Decimal:
    """Return the largest send that a customer can make without a review."""
    if not rates.can_convert(AssetCode.USD, asset_code):
        return owed_amount
    return min(owed_amount, rates.convert_amount(LARGE_AMOUNT_USD, AssetCode.USD, asset_code))
