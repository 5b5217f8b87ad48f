from dataclasses import replace

import pytest
from sqlmodel import select

from tarazu.auth.cleanup import delete_expired_rows
from tarazu.auth.models import EmailCode, UserSession
from tarazu.clock import DAY_MS
from tests.support.locks import block_request
from tests.support.users import request_code, sign_in


@pytest.fixture
def user(client):
    return sign_in(client)


def is_authenticated(user):
    return user.send_request("GET", "/invitations").is_success


def refresh_session(user):
    response = user.send_request("POST", "/auth/refresh").raise_for_status()
    return replace(user, token=response.json()["token"])


def test_tokens_are_not_stored_in_plain_text(session, user):
    refreshed_user = refresh_session(user)

    row = session.exec(select(UserSession).where(UserSession.user_id == user.id)).one()
    assert {row.token_hash, row.next_token_hash}.isdisjoint({user.token, refreshed_user.token})


def test_the_old_token_still_works_after_a_lost_refresh_response(user):
    refresh_session(user)

    assert is_authenticated(user)


def test_a_repeated_refresh_request_keeps_the_first_refreshed_token_valid(user):
    refreshed_user = refresh_session(user)

    refresh_session(user)

    assert is_authenticated(refreshed_user)


def test_using_the_refreshed_token_invalidates_the_old_one(user):
    assert is_authenticated(refresh_session(user))
    assert not is_authenticated(user)


def test_a_slow_first_use_of_a_token_keeps_the_token_of_a_parallel_refresh(connection, user):
    refreshed_user = refresh_session(user)
    parallel_refresh = f"""
        UPDATE user_sessions SET token_hash = next_token_hash, next_token_hash = 'newest'
        WHERE user_id = '{user.id}'"""

    with block_request(connection, parallel_refresh, lambda: is_authenticated(refreshed_user)):
        pass

    assert connection.execute("SELECT FROM user_sessions WHERE next_token_hash = 'newest'").rowcount


def test_a_session_expires_after_90_days(user, advance_clock):
    advance_clock(90 * DAY_MS)

    assert not is_authenticated(user)


def test_a_refresh_extends_the_session(user, advance_clock):
    advance_clock(89 * DAY_MS)
    refreshed_user = refresh_session(user)

    advance_clock(89 * DAY_MS)

    assert is_authenticated(refreshed_user)


def test_signing_out_ends_only_that_session(client, user):
    other_device = sign_in(client, user.email)

    user.send_request("POST", "/auth/signout")

    assert not is_authenticated(user)
    assert is_authenticated(other_device)


def test_cleanup_deletes_only_expired_rows(client, session, user, advance_clock):
    request_code(client, user.email)
    advance_clock(DAY_MS)

    delete_expired_rows(session)

    assert session.get(EmailCode, user.email) is None
    assert is_authenticated(user)
