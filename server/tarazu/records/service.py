"""Record writes that originate on the server. They reach phones through the normal pull."""

from typing import Any
from uuid import UUID

from sqlmodel import Session

from tarazu.bulk import write_rows
from tarazu.businesses.models import Business
from tarazu.clock import get_time_ms
from tarazu.records.base import RecordRow, build_creation_metadata
from tarazu.records.definitions import RecordType
from tarazu.records.repository import build_table_rows
from tarazu.schemas import ApiModel


def lock_business(session: Session, business_id: UUID) -> Business:
    """Serialize the business's writers until commit, so that versions commit in order."""
    return session.get_one(
        Business, business_id, with_for_update={"key_share": True}, populate_existing=True
    )


def allocate_version(business: Business) -> int:
    """Return the next version of a `business` that `lock_business` returned."""
    business.version += 1
    return business.version


def insert_record(
    session: Session,
    business: Business,
    user_id: UUID,
    record_type: RecordType,
    record_id: UUID,
    fields: ApiModel,
) -> None:
    now = get_time_ms()
    row = fields.model_dump() | build_creation_metadata(business.id, record_id, user_id, now)
    row |= {"version": allocate_version(business), "synced_at": now}
    write_rows(session, build_table_rows({record_type: [row]}))


def update_record(business: Business, record: RecordRow, values: dict[str, Any]) -> None:
    now = get_time_ms()
    record.sqlmodel_update(values)
    record.field_timestamps = record.field_timestamps | dict.fromkeys(values, now)
    record.updated_at = record.synced_at = now
    record.version = allocate_version(business)
