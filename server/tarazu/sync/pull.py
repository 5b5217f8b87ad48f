"""All records of one change share one version, so a page never splits a change."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlmodel import Session

from tarazu.access.service import Access, require_access
from tarazu.businesses.models import Business
from tarazu.clock import get_time_ms
from tarazu.records.definitions import RECORD_DEFINITIONS
from tarazu.records.repository import get_record_table, load_rows
from tarazu.sync.cursors import Cursor, format_cursor, load_fingerprint, parse_cursor
from tarazu.sync.read_access import build_visible_record
from tarazu.sync.schemas import PullResponse, SyncRecord

MAX_PAGE_RECORD_COUNT = 500


def pull_page(
    session: Session, user_id: UUID, business_id: UUID, since: str | None, limit: int
) -> PullResponse:
    """A page exceeds `limit` records only to complete its last change."""
    # End the authentication transaction, so that the membership and the page share one snapshot.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    access = require_access(session, user_id, business_id)
    latest_version = session.get_one(Business, business_id).version

    version, reset, restored = 0, False, False
    if since is not None:
        cursor = parse_cursor(since)
        fingerprint = load_fingerprint(session, business_id, cursor.version)
        restored = cursor.version > latest_version or cursor.fingerprint != fingerprint
        reset = restored or cursor.scope_version != access.scope_version
        version = 0 if reset else cursor.version

    records: list[SyncRecord] = []
    if since is None or reset or version < latest_version:
        end_version = _find_page_end_version(session, business_id, version, limit) or latest_version
        records = _load_visible_records(session, access, version + 1, end_version)
        version = end_version
        fingerprint = load_fingerprint(session, business_id, version)
    return PullResponse(
        reset=reset,
        restored=restored,
        records=records,
        cursor=format_cursor(Cursor(access.scope_version, version, fingerprint)),
        version=version,
        latest_version=latest_version,
        server_time=get_time_ms(),
    )


def _find_page_end_version(
    session: Session, business_id: UUID, after_version: int, limit: int
) -> int | None:
    """Return None when fewer than `limit` records remain."""
    versions_per_table = (
        select(table.c.version)
        .where(table.c.business_id == business_id, table.c.version > after_version)
        .order_by(table.c.version)
        .limit(limit)
        for table in map(get_record_table, RECORD_DEFINITIONS)
    )
    statement = union_all(*versions_per_table).order_by("version")
    end_version: int | None = session.connection().scalar(statement.offset(limit - 1).limit(1))
    return end_version


def _load_visible_records(
    session: Session, access: Access, first_version: int, last_version: int
) -> list[SyncRecord]:
    records = []
    for record_type in RECORD_DEFINITIONS:
        is_in_page = get_record_table(record_type).c.version.between(first_version, last_version)
        for row in load_rows(session, access.business_id, record_type, is_in_page):
            if record := build_visible_record(access, record_type, row):
                records.append(record)
    return records
