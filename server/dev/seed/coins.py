from decimal import Decimal
from functools import partial
from uuid import UUID

from canji.accounts.users.service import lock_user, lock_users
from canji.coins.address_book.service import create_entry
from canji.coins.deposits.destinations import resolve_destination
from canji.coins.sends.service import create_send
from canji.core.assets import AssetCode, Network
from canji.products.transfers.service import create_transfer
from dev.customers import create_customer
from dev.deposits import simulate_confirmed_deposit
from dev.environment import DevEnvironment
from dev.seed.steps import SeedStep

# These are well-formed addresses that nobody has a key for.
BITCOIN_ADDRESS = "bc1qy4w83hayta0chpt9q2tyqx7ccajpncm6avjdyz"
TRON_ADDRESS = "TXVxkR2SeM9JYmTKuVwJNLNVTdT8MepVig"


def list_steps(environment: DevEnvironment, user_id: UUID) -> list[SeedStep]:
    """A deposit, sends to saved addresses, and transfers with two other customers."""
    chidi_id, funke_id = (
        create_customer(environment, kyc_tier=1, email=email, phone=phone, legal_name=name).id
        for name, email, phone in (
            ("Chidi Nwosu", "chidi@example.com", "+2348065550119"),
            ("Funke Adeyemi", "funke@example.com", "+2349025550163"),
        )
    )
    deposit_coins = partial(simulate_confirmed_deposit, environment, user_id)
    send_coins = partial(_save_and_pay_address, environment, user_id)
    transfer_naira = partial(_transfer_naira, environment)
    return [
        SeedStep(
            41.3,
            partial(
                send_coins, "My Ledger", BITCOIN_ADDRESS, AssetCode.BTC, Network.BITCOIN, "0.0006"
            ),
        ),
        SeedStep(27.8, partial(deposit_coins, AssetCode.USDT, Decimal(180), Network.TRON)),
        SeedStep(
            22.4,
            partial(send_coins, "Emeka", TRON_ADDRESS, AssetCode.USDT, Network.TRON, "45"),
        ),
        SeedStep(12.2, partial(transfer_naira, user_id, funke_id, "25000", "Aso ebi")),
        SeedStep(8.9, partial(transfer_naira, user_id, chidi_id, "12000", "Fuel for the gen")),
        SeedStep(2.7, partial(transfer_naira, funke_id, user_id, "7500", "My half of lunch")),
    ]


def _save_and_pay_address(
    environment: DevEnvironment,
    user_id: UUID,
    label: str,
    address: str,
    asset_code: AssetCode,
    network: Network,
    amount: str,
) -> None:
    with environment.dependencies.begin_write() as uow:
        create_entry(
            uow,
            user_id=user_id,
            label=label,
            asset_code=asset_code,
            network=network,
            address_text=address,
        )
        destination = resolve_destination(
            uow, user_id=user_id, asset_code=asset_code, network=network, text=address
        )
        create_send(
            uow,
            lock_user(uow, user_id),
            asset_code=asset_code,
            amount=Decimal(amount),
            destination=destination,
        )


def _transfer_naira(
    environment: DevEnvironment, sender_id: UUID, recipient_id: UUID, amount: str, note: str
) -> None:
    with environment.dependencies.begin_write() as uow:
        create_transfer(
            uow,
            lock_users(uow, [sender_id, recipient_id])[sender_id],
            recipient_id=recipient_id,
            asset_code=AssetCode.NGN,
            amount=Decimal(amount),
            note=note,
        )
