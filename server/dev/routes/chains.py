from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, status
from pydantic import Field

from canji.coins.deposits.jobs import scan_deposits
from canji.core.assets import AssetCode, Network
from canji.core.errors import ApiError, ErrorCode
from canji.core.networks import ASSET_NETWORKS
from canji.core.schemas import ApiModel, PositiveAmount
from canji.integrations.chains.protocol import ChainDeposit, DepositState
from dev.deposits import pay_deposit_address
from dev.environment import AppEnvironment, DevEnvironment

router = APIRouter()


class ChainDepositRequest(ApiModel):
    user_id: UUID
    asset_code: AssetCode
    amount: PositiveAmount
    network: Network | None = None


class ConfirmationUpdate(ApiModel):
    confirmation_count: Annotated[int, Field(ge=0, le=1_000_000)]


class ChainDepositResponse(ConfirmationUpdate):
    transaction_hash: str
    state: DepositState


@router.post("/chain-deposits")
def create_unconfirmed_deposit(
    body: ChainDepositRequest, environment: AppEnvironment
) -> ChainDepositResponse:
    deposit = pay_deposit_address(
        environment, body.user_id, body.asset_code, body.amount, body.network
    )
    return _scan_deposit(environment, deposit)


@router.put("/chain-deposits/{transaction_hash}/confirmations")
def set_deposit_confirmations(
    transaction_hash: str, body: ConfirmationUpdate, environment: AppEnvironment
) -> ChainDepositResponse:
    """Mine a pending or dropped deposit."""
    deposit = _get_unfinalized_deposit(environment, transaction_hash)
    deposit = environment.chain_gateway.mine_deposit(deposit, body.confirmation_count)
    return _scan_deposit(environment, deposit)


@router.post("/chain-deposits/{transaction_hash}/drop")
def drop_deposit(transaction_hash: str, environment: AppEnvironment) -> ChainDepositResponse:
    deposit = _get_unfinalized_deposit(environment, transaction_hash)
    return _scan_deposit(environment, environment.chain_gateway.drop_deposit(deposit))


@router.post("/chain-deposits/{transaction_hash}/freeze")
def freeze_deposit(transaction_hash: str, environment: AppEnvironment) -> ChainDepositResponse:
    """Finalize a deposit at an address that the token's issuer has blacklisted."""
    deposit = _get_unfinalized_deposit(environment, transaction_hash)
    if not ASSET_NETWORKS[deposit.asset_code, deposit.network].has_blacklist:
        message = f"asset_code={deposit.asset_code} has no blacklist on network={deposit.network}"
        raise ApiError(ErrorCode.STATE_CONFLICT, message)
    return _scan_deposit(environment, environment.chain_gateway.freeze_deposit(deposit))


@router.post("/chain-sends/{reference}/hide-outcome", status_code=status.HTTP_204_NO_CONTENT)
def hide_send_outcome(reference: str, environment: AppEnvironment) -> None:
    """Make the next query of a signed send find neither it nor a rival, as a pruned node would."""
    environment.chain_gateway.hidden_outcomes.set_value(reference, True)


def _get_unfinalized_deposit(environment: DevEnvironment, transaction_hash: str) -> ChainDeposit:
    deposit = environment.chain_gateway.deposits.find_value(transaction_hash)
    if deposit is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"transaction_hash={transaction_hash} does not exist")
    if deposit.state.is_final:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"transaction_hash={transaction_hash} is final")
    return deposit


def _scan_deposit(environment: DevEnvironment, deposit: ChainDeposit) -> ChainDepositResponse:
    scan_deposits(environment.dependencies, deposit.network)
    return ChainDepositResponse.model_validate(deposit)
