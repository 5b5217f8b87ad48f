"""Runs the server as a child process on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Event, Thread

import httpx2
import psutil

from dev.databases import PYPROJECT_PATH

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05
MEMORY_SAMPLE_INTERVAL_SECONDS = 0.01


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    port: int
    client: httpx2.Client

    def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"The server exited with code {self.process.returncode}")
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(predicate: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} stayed false for {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def start_server(arguments: list[str], environment: dict[str, str]) -> Iterator[ServerProcess]:
    """Run `python -m <arguments> --port <free port>` until the block ends."""
    port = find_free_port()
    command = [sys.executable, "-m", *arguments, "--port", str(port)]
    base_url = f"http://{HOST}:{port}"
    with (
        subprocess.Popen(
            command,
            cwd=PYPROJECT_PATH.parent,
            env=os.environ | environment,
            stdout=subprocess.DEVNULL,
        ) as process,
        httpx2.Client(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False) as client,
    ):
        server = ServerProcess(process, port, client)
        try:
            wait_until(server.is_ready)
            yield server
        finally:
            process.terminate()


@contextmanager
def sample_memory(server: ServerProcess) -> Iterator[list[float]]:
    """Yield a list that collects the resident memory of a single-worker `server`, in MB."""
    process = psutil.Process(server.process.pid)
    samples: list[float] = []
    stop_event = Event()

    def collect_samples() -> None:
        while not stop_event.wait(MEMORY_SAMPLE_INTERVAL_SECONDS):
            samples.append(process.memory_info().rss / 1_000_000)

    thread = Thread(target=collect_samples)
    thread.start()
    try:
        yield samples
    finally:
        stop_event.set()
        thread.join()
