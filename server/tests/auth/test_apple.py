import jwt
import pytest

from dev.identity_providers import CLIENT_ID
from tests.support.providers import NONCE, build_claims, post_id_token, sign_in_with_provider
from tests.support.users import SignedInUser


@pytest.fixture
def apple_user(client, providers):
    session = sign_in_with_provider(client, providers, "apple").json()
    return SignedInUser(client, session["user"]["id"], session["user"]["email"], session["token"])


@pytest.mark.parametrize("nonce_claim", [None, "another-hash", NONCE])
def test_a_token_without_the_hash_of_the_nonce_is_rejected(client, providers, nonce_claim):
    response = sign_in_with_provider(client, providers, "apple", nonce=nonce_claim)

    assert response.json()["code"] == "invalid_id_token"


def test_the_full_name_becomes_the_display_name(client, providers):
    id_token = providers.issuers["apple"].sign_claims(build_claims(providers, "apple"))

    response = post_id_token(client, "apple", id_token, fullName="Asha Gupta")

    assert response.json()["user"]["displayName"] == "Asha Gupta"


def test_an_authorization_code_that_apple_refuses_does_not_sign_in(client, providers):
    providers.apple_status_code = 400

    assert sign_in_with_provider(client, providers, "apple").status_code == 503


@pytest.mark.usefixtures("apple_user")
def test_the_client_secret_is_signed_with_the_teams_key(providers):
    [(_, fields)] = providers.apple_requests
    public_key = jwt.Key.load(providers.apple_client_key.public_key(), "ES256")

    claims = jwt.decode(
        fields["client_secret"], public_key, ["ES256"], audience="https://appleid.apple.com"
    )

    assert (claims["iss"], claims["sub"]) == ("TEAM", CLIENT_ID)


def test_deleting_the_account_revokes_the_refresh_token(providers, apple_user):
    apple_user.send_request("DELETE", "/auth/account").raise_for_status()

    path, fields = providers.apple_requests[-1]
    assert (path, fields["token"]) == ("/auth/revoke", "refresh-code-1")


def test_the_account_stays_when_the_revocation_fails(providers, apple_user):
    providers.apple_status_code = 500

    assert apple_user.send_request("DELETE", "/auth/account").status_code == 503
    assert apple_user.send_request("POST", "/auth/refresh").status_code == 200
