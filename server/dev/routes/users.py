from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from canji.core.assets import AssetCode, Network
from canji.core.schemas import ApiModel, Label, PositiveAmount
from dev.customers import DEFAULT_LEGAL_NAME, create_access_token, create_customer
from dev.deposits import (
    simulate_deposit,
)
from dev.environment import AppEnvironment
from dev.logins import TEST_PIN

router = APIRouter()


class DevUserRequest(ApiModel):
    kyc_tier: Annotated[int, Field(ge=0, le=2)] = 0
    legal_name: Label = DEFAULT_LEGAL_NAME
    balances: dict[AssetCode, PositiveAmount] = Field(default_factory=dict)


class TokenResponse(ApiModel):
    access_token: str


class DevUserResponse(TokenResponse):
    user_id: UUID
    email: str | None
    phone: str
    pin: str


class DepositRequest(ApiModel):
    user_id: UUID
    asset_code: AssetCode
    amount: PositiveAmount
    # network applies to a coin. Without it, USDT arrives on Ethereum.
    network: Network | None = None


@router.post("/users")
def create_user(body: DevUserRequest, environment: AppEnvironment) -> DevUserResponse:
    user = create_customer(environment, kyc_tier=body.kyc_tier, legal_name=body.legal_name)
    for asset_code, amount in body.balances.items():
        simulate_deposit(environment, user.id, asset_code, amount)
    return DevUserResponse(
        user_id=user.id,
        email=user.email,
        phone=user.phone,
        pin=TEST_PIN,
        access_token=create_access_token(environment, user.id),
    )


@router.post("/users/{user_id}/tokens")
def create_token(user_id: UUID, environment: AppEnvironment) -> TokenResponse:
    return TokenResponse(access_token=create_access_token(environment, user_id))


@router.post("/deposits")
def create_deposit(body: DepositRequest, environment: AppEnvironment) -> DepositRequest:
    simulate_deposit(environment, body.user_id, body.asset_code, body.amount, body.network)
    return body
