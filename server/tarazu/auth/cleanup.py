"""Deletes expired codes, sessions and rate-limit windows: `python -m tarazu.auth.cleanup`."""

from sqlmodel import Session, col, delete

from tarazu.auth.models import EmailCode, UserSession
from tarazu.clock import get_time_ms
from tarazu.database import create_database_engine
from tarazu.rate_limits import RateLimitWindow
from tarazu.settings import DatabaseSettings


def delete_expired_rows(session: Session) -> None:
    now = get_time_ms()
    for model in (EmailCode, UserSession, RateLimitWindow):
        session.exec(delete(model).where(col(model.expires_at) <= now))
    session.commit()


if __name__ == "__main__":
    with Session(create_database_engine(DatabaseSettings().database_url)) as database_session:
        delete_expired_rows(database_session)
