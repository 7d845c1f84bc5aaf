"""Tells the owner of a new or changed payout by e-mail, in case someone else has their phone."""

from canji.accounts.outbox.service import queue_email
from canji.accounts.users.models import User
from canji.core.display_text import mask_number
from canji.core.unit_of_work import UnitOfWork
from canji.integrations.banks.protocol import ResolvedAccount


def email_payout_terms(uow: UnitOfWork, user: User, *, subject: str, action: str) -> None:
    """action completes the sentence "Canji will ..."."""
    if user.email is not None:
        text = (
            f"Canji will {action}, until you stop it in Coming up.\n\n"
            "If this wasn’t you, freeze your account in Settings and write to "
            f"{uow.settings.support_email}."
        )
        queue_email(uow, user.email, subject=subject, text=text)


def describe_bank_account(account: ResolvedAccount) -> str:
    return f"{account.account_name} ({account.bank_name} {mask_number(account.account_number)})"
