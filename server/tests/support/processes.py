"""Runs the server, the worker and Redis as child processes on the loopback interface."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import requests

from tests.support.settings import DEFAULT_VALUES

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 90


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met in {TIMEOUT_SECONDS} s")
        time.sleep(0.05)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class HttpClient(requests.Session):
    """Takes a path, like Flask's test client."""

    def __init__(self, base_url: str) -> None:
        super().__init__()
        self.base_url = base_url
        self.trust_env = False

    def request(self, method: Any, url: Any, *args: Any, **options: Any) -> requests.Response:
        options.setdefault("timeout", TIMEOUT_SECONDS)
        return super().request(method, self.base_url + url, *args, **options)


@dataclass(frozen=True)
class Process:
    popen: subprocess.Popen[bytes]
    log_path: Path
    port: int

    @property
    def http_url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def kill(self) -> None:
        """Kill the process and its children without a chance to clean up."""
        if self.popen.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.popen.pid, signal.SIGKILL)
            self.popen.wait()


@contextmanager
def run_process(
    command: list[str], log_path: Path, settings: dict[str, Any], port: int = 0
) -> Iterator[Process]:
    variables = {
        name.upper(): "" if value is None else str(value)
        for name, value in (DEFAULT_VALUES | settings).items()
    }
    with log_path.open("wb") as log:
        popen = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=os.environ | variables,
            stdout=log,
            stderr=log,
            start_new_session=True,
        )
    process = Process(popen, log_path, port)
    try:
        if port:
            wait_until(lambda: is_listening(port) or popen.poll() is not None)
            assert popen.poll() is None, log_path.read_text()
        yield process
    finally:
        process.kill()


@contextmanager
def run_server(directory: Path, **settings: Any) -> Iterator[Process]:
    port = find_free_port()
    command = [sys.executable, "-m", "gunicorn", f"-b127.0.0.1:{port}"]
    settings["media_directory"] = directory / "media"
    with run_process(command, directory / f"server-{port}.log", settings, port) as server:
        HttpClient(server.http_url).get("/health").raise_for_status()
        yield server


@contextmanager
def run_celery(directory: Path, subcommand: str, **settings: Any) -> Iterator[Process]:
    command = [sys.executable, "-m", "celery", "--app=roamink.worker", subcommand]
    if subcommand == "worker":
        command.append("--concurrency=1")
    with run_process(command, directory / f"{subcommand}.log", settings) as process:
        yield process


@contextmanager
def run_redis(directory: Path) -> Iterator[Process]:
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, directory / "redis.log", {}, port) as redis:
        yield redis
