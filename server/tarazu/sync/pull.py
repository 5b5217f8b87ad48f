"""All records of one change share one version, so a page never splits a change."""

from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, literal, select, union_all
from sqlmodel import Session, col

from tarazu.access.service import Access, require_access
from tarazu.businesses.models import Business
from tarazu.clock import get_time_ms
from tarazu.records.definitions import RECORD_DEFINITIONS
from tarazu.records.repository import get_record_table, load_rows_by_version
from tarazu.sync.cursors import Cursor, format_cursor, load_fingerprint, parse_cursor
from tarazu.sync.limits import MAX_ROWS_PER_REQUEST
from tarazu.sync.read_access import build_visible_record
from tarazu.sync.schemas import PullResponse, SyncRecord

# With stale statistics PostgreSQL sorts every later row to apply a LIMIT, so the range is bounded.
MAX_VERSIONS_PER_PAGE = 500

_VERSION_QUERY = select(col(Business.version)).where(col(Business.id) == bindparam("business_id"))


def pull_page(
    session: Session, user_id: UUID, business_id: UUID, since: str | None, limit: int
) -> PullResponse:
    """A page exceeds `limit` records or MAX_ROWS_PER_REQUEST only to complete its last change."""
    # End the authentication transaction, so that the membership and the page share one snapshot.
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    access = require_access(session, user_id, business_id)
    latest_version = session.scalars(_VERSION_QUERY, {"business_id": business_id}).one()

    version, reset, restored = 0, False, False
    if since is not None:
        cursor = parse_cursor(since)
        fingerprint = load_fingerprint(session, business_id, cursor.version)
        restored = cursor.version > latest_version or cursor.fingerprint != fingerprint
        reset = restored or cursor.scope_version != access.scope_version
        version = 0 if reset else cursor.version

    records: list[SyncRecord] = []
    if since is None or reset or version < latest_version:
        records, version = _load_page(session, access, version, latest_version, limit)
        fingerprint = load_fingerprint(session, business_id, version)
    # Validation would try every model of the SyncRecord union on each record, which is slow.
    return PullResponse.model_construct(
        reset=reset,
        restored=restored,
        records=records,
        cursor=format_cursor(Cursor(access.scope_version, version, fingerprint)),
        version=version,
        latest_version=latest_version,
        server_time=get_time_ms(),
    )


def _load_page(
    session: Session, access: Access, after_version: int, latest_version: int, limit: int
) -> tuple[list[SyncRecord], int]:
    """Return the visible records of the page, and its last version."""
    end_version = min(latest_version, after_version + MAX_VERSIONS_PER_PAGE)
    parameters = {
        "business_id": access.business_id,
        "first": after_version + 1,
        "last": end_version,
        "limit": limit,
    }
    candidates = session.connection().execute(_build_candidate_query(), parameters).all()
    row_count = 0
    for record_count, candidate in enumerate(candidates, start=1):
        row_count += candidate.row_count
        if record_count >= limit or row_count >= MAX_ROWS_PER_REQUEST:
            end_version = candidate.version
            break
    record_types = {row.record_type for row in candidates if row.version <= end_version}

    records = []
    for record_type in sorted(record_types):
        rows = load_rows_by_version(
            session, access.business_id, record_type, after_version + 1, end_version
        )
        for row in rows:
            if record := build_visible_record(access, record_type, row):
                records.append(record)
    return records, end_version


@cache
def _build_candidate_query() -> Executable:
    """Select the type, version and size of each table's next `limit` records, in version order."""
    queries = []
    for record_type in RECORD_DEFINITIONS:
        table = get_record_table(record_type)
        queries.append(
            select(literal(record_type).label("record_type"), table.c.version, table.c.row_count)
            .where(table.c.business_id == bindparam("business_id"))
            .where(table.c.version.between(bindparam("first"), bindparam("last")))
            .order_by(table.c.version)
            .limit(bindparam("limit"))
        )
    return union_all(*queries).order_by("version")
