import json

import pytest

from canji.integrations.paypal.protocol import (
    WebhookSignature,
)
from canji.integrations.provider import ProviderError

SIGNATURE = WebhookSignature(
    auth_algo="SHA256withRSA",
    cert_url="https://api.paypal.example/v1/notifications/certs/CERT-1",
    transmission_id="69cd13f0-d67a-11e5-baa3-778b53f4ae55",
    transmission_sig="lmI95Jx3Y9nhR5SJ",
    transmission_time="2027-01-08T09:00:00Z",
)


def test_verify_signature_embeds_raw_body(gateway, stub):
    body = '{ "id":"WH-1",\n  "summary": "Adébáyọ̀ \\/ 1.50" }'.encode()
    stub.queue_response(200, {"verification_status": "SUCCESS"})

    assert gateway.verify_signature(SIGNATURE, body) is True
    assert stub.requests[0].content.endswith(b'"webhook_event":' + body + b"}")
    assert json.loads(stub.requests[0].content)["webhook_id"] == "WEBHOOK1"


@pytest.mark.parametrize(
    ("status_code", "body"), [(200, {"verification_status": "FAILURE"}), (400, None)]
)
def test_verify_signature_returns_false_if_rejected(gateway, stub, status_code, body):
    stub.queue_response(status_code, body)

    assert gateway.verify_signature(SIGNATURE, b"{}") is False


@pytest.mark.parametrize(("status_code", "body"), [(503, None), (429, None), (200, {})])
def test_verify_signature_raises_provider_error_in_outage(gateway, stub, status_code, body):
    stub.queue_response(status_code, body)

    with pytest.raises(ProviderError):
        gateway.verify_signature(SIGNATURE, b"{}")
