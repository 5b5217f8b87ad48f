"""Reads and writes records as plain rows, with one statement per table for any row count."""

from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Table, delete, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import Session

from tarazu.database import get_table
from tarazu.records.base import Row
from tarazu.records.definitions import RECORD_DEFINITIONS, RecordType


def get_record_table(record_type: RecordType) -> Table:
    return get_table(RECORD_DEFINITIONS[record_type].table_model)


def load_rows(
    session: Session, business_id: UUID, record_type: RecordType, *conditions: ColumnElement[bool]
) -> list[Row]:
    connection = session.connection()
    table = get_record_table(record_type)
    result = connection.execute(
        select(table).where(table.c.business_id == business_id, *conditions)
    )
    rows_by_id: dict[UUID, Row] = {row["id"]: dict(row) for row in result.mappings()}
    if not rows_by_id:
        return []
    for field_name, child_model in RECORD_DEFINITIONS[record_type].child_models.items():
        child_table = get_table(child_model)
        for row in rows_by_id.values():
            row[field_name] = []
        children = connection.execute(
            select(child_table)
            .where(child_table.c.business_id == business_id)
            .where(child_table.c.parent_id.in_(rows_by_id))
            .order_by(child_table.c.parent_id, child_table.c.position)
        )
        for child in children.mappings():
            rows_by_id[child["parent_id"]][field_name].append(dict(child))
    return list(rows_by_id.values())


def load_rows_by_id(
    session: Session, business_id: UUID, record_type: RecordType, ids: Collection[UUID]
) -> list[Row]:
    return load_rows(session, business_id, record_type, get_record_table(record_type).c.id.in_(ids))


def save_rows(
    session: Session, business_id: UUID, record_type: RecordType, rows: Sequence[Row]
) -> None:
    connection = session.connection()
    table = get_record_table(record_type)
    column_names = table.columns.keys()
    connection.execute(
        _build_upsert(table), [{name: row[name] for name in column_names} for row in rows]
    )
    for field_name, child_model in RECORD_DEFINITIONS[record_type].child_models.items():
        child_table = get_table(child_model)
        connection.execute(
            delete(child_table)
            .where(child_table.c.business_id == business_id)
            .where(child_table.c.parent_id.in_([row["id"] for row in rows]))
        )
        children = [
            {**child, "business_id": business_id, "parent_id": row["id"], "position": position}
            for row in rows
            for position, child in enumerate(row[field_name])
        ]
        if children:
            connection.execute(child_table.insert(), children)


@cache
def _build_upsert(table: Table) -> Insert:
    statement = insert(table)
    updates = {
        column.name: statement.excluded[column.name]
        for column in table.columns
        if not column.primary_key
    }
    return statement.on_conflict_do_update(index_elements=["business_id", "id"], set_=updates)
