from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tarazu.auth.models import User, UserSession
from tarazu.auth.providers import IdentityProviders
from tarazu.auth.sessions import authenticate_token
from tarazu.dependencies import DatabaseSession
from tarazu.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_bearer_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_user_session(token: BearerToken, session: DatabaseSession) -> UserSession:
    return authenticate_token(session, token)


CurrentSession = Annotated[UserSession, Depends(get_user_session)]


async def get_user_id(user_session: CurrentSession) -> UUID:
    return user_session.user_id


CurrentUserId = Annotated[UUID, Depends(get_user_id)]


def get_user(user_id: CurrentUserId, session: DatabaseSession) -> User:
    return session.get_one(User, user_id)


CurrentUser = Annotated[User, Depends(get_user)]


async def get_identity_providers(request: Request) -> IdentityProviders:
    providers: IdentityProviders = request.app.state.identity_providers
    return providers


AppIdentityProviders = Annotated[IdentityProviders, Depends(get_identity_providers)]
