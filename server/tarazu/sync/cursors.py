from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from tarazu.sync.models import ChangeLogEntry

CURSOR_PATTERN = r"^[0-9]{1,15}\.[0-9]{1,15}\.[0-9a-f]{1,8}$"

_LATEST_CHANGE_QUERY = (
    select(ChangeLogEntry.change_id)
    .where(ChangeLogEntry.business_id == bindparam("business_id"))
    .where(ChangeLogEntry.version <= bindparam("version"))
    .order_by(col(ChangeLogEntry.version).desc())
    .limit(1)
)


@dataclass(frozen=True)
class Cursor:
    scope_version: int
    version: int
    # A database restored from a backup issues the same versions again, for other changes.
    fingerprint: str


def parse_cursor(text: str) -> Cursor:
    scope_version, version, fingerprint = text.split(".")
    return Cursor(int(scope_version), int(version), fingerprint)


def format_cursor(cursor: Cursor) -> str:
    return f"{cursor.scope_version}.{cursor.version}.{cursor.fingerprint}"


def load_fingerprint(session: Session, business_id: UUID, version: int) -> str:
    """Return the random end of the id of the newest pushed change up to `version`."""
    parameters = {"business_id": business_id, "version": version}
    change_id = session.exec(_LATEST_CHANGE_QUERY, params=parameters).first()
    return change_id.hex[-8:] if change_id else "0"
