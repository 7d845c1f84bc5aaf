"""These requests go to a real server, because their bodies never finish."""

import socket
from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest

from canji.accounts.uploads import upload_route
from canji.web import body_limit
from tests.support.http_server import serve_app


@pytest.fixture
def start_request(client):
    """Call to send the headers. It returns the statuses, of which 100 asks for the body."""
    with serve_app(client.app) as url, ExitStack() as stack:

        def send_headers(path, size_bytes, customer=None):
            connection = socket.create_connection(("127.0.0.1", urlsplit(url).port), timeout=30)
            stack.enter_context(connection).sendall(
                f"POST {path} HTTP/1.1\r\nHost: localhost\r\nExpect: 100-continue\r\n"
                f"Authorization: Bearer {customer.access_token if customer else 'none'}\r\n"
                "Content-Type: multipart/form-data; boundary=part\r\n"
                f"Content-Length: {size_bytes}\r\n\r\n".encode()
            )
            lines = stack.enter_context(connection.makefile())
            return (int(line.split()[1]) for line in lines if line.startswith("HTTP/1.1"))

        yield send_headers


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/v1/quotes", 413),
        ("/webhooks/payouts", 413),
        ("/admin/sign-in", 413),
        ("/v1/uploads", 401),
    ],
)
def test_large_anonymous_body_is_refused_unread(start_request, path, expected_status):
    assert next(start_request(path, 5_000_000)) == expected_status


@pytest.mark.parametrize(
    ("path", "size_bytes", "expected_status"),
    [("/v1/uploads", 5_000_000, 100), ("/v1/uploads", 6_000_000, 413), ("/v1/quotes", 65_537, 413)],
)
def test_only_the_upload_route_reads_a_large_body(
    start_request, create_customer, path, size_bytes, expected_status
):
    assert next(start_request(path, size_bytes, create_customer())) == expected_status


def test_fifth_unfinished_upload_of_a_user_is_refused(start_request, create_customer):
    customers = [create_customer()] * 5 + [create_customer()]

    statuses = [next(start_request("/v1/uploads", 1_000, customer)) for customer in customers]

    assert statuses == [100, 100, 100, 100, 429, 100]


@pytest.mark.parametrize(
    "path", ["/v1/quotes", "/v1/uploads", "/admin/sign-in", "/pay/CJ-8F3K-2QWM"]
)
def test_unfinished_body_times_out(start_request, create_customer, monkeypatch, path):
    limit = body_limit.BodyLimit(max_bytes=1_000, timeout_seconds=0)
    customer = create_customer()
    monkeypatch.setattr(body_limit, "DEFAULT_BODY_LIMIT", limit)
    monkeypatch.setattr(upload_route, "UPLOAD_BODY_LIMIT", limit)

    assert list(start_request(path, 1_000, customer)) == [100, 408]


def test_body_without_a_declared_length_is_limited(client):
    assert client.post("/v1/quotes", content=iter([bytes(65_537)])).status_code == 413
