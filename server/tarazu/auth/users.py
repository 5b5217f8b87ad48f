from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, select

from tarazu.auth.models import User
from tarazu.clock import get_time_ms
from tarazu.schemas import MAX_NAME_LENGTH


def get_or_create_user(session: Session, email: str, display_name: str | None = None) -> User:
    name = (display_name or email.split("@")[0])[:MAX_NAME_LENGTH]
    session.exec(
        insert(User)
        .values(id=uuid4(), email=email, display_name=name, created_at=get_time_ms())
        .on_conflict_do_nothing(index_elements=["email"])
    )
    return session.exec(select(User).where(User.email == email)).one()
