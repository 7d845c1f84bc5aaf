"""The decisions about a customer's account, which the customer and recovery pages share."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import model_validator

from canji.accounts.contact_changes.models import ContactKind
from canji.accounts.contact_changes.service import detach_unverified_email
from canji.accounts.users.models import User, UserStatus
from canji.accounts.users.service import lock_user
from canji.back_office.account_status.recovery import (
    SecurityMeasure,
    replace_contact,
    secure_account,
)
from canji.back_office.account_status.staff_changes import change_account_status
from canji.back_office.account_status.unfreezing import (
    PaymentDecision,
    is_large_release,
    unfreeze_account,
)
from canji.back_office.audit.models import AuditAction
from canji.back_office.audit.service import AuditSubject
from canji.back_office.console.actions import Action, RowDecision
from canji.back_office.console.labels import get_label
from canji.back_office.console.payment_review import describe_payment
from canji.back_office.staff.roles import ALL_ROLES, SUPPORT_AND_COMPLIANCE, StaffRole
from canji.core.contacts import Email, MobilePhone
from canji.core.errors import ApiError, ErrorCode
from canji.core.unit_of_work import UnitOfWork

PAYMENT_FIELD_PREFIX = "payment_"


class IdentityCheck(StrEnum):
    VIDEO_CALL = auto()
    SELFIE_WITH_ID = auto()
    ACCOUNT_QUESTIONS = auto()


class EmailCorrection(RowDecision):
    email: Email
    identity_check: IdentityCheck


class PhoneCorrection(RowDecision):
    phone: MobilePhone
    identity_check: IdentityCheck


class SecurityDecision(RowDecision):
    measures: list[SecurityMeasure]

    @model_validator(mode="before")
    @classmethod
    def collect_checkboxes(cls, form: dict[str, str]) -> dict[str, object]:
        return {**form, "measures": [measure for measure in SecurityMeasure if measure in form]}


class UnfreezeDecision(RowDecision):
    payments: dict[UUID, PaymentDecision]

    @model_validator(mode="before")
    @classmethod
    def collect_payment_fields(cls, form: dict[str, str]) -> dict[str, object]:
        payments = {
            name.removeprefix(PAYMENT_FIELD_PREFIX): value
            for name, value in form.items()
            if name.startswith(PAYMENT_FIELD_PREFIX) and value
        }
        return {**form, "payments": payments}


def describe_customer(user: User, *details: str) -> AuditSubject:
    return AuditSubject(user.id, user.id, ". ".join([user.email or user.phone, *details]))


def _apply_freeze(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    user = lock_user(uow, decision.subject_id)
    change_account_status(uow, user, UserStatus.FROZEN)
    return describe_customer(user)


def _apply_measures(uow: UnitOfWork, decision: SecurityDecision) -> AuditSubject:
    if not decision.measures:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "measures is empty", reason="no_measures")
    user = lock_user(uow, decision.subject_id)
    secure_account(uow, user, decision.measures)
    return describe_customer(user, *map(get_label, decision.measures))


def _apply_unfreeze(uow: UnitOfWork, decision: UnfreezeDecision) -> AuditSubject:
    user = lock_user(uow, decision.subject_id)
    details = [
        f"{get_label(decision.payments[payment.id])}: {describe_payment(payment).description}"
        for payment in unfreeze_account(uow, user, decision.payments)
    ]
    return describe_customer(user, *details)


def _is_large_unfreeze(uow: UnitOfWork, decision: UnfreezeDecision) -> bool:
    return is_large_release(uow, lock_user(uow, decision.subject_id).id, decision.payments)


def _apply_detachment(uow: UnitOfWork, decision: RowDecision) -> AuditSubject:
    user = lock_user(uow, decision.subject_id)
    # subject is built first, so that the audit log keeps the detached address.
    subject = describe_customer(user)
    detach_unverified_email(uow, user)
    return subject


def _apply_correction(
    uow: UnitOfWork, correction: EmailCorrection | PhoneCorrection
) -> AuditSubject:
    user = lock_user(uow, correction.subject_id)
    if isinstance(correction, EmailCorrection):
        kind, old_value, new_value = ContactKind.EMAIL, user.email or "none", correction.email
    else:
        kind, old_value, new_value = ContactKind.PHONE, user.phone, correction.phone
    replace_contact(uow, user, kind, new_value)
    description = f"{old_value} to {new_value}. {get_label(correction.identity_check)}"
    return AuditSubject(user.id, user.id, description)


ACTIONS = (
    Action(
        AuditAction.FREEZE_CUSTOMER,
        RowDecision,
        _apply_freeze,
        roles=ALL_ROLES,
        needs_approval=False,
    ),
    Action(
        AuditAction.SECURE_ACCOUNT,
        SecurityDecision,
        _apply_measures,
        roles=ALL_ROLES,
        needs_approval=False,
    ),
    Action(
        AuditAction.UNFREEZE_CUSTOMER,
        UnfreezeDecision,
        _apply_unfreeze,
        roles={StaffRole.COMPLIANCE},
        needs_approval=_is_large_unfreeze,
    ),
    Action(
        AuditAction.DETACH_EMAIL,
        RowDecision,
        _apply_detachment,
        roles=SUPPORT_AND_COMPLIANCE,
        needs_approval=True,
    ),
    Action(
        AuditAction.CORRECT_EMAIL,
        EmailCorrection,
        _apply_correction,
        roles=SUPPORT_AND_COMPLIANCE,
        needs_approval=True,
    ),
    Action(
        AuditAction.CORRECT_PHONE,
        PhoneCorrection,
        _apply_correction,
        roles=SUPPORT_AND_COMPLIANCE,
        needs_approval=True,
    ),
)
