"""Fixed-window counters in PostgreSQL, shared by all workers."""

import math

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, Session, SQLModel, col

from tarazu.clock import SECOND_MS, get_time_ms
from tarazu.errors import RateLimitError
from tarazu.schemas import Timestamp


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"

    key: str = Field(primary_key=True)
    request_count: int
    expires_at: Timestamp


def enforce_rate_limit(session: Session, key: str, limit: int, window_ms: int) -> None:
    """Count one request under `key` and commit, so that a request that fails later still counts."""
    now = get_time_ms()
    count_column = col(RateLimitWindow.request_count)
    expiry_column = col(RateLimitWindow.expires_at)
    is_expired = expiry_column <= now
    statement = (
        insert(RateLimitWindow)
        .values(key=key, request_count=1, expires_at=now + window_ms)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "request_count": case((is_expired, 1), else_=count_column + 1),
                "expires_at": case((is_expired, now + window_ms), else_=expiry_column),
            },
        )
        .returning(count_column, expiry_column)
    )
    request_count, expires_at = session.connection().execute(statement).one()
    session.commit()
    if request_count > limit:
        raise RateLimitError(math.ceil((expires_at - now) / SECOND_MS))
