import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from tarazu import health
from tarazu.auth.providers import IdentityProviders, create_identity_providers
from tarazu.auth.router import router as auth_router
from tarazu.businesses.router import router as businesses_router
from tarazu.database import create_database_engine
from tarazu.errors import ErrorResponse, register_error_handlers
from tarazu.history.router import router as history_router
from tarazu.images.router import router as images_router
from tarazu.mail import Mailer, SmtpMailer
from tarazu.numbers.router import router as numbers_router
from tarazu.settings import Settings, SmtpSettings
from tarazu.staff.router import router as staff_router
from tarazu.sync.router import router as sync_router

# The routes for pushes and image uploads set their own limits.
MAX_BODY_BYTES = 128 * 1024

ROUTERS = (
    health.router,
    auth_router,
    businesses_router,
    history_router,
    images_router,
    numbers_router,
    staff_router,
    sync_router,
)


def create_app(
    settings: Settings, mailer: Mailer, identity_providers: IdentityProviders | None = None
) -> FastAPI:
    engine = create_database_engine(settings.database_url)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        # Large sync requests trigger full collections, which would rescan every imported module.
        gc.freeze()
        yield
        engine.dispose()

    app = FastAPI(
        title="Tarazu",
        version="1.0.0",
        max_body_size=MAX_BODY_BYTES,
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.settings = settings
    app.state.engine = engine
    app.state.mailer = mailer
    app.state.identity_providers = identity_providers or IdentityProviders()
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app() -> FastAPI:
    """Read the settings from the environment, and raise when a required one is missing."""
    settings = Settings()
    return create_app(settings, SmtpMailer(SmtpSettings()), create_identity_providers(settings))
