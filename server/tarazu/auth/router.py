from fastapi import APIRouter, Depends

from tarazu.auth import account, email_codes, identities, sessions
from tarazu.auth.dependencies import AppIdentityProviders, BearerToken, CurrentSession, CurrentUser
from tarazu.auth.schemas import (
    AppleSignInRequest,
    EmailCodeRequest,
    EmailVerifyRequest,
    GoogleSignInRequest,
    SessionResponse,
    UpdateAccountRequest,
)
from tarazu.clock import HOUR_MS
from tarazu.dependencies import AppMailer, AppSettings, ClientAddress, DatabaseSession
from tarazu.rate_limits import enforce_rate_limit

router = APIRouter(prefix="/auth", tags=["auth"])


def limit_code_requests(
    address: ClientAddress, session: DatabaseSession, settings: AppSettings
) -> None:
    limit = settings.rate_limits.code_requests_per_ip_per_hour
    enforce_rate_limit(session, f"code-request-ip:{address}", limit, HOUR_MS)


def limit_sign_in_attempts(
    address: ClientAddress, session: DatabaseSession, settings: AppSettings
) -> None:
    limit = settings.rate_limits.sign_in_attempts_per_ip_per_hour
    enforce_rate_limit(session, f"sign-in-ip:{address}", limit, HOUR_MS)


@router.post("/email/request", status_code=204, dependencies=[Depends(limit_code_requests)])
def request_email_code(
    body: EmailCodeRequest, session: DatabaseSession, settings: AppSettings, mailer: AppMailer
) -> None:
    limit = settings.rate_limits.code_requests_per_email_per_hour
    enforce_rate_limit(session, f"code-request-email:{body.email}", limit, HOUR_MS)
    email_codes.send_email_code(session, settings, mailer, body.email)


@router.post("/email/verify", dependencies=[Depends(limit_sign_in_attempts)])
def verify_email_code(
    body: EmailVerifyRequest, session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    user = email_codes.verify_email_code(session, settings, body.email, body.code)
    return sessions.create_session(session, user)


@router.post("/google", dependencies=[Depends(limit_sign_in_attempts)])
def sign_in_with_google(
    body: GoogleSignInRequest, session: DatabaseSession, providers: AppIdentityProviders
) -> SessionResponse:
    user = identities.authenticate_google_user(session, providers.require_google(), body.id_token)
    return sessions.create_session(session, user)


@router.post("/apple", dependencies=[Depends(limit_sign_in_attempts)])
def sign_in_with_apple(
    body: AppleSignInRequest, session: DatabaseSession, providers: AppIdentityProviders
) -> SessionResponse:
    user = identities.authenticate_apple_user(session, providers.require_apple(), body)
    return sessions.create_session(session, user)


@router.post("/refresh")
def refresh_session(
    token: BearerToken, session: DatabaseSession, settings: AppSettings
) -> SessionResponse:
    return sessions.refresh_session(session, settings, token)


@router.post("/signout", status_code=204)
def sign_out(user_session: CurrentSession, session: DatabaseSession) -> None:
    sessions.delete_session(session, user_session)


@router.patch("/account", status_code=204)
def update_account(body: UpdateAccountRequest, user: CurrentUser, session: DatabaseSession) -> None:
    account.rename_user(session, user, body.display_name)


@router.delete("/account", status_code=204)
def delete_account(
    user: CurrentUser, session: DatabaseSession, providers: AppIdentityProviders
) -> None:
    account.delete_account(session, providers, user)
