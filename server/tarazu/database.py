import psycopg
from sqlalchemy import Engine, Index, Table, event, make_url, text
from sqlmodel import SQLModel, create_engine


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    # hide_parameters keeps business data out of logged exceptions.
    engine = create_engine(
        url, pool_size=10, max_overflow=0, pool_pre_ping=True, hide_parameters=True
    )
    event.listen(engine, "connect", _set_transaction_timeout)
    return engine


def _set_transaction_timeout(connection: psycopg.Connection, _pool_entry: object) -> None:
    """A worker that loses power in mid-push would hold its business's lock until TCP times out."""
    connection.execute("SET idle_in_transaction_session_timeout = '60s'")
    connection.commit()


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]


def build_business_index(name: str, column_name: str, *, unique: bool = False) -> Index:
    """Index (business_id, `column_name`), only for queries that filter on `column_name`.

    Without the predicate, a table with missing or stale statistics makes PostgreSQL choose this
    index for primary-key lookups and foreign-key checks too, and each then scans the business.
    """
    predicate = text(f"{column_name} IS NOT NULL")
    return Index(name, "business_id", column_name, unique=unique, postgresql_where=predicate)
