import asyncio
import email
import email.policy
from dataclasses import replace

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import SecretStr

from canji.integrations.email import smtp
from canji.integrations.email.smtp import SmtpEmailSender
from canji.integrations.provider import ProviderError

MESSAGE = {"address": "ada@example.com", "subject": "Your code", "text": "481902. Don’t share it."}


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, session, envelope):  # noqa: N802 - aiosmtpd's hook name.
        if not session.authenticated:
            return "530 Authentication required"
        self.envelopes.append(envelope)
        return "250 OK"


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"canji", b"secret"), handled=False)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
async def sender(handler):
    def create_protocol():
        return SMTP(
            handler, hostname="localhost", authenticator=authenticate_login, auth_require_tls=False
        )

    loop = asyncio.get_running_loop()
    async with await loop.create_server(create_protocol, "127.0.0.1", 0) as server:
        yield SmtpEmailSender(
            host="127.0.0.1",
            port=server.sockets[0].getsockname()[1],
            sender="Canji <no-reply@canji.example>",
            username="canji",
            password=SecretStr("secret"),
            security="none",
        )


async def test_send_email_delivers_message(sender, handler):
    await sender.send_email(**MESSAGE)

    [envelope] = handler.envelopes
    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert envelope.mail_from == "no-reply@canji.example"
    assert envelope.rcpt_tos == ["ada@example.com"]
    assert message["Subject"] == "Your code"
    assert message.get_content().strip() == "481902. Don’t share it."


@pytest.mark.parametrize(
    "options", [{"password": SecretStr("incorrect")}, {"security": "starttls"}], ids=str
)
async def test_send_email_raises_provider_error_if_login_or_tls_fails(sender, handler, options):
    with pytest.raises(ProviderError):
        await replace(sender, **options).send_email(**MESSAGE)

    assert handler.envelopes == []


async def test_timeout_covers_the_whole_conversation(sender, monkeypatch):
    monkeypatch.setattr(smtp, "SMTP_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(smtp.aiosmtplib, "send", lambda *_args, **_options: asyncio.Future())

    with pytest.raises(ProviderError, match="TimeoutError"):
        await sender.send_email(**MESSAGE)
