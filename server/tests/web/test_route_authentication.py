"""Walks every route, so that a new one is either authenticated or added to a list here."""

import pytest

from tests.support.routes import fill_route, list_routes
from tests.support.staff import create_signed_in_staff

PUBLIC_ROUTES = {
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /admin/sign-in",
    "GET /health",
    "GET /openapi.json",
    "GET /pay",
    "GET /pay/estimate",
    "GET /pay/{handle}",
    "GET /pay/{handle}/cancel",
    "GET /pay/{handle}/return",
    "GET /r/{token}",
    "GET /verify/{token}",
    "GET /request/{request_id}",
    "GET /v1/app-version",
    "GET /v1/operator",
    "GET /v1/support/contact",
    "POST /admin/sign-in",
    "POST /admin/sign-out",
    "POST /pay/{handle}",
    "POST /v1/codes/resend",
    "POST /v1/sign-in/email",
    "POST /v1/sign-in/email-code",
    "POST /v1/sign-in/passkey",
    "POST /v1/sign-in/passkey-options",
    "POST /v1/sign-in/sms",
    "POST /v1/sign-up",
}


@pytest.fixture
def routes(client):
    return list_routes(client.app.routes)


def is_rejected(route, response):
    if " /admin/" in route:
        return response.headers.get("location", "").startswith("/admin/sign-in?next=")
    if " /webhooks/" in route:
        return response.json().get("code") == "signature_invalid"
    return response.status_code == 401


def list_accessible_routes(client, routes, headers):
    options = {"headers": headers, "json": {}, "follow_redirects": False}
    return {
        route
        for route in routes
        if not is_rejected(route, client.request(*fill_route(route), **options))
    }


def test_only_public_routes_accept_a_missing_token(client, routes):
    assert list_accessible_routes(client, routes, {}) == PUBLIC_ROUTES


def test_customer_token_opens_no_console_page(client, routes, create_customer):
    token = create_customer().access_token
    headers = {"Authorization": f"Bearer {token}", "Cookie": f"canji-staff={token}"}
    console_routes = {route for route in routes if " /admin/" in route} - PUBLIC_ROUTES

    assert "POST /admin/flagged" in console_routes
    assert list_accessible_routes(client, console_routes, headers) == set()


def test_staff_token_opens_no_customer_route(client, routes):
    token = create_signed_in_staff(client).browser.cookies["canji-staff"]
    headers = {"Authorization": f"Bearer {token}"}

    assert list_accessible_routes(client, routes, headers) == PUBLIC_ROUTES


def test_every_console_post_needs_a_csrf_token(client, routes):
    browser = create_signed_in_staff(client).browser

    statuses = {
        browser.request(*fill_route(route)).status_code
        for route in routes
        if route.startswith("POST /admin/")
    }

    assert statuses == {403}
