import socket
import threading
from contextlib import contextmanager

import uvicorn


@contextmanager
def serve_app(app):
    """Serve an ASGI app on a free loopback port and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, ws="none"))
    # The socket already listens, so a request waits in its backlog until the server has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()
