import httpx2
import pytest
from sqlmodel import text

from dev.sample_records import build_walk_in_sale
from tests.support.locks import block_request
from tests.support.members import get_outcome
from tests.support.production_server import connect_device, start_production_server

# This mode blocks only a push's last statement, between its inserts and its commit.
VERSION_UPDATE_LOCK = "LOCK TABLE businesses IN SHARE MODE"


@pytest.fixture
def server(database_url, smtp_server):
    """A process of its own for each test that kills one."""
    with start_production_server(database_url, smtp_server.port) as server_process:
        yield server_process


def drop_other_connections(connection):
    connection.execute("""
        SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
        WHERE datname = current_database()
          AND usename = current_user AND pid <> pg_backend_pid()""")


def assert_retry_stores_sale_once(member, sale):
    assert list(map(member.pull_record, sale["records"])) == [None, None]
    assert get_outcome(*member.push_changes(sale)) == "accepted"
    assert [len(invoice["lines"]) for invoice in member.pull_records("document")] == [5]


def test_a_server_killed_in_mid_push_leaves_nothing_half_written(connection, owner, server):
    sale = build_walk_in_sale(owner.store_id)
    device = connect_device(owner, server)

    with block_request(connection, VERSION_UPDATE_LOCK, lambda: device.send_push(sale)) as future:
        server.process.kill()

    assert isinstance(future.exception(), httpx2.TransportError)
    assert_retry_stores_sale_once(owner, sale)


def test_an_acknowledged_push_survives_a_killed_server(owner, server):
    sale = build_walk_in_sale(owner.store_id)

    [result] = connect_device(owner, server).push_changes(sale)
    server.process.kill()

    assert [record["id"] for record in result["records"]] == [
        patch["id"] for patch in sale["records"]
    ]
    assert list(map(owner.pull_record, sale["records"])) == result["records"]


def test_a_connection_dropped_in_mid_push_leaves_nothing_half_written(connection, owner):
    sale = build_walk_in_sale(owner.store_id)

    with block_request(connection, VERSION_UPDATE_LOCK, lambda: owner.send_push(sale)) as future:
        drop_other_connections(connection)

    assert future.result().status_code == 503
    assert_retry_stores_sale_once(owner, sale)


def test_dropped_idle_connections_fail_no_request(connection, owner):
    drop_other_connections(connection)

    assert get_outcome(*owner.push_changes(build_walk_in_sale(owner.store_id))) == "accepted"


def test_postgresql_is_told_to_end_an_abandoned_transaction(session):
    assert session.scalar(text("SHOW idle_in_transaction_session_timeout")) == "1min"
