"""Per-process resources, created by the application factory and injected into routes."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from finegram.core.database import SessionFactory
from finegram.core.mailer import Mailer
from finegram.settings import Settings


@dataclass(frozen=True)
class Resources:
    settings: Settings
    session_factory: SessionFactory
    mailer: Mailer


# Dependencies are coroutines so that FastAPI does not hand each one to a worker thread.
async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


ResourcesDependency = Annotated[Resources, Depends(get_resources)]
