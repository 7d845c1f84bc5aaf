from typing import Protocol


class EmailSender(Protocol):
    async def send_email(self, *, address: str, subject: str, text: str) -> None:
        """Send a plain-text message to address. Raises ProviderError."""
