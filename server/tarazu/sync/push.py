"""A push reads what its changes touch, applies them in memory, and writes each table once."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlmodel import Session, select

from tarazu.access.service import Access, load_access
from tarazu.bulk import find_existing_values, write_rows
from tarazu.clock import get_time_ms
from tarazu.database import get_table
from tarazu.records.businesses import Store
from tarazu.records.definitions import RecordType
from tarazu.records.documents import Document
from tarazu.records.repository import load_rows_by_id, save_rows
from tarazu.records.service import lock_business
from tarazu.sync.models import ChangeLogEntry
from tarazu.sync.push_batch import PushBatch, RecordKey, get_record_key
from tarazu.sync.read_access import build_visible_record
from tarazu.sync.rejections import ChangeRejectedError
from tarazu.sync.schemas import (
    Change,
    ChangeResult,
    PushRequest,
    PushResponse,
    RecordPatch,
    SyncRecord,
)


def push_changes(session: Session, user_id: UUID, body: PushRequest) -> PushResponse:
    # A revoked member is let through, to learn which of its changes were accepted earlier.
    access = load_access(session, user_id, body.business_id)
    business = lock_business(session, body.business_id)
    batch = _load_batch(session, access, business.version, body)
    stored_keys = set(batch.rows)
    results = [_apply_change(batch, change) for change in body.changes]
    _save_batch(session, batch, stored_keys)
    business.version = batch.version
    session.commit()
    for change, result in zip(body.changes, results, strict=True):
        result.records = [_build_current_record(batch, patch) for patch in change.records]
    return PushResponse(results=results, server_time=batch.server_time)


def _load_batch(session: Session, access: Access, version: int, body: PushRequest) -> PushBatch:
    business_id = access.business_id
    patches = [patch for change in body.changes for patch in change.records]
    rows = {
        (record_type, row["id"]): row
        for record_type, ids in _group_ids(filter(None, map(get_record_key, patches))).items()
        for row in load_rows_by_id(session, business_id, record_type, ids)
    }
    change_ids = [change.id for change in body.changes]
    accepted_change_ids = find_existing_values(
        session, business_id, get_table(ChangeLogEntry), "change_id", change_ids
    )
    return PushBatch(
        access=access,
        device_id=body.device_id,
        server_time=get_time_ms(),
        version=version,
        rows=rows,
        accepted_change_ids=accepted_change_ids,
        store_ids=set(session.exec(select(Store.id).where(Store.business_id == business_id))),
        used_numbers=_load_used_numbers(session, business_id, patches),
    )


def _load_used_numbers(session: Session, business_id: UUID, patches: list[RecordPatch]) -> set[str]:
    values = (patch.values.get("number") for patch in patches)
    # These values are not validated yet, and PostgreSQL refuses NUL and lone surrogates.
    numbers = [value for value in values if isinstance(value, str) and value.isprintable()]
    return find_existing_values(session, business_id, get_table(Document), "number", numbers)


def _apply_change(batch: PushBatch, change: Change) -> ChangeResult:
    result = ChangeResult(change_id=change.id, status="accepted", rejection=None, records=[])
    if change.id in batch.accepted_change_ids:
        result.status = "duplicate"
        return result
    try:
        batch.apply_change(change)
    except ChangeRejectedError as error:
        result.status = "rejected"
        result.rejection = error.rejection
    return result


def _save_batch(session: Session, batch: PushBatch, stored_keys: set[RecordKey]) -> None:
    new_keys = batch.changed_keys - stored_keys
    for keys, overwrite in ((new_keys, False), (batch.changed_keys & stored_keys, True)):
        for record_type, ids in _group_ids(keys).items():
            rows = [batch.rows[record_type, record_id] for record_id in sorted(ids)]
            save_rows(session, batch.access.business_id, record_type, rows, overwrite=overwrite)
    write_rows(session, get_table(ChangeLogEntry), batch.log_rows)


def _build_current_record(batch: PushBatch, patch: RecordPatch) -> SyncRecord | None:
    key = get_record_key(patch)
    if key is None or key not in batch.rows:
        return None
    return build_visible_record(batch.access, key[0], batch.rows[key])


def _group_ids(keys: Iterable[RecordKey]) -> dict[RecordType, set[UUID]]:
    ids_by_type: dict[RecordType, set[UUID]] = defaultdict(set)
    for record_type, record_id in keys:
        ids_by_type[record_type].add(record_id)
    return ids_by_type
