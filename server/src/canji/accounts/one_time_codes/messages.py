"""The SMS and e-mail messages that carry codes."""

import logging

from fastapi.concurrency import run_in_threadpool

from canji.accounts.one_time_codes.models import CodePurpose, OneTimeCode
from canji.accounts.one_time_codes.service import CODE_LIFETIME_MINUTES
from canji.dependencies import Dependencies
from canji.integrations.provider import ProviderError

logger = logging.getLogger(__name__)

SMS_PURPOSES = {
    CodePurpose.PHONE_VERIFICATION,
    CodePurpose.SIGN_IN_SMS,
    CodePurpose.PIN_RESET_SMS,
    CodePurpose.PHONE_CHANGE_SMS,
}
ACTION_BY_PURPOSE = {
    CodePurpose.PHONE_VERIFICATION: "verify your phone number",
    CodePurpose.EMAIL_VERIFICATION: "verify your e-mail address",
    CodePurpose.SIGN_IN_EMAIL: "sign in",
    CodePurpose.SIGN_IN_SMS: "sign in",
    CodePurpose.PIN_RESET_EMAIL: "reset your PIN",
    CodePurpose.PIN_RESET_SMS: "reset your PIN",
    CodePurpose.PHONE_CHANGE_EMAIL: "change your phone number",
    CodePurpose.PHONE_CHANGE_SMS: "verify your new phone number",
}


async def send_code_message(dependencies: Dependencies, code: OneTimeCode, digits: str) -> bool:
    """Send digits to the destination of code, and return whether the provider accepted them."""
    action = ACTION_BY_PURPOSE[code.purpose]
    text = (
        f"{digits} is your Canji code to {action}. It expires in {CODE_LIFETIME_MINUTES} minutes. "
        "Never share it, even with Canji staff."
    )
    try:
        if code.purpose in SMS_PURPOSES:
            await run_in_threadpool(
                dependencies.sms_sender.send_sms, phone=code.destination, text=text
            )
        else:
            await dependencies.email_sender.send_email(
                address=code.destination,
                subject=f"Your Canji code to {action}",
                text=(
                    f"{text}\n\nIf you didn’t ask for this code, ignore this message or tell us at "
                    f"{dependencies.settings.support_email}."
                ),
            )
    except ProviderError as error:
        logger.warning("Code delivery failed: purpose=%s error=%s", code.purpose, error)
        return False
    return True
