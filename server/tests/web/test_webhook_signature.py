import pytest
from pydantic import SecretStr

from canji.web.webhook_signature import compute_webhook_signature
from tests.support.responses import get_error

BODY = b'{"reference": "CJ-0000-0000-00", "depositId": "1"}'


def post_body(client, path, headers):
    return client.post(path, content=BODY, headers={"Content-Type": "application/json", **headers})


def test_signature_matches_rfc_4231_case_2():
    signature = compute_webhook_signature(SecretStr("Jefe"), b"what do ya want for nothing?")

    assert signature.startswith("164b7a7bfcf819e2e395fbe73b56e0a387bd64222e831fd6")


@pytest.mark.parametrize("path", ["/webhooks/payouts", "/webhooks/deposits"])
@pytest.mark.parametrize(
    "headers", [{}, {"X-Rail-Signature": "0" * 128}, {"X-Rail-Signature": b"\xe9"}]
)
def test_webhook_without_valid_signature_is_rejected(client, path, headers):
    assert get_error(post_body(client, path, headers)) == (403, "signature_invalid")


@pytest.mark.parametrize(("signed_body", "expected_status"), [(BODY, 204), (BODY + b" ", 403)])
def test_signature_covers_exact_bytes(client, environment, signed_body, expected_status):
    secret = environment.dependencies.settings.rail_webhook_secret
    headers = {"X-Rail-Signature": compute_webhook_signature(secret, signed_body)}

    assert post_body(client, "/webhooks/payouts", headers).status_code == expected_status
