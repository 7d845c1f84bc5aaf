import asyncio
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import SecretStr

from canji.integrations.call_limiter import CallLimiter
from canji.integrations.provider import ProviderError

SMTP_TIMEOUT_SECONDS = 10

SmtpSecurity = Literal["starttls", "tls", "none"]


@dataclass(frozen=True, kw_only=True)
class SmtpEmailSender:
    host: str
    port: int
    # sender is the From header, such as "Canji <no-reply@canji.example>".
    sender: str
    username: str | None = None
    password: SecretStr | None = None
    security: SmtpSecurity = "starttls"
    limiter: CallLimiter = field(default_factory=lambda: CallLimiter("email"))

    async def send_email(self, *, address: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = address
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(text, cte="quoted-printable")
        with self.limiter.admit_call():
            try:
                await asyncio.wait_for(
                    self._deliver_message(message, address), SMTP_TIMEOUT_SECONDS
                )
            except (aiosmtplib.SMTPException, OSError) as error:
                # The cause is dropped because an SMTP reply quotes the recipient's address.
                raise ProviderError(f"SMTP host={self.host}: {type(error).__name__}") from None

    async def _deliver_message(self, message: EmailMessage, address: str) -> None:
        await aiosmtplib.send(
            message,
            recipients=[address],
            hostname=self.host,
            port=self.port,
            username=self.username,
            password=self.password.get_secret_value() if self.password else None,
            use_tls=self.security == "tls",
            start_tls=self.security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
