from canji.accounts.outbox.service import queue_email, queue_sms
from canji.accounts.users.models import UserSnapshot
from canji.core.unit_of_work import UnitOfWork


def notify_deleted_user(uow: UnitOfWork, user: UserSnapshot, *, subject: str, text: str) -> None:
    """E-mail a user who can no longer open the inbox.

    An unverified address can be a stranger's, so its user gets an SMS without text instead.
    """
    support_email = uow.settings.support_email
    if user.email is not None and user.email_verified:
        footer = f"Your Canji account is closed, so write to us at {support_email}."
        queue_email(uow, user.email, subject=subject, text=f"{text}\n\n{footer}")
    else:
        queue_sms(uow, user.phone, text=f"{subject}. Write to {support_email} for the details.")
