"""Tier 1: a legal name and date of birth, checked against a BVN or NIN."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select

from canji.accounts.users.legal_names import set_legal_name
from canji.accounts.users.models import User
from canji.accounts.users.service import lock_user
from canji.core.clock import get_lagos_date
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork
from canji.dependencies import Dependencies
from canji.integrations.banks.protocol import HolderIdentity
from canji.integrations.identity.protocol import IdentityClaim
from canji.money.identity.account_holders import request_virtual_account
from canji.money.identity.models import IS_CURRENT_RECORD, IdentityRecord
from canji.money.identity.tiers import require_upgradable_tier, upgrade_tier

MIN_AGE_YEARS = 18
# CHECK_RATE_LIMIT bounds the guesses at another person's date of birth, and the provider's fees.
CHECK_RATE_LIMIT = "10/day"
CONFIRMATION_RATE_LIMIT = "10/hour"
STORED_DIGIT_COUNT = 4


def verify_identity(dependencies: Dependencies, user_id: UUID, claim: IdentityClaim) -> None:
    """Check claim with the provider, outside any transaction, then move the user to tier 1.

    Raises account_frozen, state_conflict, underage, rate_limited, identity_mismatch,
    identity_taken and ProviderError. Only a matching claim reveals that its number is taken.
    """
    with dependencies.begin_read() as uow:
        require_upgradable_tier(uow.session.get_one(User, user_id), 1)
        _enforce_minimum_age(claim.date_of_birth, get_lagos_date(uow.now))

    with dependencies.rate_limiter.count_attempt(
        CHECK_RATE_LIMIT, scope="identity", key=str(user_id)
    ):
        registered_name = dependencies.identity_verifier.verify_identity(claim)
    if registered_name is None:
        message = f"claim does not match a record of id_type={claim.id_type}"
        raise ApiError(ErrorCode.IDENTITY_MISMATCH, message)

    identity = HolderIdentity.model_validate(claim)
    digest = _compute_digest(dependencies, identity)
    with dependencies.begin_write() as uow:
        user = lock_user(uow, user_id)
        require_upgradable_tier(user, 1)
        _supersede_deleted_record(uow, digest)
        _insert_record(uow, user_id, claim, digest)
        set_legal_name(uow, user, registered_name)
        upgrade_tier(uow, user, 1)
    request_virtual_account(dependencies.bank_rail, user, identity)


def confirm_id_number(dependencies: Dependencies, user_id: UUID, id_number: str) -> HolderIdentity:
    """Check that id_number is the BVN or NIN with which user_id was verified.

    Raises state_conflict for an unverified user, rate_limited and identity_mismatch.
    """
    with dependencies.begin_read() as uow:
        record = uow.session.get(IdentityRecord, user_id)
    if record is None:
        raise ApiError(ErrorCode.STATE_CONFLICT, f"user_id={user_id} has no identity record")
    dependencies.rate_limiter.enforce_limit(
        CONFIRMATION_RATE_LIMIT, scope="id_number_confirmation", key=str(user_id)
    )
    identity = HolderIdentity(id_type=record.id_type, id_number=id_number)
    if _compute_digest(dependencies, identity) != record.id_number_digest:
        message = f"id_number is not the verified number of id_type={record.id_type}"
        raise ApiError(ErrorCode.IDENTITY_MISMATCH, message, field="idNumber")
    # Only guesses count, so that retries during a bank outage use no attempts.
    dependencies.rate_limiter.refund_request(
        CONFIRMATION_RATE_LIMIT, scope="id_number_confirmation", key=str(user_id)
    )
    return identity


def _compute_digest(dependencies: Dependencies, identity: HolderIdentity) -> str:
    return dependencies.secret_hasher.compute_digest(f"{identity.id_type}:{identity.id_number}")


def _enforce_minimum_age(date_of_birth: date, today: date) -> None:
    is_before_birthday = (today.month, today.day) < (date_of_birth.month, date_of_birth.day)
    if today.year - date_of_birth.year - is_before_birthday < MIN_AGE_YEARS:
        message = f"age is below min_age_years={MIN_AGE_YEARS}"
        raise ApiError(
            ErrorCode.UNDERAGE, message, field="dateOfBirth", limit=Decimal(MIN_AGE_YEARS)
        )


def _supersede_deleted_record(uow: UnitOfWork, digest: str) -> None:
    record = uow.session.exec(
        select(IdentityRecord)
        .join(User)
        .where(IdentityRecord.id_number_digest == digest, col(User.deleted_at).is_not(None))
        .where(IS_CURRENT_RECORD)
    ).first()
    if record is not None:
        record.superseded_at = uow.now
        uow.session.flush()


def _insert_record(uow: UnitOfWork, user_id: UUID, claim: IdentityClaim, digest: str) -> None:
    record = IdentityRecord(
        user_id=user_id,
        date_of_birth=claim.date_of_birth,
        id_type=claim.id_type,
        id_number_digest=digest,
        id_number_last_digits=claim.id_number[-STORED_DIGIT_COUNT:],
        created_at=uow.now,
    )
    # Two users share no lock, so the unique index decides between concurrent claims.
    try:
        uow.insert_row(record)
    except IntegrityError as error:
        message = f"id_number of id_type={claim.id_type} belongs to another account"
        raise ApiError(ErrorCode.IDENTITY_TAKEN, message, field="idNumber") from error
