import subprocess

import pytest
from kombu.exceptions import OperationalError

from canji.production.celery_app import create_celery_app
from tests.integration.harness.processes import Process, find_free_port

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    """Holds a self-signed certificate for the name localhost."""
    directory = tmp_path_factory.mktemp("redis")
    command = "openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem"
    names = ["-subj", "/CN=localhost", "-addext", "subjectAltName=DNS:localhost"]
    subprocess.run([*command.split(), *names], cwd=directory, check=True, capture_output=True)
    return directory


@pytest.fixture(scope="module")
def connect_broker(directory):
    def open_connection(host, *, is_trusted):
        query = f"?ssl_ca_certs={directory / 'certificate.pem'}" if is_trusted else ""
        with create_celery_app(f"rediss://{host}:{port}/0{query}").connection() as connection:
            return connection.ensure_connection(max_retries=0).connected

    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", 0, "--tls-port", port]
    command += ["--tls-cert-file", "certificate.pem", "--tls-key-file", "key.pem"]
    command += ["--tls-auth-clients", "no", "--save", ""]
    with Process("redis", command, directory=directory, port=port) as process:
        process.wait_for_port()
        yield open_connection


def test_broker_accepts_trusted_certificate(connect_broker):
    assert connect_broker("localhost", is_trusted=True)


@pytest.mark.parametrize(("host", "is_trusted"), [("localhost", False), ("127.0.0.1", True)])
def test_broker_refuses_unknown_issuer_and_other_host(connect_broker, host, is_trusted):
    with pytest.raises(OperationalError, match="CERTIFICATE_VERIFY_FAILED"):
        connect_broker(host, is_trusted=is_trusted)
