from collections.abc import Callable, Iterable
from concurrent.futures import FIRST_COMPLETED, Future, ThreadPoolExecutor, wait
from typing import TypeVar

ItemT = TypeVar("ItemT")


def process_concurrently(
    process_item: Callable[[ItemT], None], items: Iterable[ItemT], *, thread_count: int
) -> None:
    """Start items in order, and raise the first exception of process_item.

    Unlike Executor.map, this takes the next item only when a thread is free.
    """
    running: set[Future[None]] = set()
    with ThreadPoolExecutor(thread_count) as executor:
        for item in items:
            running.add(executor.submit(process_item, item))
            if len(running) == thread_count:
                finished, running = wait(running, return_when=FIRST_COMPLETED)
                for future in finished:
                    future.result()
        for future in running:
            future.result()
