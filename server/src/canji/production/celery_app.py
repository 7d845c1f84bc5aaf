"""The Celery app that the API, the worker and beat share. A task is named after its JobName."""

import ssl
import time
from urllib.parse import urlsplit

from celery import Celery, signals

from canji.core.job_queue import JobName
from canji.production.background_sender import REDIS_TIMEOUT_SECONDS, BackgroundSender
from canji.production.structured_logging import configure_logging

QUEUE_NAME = "canji:jobs"
# Two requests for one job are at least this far apart, because each costs the sender and a worker
# milliseconds of CPU.
MIN_SEND_INTERVAL_SECONDS = 0.25


def create_celery_app(redis_url: str) -> Celery:
    app = Celery("canji", broker=redis_url, set_as_current=False)
    app.conf.update(
        task_default_queue=QUEUE_NAME,
        task_ignore_result=True,
        task_publish_retry=False,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={
            # An acknowledgement is a Redis command whose failure ends the worker. None is needed,
            # because beat repeats a lost request.
            "ack_emulation": False,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    if urlsplit(redis_url).scheme == "rediss":
        # Celery's own default for this scheme accepts any certificate.
        app.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}
    return app


@signals.setup_logging.connect
def configure_celery_logging(**_arguments: object) -> None:
    """Celery leaves logging alone if this signal has a receiver."""
    configure_logging()


class CeleryJobQueue:
    def __init__(self, app: Celery) -> None:
        self._app = app
        self._unsent_names: set[str] = set()
        self._next_send_times: dict[str, float] = {}
        self._sender = BackgroundSender("job-requests", self._send_task)

    def enqueue_job(self, name: JobName) -> None:
        # One run finds all due work, so a request that is still unsent covers this one.
        if name not in self._unsent_names:
            self._unsent_names.add(name.value)
            self._sender.submit_message(name.value)

    def close(self) -> None:
        self._sender.close()

    def _send_task(self, name: str) -> None:
        time.sleep(max(0, self._next_send_times.get(name, 0) - time.monotonic()))
        self._next_send_times[name] = time.monotonic() + MIN_SEND_INTERVAL_SECONDS
        self._unsent_names.discard(name)
        self._app.send_task(name)
