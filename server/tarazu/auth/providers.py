from dataclasses import dataclass

import httpx2

from tarazu.auth.apple import APPLE_URL, AppleClient
from tarazu.auth.id_tokens import IdTokenVerifier, ProviderUnavailableError, create_key_client
from tarazu.settings import Settings

GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"
GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")


@dataclass(frozen=True)
class IdentityProviders:
    google: IdTokenVerifier | None = None
    apple: AppleClient | None = None

    def require_google(self) -> IdTokenVerifier:
        if self.google is None:
            raise ProviderUnavailableError("Google sign-in is not configured")
        return self.google

    def require_apple(self) -> AppleClient:
        if self.apple is None:
            raise ProviderUnavailableError("Apple sign-in is not configured")
        return self.apple


def create_identity_providers(settings: Settings) -> IdentityProviders:
    google = apple = None
    if settings.google_web_client_id:
        google_keys = create_key_client(GOOGLE_JWKS_URL)
        google = IdTokenVerifier(google_keys, GOOGLE_ISSUERS, settings.google_web_client_id)
    if settings.apple:
        apple_keys = create_key_client(f"{APPLE_URL}/auth/keys")
        apple = AppleClient(settings.apple, apple_keys, httpx2.Client())
    return IdentityProviders(google, apple)
