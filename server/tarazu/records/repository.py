"""Reads and writes records as plain rows, in a number of statements that no row count changes."""

from collections.abc import Collection, Mapping
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Table, bindparam, delete, select
from sqlmodel import Session

from tarazu.bulk import select_by_values, write_rows
from tarazu.database import get_table
from tarazu.records.base import Row
from tarazu.records.definitions import RECORD_DEFINITIONS, RecordType

RecordsByType = Mapping[RecordType, list[Row]]


def get_record_table(record_type: RecordType) -> Table:
    return get_table(RECORD_DEFINITIONS[record_type].table_model)


def load_parent_rows(
    session: Session, business_id: UUID, record_type: RecordType, ids: Collection[UUID]
) -> list[Row]:
    """The rows lack their lines and charges until `attach_children` adds them."""
    if not ids:
        return []
    query = _build_id_query(get_record_table(record_type))
    return _fetch_rows(session, query, {"business_id": business_id, "values": list(ids)})


def load_rows_by_version(
    session: Session,
    business_id: UUID,
    record_type: RecordType,
    first_version: int,
    last_version: int,
) -> list[Row]:
    parameters = {"business_id": business_id, "first": first_version, "last": last_version}
    rows = _fetch_rows(session, _build_version_query(get_record_table(record_type)), parameters)
    attach_children(session, business_id, record_type, rows)
    return rows


def attach_children(
    session: Session, business_id: UUID, record_type: RecordType, rows: list[Row]
) -> None:
    rows_by_id = {row["id"]: row for row in rows}
    parameters = {"business_id": business_id, "values": list(rows_by_id)}
    for field_name, child_model in RECORD_DEFINITIONS[record_type].child_models.items():
        for row in rows:
            row[field_name] = []
        query = _build_child_query(get_table(child_model))
        for child in _fetch_rows(session, query, parameters):
            rows_by_id[child["parent_id"]][field_name].append(child)


def build_table_rows(records_by_type: RecordsByType) -> dict[Table, list[Row]]:
    """Split records into the rows of their parent and child tables, for `write_rows`."""
    rows_by_table = {}
    for record_type, records in records_by_type.items():
        child_models = RECORD_DEFINITIONS[record_type].child_models
        rows_by_table[get_record_table(record_type)] = [
            {
                **record,
                **dict.fromkeys(child_models),
                "row_count": 1 + sum(len(record[field_name]) for field_name in child_models),
            }
            for record in records
        ]
        for field_name, child_model in child_models.items():
            rows_by_table[get_table(child_model)] = [
                {
                    **child,
                    "business_id": record["business_id"],
                    "parent_id": record["id"],
                    "position": position,
                }
                for record in records
                for position, child in enumerate(record[field_name])
            ]
    return rows_by_table


def replace_records(session: Session, business_id: UUID, records_by_type: RecordsByType) -> None:
    for record_type, records in records_by_type.items():
        parameters = [{"business_id": business_id, "id": record["id"]} for record in records]
        for child_model in RECORD_DEFINITIONS[record_type].child_models.values():
            session.connection().execute(_build_child_deletion(get_table(child_model)), parameters)
    write_rows(session, build_table_rows(records_by_type), overwrite=True)


def _fetch_rows(session: Session, query: Executable, parameters: Row) -> list[Row]:
    result = session.connection().execute(query, parameters)
    column_names = list(map(str, result.keys()))
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


@cache
def _build_id_query(table: Table) -> Executable:
    return select_by_values(table, "id", table.c.keys())


@cache
def _build_child_query(table: Table) -> Executable:
    names = [column.name for column in table.c if column.name != "business_id"]
    return select_by_values(table, "parent_id", names).order_by("position")


@cache
def _build_version_query(table: Table) -> Executable:
    return select(table).where(
        table.c.business_id == bindparam("business_id"),
        table.c.version.between(bindparam("first"), bindparam("last")),
    )


@cache
def _build_child_deletion(table: Table) -> Executable:
    return delete(table).filter_by(business_id=bindparam("business_id"), parent_id=bindparam("id"))
