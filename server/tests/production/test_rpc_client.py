from contextlib import closing
from decimal import Decimal

import pytest
from fastapi import FastAPI, Response

from canji.integrations.chains.rpc_client import RpcClient
from canji.integrations.provider import ProviderError
from tests.support.http_server import serve_app


def request_amount(status_code, reply_body):
    app = FastAPI()
    app.post("/")(lambda: Response(reply_body, status_code))
    with serve_app(app) as url, closing(RpcClient("node", url)) as client:
        return client.find_result("getbalance", result_type=Decimal)


def test_json_number_keeps_every_digit():
    amount = request_amount(200, '{"result": 20999999999.99999999}')

    assert amount == Decimal("20999999999.99999999")


@pytest.mark.parametrize(
    ("status_code", "reply_body"),
    [(401, ""), (429, '{"message": "Too many requests"}'), (200, '{"result": "many"}')],
)
def test_unreadable_reply_is_not_null_result(status_code, reply_body):
    with pytest.raises(ProviderError, match=f"unreadable reply with status={status_code}"):
        request_amount(status_code, reply_body)
