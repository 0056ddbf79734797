"""The application factory: `uvicorn --factory finegram.app:create_app`."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from sqlalchemy import select

from finegram.auth.router import router as auth_router
from finegram.core.body_limit import BodyLimitMiddleware
from finegram.core.database import create_database_engine, create_session_factory
from finegram.core.dependencies import Resources, ResourcesDependency
from finegram.core.mailer import Mailer, SmtpMailer
from finegram.core.schemas import ErrorResponse
from finegram.error_handlers import register_error_handlers
from finegram.jobs import create_scheduler
from finegram.photos.router import router as photo_router
from finegram.photos.stores import PhotoStore, create_photo_store
from finegram.settings import MailSettings, PhotoSettings, Settings
from finegram.sync.history import router as history_router
from finegram.sync.live import ChangeListener
from finegram.sync.router import router as sync_router
from finegram.sync.socket import router as socket_router

health_router = APIRouter(tags=["health"])


@health_router.get("/health")
def check_health(resources: ResourcesDependency) -> dict[str, str]:
    with resources.session_factory.begin() as session:
        session.execute(select(1))
    return {"status": "ok"}


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[None]:
    scheduler = create_scheduler(app.state.resources)
    scheduler.start()
    listener_task = asyncio.create_task(app.state.change_listener.listen_until_cancelled())
    yield
    listener_task.cancel()
    scheduler.shutdown()
    app.state.engine.dispose()


def create_api() -> FastAPI:
    """Return the routes without resources, which is enough to write the OpenAPI document."""
    app = FastAPI(
        title="Finegram",
        version=version("finegram"),
        lifespan=run_background_work,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in (
        sync_router,
        socket_router,
        auth_router,
        history_router,
        photo_router,
        health_router,
    ):
        app.include_router(router)
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2048, compresslevel=3)
    return app


def create_app(
    settings: Settings | None = None,
    mailer: Mailer | None = None,
    photo_store: PhotoStore | None = None,
) -> FastAPI:
    """Whatever is not handed in is configured from the environment."""
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("finegram").setLevel(logging.INFO)
    settings = settings or Settings()
    app = create_api()
    app.state.engine = create_database_engine(settings)
    app.state.resources = Resources(
        settings, create_session_factory(app.state.engine), mailer or SmtpMailer(MailSettings())
    )
    app.state.photo_store = photo_store or create_photo_store(PhotoSettings())
    app.state.change_listener = ChangeListener(settings.database_url)
    return app
