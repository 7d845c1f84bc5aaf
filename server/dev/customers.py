import asyncio
import random
from uuid import UUID

from canji.accounts.consents.service import record_consent
from canji.accounts.sessions.service import create_session
from canji.accounts.users.legal_names import set_legal_name
from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from dev.environment import DevEnvironment
from dev.logins import TEST_PIN

DEFAULT_LEGAL_NAME = "Adaeze Okafor"


def create_customer(
    environment: DevEnvironment,
    *,
    kyc_tier: int = 0,
    email: str | None = None,
    phone: str | None = None,
    legal_name: str = DEFAULT_LEGAL_NAME,
) -> User:
    """Create a user who has finished onboarding. A tier-0 user has no legal name."""
    dependencies = environment.dependencies
    subscriber_number = random.randrange(2_000_000, 10_000_000)
    user = User(
        email=email or f"customer{subscriber_number}@example.com",
        email_verified=True,
        phone=phone or f"+234803{subscriber_number}",
        phone_verified=True,
        base_currency_chosen=True,
        kyc_tier=kyc_tier,
        pin_hash=asyncio.run(dependencies.secret_hasher.hash_secret(TEST_PIN)),
        created_at=environment.clock.get_time(),
    )
    with dependencies.begin_write() as uow:
        uow.insert_row(user)
        record_consent(uow, user)
        if kyc_tier > 0:
            set_legal_name(uow, user, legal_name)
    return user


def create_access_token(environment: DevEnvironment, user_id: UUID) -> str:
    with environment.dependencies.begin_write() as uow:
        return create_session(uow, user_id=lock_user(uow, user_id).id, device_name="Simulator")
