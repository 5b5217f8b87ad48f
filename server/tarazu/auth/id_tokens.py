import logging
from dataclasses import dataclass

import jwt
from pydantic import BaseModel, ValidationError

from tarazu.errors import ApiError, ServiceUnavailableError

PROVIDER_TIMEOUT_SECONDS = 5
KEY_CACHE_SECONDS = 3600
CLOCK_LEEWAY_SECONDS = 60

logger = logging.getLogger(__name__)


class InvalidIdTokenError(ApiError):
    default_code = "invalid_id_token"


class ProviderUnavailableError(ServiceUnavailableError):
    default_code = "provider_unavailable"


class IdTokenClaims(BaseModel):
    sub: str
    email: str | None = None
    # Apple sends either a boolean or the string "true" or "false"; pydantic parses both.
    email_verified: bool = False
    name: str | None = None
    nonce: str | None = None


@dataclass(frozen=True)
class IdTokenVerifier:
    key_client: jwt.PyJWKClient
    issuers: tuple[str, ...]
    audience: str

    def verify_token(self, id_token: str) -> IdTokenClaims:
        try:
            claims = jwt.decode(
                id_token,
                self.key_client.get_signing_key_from_jwt(id_token),
                algorithms=["RS256"],
                issuer=self.issuers,
                audience=self.audience,
                leeway=CLOCK_LEEWAY_SECONDS,
                options={"require": ["exp"]},
            )
            return IdTokenClaims.model_validate(claims)
        except jwt.PyJWKClientConnectionError as error:
            logger.exception("Fetching signing keys from %s failed", self.key_client.uri)
            raise ProviderUnavailableError("Fetching the signing keys failed") from error
        except (jwt.PyJWTError, ValidationError) as error:
            raise InvalidIdTokenError(f"id_token is invalid: {type(error).__name__}") from error


def create_key_client(jwks_url: str) -> jwt.PyJWKClient:
    """The client caches the key set, and refetches it when a token names an unknown key."""
    return jwt.PyJWKClient(jwks_url, lifespan=KEY_CACHE_SECONDS, timeout=PROVIDER_TIMEOUT_SECONDS)
