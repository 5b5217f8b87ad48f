from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel

from tarazu.schemas import OptionalTimestamp


class Business(SQLModel, table=True):
    __tablename__ = "businesses"

    id: UUID = Field(primary_key=True)
    owner_id: UUID = Field(foreign_key="users.id", index=True)
    # Incremented once per change, under this row's lock.
    version: int = Field(default=0, sa_type=BigInteger)
    deleted_at: OptionalTimestamp = None
