"""Refuses an oversized request body before it is read into memory."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEBIBYTE = 1024 * 1024
MAX_JSON_BYTES = MEBIBYTE
MAX_PHOTO_BYTES = 10 * MEBIBYTE
MULTIPART_OVERHEAD_BYTES = 4096


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        is_photo = scope["path"].endswith("/photos")
        max_bytes = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES if is_photo else MAX_JSON_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_bytes:
                detail = f"This is larger than the limit of {max_bytes // MEBIBYTE} MB."
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
