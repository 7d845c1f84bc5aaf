import asyncio

from canji.production.request_pacing import RequestPacingMiddleware


async def test_event_loop_iterates_between_requests_that_never_yield():
    events = []

    async def handle_request(scope, _receive, _send):
        events.append(scope["path"])
        asyncio.get_running_loop().call_soon(events.append, "iteration")

    app = RequestPacingMiddleware(handle_request)
    await asyncio.gather(*(app({"path": path}, None, None) for path in ("/a", "/b", "/c")))

    assert events == ["/a", "iteration", "/b", "iteration", "/c", "iteration"]


async def test_waiting_request_does_not_delay_next_request():
    barrier = asyncio.Barrier(2)
    finished_paths = set()

    async def handle_request(scope, _receive, _send):
        await barrier.wait()
        finished_paths.add(scope["path"])

    app = RequestPacingMiddleware(handle_request)
    async with asyncio.timeout(5):
        await asyncio.gather(*(app({"path": path}, None, None) for path in ("/a", "/b")))

    assert finished_paths == {"/a", "/b"}
