from sqlalchemy import Engine, Table, make_url
from sqlmodel import SQLModel, create_engine


def create_database_engine(database_url: str) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    # hide_parameters keeps business data out of logged exceptions.
    return create_engine(url, pool_size=10, pool_pre_ping=True, hide_parameters=True)


def get_table(model: type[SQLModel]) -> Table:
    return SQLModel.metadata.tables[str(model.__tablename__)]
