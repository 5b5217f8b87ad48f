"""Tests share one database. Each creates its own users and business, so none sees another's."""

import time
from functools import partial

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev.app import create_dev_settings
from dev.databases import create_temporary_database
from dev.identity_providers import FakeIdentityProviders
from dev.mailbox import ConsoleMailer
from tarazu.auth.providers import IdentityProviders
from tarazu.main import create_app
from tests.support.members import create_owner


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def mailer():
    return ConsoleMailer()


@pytest.fixture(scope="session")
def client(database_url, mailer):
    with TestClient(create_app(create_dev_settings(database_url), mailer)) as test_client:
        yield test_client


@pytest.fixture
def providers(client):
    fake_providers = FakeIdentityProviders()
    client.app.state.identity_providers = fake_providers.create_clients()
    yield fake_providers
    client.app.state.identity_providers = IdentityProviders()


@pytest.fixture
def set_rate_limit(client, monkeypatch):
    return partial(monkeypatch.setattr, client.app.state.settings.rate_limits)


@pytest.fixture
def advance_clock(monkeypatch):
    def add_offset(offset_ms):
        get_time_ns = time.time_ns
        monkeypatch.setattr(time, "time_ns", lambda: get_time_ns() + offset_ms * 1_000_000)

    return add_offset


@pytest.fixture
def session(client):
    with Session(client.app.state.engine) as database_session:
        yield database_session


@pytest.fixture
def connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as database_connection:
        yield database_connection


@pytest.fixture
def owner(client):
    return create_owner(client)
