from concurrent.futures import ThreadPoolExecutor

import httpx2
import psycopg
import pytest

from dev.sample_records import build_walk_in_sale
from dev.server_process import wait_until
from tests.support.members import get_outcome
from tests.support.production_server import connect_device, start_production_server

BLOCKED_STATEMENT_QUERY = """
    SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"""


@pytest.fixture
def server(database_url, smtp_server):
    """A process of its own for each test that kills one."""
    with start_production_server(database_url, smtp_server.port) as server_process:
        yield server_process


@pytest.fixture
def connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as database_connection:
        yield database_connection


def drop_other_connections(connection):
    connection.execute("""
        SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
        WHERE datname = current_database()
          AND usename = current_user AND pid <> pg_backend_pid()""")


def interrupt_push(connection, member, change, interrupt):
    """Call `interrupt` between the push's inserts and its commit, and return the push's future."""
    with ThreadPoolExecutor(1) as executor, connection.transaction():
        # This mode blocks only the push's last statement, which updates the business's version.
        connection.execute("LOCK TABLE businesses IN SHARE MODE")
        future = executor.submit(member.send_push, change)
        wait_until(lambda: connection.execute(BLOCKED_STATEMENT_QUERY).rowcount)
        interrupt()
    return future


def assert_retry_stores_sale_once(member, sale):
    assert list(map(member.pull_record, sale["records"])) == [None, None]
    assert get_outcome(*member.push_changes(sale)) == "accepted"
    assert [len(invoice["lines"]) for invoice in member.pull_records("document")] == [5]


def test_a_server_killed_in_mid_push_leaves_nothing_half_written(connection, owner, server):
    sale = build_walk_in_sale(owner.store_id)

    future = interrupt_push(connection, connect_device(owner, server), sale, server.process.kill)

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

    future = interrupt_push(connection, owner, sale, lambda: drop_other_connections(connection))

    assert future.result().status_code == 503
    assert_retry_stores_sale_once(owner, sale)


def test_dropped_idle_connections_fail_no_request(connection, owner):
    drop_other_connections(connection)

    assert get_outcome(*owner.push_changes(build_walk_in_sale(owner.store_id))) == "accepted"
