from alembic import context
from sqlmodel import SQLModel

import tarazu.main  # noqa: F401  (importing the routers registers every table)
from tarazu.database import create_database_engine
from tarazu.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
