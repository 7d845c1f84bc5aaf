"""Child processes on free loopback ports."""

import os
import signal
import socket
import subprocess
import time
from contextlib import contextmanager

from dev.schema import SERVER_DIRECTORY

NODE_BIN_DIRECTORY = SERVER_DIRECTORY.parent / "node_modules" / ".bin"
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def wait_until(get_value, description, timeout_seconds=TIMEOUT_SECONDS):
    """Return the first truthy result of get_value. Raises TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {timeout_seconds} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return value


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class Process:
    """A restartable child process. It inherits only PATH and logs to <directory>/<name>.log."""

    def __init__(self, name, command, *, directory, environment=None, port=None):
        self.name = name
        self.port = port
        self._command = [str(argument) for argument in command]
        self._directory = directory
        self._environment = {"PATH": os.environ["PATH"], **(environment or {})}
        self._log_path = directory / f"{name}.log"

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.kill()

    @property
    def url(self):
        return f"http://127.0.0.1:{self.port}"

    @property
    def pid(self):
        return self._child.pid

    def start(self):
        with self._log_path.open("ab") as log:
            self._child = subprocess.Popen(
                self._command,
                cwd=self._directory,
                env={"HOME": str(self._directory), **self._environment},
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=subprocess.STDOUT,
                process_group=0,
            )

    def wait_for_port(self):
        self._wait_while_running(self._is_listening, f"listen on port={self.port}")

    def wait_for_log(self, text):
        self._wait_while_running(lambda: text in self.read_log(), f"log text={text!r}")

    def wait_for_exit(self):
        """Return the exit code."""
        return self._child.wait(TIMEOUT_SECONDS)

    def terminate(self):
        """Ask for a clean shutdown and return the exit code."""
        self._child.terminate()
        return self.wait_for_exit()

    def kill(self):
        if not self.has_exited():
            os.killpg(self._child.pid, signal.SIGKILL)
            self.wait_for_exit()

    @contextmanager
    def simulate_crash(self):
        """Kill the process, and start it again on exit."""
        self.kill()
        try:
            yield
        finally:
            self.start()
            if self.port is not None:
                self.wait_for_port()

    @contextmanager
    def simulate_hang(self):
        """Suspend the process. Its port still accepts connections, but nothing replies."""
        os.killpg(self._child.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self._child.pid, signal.SIGCONT)

    def has_exited(self):
        return self._child.poll() is not None

    def read_log(self):
        return self._log_path.read_text()

    def _wait_while_running(self, is_done, description):
        wait_until(lambda: self.has_exited() or is_done(), f"{self.name} to {description}")
        if self.has_exited():
            raise RuntimeError(f"{self.name} exited:\n{self.read_log()}")

    def _is_listening(self):
        with socket.socket() as connection:
            return connection.connect_ex(("127.0.0.1", self.port)) == 0
