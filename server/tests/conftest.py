"""Tests share one database. Each creates its own users and business, so none sees another's."""

import pytest
from fastapi.testclient import TestClient
from sqlmodel import Session

from dev.app import create_dev_settings
from dev.databases import create_temporary_database
from dev.mailbox import ConsoleMailer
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
def session(client):
    with Session(client.app.state.engine) as database_session:
        yield database_session


@pytest.fixture
def owner(client):
    return create_owner(client)
