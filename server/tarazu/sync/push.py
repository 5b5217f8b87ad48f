"""A push reads what its changes touch, applies them in memory, and writes the result once."""

import logging
from uuid import UUID

from sqlmodel import Session

from tarazu.sync.push_batch import PushBatch, get_record_key
from tarazu.sync.push_repository import load_batch, save_batch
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

logger = logging.getLogger(__name__)


def push_changes(session: Session, user_id: UUID, body: PushRequest) -> PushResponse:
    batch = load_batch(session, user_id, body)
    results = [_apply_change(batch, change) for change in body.changes]
    save_batch(session, batch)
    session.commit()
    for change, result in zip(body.changes, results, strict=True):
        result.records = [_build_current_record(batch, patch) for patch in change.records]
    return PushResponse(results=results, server_time=batch.server_time)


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
        # The app's forms refuse invalid values, so this indicates a defect in the app.
        if error.rejection.code == "invalid":
            logger.warning("Rejected change_id %s: %s", change.id, error)
    return result


def _build_current_record(batch: PushBatch, patch: RecordPatch) -> SyncRecord | None:
    key = get_record_key(patch)
    if key is None or key not in batch.rows:
        return None
    return build_visible_record(batch.access, key[0], batch.rows[key])
