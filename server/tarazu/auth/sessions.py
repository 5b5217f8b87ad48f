import hashlib
import secrets

from sqlalchemy import bindparam
from sqlmodel import Session, or_, select, update

from tarazu.auth.code_hashes import hash_code
from tarazu.auth.models import User, UserSession
from tarazu.auth.schemas import SessionResponse, UserResponse
from tarazu.clock import DAY_MS, get_time_ms
from tarazu.errors import UnauthorizedError
from tarazu.settings import Settings

SESSION_LIFETIME_MS = 90 * DAY_MS

_TOKEN_QUERY = select(UserSession).where(
    or_(
        UserSession.token_hash == bindparam("token_hash"),
        UserSession.next_token_hash == bindparam("token_hash"),
    ),
    UserSession.expires_at > bindparam("now"),
)


def create_session(session: Session, user: User) -> SessionResponse:
    token = secrets.token_urlsafe(32)
    expires_at = get_time_ms() + SESSION_LIFETIME_MS
    session.add(UserSession(user_id=user.id, token_hash=_hash_token(token), expires_at=expires_at))
    session.commit()
    return _build_session_response(token, user)


def authenticate_token(session: Session, token: str) -> UserSession:
    token_hash = _hash_token(token)
    parameters = {"token_hash": token_hash, "now": get_time_ms()}
    user_session = session.exec(_TOKEN_QUERY, params=parameters).first()
    if user_session is None:
        raise UnauthorizedError("The session token is unknown or expired")
    if user_session.next_token_hash == token_hash:
        # The condition keeps a newer token that a parallel refresh has stored since the read.
        session.exec(
            update(UserSession)
            .filter_by(next_token_hash=token_hash)
            .values(token_hash=token_hash, next_token_hash=None)
        )
        session.commit()
    return user_session


def refresh_session(session: Session, settings: Settings, current_token: str) -> SessionResponse:
    user_session = authenticate_token(session, current_token)
    # A repeated request derives the same token, so it cannot invalidate the one the phone kept.
    token = hash_code(settings, f"refresh:{current_token}")
    user_session.next_token_hash = _hash_token(token)
    user_session.expires_at = get_time_ms() + SESSION_LIFETIME_MS
    user = session.get_one(User, user_session.user_id)
    session.commit()
    return _build_session_response(token, user)


def delete_session(session: Session, user_session: UserSession) -> None:
    session.delete(user_session)
    session.commit()


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def _build_session_response(token: str, user: User) -> SessionResponse:
    return SessionResponse(token=token, user=UserResponse.model_validate(user))
