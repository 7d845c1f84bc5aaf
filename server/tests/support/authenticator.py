import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

from dev.settings import PREVIEW_URL

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_DATA_FLAG = 0x40


class SoftwareAuthenticator:
    """One ES256 passkey that answers WebAuthn options."""

    def __init__(self):
        self.origin = PREVIEW_URL
        self.flags = USER_PRESENT_FLAG | USER_VERIFIED_FLAG
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)

    def create_attestation(self, options):
        point = self.private_key.public_key().public_numbers()
        # This is a COSE key: kty=EC2, alg=ES256, crv=P-256, x, y.
        public_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self._build_authenticator_data(options["rp"]["id"], ATTESTED_DATA_FLAG)
            + bytes(16)  # AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(public_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def create_assertion(self, options):
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data(options["rpId"])
        signed_data = authenticator_data + sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def _build_authenticator_data(self, rp_id, extra_flags=0):
        # Synced passkeys always report a signature count of 0.
        return sha256(rp_id.encode()).digest() + bytes([self.flags | extra_flags]) + bytes(4)

    def _build_client_data(self, request_type, options):
        fields = {"type": request_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(fields).encode()

    def _build_credential(self, **response):
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


def submit_attestation(customer, attestation):
    return customer.post("/v1/passkeys", {"attestation": attestation, "deviceName": "Pixel 8"})


def request_creation_options(customer):
    return customer.post("/v1/passkeys/options", {"pin": customer.pin}).json()


def add_passkey(customer):
    """Register a new passkey for customer and return its authenticator."""
    authenticator = SoftwareAuthenticator()
    attestation = authenticator.create_attestation(request_creation_options(customer))
    submit_attestation(customer, attestation).raise_for_status()
    return authenticator


def list_passkeys(customer):
    return customer.get("/v1/passkeys").json()["items"]
