from datetime import timedelta

import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer malformed"}])
def test_request_without_valid_token_is_unauthenticated(client, headers):
    assert get_error(client.get("/v1/me", headers=headers)) == (401, "unauthenticated")


def test_session_expires_after_30_days(create_customer, environment):
    customer = create_customer()
    environment.advance_clock(timedelta(days=30))

    assert get_error(customer.get("/v1/me")) == (401, "unauthenticated")


def test_oversized_body_error_names_limit(create_customer):
    response = create_customer().post("/v1/quotes", {"padding": "x" * 65_536})

    assert response.status_code == 413
    assert response.json()["message"] == "request body exceeds max_bytes=65536"


def test_unknown_path_uses_error_format(client):
    expected = {"code": "not_found", "message": "Not Found", "details": {}}

    assert client.get("/v1/unknown").json() == expected


def test_api_reply_forbids_caching(create_customer):
    assert create_customer().get("/v1/portfolio").headers["Cache-Control"] == "no-store"
