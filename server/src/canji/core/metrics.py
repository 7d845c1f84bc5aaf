"""The series that the API and the worker record. `canji metrics` serves those of every process."""

from prometheus_client import Counter, Gauge, Histogram

REQUESTS = Counter("canji_requests", "HTTP responses", ["route", "status"])
REQUEST_DURATION = Histogram(
    "canji_request_duration_seconds", "Time until the response starts", ["route"]
)
PROVIDER_CALLS = Counter("canji_provider_calls", "Provider calls, sent or not", ["provider"])
PROVIDER_ERRORS = Counter(
    "canji_provider_errors", "Provider calls that got no usable reply", ["provider"]
)
JOB_LAST_SUCCESS_TIME = Gauge(
    "canji_job_last_success_timestamp_seconds",
    "When the job last ran to its end",
    # Prometheus reserves the label "job" for the scrape target.
    ["name"],
    multiprocess_mode="max",
)
