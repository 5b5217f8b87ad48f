"""Stands in for Google and Apple in memory. The real verification code checks its tokens."""

import time
from typing import Any
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx2
import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from fastapi import APIRouter
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from tarazu.auth.apple import APPLE_URL, AppleClient
from tarazu.auth.id_tokens import IdTokenVerifier
from tarazu.auth.models import ProviderName
from tarazu.auth.providers import GOOGLE_ISSUERS, IdentityProviders
from tarazu.settings import AppleSettings

CLIENT_ID = "app.tarazu.dev"
TOKEN_LIFETIME_SECONDS = 600


class FakeIssuer(jwt.PyJWKClient):
    """Signs ID tokens, and is the key client for them with only the download replaced."""

    def __init__(self, issuer: str) -> None:
        super().__init__("https://issuer.invalid/keys", cooldown_duration=0)
        self.issuer = issuer
        self.fetch_count = 0
        self.is_reachable = True
        self.rotate_key()

    def rotate_key(self) -> None:
        self.key_id = uuid4().hex
        self.private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    def fetch_data(self) -> dict[str, Any]:
        if not self.is_reachable:
            raise jwt.PyJWKClientConnectionError("is_reachable is False")
        self.fetch_count += 1
        key = RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True)
        return {"keys": [key | {"kid": self.key_id}]}

    def build_claims(self, email: str) -> dict[str, object]:
        return {
            "iss": self.issuer,
            "aud": CLIENT_ID,
            "sub": f"subject-{email}",
            "exp": int(time.time()) + TOKEN_LIFETIME_SECONDS,
            "email": email,
            "email_verified": True,
        }

    def sign_claims(self, claims: dict[str, object]) -> str:
        key = jwt.Key.load(self.private_key, "RS256")
        return jwt.encode(claims, key, headers={"kid": self.key_id})


class FakeIdentityProviders:
    def __init__(self) -> None:
        self.issuers = {"google": FakeIssuer(GOOGLE_ISSUERS[0]), "apple": FakeIssuer(APPLE_URL)}
        self.apple_client_key = ec.generate_private_key(ec.SECP256R1())
        self.apple_status_code = 200
        # The path and form fields of each request to Apple's REST API.
        self.apple_requests: list[tuple[str, dict[str, str]]] = []

    def format_apple_client_key(self) -> str:
        pem = self.apple_client_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        return pem.decode()

    def create_clients(self) -> IdentityProviders:
        private_key = SecretStr(self.format_apple_client_key())
        apple_settings = AppleSettings(
            bundle_id=CLIENT_ID, team_id="TEAM", key_id="KEY", private_key=private_key
        )
        http_client = httpx2.Client(transport=httpx2.MockTransport(self._handle_apple_request))
        return IdentityProviders(
            google=IdTokenVerifier(self.issuers["google"], GOOGLE_ISSUERS, CLIENT_ID),
            apple=AppleClient(apple_settings, self.issuers["apple"], http_client),
        )

    def issue_id_token(self, provider: ProviderName, email: str, nonce: str | None = None) -> str:
        issuer = self.issuers[provider]
        return issuer.sign_claims(issuer.build_claims(email) | {"nonce": nonce})

    def _handle_apple_request(self, request: httpx2.Request) -> httpx2.Response:
        fields = dict(parse_qsl(request.content.decode()))
        self.apple_requests.append((request.url.path, fields))
        if self.apple_status_code == 200 and request.url.path == "/auth/token":
            return httpx2.Response(200, json={"refresh_token": f"refresh-{fields['code']}"})
        return httpx2.Response(self.apple_status_code)


def create_id_token_router(providers: FakeIdentityProviders) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)
    router.add_api_route("/id-token", providers.issue_id_token)
    return router
