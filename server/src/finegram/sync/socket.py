"""The WebSocket. Its first message is the token, which keeps the token out of URLs and logs."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool

from finegram.auth.sessions import authorize_session, decode_session_id
from finegram.businesses.roles import ALL_ROLES
from finegram.core.database import TRANSIENT_ERRORS
from finegram.core.dependencies import Resources, ResourcesDependency
from finegram.core.errors import DomainError
from finegram.sync.live import ChangeListener, Subscription

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
# An application close code is this base plus the HTTP status of the refusal.
CLOSE_CODE_BASE = 4000
CLOSE_CODE_TRY_AGAIN = 1013


def authorize_token(resources: Resources, token: str) -> UUID:
    session_id = decode_session_id(resources.settings, token)
    with resources.session_factory.begin() as session:
        return authorize_session(session, session_id, ALL_ROLES).member.business_id


async def send_signals(
    websocket: WebSocket, resources: Resources, token: str, subscription: Subscription
) -> None:
    while True:
        await websocket.send_text("pull")
        await subscription.has_changes.wait()
        subscription.has_changes.clear()
        if subscription.needs_authorization:
            subscription.needs_authorization = False
            await run_in_threadpool(authorize_token, resources, token)


async def serve_socket(websocket: WebSocket, resources: Resources) -> None:
    listener: ChangeListener = websocket.app.state.change_listener
    message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        return
    token = message.get("text") or ""
    business_id = await run_in_threadpool(authorize_token, resources, token)
    with listener.subscribe_to_business(business_id) as subscription:
        sender = asyncio.create_task(send_signals(websocket, resources, token, subscription))
        # The client sends nothing more, so the next message is its disconnection.
        receiver = asyncio.create_task(websocket.receive())
        try:
            await asyncio.wait((sender, receiver), return_when=asyncio.FIRST_COMPLETED)
        finally:
            receiver.cancel()
            sender.cancel()
        if sender.done():
            sender.result()


@router.websocket("/sync/live")
async def stream_change_signals(websocket: WebSocket, resources: ResourcesDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket, resources)
        except DomainError as error:
            await websocket.close(CLOSE_CODE_BASE + error.status, error.code)
        except (TimeoutError, *TRANSIENT_ERRORS):
            await websocket.close(CLOSE_CODE_TRY_AGAIN)
