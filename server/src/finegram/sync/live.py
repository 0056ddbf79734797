"""Live updates. A socket only says "pull"; PostgreSQL's NOTIFY carries that across workers."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from sqlalchemy import bindparam, func, select

from finegram.core.database import TRANSIENT_ERRORS, SessionFactory

logger = logging.getLogger(__name__)

CHANNEL = "finegram_changes"
RECONNECT_DELAY_SECONDS = 1
SEND_NOTIFICATION = select(func.pg_notify(CHANNEL, bindparam("payload")))


@dataclass(eq=False)
class Subscription:
    has_changes: asyncio.Event = field(default_factory=asyncio.Event)
    needs_authorization: bool = False


def notify_business(factory: SessionFactory, business_id: UUID, *, is_staff_changed: bool) -> None:
    """Call after the write has committed: NOTIFY holds a cluster-wide lock through its commit."""
    payload = f"{business_id} {'staff' if is_staff_changed else 'rows'}"
    try:
        with factory() as session:
            connection = session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
            connection.execute(SEND_NOTIFICATION, {"payload": payload})
    except TRANSIENT_ERRORS:
        logger.warning("NOTIFY for business %s failed; its clients poll instead", business_id)


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_to_business(self, business_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions[business_id].add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[business_id].discard(subscription)
            if not self.subscriptions[business_id]:
                del self.subscriptions[business_id]

    def signal_subscribers(self, business_id: UUID, *, is_staff_changed: bool) -> None:
        for subscription in self.subscriptions.get(business_id, ()):
            subscription.needs_authorization |= is_staff_changed
            subscription.has_changes.set()

    async def forward_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(self.database_url, autocommit=True)
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost.
            for business_id in self.subscriptions:
                self.signal_subscribers(business_id, is_staff_changed=True)
            async for notification in connection.notifies():
                business_text, subject = notification.payload.split()
                self.signal_subscribers(UUID(business_text), is_staff_changed=subject == "staff")

    async def listen_until_cancelled(self) -> None:
        while True:
            try:
                await self.forward_notifications()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection lost, reconnecting: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
