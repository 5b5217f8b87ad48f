"""The dev entry: `python -m dev`."""

import argparse
import getpass
import signal
import sys
from contextlib import ExitStack

import psycopg
import uvicorn

from dev.app import create_dev_app
from dev.databases import create_temporary_database, get_dev_database_url, prepare_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--preview-origin", default="http://localhost:8081")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a new database and drop it on exit"
    )
    return parser.parse_args()


def describe_database_error(error: psycopg.Error) -> str:
    user = getpass.getuser()
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        fix = f"sudo -u postgres psql -c 'ALTER ROLE \"{user}\" CREATEDB'"
    elif "role" in str(error):
        fix = f"sudo -u postgres createuser --createdb {user}"
    else:
        fix = "sudo service postgresql start   (macOS: brew services start postgresql)"
    return f"PostgreSQL is not usable: {error}\nRun: {fix}\nOr set DATABASE_URL to another server."


def run_server() -> None:
    arguments = parse_arguments()
    # uvicorn re-raises the signal after shutdown; SystemExit lets the ExitStack unwind.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: sys.exit(0))
    with ExitStack() as stack:
        try:
            if arguments.temporary_database:
                database_url = stack.enter_context(create_temporary_database())
            else:
                database_url = get_dev_database_url()
                prepare_database(database_url)
        except psycopg.Error as error:
            sys.exit(describe_database_error(error))
        app = create_dev_app(database_url, arguments.preview_origin)
        # SQLite blocks Node's event loop, so a test would miss the closing of an idle connection.
        uvicorn.run(
            app, host="127.0.0.1", port=arguments.port, log_level="warning", timeout_keep_alive=600
        )


if __name__ == "__main__":
    run_server()
