from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from dev.server_process import wait_until

BLOCKED_STATEMENT_QUERY = """
    SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"""


@contextmanager
def block_request(connection, lock_statement, send_request):
    """Yield the future of `send_request` once it waits for the lock, and commit afterwards."""
    with ThreadPoolExecutor(1) as executor, connection.transaction():
        connection.execute(lock_statement)
        future = executor.submit(send_request)
        wait_until(lambda: connection.execute(BLOCKED_STATEMENT_QUERY).rowcount)
        yield future
