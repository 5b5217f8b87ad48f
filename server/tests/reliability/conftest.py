import pytest
from aiosmtpd.controller import Controller

from dev.server_process import HOST, find_free_port
from tests.support.production_server import start_production_server
from tests.support.smtp import Inbox


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Inbox(), hostname=HOST, port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def server(database_url, smtp_server):
    """A single-worker process on the database of the `client` fixture."""
    with start_production_server(database_url, smtp_server.port) as server_process:
        yield server_process
