"""Sign in with Apple's REST API. App Store guideline 5.1.1(v) requires token revocation."""

import hashlib
import logging
import time

import httpx2
import jwt

from tarazu.auth.id_tokens import (
    PROVIDER_TIMEOUT_SECONDS,
    IdTokenClaims,
    IdTokenVerifier,
    InvalidIdTokenError,
    ProviderUnavailableError,
)
from tarazu.settings import AppleSettings

APPLE_URL = "https://appleid.apple.com"
CLIENT_SECRET_LIFETIME_SECONDS = 300

logger = logging.getLogger(__name__)


class AppleClient:
    def __init__(
        self, settings: AppleSettings, key_client: jwt.PyJWKClient, http_client: httpx2.Client
    ) -> None:
        self._settings = settings
        self._verifier = IdTokenVerifier(key_client, (APPLE_URL,), settings.bundle_id)
        self._http_client = http_client
        self._private_key = jwt.Key.load(settings.private_key.get_secret_value(), "ES256")

    def verify_token(self, id_token: str, nonce: str) -> IdTokenClaims:
        """The token carries only the hash of `nonce`, so a leaked token alone cannot sign in."""
        claims = self._verifier.verify_token(id_token)
        if claims.nonce != hashlib.sha256(nonce.encode()).hexdigest():
            raise InvalidIdTokenError("nonce does not match id_token")
        return claims

    def fetch_refresh_token(self, authorization_code: str) -> str:
        fields = {"grant_type": "authorization_code", "code": authorization_code}
        return str(self._post_form("/auth/token", fields).json()["refresh_token"])

    def revoke_refresh_token(self, refresh_token: str) -> None:
        self._post_form(
            "/auth/revoke", {"token": refresh_token, "token_type_hint": "refresh_token"}
        )

    def _post_form(self, path: str, fields: dict[str, str]) -> httpx2.Response:
        credentials = {
            "client_id": self._settings.bundle_id,
            "client_secret": self._create_client_secret(),
        }
        try:
            return self._http_client.post(
                APPLE_URL + path, data=credentials | fields, timeout=PROVIDER_TIMEOUT_SECONDS
            ).raise_for_status()
        except httpx2.HTTPError as error:
            logger.exception("The request to Apple's %s failed", path)
            raise ProviderUnavailableError(f"The request to Apple's {path} failed") from error

    def _create_client_secret(self) -> str:
        settings = self._settings
        now = int(time.time())
        claims = {
            "iss": settings.team_id,
            "sub": settings.bundle_id,
            "aud": APPLE_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, self._private_key, headers={"kid": settings.key_id})
