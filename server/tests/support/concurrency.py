import socket
import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

TIMEOUT_SECONDS = 30


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} s"
        time.sleep(0.02)


def run_concurrently(functions):
    """Call each function on its own thread, all released together, and return the results."""
    barrier = Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait(TIMEOUT_SECONDS)
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]
