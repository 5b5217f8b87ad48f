from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSON
from sqlmodel import Field, SQLModel

from tarazu.database import build_business_index
from tarazu.schemas import Timestamp


class ChangeLogEntry(SQLModel, table=True):
    """One record of one accepted change. This is the edit log of CGST Rule 56(8)."""

    __tablename__ = "change_log"
    __table_args__ = (
        build_business_index("ix_change_log_record", "record_id"),
        build_business_index("ix_change_log_version", "version"),
    )

    business_id: UUID = Field(foreign_key="businesses.id", primary_key=True)
    change_id: UUID = Field(primary_key=True)
    position: int = Field(primary_key=True)
    version: int = Field(sa_type=BigInteger)
    user_id: UUID
    device_id: UUID
    timestamp: Timestamp
    received_at: Timestamp
    record_type: str
    record_id: UUID
    changed_fields: dict[str, Any] = Field(sa_type=JSON)


class Device(SQLModel, table=True):
    __tablename__ = "devices"
    __table_args__ = (UniqueConstraint("business_id", "sequence"),)

    business_id: UUID = Field(foreign_key="businesses.id", primary_key=True)
    user_id: UUID = Field(primary_key=True)
    id: UUID = Field(primary_key=True)
    # Counts from 1 in each business. Its base-36 form names the device's overflow series.
    sequence: int
