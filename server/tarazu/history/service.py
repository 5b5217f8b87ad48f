from collections import deque
from collections.abc import Iterator
from uuid import UUID

from sqlmodel import Session, col, func, select

from tarazu.access.service import Access
from tarazu.errors import NotFoundError
from tarazu.history.schemas import DocumentRevision, RevisionPage
from tarazu.records.base import Row
from tarazu.records.businesses import StaffName
from tarazu.records.definitions import RECORD_DEFINITIONS
from tarazu.records.documents import Document, DocumentFields
from tarazu.sync.merge import merge_values, parse_patch_values
from tarazu.sync.models import ChangeLogEntry

# Each revision holds the whole document, which can have 500 lines.
PAGE_SIZE = 10
_DEFINITION = RECORD_DEFINITIONS["document"]


def load_revision_page(
    session: Session, access: Access, document_id: UUID, end_index: int | None
) -> RevisionPage:
    """Return the last PAGE_SIZE revisions before `end_index`, or the newest when it is None."""
    document = session.get(Document, (access.business_id, document_id))
    if document is None:
        raise NotFoundError(f"The business has no document_id {document_id}")
    access.require_store(document.store_id)

    steps = deque(enumerate(_replay_log(session, document, end_index)), maxlen=PAGE_SIZE + 1)
    previous_document = None
    if len(steps) > PAGE_SIZE:
        _, (_, previous_row) = steps.popleft()
        previous_document = DocumentFields.model_validate(previous_row)

    user_names = _load_user_names(session, access.business_id)
    revisions = [
        DocumentRevision(
            change_id=entry.change_id,
            user_name=user_names.get(entry.user_id),
            timestamp=entry.timestamp,
            received_at=entry.received_at,
            document=DocumentFields.model_validate(row),
        )
        for _, (entry, row) in steps
    ]
    start_index, _ = steps[0]
    return RevisionPage(
        revisions=revisions, start_index=start_index, previous_document=previous_document
    )


def _replay_log(
    session: Session, document: Document, entry_count: int | None
) -> Iterator[tuple[ChangeLogEntry, Row]]:
    """Yield each entry with the row that it leaves: by timestamp, and on a tie by arrival."""
    entries = session.exec(
        select(ChangeLogEntry)
        .where(
            ChangeLogEntry.business_id == document.business_id,
            ChangeLogEntry.record_id == document.id,
            ChangeLogEntry.record_type == "document",
        )
        # The creation stays first even if an edit carries an earlier timestamp.
        .order_by(
            func.greatest(ChangeLogEntry.timestamp, document.created_at),
            col(ChangeLogEntry.version),
        )
        .limit(entry_count)
        .execution_options(yield_per=PAGE_SIZE)
    )
    row: Row = {"created_at": document.created_at, "updated_at": 0, "field_timestamps": {}}
    for entry in entries:
        values = parse_patch_values(_DEFINITION, entry.changed_fields)
        # Only the creation has fields that `row` lacks.
        row = merge_values(_DEFINITION, values | row, values, entry.timestamp)
        yield entry, row


def _load_user_names(session: Session, business_id: UUID) -> dict[UUID, str]:
    staff_names = session.exec(select(StaffName).where(StaffName.business_id == business_id))
    return {staff_name.user_id: staff_name.name for staff_name in staff_names}
