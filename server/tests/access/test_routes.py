"""Every route against every kind of caller."""

import pytest

from tests.support.roles import ALL_MEMBERS, OWNER, STORE_MANAGERS, STORE_MEMBERS
from tests.support.routes import ROUTES, create_route_values
from tests.support.users import SignedInUser, sign_in

PUBLIC_ROUTES = {
    "check_health",
    "request_email_code",
    "verify_email_code",
    "sign_in_with_google",
    "sign_in_with_apple",
}
# These act only on the caller's own account and invitations.
USER_ROUTES = {
    "refresh_session",
    "sign_out",
    "update_account",
    "delete_account",
    "create_business",
    "refresh_memberships",
    "list_invitations",
    "accept_invitation",
    "redeem_invitation",
    "decline_invitation",
}
ALLOWED_MEMBERS = {
    "delete_business": OWNER,
    "create_store": OWNER,
    "delete_store": OWNER,
    "list_staff": OWNER,
    "invite_staff": OWNER,
    "update_staff": OWNER,
    "revoke_staff": OWNER,
    "update_series": STORE_MANAGERS,
    "get_document_history": STORE_MANAGERS,
    "reserve_numbers": STORE_MEMBERS,
    "upload_image": ALL_MEMBERS,
    "download_images": ALL_MEMBERS,
    "pull_records": ALL_MEMBERS,
    # A former member gets a result for each change. test_records.py covers those results.
    "push_changes": ALL_MEMBERS | {"revoked_manager"},
}


@pytest.fixture(scope="module")
def values(members):
    return create_route_values(members["owner"])


def test_every_route_is_classified():
    assert ROUTES.keys() == PUBLIC_ROUTES | USER_ROUTES | ALLOWED_MEMBERS.keys()


@pytest.mark.parametrize("route_name", ALLOWED_MEMBERS)
def test_the_owner_is_allowed(owner, route_name):
    assert ROUTES[route_name].send_request(owner.user, create_route_values(owner)).is_success


@pytest.mark.parametrize("route_name", ALLOWED_MEMBERS)
def test_every_other_caller_is_allowed_or_forbidden_by_role(members, values, route_name):
    for name in members.keys() - OWNER:
        status_code = ROUTES[route_name].send_request(members[name].user, values).status_code

        assert status_code in ({200, 204} if name in ALLOWED_MEMBERS[route_name] else {403}), name


@pytest.mark.parametrize("route_name", ALLOWED_MEMBERS)
def test_an_invitee_is_forbidden(client, values, route_name):
    invitee = sign_in(client, values["email"])

    assert ROUTES[route_name].send_request(invitee, values).status_code == 403


@pytest.mark.parametrize("route_name", sorted(ROUTES.keys() - PUBLIC_ROUTES))
@pytest.mark.parametrize("token", ["", "unknown"])
def test_a_request_without_a_valid_token_is_unauthorized(client, values, route_name, token):
    caller = SignedInUser(client, id="", email="", token=token)

    assert ROUTES[route_name].send_request(caller, values).status_code == 401
