"""Every route that manages a business, against every kind of caller."""

import pytest

from tests.support.members import create_owner, create_store
from tests.support.staff import (
    add_staff_member,
    build_assignment,
    find_staff_entry,
    invite_staff,
    revoke_staff,
)
from tests.support.users import generate_email, generate_id, sign_in

ROUTES = [
    ("DELETE", ""),
    ("POST", "/stores"),
    ("DELETE", "/stores/{store_id}"),
    ("GET", "/staff"),
    ("POST", "/staff"),
    ("PUT", "/staff/{membership_id}"),
    ("DELETE", "/staff/{membership_id}"),
]


@pytest.fixture(params=ROUTES, ids=" ".join)
def route(request, owner):
    """The method, path and a body that is valid for every route."""
    method, path_template = request.param
    email = generate_email()
    invite_staff(owner, email)
    path = path_template.format(
        store_id=create_store(owner), membership_id=find_staff_entry(owner, email)["id"]
    )
    body = {"id": generate_id(), "name": "Kothrud", "address": None, "email": email}
    return {
        "method": method,
        "path": f"/businesses/{owner.business_id}{path}",
        "json": body | build_assignment(owner),
    }


def test_the_owner_is_allowed(owner, route):
    assert owner.user.send_request(**route).is_success


@pytest.mark.parametrize("role", ["manager", "cashier"])
def test_staff_are_forbidden(owner, route, role):
    member = add_staff_member(owner, role, can_edit_documents=True)

    assert member.user.send_request(**route).status_code == 403


def test_a_revoked_member_is_forbidden(owner, route):
    manager = add_staff_member(owner, "manager")
    revoke_staff(owner, manager)

    assert manager.user.send_request(**route).status_code == 403


def test_an_invitee_is_forbidden(client, route):
    assert sign_in(client, route["json"]["email"]).send_request(**route).status_code == 403


def test_the_owner_of_another_business_is_forbidden(client, route):
    assert create_owner(client).user.send_request(**route).status_code == 403


def test_a_request_without_a_token_is_unauthorized(client, route):
    assert client.request(route["method"], route["path"], json=route["json"]).status_code == 401
