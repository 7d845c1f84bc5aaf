from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from decimal import Decimal
from typing import TypeVar

from pydantic import BaseModel, TypeAdapter

from canji.integrations.provider import ProviderError
from canji.integrations.provider_client import ProviderClient

REQUEST_TIMEOUT_SECONDS = 15
# BATCH_SIZE is Erigon's default limit on the calls in one request.
BATCH_SIZE = 100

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


class BatchReply(RpcReply):
    id: int


BATCH_ADAPTER = TypeAdapter(list[BatchReply])


class RpcClient:
    """A JSON-RPC client. Credentials in url become Basic authentication."""

    def __init__(self, provider_name: str, url: str) -> None:
        self._url = url
        self._client = ProviderClient(provider_name, timeout_seconds=REQUEST_TIMEOUT_SECONDS)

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
        with self._send_request(method, _build_call(method, params, call_id=1)) as body:
            result = _get_result(method, RpcReply.model_validate(body))
            return None if result is None else TypeAdapter(result_type).validate_python(result)

    def call_in_batches(
        self, method: str, param_lists: Sequence[Sequence[object]], *, result_type: type[ResultT]
    ) -> list[ResultT]:
        """Like call_method for each of param_lists, with BATCH_SIZE calls in a request."""
        adapter = TypeAdapter(result_type)
        results = []
        for start in range(0, len(param_lists), BATCH_SIZE):
            call_ids = range(len(param_lists))[start : start + BATCH_SIZE]
            calls = [_build_call(method, param_lists[index], call_id=index) for index in call_ids]
            with self._send_request(method, calls) as body:
                # A node may reply to the calls of a batch in any order.
                replies = sorted(BATCH_ADAPTER.validate_python(body), key=lambda reply: reply.id)
                if [reply.id for reply in replies] != list(call_ids):
                    raise ValueError("reply ids differ from call ids")
                results += [adapter.validate_python(_get_result(method, item)) for item in replies]
        return results

    def close(self) -> None:
        self._client.close()

    @contextmanager
    def _send_request(self, method: str, body: object) -> Iterator[object]:
        """Yield the reply's JSON. A ValueError while it is parsed becomes a ProviderError."""
        request = self._client.build_request("POST", self._url, json=body)
        # The HTTP status is not checked: Bitcoin Core sends an error with status 404 or 500.
        with (
            self._client.send_request(request, description=method) as response,
            _translate_parse_error(method, response.status_code),
        ):
            reply = response.json(parse_float=Decimal)
        # An RpcError, such as an unknown hash, is an answer and must not count as a failed call.
        with _translate_parse_error(method, response.status_code):
            yield reply


@contextmanager
def _translate_parse_error(method: str, status_code: int) -> Iterator[None]:
    try:
        yield
    except ValueError:
        raise ProviderError(f"{method}: unreadable reply with status={status_code}") from None


def _build_call(method: str, params: Sequence[object], *, call_id: int) -> dict[str, object]:
    return {"jsonrpc": "2.0", "id": call_id, "method": method, "params": params}


def _get_result(method: str, reply: RpcReply) -> object:
    if reply.error is not None:
        raise RpcError(method, reply.error.code, reply.error.message)
    if "result" not in reply.model_fields_set:
        raise ValueError("reply has neither result nor error")
    return reply.result
