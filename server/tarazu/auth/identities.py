from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from tarazu.auth.apple import AppleClient
from tarazu.auth.id_tokens import IdTokenClaims, IdTokenVerifier
from tarazu.auth.models import ProviderName, User, UserIdentity
from tarazu.auth.schemas import AppleSignInRequest
from tarazu.auth.users import get_or_create_user
from tarazu.errors import ApiError


def authenticate_google_user(session: Session, verifier: IdTokenVerifier, id_token: str) -> User:
    claims = verifier.verify_token(id_token)
    identity = _get_or_create_identity(session, "google", claims, claims.name)
    return session.get_one(User, identity.user_id)


def authenticate_apple_user(session: Session, apple: AppleClient, body: AppleSignInRequest) -> User:
    claims = apple.verify_token(body.id_token, body.nonce)
    refresh_token = apple.fetch_refresh_token(body.authorization_code)
    identity = _get_or_create_identity(session, "apple", claims, body.full_name)
    identity.apple_refresh_token = refresh_token
    return session.get_one(User, identity.user_id)


def _get_or_create_identity(
    session: Session, provider: ProviderName, claims: IdTokenClaims, display_name: str | None
) -> UserIdentity:
    if identity := session.get(UserIdentity, (provider, claims.sub)):
        return identity
    # A user's email grants email sign-in and invitations, so an unverified one creates no user.
    if claims.email is None or not claims.email_verified:
        raise ApiError("id_token has no verified email", "email_unverified")
    user = get_or_create_user(session, claims.email.lower(), display_name)
    session.exec(
        insert(UserIdentity)
        .values(provider=provider, subject=claims.sub, user_id=user.id)
        .on_conflict_do_nothing()
    )
    return session.get_one(UserIdentity, (provider, claims.sub))
