"""Each synced record type declares its fields once, as `<Type>Fields`.

Its table adds `RecordRow` to those fields, and its API response adds `RecordMetadata`.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, PrimaryKeyConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.schema import SchemaItem
from sqlmodel import Field, SQLModel

from tarazu.database import build_business_index
from tarazu.schemas import ApiModel, Timestamp

# A stored record by column name, with its child rows under their field names.
Row = dict[str, Any]


class RecordMetadata(ApiModel):
    business_id: UUID
    id: UUID
    created_by: UUID
    # The timestamps of the first and latest change, and the latest change's arrival time.
    created_at: Timestamp
    updated_at: Timestamp
    synced_at: Timestamp


class TableModel(ApiModel, SQLModel):
    # The bases declare different types for model_config. Pydantic still merges both values.
    model_config = SQLModel.model_config


class RecordRow(RecordMetadata, TableModel):
    version: int = Field(sa_type=BigInteger)
    # The timestamp of the winning change per field. An absent field dates from created_at.
    field_timestamps: dict[str, int] = Field(sa_type=JSONB)
    # This row plus its child rows. Sync requests are sized by it before they load the children.
    row_count: int


class ChildRow(TableModel):
    business_id: UUID
    parent_id: UUID
    position: int


def build_creation_metadata(
    business_id: UUID, record_id: UUID, user_id: UUID, timestamp: int
) -> Row:
    return {
        "business_id": business_id,
        "id": record_id,
        "created_by": user_id,
        "created_at": timestamp,
        "updated_at": timestamp,
        "field_timestamps": {},
    }


def build_record_constraints(table_name: str, *store_columns: str) -> tuple[SchemaItem, ...]:
    store_key = ["stores.business_id", "stores.id"]
    return (
        PrimaryKeyConstraint("business_id", "id"),
        ForeignKeyConstraint(["business_id"], ["businesses.id"]),
        build_business_index(f"ix_{table_name}_version", "version"),
        *(ForeignKeyConstraint(["business_id", column], store_key) for column in store_columns),
    )


def build_child_constraints(parent_table: str) -> tuple[SchemaItem, ...]:
    parent_key = [f"{parent_table}.business_id", f"{parent_table}.id"]
    return (
        PrimaryKeyConstraint("business_id", "parent_id", "position"),
        ForeignKeyConstraint(["business_id", "parent_id"], parent_key),
    )
