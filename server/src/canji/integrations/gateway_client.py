from typing import TypeVar

import httpx
from pydantic import AwareDatetime, BaseModel, SecretStr, ValidationError

from canji.core.schemas import ApiModel, DecimalString
from canji.integrations.provider import ProviderError

REQUEST_TIMEOUT_SECONDS = 10

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class BalanceReply(ApiModel):
    amount: DecimalString
    as_of: AwareDatetime | None = None


class GatewayClient:
    """Calls a service that implements the rail contract of docs/rail-contract/."""

    def __init__(self, base_url: str, api_key: SecretStr) -> None:
        self._client = httpx.Client(
            base_url=base_url,
            headers={"Authorization": f"Bearer {api_key.get_secret_value()}"},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )

    def send_request(
        self, method: str, path: str, *, reply_type: type[ReplyT], body: BaseModel | None = None
    ) -> ReplyT:
        """Raises ProviderError for a transport error, a non-2xx status or an invalid reply."""
        json_body = None if body is None else body.model_dump(mode="json", by_alias=True)
        try:
            response = self._client.request(method, path, json=json_body).raise_for_status()
            return reply_type.model_validate_json(response.content)
        except httpx.HTTPStatusError as error:
            raise ProviderError(f"{method} {path}: status={error.response.status_code}") from None
        except (httpx.HTTPError, ValidationError) as error:
            # The cause is dropped because a ValidationError quotes the reply's personal data.
            raise ProviderError(f"{method} {path}: {type(error).__name__}") from None

    def close(self) -> None:
        self._client.close()
