import json

from canji.web.webhook_signature import SIGNATURE_HEADER, compute_webhook_signature


def post_rail_webhook(client, path, payload):
    """POST payload to path with a valid signature."""
    body = json.dumps(payload).encode()
    secret = client.app.state.dependencies.settings.rail_webhook_secret
    headers = {
        "Content-Type": "application/json",
        SIGNATURE_HEADER: compute_webhook_signature(secret, body),
    }
    return client.post(path, content=body, headers=headers)
