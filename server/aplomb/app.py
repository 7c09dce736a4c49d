"""Assembles the API from its domains."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel

from aplomb.accounts.router import router as accounts_router
from aplomb.auth.jobs import JOBS as AUTH_JOBS
from aplomb.auth.router import router as auth_router
from aplomb.context import AppContext, Services
from aplomb.database import create_engine, create_session_factory
from aplomb.emails.jobs import JOBS as EMAIL_JOBS
from aplomb.emails.router import router as emails_router
from aplomb.entitlements.router import router as entitlements_router
from aplomb.error_handlers import add_error_handlers
from aplomb.errors import ServiceUnavailableError, ValidationFailedError, describe_errors
from aplomb.events.router import router as events_router
from aplomb.health import router as health_router
from aplomb.links.router import router as links_router
from aplomb.middleware import BodyLimitMiddleware, RequestLogMiddleware
from aplomb.photos.router import router as photos_router
from aplomb.plans.jobs import JOBS as PLAN_JOBS
from aplomb.plans.router import router as plans_router
from aplomb.projections.router import router as projections_router
from aplomb.scheduler import create_scheduler
from aplomb.settings import Settings
from aplomb.sync.router import router as sync_router

MAX_BODY_BYTES = 1_000_000
# A photo of the maximum size, plus its multipart framing.
MAX_PHOTO_BODY_BYTES = 16 * 1024 * 1024
# Restore pages and plans are compressed; an everyday sync is too small to gain from it.
MIN_COMPRESSED_BYTES = 20_000

ROUTERS = (
    health_router,
    auth_router,
    accounts_router,
    sync_router,
    events_router,
    entitlements_router,
    plans_router,
    photos_router,
    projections_router,
    emails_router,
    links_router,
)
JOBS = (*AUTH_JOBS, *EMAIL_JOBS, *PLAN_JOBS)


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    app.state.engine = create_engine(settings.database_url)
    app.state.context = AppContext(settings, services, create_session_factory(app.state.engine))
    return app


def create_api() -> FastAPI:
    """Build the routes without a context, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="Aplomb",
        version="1.0.0",
        lifespan=run_lifespan,
        docs_url=None,
        redoc_url=None,
        responses=describe_errors(ValidationFailedError, ServiceUnavailableError),
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        default_max_bytes=MAX_BODY_BYTES,
        max_bytes_by_path={"/photos": MAX_PHOTO_BODY_BYTES},
    )
    app.add_middleware(GZipMiddleware, minimum_size=MIN_COMPRESSED_BYTES, compresslevel=1)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with AsyncExitStack() as cleanup:
        cleanup.push_async_callback(app.state.engine.dispose)
        if context.settings.run_scheduled_jobs:
            scheduler = create_scheduler(JOBS, context)
            scheduler.start()
            cleanup.callback(scheduler.shutdown)
        yield
