import hashlib
import secrets

from sqlmodel import Session, or_, select

from tarazu.auth.models import User, UserSession
from tarazu.auth.schemas import SessionResponse, UserResponse
from tarazu.clock import DAY_MS, get_time_ms
from tarazu.errors import UnauthorizedError

SESSION_LIFETIME_MS = 90 * DAY_MS


def create_session(session: Session, user: User) -> SessionResponse:
    token = secrets.token_urlsafe(32)
    expires_at = get_time_ms() + SESSION_LIFETIME_MS
    session.add(UserSession(user_id=user.id, token_hash=_hash_token(token), expires_at=expires_at))
    session.commit()
    return _build_session_response(token, user)


def authenticate_token(session: Session, token: str) -> UserSession:
    token_hash = _hash_token(token)
    user_session = session.exec(
        select(UserSession).where(
            or_(UserSession.token_hash == token_hash, UserSession.next_token_hash == token_hash),
            UserSession.expires_at > get_time_ms(),
        )
    ).first()
    if user_session is None:
        raise UnauthorizedError("The session token is unknown or expired")
    if user_session.next_token_hash == token_hash:
        user_session.token_hash = token_hash
        user_session.next_token_hash = None
        session.commit()
    return user_session


def refresh_session(session: Session, user_session: UserSession) -> SessionResponse:
    token = secrets.token_urlsafe(32)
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
