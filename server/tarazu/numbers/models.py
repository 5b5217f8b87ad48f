from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, UniqueConstraint
from sqlmodel import Field, SQLModel

_SERIES_KEY = ["number_series.business_id", "number_series.id"]


class PrefixClaim(SQLModel, table=True):
    """Never deleted, so a prefix cannot pass to another series of the business."""

    __tablename__ = "prefix_claims"
    __table_args__ = (ForeignKeyConstraint(["business_id", "series_id"], _SERIES_KEY),)

    business_id: UUID = Field(primary_key=True)
    prefix: str = Field(primary_key=True)
    series_id: UUID


class NumberBlock(SQLModel, table=True):
    __tablename__ = "number_blocks"
    __table_args__ = (
        ForeignKeyConstraint(["business_id", "series_id"], _SERIES_KEY),
        UniqueConstraint("business_id", "series_id", "fiscal_year", "last_number"),
    )

    business_id: UUID = Field(primary_key=True)
    device_id: UUID = Field(primary_key=True)
    request_id: UUID = Field(primary_key=True)
    series_id: UUID
    fiscal_year: str
    first_number: int
    last_number: int
