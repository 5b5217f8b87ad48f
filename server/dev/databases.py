"""Creates, migrates and drops the databases of the dev server, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///tarazu_dev")


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = _get_database_name(database_url)
    with _connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated, uniquely named database on the dev database's server."""
    database_url = _replace_database_name(get_dev_database_url(), f"tarazu_test_{uuid4().hex}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL has no database name")
    return name


def _replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(_replace_database_name(database_url, "postgres"), autocommit=True)
