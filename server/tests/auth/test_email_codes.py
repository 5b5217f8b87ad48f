import hashlib
from concurrent.futures import ThreadPoolExecutor

import pytest
from pydantic import SecretStr

from tarazu.auth.models import EmailCode
from tarazu.clock import MINUTE_MS
from tests.support.users import generate_email, request_code, sign_in


@pytest.fixture
def email():
    return generate_email()


def verify_code(client, email, code):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_the_mailed_code_signs_in(client, email):
    response = verify_code(client, email, request_code(client, email))

    assert response.json()["user"]["email"] == email


def test_the_case_of_an_email_does_not_create_a_second_user(client, email):
    assert sign_in(client, email).id == sign_in(client, email.upper()).id


def test_a_code_works_once(client, email):
    code = request_code(client, email)
    verify_code(client, email, code)

    assert verify_code(client, email, code).json()["code"] == "invalid_code"


def test_parallel_requests_with_one_code_create_one_session(client, email):
    code = request_code(client, email)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: verify_code(client, email, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("minute_count", "expected_status"), [(9, 200), (10, 400)])
def test_a_code_expires_after_ten_minutes(
    client, email, advance_clock, minute_count, expected_status
):
    code = request_code(client, email)

    advance_clock(minute_count * MINUTE_MS)

    assert verify_code(client, email, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_the_fifth_wrong_attempt_clears_the_code(client, email, failure_count, expected_status):
    code = request_code(client, email)

    for _ in range(failure_count):
        verify_code(client, email, get_wrong_code(code))

    assert verify_code(client, email, code).status_code == expected_status


def test_five_parallel_wrong_attempts_clear_the_code(client, email):
    code = request_code(client, email)

    with ThreadPoolExecutor(5) as executor:
        list(executor.map(lambda _: verify_code(client, email, get_wrong_code(code)), range(5)))

    assert verify_code(client, email, code).status_code == 400


def test_a_new_code_replaces_the_previous_one(client, email):
    previous_code = request_code(client, email)

    request_code(client, email)

    assert verify_code(client, email, previous_code).status_code == 400


def test_a_code_does_not_sign_in_another_email(client, email):
    request_code(client, email)

    assert verify_code(client, email, request_code(client, generate_email())).status_code == 400


def test_a_code_is_not_stored_in_plain_text_or_as_a_plain_hash(client, session, email):
    code = request_code(client, email)

    stored_value = session.get_one(EmailCode, email).code_hash
    assert stored_value not in (code, hashlib.sha256(code.encode()).hexdigest())


def test_the_stored_hash_depends_on_the_secret_key(client, email, monkeypatch):
    code = request_code(client, email)

    monkeypatch.setattr(client.app.state.settings, "secret_key", SecretStr("x" * 32))

    assert verify_code(client, email, code).status_code == 400


@pytest.mark.parametrize("path", ["/auth/email/request", "/auth/email/verify"])
def test_a_reply_does_not_reveal_whether_an_account_exists(client, path):
    known, unknown = (
        client.post(path, json={"email": email, "code": "000000"})
        for email in (sign_in(client).email, generate_email())
    )

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize("invalid_email", ["", "ravi", "ravi@example.com\nBcc: x@example.com"])
def test_an_invalid_email_is_rejected(client, invalid_email):
    assert client.post("/auth/email/request", json={"email": invalid_email}).status_code == 422
