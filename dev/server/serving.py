"""Runs an application under Uvicorn."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

import uvicorn
from fastapi import FastAPI

SHUTDOWN_TIMEOUT_SECONDS = 3


def create_server(app: FastAPI) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        log_level="warning",
        access_log=False,
        proxy_headers=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
    return uvicorn.Server(config)


def bind_socket(host: str, port: int) -> socket.socket:
    """Return a socket that refuses connections until a server starts listening on it."""
    family, socket_type, protocol, _, address = socket.getaddrinfo(
        host, port, type=socket.SOCK_STREAM
    )[0]
    server_socket = socket.socket(family, socket_type, protocol)
    server_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    server_socket.bind(address)
    return server_socket


def get_base_url(server_socket: socket.socket) -> str:
    host, port = server_socket.getsockname()[:2]
    return f"http://[{host}]:{port}" if ":" in host else f"http://{host}:{port}"


@contextmanager
def serve_in_background(app: FastAPI) -> Iterator[str]:
    """Serve `app` from a thread on an ephemeral loopback port, and yield its base URL."""
    server = create_server(app)
    with bind_socket("127.0.0.1", 0) as server_socket:
        # Requests queue in the backlog while the server starts.
        server_socket.listen()
        thread = Thread(target=server.run, args=([server_socket],), daemon=True)
        thread.start()
        try:
            yield get_base_url(server_socket)
        finally:
            server.should_exit = True
            thread.join()
