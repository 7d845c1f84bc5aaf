from typing import TypeVar

from pydantic import AwareDatetime, BaseModel, SecretStr, ValidationError

from canji.core.schemas import ApiModel, DecimalString
from canji.integrations.provider import ProviderError
from canji.integrations.provider_client import ProviderClient

ReplyT = TypeVar("ReplyT", bound=BaseModel)


class BalanceReply(ApiModel):
    amount: DecimalString
    as_of: AwareDatetime | None = None


class GatewayClient:
    """Calls a service that implements the rail contract of docs/rail-contract/."""

    def __init__(self, provider_name: str, base_url: str, api_key: SecretStr) -> None:
        self._client = ProviderClient(provider_name, base_url=base_url)
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"}

    def send_request(
        self, method: str, path: str, *, reply_type: type[ReplyT], body: BaseModel | None = None
    ) -> ReplyT:
        """Raises ProviderError for a transport error, a non-2xx status or an invalid reply."""
        json_body = None if body is None else body.model_dump(mode="json", by_alias=True)
        request = self._client.build_request(method, path, json=json_body, headers=self._headers)
        with self._client.send_request(request, description=f"{method} {path}") as response:
            if not response.is_success:
                raise ProviderError(f"{method} {path}: status={response.status_code}")
            try:
                return reply_type.model_validate_json(response.content)
            except ValidationError:
                # The cause is dropped because it quotes the reply's personal data.
                raise ProviderError(f"{method} {path}: ValidationError") from None

    def close(self) -> None:
        self._client.close()
