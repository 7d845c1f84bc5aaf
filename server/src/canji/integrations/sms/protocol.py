from typing import Protocol


class SmsSender(Protocol):
    def send_sms(self, *, phone: str, text: str) -> None:
        """Send text to the E.164 number phone. Raises ProviderError."""
