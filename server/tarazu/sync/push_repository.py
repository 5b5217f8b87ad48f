"""The SQL of a push. Round trips dominate the time of a small push, so there are few."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlmodel import Session

from tarazu.access.service import load_access
from tarazu.bulk import find_existing_values, write_rows
from tarazu.businesses.models import Business
from tarazu.clock import get_time_ms
from tarazu.database import get_table
from tarazu.errors import RequestTooLargeError
from tarazu.records.base import Row
from tarazu.records.definitions import RecordType
from tarazu.records.repository import (
    attach_children,
    build_table_rows,
    get_record_table,
    load_parent_rows,
    replace_records,
)
from tarazu.sync.limits import MAX_ROWS_PER_REQUEST
from tarazu.sync.models import ChangeLogEntry
from tarazu.sync.push_batch import PushBatch, RecordKey, get_record_key
from tarazu.sync.schemas import PushRequest, RecordPatch

_BUSINESSES = get_table(Business)
_CHANGE_LOG = get_table(ChangeLogEntry)
_STORES = get_record_table("store")
_CHANGE_ID_COLUMN = (_CHANGE_LOG, "change_id")
_NUMBER_COLUMN = (get_record_table("document"), "number")

_IS_BUSINESS = _BUSINESSES.c.id == bindparam("business_id")
_STORE_IDS = select(_STORES.c.id).where(_STORES.c.business_id == _BUSINESSES.c.id)
# Takes the same lock as lock_business.
_LOCK_QUERY = (
    select(_BUSINESSES.c.version, func.array(_STORE_IDS.scalar_subquery()))
    .where(_IS_BUSINESS)
    .with_for_update(key_share=True)
)
_VERSION_UPDATE = update(_BUSINESSES).where(_IS_BUSINESS)


def load_batch(session: Session, user_id: UUID, body: PushRequest) -> PushBatch:
    """Lock the business until commit, and load what the changes of `body` refer to."""
    business_id = body.business_id
    locked_business = session.connection().execute(_LOCK_QUERY, {"business_id": business_id})
    # Read under the lock, because the membership can change while this request waits for it.
    # A revoked member is let through, to learn which of its changes were accepted earlier.
    access = load_access(session, user_id, business_id)
    version, store_ids = locked_business.one()

    patches = [patch for change in body.changes for patch in change.records]
    ids_by_type: dict[RecordType, list[UUID]] = defaultdict(list)
    for record_type, record_id in filter(None, map(get_record_key, patches)):
        ids_by_type[record_type].append(record_id)
    id_columns = {record_type: (get_record_table(record_type), "id") for record_type in ids_by_type}
    existing = find_existing_values(
        session,
        business_id,
        {
            _CHANGE_ID_COLUMN: [change.id for change in body.changes],
            _NUMBER_COLUMN: _list_numbers(patches),
            **{id_columns[record_type]: ids for record_type, ids in ids_by_type.items()},
        },
    )
    rows = {
        (record_type, row["id"]): row
        for record_type, column in id_columns.items()
        for row in load_parent_rows(session, business_id, record_type, existing[column])
    }
    _enforce_row_limit(patches, rows)
    for record_type, parent_rows in _group_rows(rows, rows.keys()).items():
        attach_children(session, business_id, record_type, parent_rows)
    return PushBatch(
        access=access,
        device_id=body.device_id,
        server_time=get_time_ms(),
        version=version,
        rows=rows,
        stored_keys=frozenset(rows),
        store_ids=set(store_ids),
        used_numbers=existing[_NUMBER_COLUMN],
        accepted_change_ids=existing[_CHANGE_ID_COLUMN],
    )


def save_batch(session: Session, batch: PushBatch) -> None:
    if not batch.changed_keys:
        return
    business_id = batch.access.business_id
    new_records = _group_rows(batch.rows, batch.changed_keys - batch.stored_keys)
    edited_records = _group_rows(batch.rows, batch.changed_keys & batch.stored_keys)
    write_rows(session, build_table_rows(new_records) | {_CHANGE_LOG: batch.log_rows})
    replace_records(session, business_id, edited_records)
    parameters = {"business_id": business_id, "version": batch.version}
    session.connection().execute(_VERSION_UPDATE, parameters)


def _list_numbers(patches: list[RecordPatch]) -> list[str]:
    values = (patch.values.get("number") for patch in patches)
    # These values are not validated yet, and PostgreSQL refuses NUL and lone surrogates.
    return [value for value in values if isinstance(value, str) and value.isprintable()]


def _enforce_row_limit(patches: list[RecordPatch], stored_rows: dict[RecordKey, Row]) -> None:
    """Each patch is answered with its whole record, so a small body can need a large response."""
    row_counts: dict[RecordKey | None, int] = {
        key: row["row_count"] for key, row in stored_rows.items()
    }
    keys = list(map(get_record_key, patches))
    for key, patch in zip(keys, patches, strict=True):
        child_count = sum(len(value) for value in patch.values.values() if isinstance(value, list))
        row_counts[key] = max(row_counts.get(key, 0), 1 + child_count)
    row_count = sum(row_counts[key] for key in keys)
    if row_count > MAX_ROWS_PER_REQUEST:
        raise RequestTooLargeError(f"The changes cover more than {MAX_ROWS_PER_REQUEST} rows")


def _group_rows(
    rows: dict[RecordKey, Row], keys: Iterable[RecordKey]
) -> dict[RecordType, list[Row]]:
    rows_by_type: dict[RecordType, list[Row]] = defaultdict(list)
    # A fixed order gives the same record types the same statement text.
    for key in sorted(keys):
        rows_by_type[key[0]].append(rows[key])
    return rows_by_type
