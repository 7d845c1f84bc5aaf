from typing import TypeVar

from pydantic import TypeAdapter

from canji.core.assets import Network
from canji.integrations.chains.rpc_client import REQUEST_TIMEOUT_SECONDS
from canji.integrations.provider import ProviderError
from canji.integrations.provider_client import ProviderClient

ResultT = TypeVar("ResultT")


class TronClient:
    """A client of one of java-tron's HTTP APIs: url ends in /wallet or /walletsolidity."""

    def __init__(self, url: str) -> None:
        self._url = url
        self._client = ProviderClient(Network.TRON, timeout_seconds=REQUEST_TIMEOUT_SECONDS)

    def call_method(self, method: str, result_type: type[ResultT], **fields: object) -> ResultT:
        """Raises ProviderError for an error, and for a missing or unreadable result."""
        result = self.find_result(method, result_type, **fields)
        if result is None:
            raise ProviderError(f"{method}: result is empty")
        return result

    def find_result(
        self, method: str, result_type: type[ResultT], **fields: object
    ) -> ResultT | None:
        """Like call_method, but {} is None. A node also replies {} after a storage error."""
        request = self._client.build_request("POST", f"{self._url}/{method}", json=fields)
        with self._client.send_request(request, description=method) as response:
            if not response.is_success:
                raise ProviderError(f"{method}: status={response.status_code}")
            try:
                body = response.json()
                # An error has HTTP status 200.
                if isinstance(body, dict) and "Error" in body:
                    raise ProviderError(f"{method}: {body['Error']}")
                return None if body == {} else TypeAdapter(result_type).validate_python(body)
            except ValueError:
                raise ProviderError(f"{method}: unreadable reply") from None

    def close(self) -> None:
        self._client.close()
