from decimal import Decimal
from typing import TypeVar

import httpx
from pydantic import BaseModel, TypeAdapter

from canji.integrations.provider import ProviderError

REQUEST_TIMEOUT_SECONDS = 15

ResultT = TypeVar("ResultT")


class RpcError(ProviderError):
    """The node received the call and refused it."""

    def __init__(self, method: str, code: int, message: str) -> None:
        super().__init__(f"{method}: code={code} message={message}")
        self.code = code


class RpcErrorBody(BaseModel):
    code: int
    message: str


class RpcReply(BaseModel):
    result: object = None
    error: RpcErrorBody | None = None


class RpcClient:
    """A JSON-RPC client. Credentials in url become Basic authentication."""

    def __init__(self, url: str) -> None:
        self._url = url
        self._client = httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS)

    def call_method(self, method: str, *params: object, result_type: type[ResultT]) -> ResultT:
        """Raises RpcError for an error, and ProviderError for a missing or unreadable result."""
        result = self.find_result(method, *params, result_type=result_type)
        if result is None:
            raise ProviderError(f"{method}: result is null")
        return result

    def find_result(
        self, method: str, *params: object, result_type: type[ResultT]
    ) -> ResultT | None:
        """Like call_method, but a null result is None."""
        body = {"jsonrpc": "2.0", "id": 1, "method": method, "params": params}
        try:
            response = self._client.post(self._url, json=body)
        except httpx.HTTPError as error:
            # The cause is dropped because it can quote the URL, which holds the credentials.
            raise ProviderError(f"{method}: {type(error).__name__}") from None

        # The HTTP status is not checked: Bitcoin Core sends an error with status 404 or 500.
        try:
            reply = RpcReply.model_validate(response.json(parse_float=Decimal))
            if reply.error is not None:
                raise RpcError(method, reply.error.code, reply.error.message)
            if "result" not in reply.model_fields_set:
                raise ValueError("reply has neither result nor error")
            if reply.result is None:
                return None
            return TypeAdapter(result_type).validate_python(reply.result)
        except ValueError:
            message = f"{method}: unreadable reply with status={response.status_code}"
            raise ProviderError(message) from None

    def close(self) -> None:
        self._client.close()
