"""A cursor is `<scope_version>.<version>`. All records of one change share one version."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlmodel import Session

from tarazu.access.service import Access, require_access
from tarazu.businesses.models import Business
from tarazu.clock import get_time_ms
from tarazu.records.definitions import RECORD_DEFINITIONS
from tarazu.records.repository import get_record_table, load_rows
from tarazu.sync.read_access import build_visible_record
from tarazu.sync.schemas import PullResponse, SyncRecord

CURSOR_PATTERN = r"^[0-9]{1,15}\.[0-9]{1,15}$"
PAGE_RECORD_COUNT = 500


def pull_page(
    session: Session, user_id: UUID, business_id: UUID, since: str | None
) -> PullResponse:
    # End the authentication transaction, so that the membership and the page share one snapshot.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    access = require_access(session, user_id, business_id)
    latest_version = session.get_one(Business, business_id).version
    scope_version, version = map(int, since.split(".")) if since else (access.scope_version, 0)

    # A cursor is ahead of the business after the database is restored from a backup.
    reset = scope_version != access.scope_version or version > latest_version
    records: list[SyncRecord] = []
    if reset:
        version = 0
    elif version < latest_version:
        end_version = _find_page_end_version(session, business_id, version) or latest_version
        records = _load_visible_records(session, access, version + 1, end_version)
        version = end_version
    return PullResponse(
        reset=reset,
        records=records,
        cursor=f"{access.scope_version}.{version}",
        version=version,
        latest_version=latest_version,
        server_time=get_time_ms(),
    )


def _find_page_end_version(session: Session, business_id: UUID, after_version: int) -> int | None:
    """Return None when fewer than PAGE_RECORD_COUNT records remain."""
    versions_per_table = (
        select(table.c.version)
        .where(table.c.business_id == business_id, table.c.version > after_version)
        .order_by(table.c.version)
        .limit(PAGE_RECORD_COUNT)
        for table in map(get_record_table, RECORD_DEFINITIONS)
    )
    statement = union_all(*versions_per_table).order_by("version")
    end_version: int | None = session.connection().scalar(
        statement.offset(PAGE_RECORD_COUNT - 1).limit(1)
    )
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
