from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.identity_providers import FakeIdentityProviders, create_id_token_router
from dev.mailbox import ConsoleMailer, create_mailbox_router
from tarazu.main import create_app
from tarazu.settings import RateLimits, Settings

# Every local client shares one IP address, and test logins repeat one email address.
RELAXED_RATE_LIMITS = RateLimits(**dict.fromkeys(RateLimits.model_fields, 1_000_000))


def create_dev_settings(
    database_url: str, rate_limits: RateLimits = RELAXED_RATE_LIMITS
) -> Settings:
    secret_key = SecretStr("development-secret-key-not-for-production")
    return Settings(database_url=database_url, secret_key=secret_key, rate_limits=rate_limits)


def create_dev_app(database_url: str, preview_origin: str) -> FastAPI:
    mailer = ConsoleMailer()
    providers = FakeIdentityProviders()
    app = create_app(create_dev_settings(database_url), mailer, providers.create_clients())
    app.include_router(create_id_token_router(providers))
    app.include_router(create_mailbox_router(mailer))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[preview_origin],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
