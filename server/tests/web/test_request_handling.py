from datetime import timedelta
from unittest.mock import Mock, patch

import pytest
from fastapi.testclient import TestClient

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


def get_during_failure(client, environment, path):
    database = environment.dependencies.database
    raise_error = Mock(side_effect=RuntimeError("internal detail"))
    with patch.multiple(database, open_read_session=raise_error, read_on_event_loop=raise_error):
        return TestClient(client.app, raise_server_exceptions=False).get(
            path, headers={"Authorization": "Bearer token"}
        )


def test_unexpected_error_has_the_code_that_apps_treat_as_an_unknown_outcome(client, environment):
    response = get_during_failure(client, environment, "/v1/me")

    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "the request’s outcome is unknown",
        "details": {},
    }


@pytest.mark.parametrize("path", ["/admin/customers", "/pay/CJ-8F3K-2QWM"])
def test_unexpected_error_in_a_page_renders_a_page(client, environment, path):
    response = get_during_failure(client, environment, path)

    assert response.status_code == 500
    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
