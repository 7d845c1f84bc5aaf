import threading
from types import SimpleNamespace

from canji.core.job_queue import JobName
from canji.production.celery_app import CeleryJobQueue


def test_unsent_request_covers_later_requests_for_same_job():
    sent_names = []
    is_unblocked = threading.Event()

    def send_task(name):
        is_unblocked.wait()
        sent_names.append(name)

    job_queue = CeleryJobQueue(SimpleNamespace(send_task=send_task))
    job_queue.enqueue_job(JobName.REFRESH_PRICES)
    for _ in range(100):
        job_queue.enqueue_job(JobName.DISPATCH_TRON)
    is_unblocked.set()
    job_queue.close()

    assert sent_names == ["refresh_prices", "dispatch_tron"]
