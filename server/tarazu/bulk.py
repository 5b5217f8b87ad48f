"""Statements that cover several tables and any number of rows in one round trip."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    Executable,
    Select,
    Table,
    bindparam,
    func,
    literal_column,
    select,
    text,
    true,
)
from sqlmodel import Session

# A table and the name of one of its columns.
TableColumn = tuple[Table, str]


def select_by_values(
    table: Table, column_name: str, result_names: Iterable[str], parameter: str = "values"
) -> Select[Any]:
    """Select from the rows of parameter `business_id` whose `column_name` is in list `parameter`.

    This is one index lookup per value. With `= ANY(values)`, PostgreSQL scans the whole business
    when its statistics say that businesses are small. OFFSET 0 stops it from flattening the join.
    """
    column = table.c[column_name]
    values = (
        func.unnest(bindparam(parameter, type_=ARRAY(column.type)))
        .table_valued("value")
        .render_derived()
    )
    matches = (
        select(*(table.c[name] for name in result_names))
        .where(table.c.business_id == bindparam("business_id"), column == values.c.value)
        .offset(literal_column("0"))
        .lateral()
    )
    return select(*matches.c).join_from(values, matches, true())


def find_existing_values(
    session: Session, business_id: UUID, candidates: Mapping[TableColumn, Collection[Any]]
) -> dict[TableColumn, set[Any]]:
    """Return those of each column's `candidates` that occur in a row of the business."""
    parameters = {
        f"values_{index}": list(values) for index, values in enumerate(candidates.values())
    }
    query = _build_value_query(tuple(candidates))
    row = session.connection().execute(query, {"business_id": business_id, **parameters}).one()
    return dict(zip(candidates, map(set, row), strict=True))


def write_rows(
    session: Session,
    rows_by_table: Mapping[Table, Sequence[Mapping[str, Any]]],
    *,
    overwrite: bool = False,
) -> None:
    """Insert each table's rows as one JSON parameter. Keys that are not columns are ignored."""
    tables = tuple(table for table, rows in rows_by_table.items() if rows)
    if tables:
        parameters = {table.name: to_json(rows_by_table[table]).decode() for table in tables}
        session.connection().execute(_build_write_statement(tables, overwrite), parameters)


@lru_cache
def _build_value_query(columns: tuple[TableColumn, ...]) -> Executable:
    subqueries = (
        select_by_values(table, name, [name], f"values_{index}").scalar_subquery()
        for index, (table, name) in enumerate(columns)
    )
    return select(*map(func.array, subqueries))


@lru_cache
def _build_write_statement(tables: tuple[Table, ...], overwrite: bool) -> Executable:
    # PostgreSQL checks foreign keys at the end of a statement, so the order of `tables` is free.
    inserts = (f"insert_{table.name} AS ({_format_insert(table, overwrite)})" for table in tables)
    return text(f"WITH {', '.join(inserts)} SELECT 1")


def _format_insert(table: Table, overwrite: bool) -> str:
    sql = f"""
        INSERT INTO {table.name}
        SELECT * FROM json_populate_recordset(NULL::{table.name}, CAST(:{table.name} AS json))"""
    if overwrite:
        key = ", ".join(table.primary_key.columns.keys())
        names = [column.name for column in table.columns if not column.primary_key]
        assignments = ", ".join(f'"{name}" = excluded."{name}"' for name in names)
        sql += f" ON CONFLICT ({key}) DO UPDATE SET {assignments}"
    return sql
