from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def get_error(response):
    """Return the HTTP status and error code of response."""
    return response.status_code, response.json().get("code")


def run_in_parallel(functions):
    """Start functions together, each on its own thread, and return their results in order."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


def count_statuses(responses):
    return Counter(response.status_code for response in responses)
