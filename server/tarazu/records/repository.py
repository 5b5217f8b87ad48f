"""Reads and writes records as plain rows, with one statement per table for any row count."""

from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Table, bindparam, delete, select
from sqlmodel import Session

from tarazu.bulk import match_any, write_rows
from tarazu.database import get_table
from tarazu.records.base import Row
from tarazu.records.definitions import RECORD_DEFINITIONS, RecordType


def get_record_table(record_type: RecordType) -> Table:
    return get_table(RECORD_DEFINITIONS[record_type].table_model)


def load_rows_by_id(
    session: Session, business_id: UUID, record_type: RecordType, ids: Collection[UUID]
) -> list[Row]:
    query = _build_key_query(get_record_table(record_type), "id")
    rows = _fetch_rows(session, query, {"business_id": business_id, "values": list(ids)})
    return _attach_children(session, business_id, record_type, rows)


def load_rows_by_version(
    session: Session,
    business_id: UUID,
    record_type: RecordType,
    first_version: int,
    last_version: int,
) -> list[Row]:
    parameters = {"business_id": business_id, "first": first_version, "last": last_version}
    rows = _fetch_rows(session, _build_version_query(get_record_table(record_type)), parameters)
    return _attach_children(session, business_id, record_type, rows)


def save_rows(
    session: Session,
    business_id: UUID,
    record_type: RecordType,
    rows: Sequence[Row],
    *,
    overwrite: bool = True,
) -> None:
    """Pass `overwrite=False` for `rows` that are known to be new, which is faster."""
    if not rows:
        return
    child_models = RECORD_DEFINITIONS[record_type].child_models
    parent_rows = [row | dict.fromkeys(child_models) for row in rows]
    write_rows(session, get_record_table(record_type), parent_rows, overwrite=overwrite)
    for field_name, child_model in child_models.items():
        child_table = get_table(child_model)
        if overwrite:
            parameters = {"business_id": business_id, "values": [row["id"] for row in rows]}
            session.connection().execute(_build_child_deletion(child_table), parameters)
        children = [
            {**child, "business_id": business_id, "parent_id": row["id"], "position": position}
            for row in rows
            for position, child in enumerate(row[field_name])
        ]
        write_rows(session, child_table, children)


def _attach_children(
    session: Session, business_id: UUID, record_type: RecordType, rows: list[Row]
) -> list[Row]:
    if not rows:
        return rows
    rows_by_id = {row["id"]: row for row in rows}
    parameters = {"business_id": business_id, "values": list(rows_by_id)}
    for field_name, child_model in RECORD_DEFINITIONS[record_type].child_models.items():
        for row in rows:
            row[field_name] = []
        query = _build_key_query(get_table(child_model), "parent_id")
        for child in _fetch_rows(session, query, parameters):
            rows_by_id[child["parent_id"]][field_name].append(child)
    return rows


def _fetch_rows(session: Session, query: Executable, parameters: Row) -> list[Row]:
    result = session.connection().execute(query, parameters)
    column_names = list(map(str, result.keys()))
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


@cache
def _build_key_query(table: Table, column_name: str) -> Executable:
    return select(table).where(match_any(table, column_name)).order_by(*table.primary_key)


@cache
def _build_version_query(table: Table) -> Executable:
    return select(table).where(
        table.c.business_id == bindparam("business_id"),
        table.c.version.between(bindparam("first"), bindparam("last")),
    )


@cache
def _build_child_deletion(table: Table) -> Executable:
    return delete(table).where(match_any(table, "parent_id"))
