"""Statements whose text is the same for any number of rows, so each is compiled once."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ARRAY, ColumnElement, Executable, Table, any_, bindparam, select, text
from sqlmodel import Session

Value = TypeVar("Value")


def match_any(table: Table, column_name: str) -> ColumnElement[bool]:
    """Match the rows of parameter `business_id` whose `column_name` is in parameter `values`."""
    column = table.c[column_name]
    is_in_business = table.c.business_id == bindparam("business_id")
    return is_in_business & (column == any_(bindparam("values", type_=ARRAY(column.type))))


def find_existing_values(
    session: Session, business_id: UUID, table: Table, column_name: str, values: Sequence[Value]
) -> set[Value]:
    if not values:
        return set()
    parameters = {"business_id": business_id, "values": values}
    return set(session.connection().scalars(_build_value_query(table, column_name), parameters))


def write_rows(
    session: Session, table: Table, rows: Sequence[Mapping[str, Any]], *, overwrite: bool = False
) -> None:
    """Insert `rows` as one JSON parameter. Keys that are not columns of `table` are ignored."""
    if rows:
        parameters = {"rows": to_json(rows).decode()}
        session.connection().execute(_build_insert(table, overwrite), parameters)


@cache
def _build_value_query(table: Table, column_name: str) -> Executable:
    return select(table.c[column_name]).where(match_any(table, column_name))


@cache
def _build_insert(table: Table, overwrite: bool) -> Executable:
    sql = f"""
        INSERT INTO {table.name}
        SELECT * FROM json_populate_recordset(NULL::{table.name}, CAST(:rows AS json))"""
    if overwrite:
        key = ", ".join(table.primary_key.columns.keys())
        names = [column.name for column in table.columns if not column.primary_key]
        assignments = ", ".join(f'"{name}" = excluded."{name}"' for name in names)
        sql += f" ON CONFLICT ({key}) DO UPDATE SET {assignments}"
    return text(sql)
