"""Credits a customer through the fakes, for both the /dev routes and the seed."""

from decimal import Decimal
from uuid import UUID

from canji.accounts.users.service import lock_user
from canji.coins.deposits.addresses import assign_deposit_address
from canji.coins.deposits.service import record_deposit as record_chain_deposit
from canji.core.assets import AssetCode, Network, get_default_network
from canji.core.money import validate_precision
from canji.integrations.banks.protocol import IncomingDeposit
from canji.integrations.chains.protocol import ChainDeposit
from canji.products.funding.deposits import record_deposit as record_bank_deposit
from canji.products.remittances.models import RemittanceStatus
from canji.products.remittances.profiles import get_or_create_profile
from canji.products.remittances.service import record_capture, release_remittance
from dev.environment import DevEnvironment
from dev.fakes.chains import get_final_confirmation_count

DEFAULT_PAYER_NAME = "Chidi Okafor"


def simulate_deposit(
    environment: DevEnvironment,
    user_id: UUID,
    asset_code: AssetCode,
    amount: Decimal,
    network: Network | None = None,
) -> None:
    """Credit amount through the rail that carries asset_code."""
    match asset_code:
        case AssetCode.NGN:
            simulate_bank_transfer(environment, user_id, amount)
        case AssetCode.USD:
            simulate_dollar_deposit(environment, user_id, amount)
        case _:
            simulate_confirmed_deposit(environment, user_id, asset_code, amount, network)


def simulate_bank_transfer(environment: DevEnvironment, user_id: UUID, amount: Decimal) -> None:
    """Credit a settled transfer before returning, whatever the rail modes are."""
    amount = validate_precision(amount, AssetCode.NGN)
    deliver_bank_deposit(environment, environment.bank_rail.receive_deposit(user_id, amount))


def deliver_bank_deposit(environment: DevEnvironment, deposit: IncomingDeposit) -> IncomingDeposit:
    """Record deposit as its webhook would. Raises not_found for an unknown user."""
    with environment.dependencies.begin_write() as uow:
        lock_user(uow, deposit.customer_id)
        record_bank_deposit(uow, deposit)
    return deposit


def simulate_dollar_deposit(environment: DevEnvironment, user_id: UUID, amount: Decimal) -> None:
    """Credit exactly amount: a payment without a fee, released at once and not converted."""
    with environment.dependencies.begin_write() as uow:
        profile = get_or_create_profile(uow, user_id)
        payment = environment.paypal_gateway.create_payment(
            amount, custom_id=profile.handle, payer_name=DEFAULT_PAYER_NAME, is_fee_waived=True
        )
        saved_preference, profile.convert_to_ngn = profile.convert_to_ngn, False
        transfer = record_capture(uow, payment.build_capture())
        if transfer.status is RemittanceStatus.RECEIVED:
            release_remittance(uow, transfer_id=transfer.id)
        profile.convert_to_ngn = saved_preference


def simulate_confirmed_deposit(
    environment: DevEnvironment,
    user_id: UUID,
    asset_code: AssetCode,
    amount: Decimal,
    network: Network | None = None,
) -> None:
    """Mine a deposit and credit it without a scan, so that the rail's mode does not matter."""
    deposit = pay_deposit_address(environment, user_id, asset_code, amount, network)
    deposit = environment.chain_gateway.mine_deposit(deposit, get_final_confirmation_count(deposit))
    with environment.dependencies.begin_write() as uow:
        record_chain_deposit(uow, deposit)


def pay_deposit_address(
    environment: DevEnvironment,
    user_id: UUID,
    asset_code: AssetCode,
    amount: Decimal,
    network: Network | None,
) -> ChainDeposit:
    amount = validate_precision(amount, asset_code)
    settings = environment.dependencies.settings
    asset = settings.get_asset_network(asset_code, network or get_default_network(asset_code))
    row = assign_deposit_address(environment.dependencies, user_id, asset.network)
    return environment.chain_gateway.create_deposit(
        asset_code, asset.network, row.get_address(), amount
    )
