import pytest

from canji.core.job_queue import JobName
from canji.production.job_coalescer import JobCoalescer


def test_requests_during_run_cause_one_more_run():
    events = []

    def run_job(name):
        events.append("start")
        if len(events) == 1:
            coalescer.request_run(name)
            coalescer.request_run(name)
        events.append("end")

    coalescer = JobCoalescer(run_job)
    coalescer.request_run(JobName.DISPATCH_TRON)

    assert events == ["start", "end", "start", "end"]


def test_failed_job_can_run_again():
    def fail_job(name):
        raise RuntimeError(name)

    coalescer = JobCoalescer(fail_job)

    for _ in range(2):
        with pytest.raises(RuntimeError):
            coalescer.request_run(JobName.DISPATCH_TRON)
