import hashlib

from tests.support.users import generate_email

NONCE = "nonce-1"


def build_claims(providers, provider, **overrides):
    claims = providers.issuers[provider].build_claims(generate_email())
    return claims | {"nonce": hashlib.sha256(NONCE.encode()).hexdigest()} | overrides


def post_id_token(client, provider, id_token, **fields):
    body = {"idToken": id_token}
    if provider == "apple":
        body |= {"nonce": NONCE, "authorizationCode": "code-1", "fullName": None}
    return client.post(f"/auth/{provider}", json=body | fields)


def sign_in_with_provider(client, providers, provider, **claims):
    id_token = providers.issuers[provider].sign_claims(build_claims(providers, provider, **claims))
    return post_id_token(client, provider, id_token)
