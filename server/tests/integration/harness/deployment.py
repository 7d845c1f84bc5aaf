"""The production entries, with Redis, an SMTP server and the fake providers, each as a process."""

import json
import sys
from contextlib import ExitStack, closing, contextmanager
from dataclasses import dataclass

import httpx
from sqlmodel import select
from websockets.sync.client import connect

from canji.core.database import Database
from canji.money.prices.models import Price
from dev.gateway.app import GATEWAY_API_KEY
from dev.schema import SERVER_DIRECTORY
from tests.integration.harness.processes import TIMEOUT_SECONDS, Process, find_free_port, wait_until
from tests.integration.harness.settings import build_settings

UVICORN = [sys.executable, "-m", "uvicorn"]
CELERY = [sys.executable, "-m", "celery", "--quiet", "--app"]
API_COMMAND = [*UVICORN, "canji.main:app"]
WORKER_COMMAND = [*CELERY, "canji.worker", "worker"]
BEAT_COMMAND = [*CELERY, "canji.beat", "beat"]
ALEMBIC = [sys.executable, "-m", "alembic", "--config", SERVER_DIRECTORY / "alembic.ini"]


@dataclass(frozen=True)
class Deployment:
    settings: dict[str, str]
    redis: Process
    smtp: Process
    gateway: Process
    apis: list[Process]
    workers: list[Process]
    beat: Process
    # Each API process has one client.
    clients: list[httpx.Client]
    gateway_client: httpx.Client

    def set_rail_mode(self, rail_name, mode):
        self.gateway_client.put(f"/dev/rails/{rail_name}", json={"mode": mode}).raise_for_status()

    def list_rail_references(self, rail_name):
        return self.gateway_client.get(f"/dev/rails/{rail_name}").json()["references"]

    @contextmanager
    def open_live_socket(self, customer, api_index):
        with connect(f"ws://127.0.0.1:{self.apis[api_index].port}/v1/live") as socket:
            socket.send(json.dumps({"accessToken": customer.access_token}))
            socket.recv(TIMEOUT_SECONDS)
            yield socket


def create_redis_process(directory):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    return Process("redis", command, directory=directory, port=port)


def create_smtp_process(directory):
    """The server prints each message to its log."""
    port = find_free_port()
    command = [sys.executable, "-u", "-m", "aiosmtpd", "--nosetuid", f"--listen=127.0.0.1:{port}"]
    return Process("smtp", command, directory=directory, port=port)


def create_gateway_process(directory):
    port = find_free_port()
    command = [*UVICORN, "--factory", "tests.integration.harness.gateway:create_app"]
    command += [f"--app-dir={SERVER_DIRECTORY}", f"--port={port}"]
    return Process("gateway", command, directory=directory, port=port)


def create_api_process(name, directory, settings):
    port = find_free_port()
    command = [*API_COMMAND, f"--port={port}"]
    return Process(name, command, directory=directory, environment=settings, port=port)


@contextmanager
def run_deployment(
    directory, database_url, *, process_count=1, extra_settings=None, worker_settings=None
):
    """Migrate an empty database, then run process_count API processes and as many workers.

    The processes run in directory, from which the dev package cannot be imported.
    """
    with ExitStack() as stack:
        start = stack.enter_context

        def start_entry(name, command, environment):
            return start(Process(name, command, directory=directory, environment=environment))

        def open_client(process, **options):
            process.wait_for_port()
            return start(httpx.Client(base_url=process.url, timeout=TIMEOUT_SECONDS, **options))

        redis = start(create_redis_process(directory))
        smtp = start(create_smtp_process(directory))
        gateway = start(create_gateway_process(directory))
        settings = build_settings(
            database_url=database_url,
            redis_port=redis.port,
            gateway_url=gateway.url,
            smtp_port=smtp.port,
        ) | (extra_settings or {})
        migration = start_entry("alembic", [*ALEMBIC, "upgrade", "head"], settings)
        assert migration.wait_for_exit() == 0, migration.read_log()
        gateway_client = open_client(
            gateway, headers={"Authorization": f"Bearer {GATEWAY_API_KEY}"}
        )

        indexes = range(process_count)
        apis = [start(create_api_process(f"api-{index}", directory, settings)) for index in indexes]
        workers = [
            start_entry(f"worker-{index}", WORKER_COMMAND, settings | (worker_settings or {}))
            for index in indexes
        ]
        beat = start_entry("beat", BEAT_COMMAND, {"REDIS_URL": settings["REDIS_URL"]})
        clients = [open_client(api) for api in apis]
        _wait_for_workers(workers, database_url)
        yield Deployment(
            settings, redis, smtp, gateway, apis, workers, beat, clients, gateway_client
        )


def _wait_for_workers(workers, database_url):
    for worker in workers:
        worker.wait_for_log("Worker ready")

    def find_price():
        with closing(Database(database_url)) as database, database.open_read_session() as session:
            return session.exec(select(Price.code)).first()

    wait_until(find_price, "the first prices")
