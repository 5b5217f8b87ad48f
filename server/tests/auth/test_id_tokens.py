import time

import jwt
import pytest

from dev.identity_providers import FakeIssuer
from dev.sample_records import generate_id
from tests.support.providers import build_claims, post_id_token, sign_in_with_provider
from tests.support.users import generate_email, sign_in

pytestmark = pytest.mark.parametrize("provider", ["google", "apple"])


def test_a_valid_token_creates_a_user(client, providers, provider):
    email = generate_email()

    response = sign_in_with_provider(client, providers, provider, email=email)

    assert response.json()["user"]["email"] == email


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"exp": int(time.time()) - 120}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"aud": "another.app"}, id="wrong audience"),
        pytest.param({"iss": "https://issuer.example.com"}, id="wrong issuer"),
        pytest.param({"sub": None}, id="no subject"),
    ],
)
def test_a_token_with_an_invalid_claim_is_rejected(client, providers, provider, claims):
    response = sign_in_with_provider(client, providers, provider, **claims)

    assert response.json()["code"] == "invalid_id_token"


def test_a_token_signed_with_another_key_is_rejected(client, providers, provider):
    forger = FakeIssuer(providers.issuers[provider].issuer)
    forger.key_id = providers.issuers[provider].key_id
    id_token = forger.sign_claims(build_claims(providers, provider))

    assert post_id_token(client, provider, id_token).json()["code"] == "invalid_id_token"


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
def test_a_token_with_another_algorithm_is_rejected(client, providers, provider, algorithm, key):
    headers = {"kid": providers.issuers[provider].key_id}
    id_token = jwt.encode(build_claims(providers, provider), key, algorithm, headers)

    assert post_id_token(client, provider, id_token).json()["code"] == "invalid_id_token"


@pytest.mark.usefixtures("providers")
def test_a_malformed_token_is_rejected(client, provider):
    assert post_id_token(client, provider, "not.a.token").json()["code"] == "invalid_id_token"


def test_a_verified_email_links_to_the_existing_user(client, providers, provider):
    user = sign_in(client)

    response = sign_in_with_provider(client, providers, provider, email=user.email.upper())

    assert response.json()["user"]["id"] == user.id


@pytest.mark.parametrize("email_verified", [False, "false"])
def test_an_unverified_email_does_not_link(client, providers, provider, email_verified):
    claims = {"email": sign_in(client).email, "email_verified": email_verified}

    response = sign_in_with_provider(client, providers, provider, **claims)

    assert response.json()["code"] == "email_unverified"


def test_the_subject_identifies_a_user_whose_email_has_changed(client, providers, provider):
    subject = generate_id()

    first, second = (
        sign_in_with_provider(client, providers, provider, sub=subject, email=generate_email())
        for _ in range(2)
    )

    assert first.json()["user"]["id"] == second.json()["user"]["id"]


def test_the_key_set_is_cached(client, providers, provider):
    for _ in range(2):
        sign_in_with_provider(client, providers, provider).raise_for_status()

    assert providers.issuers[provider].fetch_count == 1


def test_a_rotated_key_is_fetched(client, providers, provider):
    sign_in_with_provider(client, providers, provider)

    providers.issuers[provider].rotate_key()

    assert sign_in_with_provider(client, providers, provider).status_code == 200


def test_an_unreachable_key_set_is_a_temporary_failure(client, providers, provider):
    providers.issuers[provider].is_reachable = False

    assert sign_in_with_provider(client, providers, provider).status_code == 503


def test_a_provider_that_is_not_configured_is_unavailable(client, provider):
    assert post_id_token(client, provider, "token").json()["code"] == "provider_unavailable"
