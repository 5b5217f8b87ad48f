from concurrent.futures import ThreadPoolExecutor

import pytest

from tarazu.clock import DAY_MS
from tests.support.members import create_owner
from tests.support.staff import (
    add_staff_member,
    find_staff_entry,
    invite_staff,
    list_memberships,
    read_invitation_code,
    redeem_invitation,
)
from tests.support.users import generate_email, sign_in


@pytest.fixture
def invitee(client, owner):
    user = sign_in(client)
    invite_staff(owner, user.email).raise_for_status()
    return user


@pytest.fixture
def code(client, invitee):
    return read_invitation_code(client, invitee.email)


@pytest.fixture
def invitation_id(owner, invitee):
    return find_staff_entry(owner, invitee.email)["id"]


def list_invitations(user):
    return user.send_request("GET", "/invitations").raise_for_status().json()


def test_the_invitee_sees_the_business_owner_and_role(owner, invitee, invitation_id):
    assert list_invitations(invitee) == [
        {
            "id": invitation_id,
            "businessName": "Gupta General Store",
            "ownerEmail": owner.user.email,
            "role": "cashier",
        }
    ]


def test_accepting_grants_the_invited_role_and_stores(owner, invitee, invitation_id):
    invitee.send_request("POST", f"/invitations/{invitation_id}/accept")

    [membership] = list_memberships(invitee)
    assert (membership["role"], membership["storeIds"]) == ("cashier", [owner.store_id])


def test_joining_writes_a_staff_name_record(owner):
    cashier = add_staff_member(owner)

    assert cashier.user.id in [record["userId"] for record in owner.pull_records("staff_name")]


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/accept"), ("DELETE", "")])
def test_another_user_cannot_answer_an_invitation_by_id(client, invitation_id, method, suffix):
    response = sign_in(client).send_request(method, f"/invitations/{invitation_id}{suffix}")

    assert response.status_code == 404


def test_declining_removes_the_invitation(owner, invitee, invitation_id):
    invitee.send_request("DELETE", f"/invitations/{invitation_id}")

    assert find_staff_entry(owner, invitee.email) is None


def test_the_code_admits_a_user_with_another_email(client, owner, code):
    assert redeem_invitation(sign_in(client), code).json()["businessId"] == owner.business_id


def test_a_code_admits_one_of_several_parallel_users(client, code):
    users = [sign_in(client) for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda user: redeem_invitation(user, code), users))

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_resending_replaces_the_code(client, owner, invitee, code):
    invite_staff(owner, invitee.email)

    assert redeem_invitation(invitee, code).status_code == 404
    assert redeem_invitation(invitee, read_invitation_code(client, invitee.email)).is_success


def test_a_cancelled_invitation_cannot_be_redeemed(owner, invitee, code, invitation_id):
    owner.send_business_request("DELETE", f"/staff/{invitation_id}")

    assert redeem_invitation(invitee, code).status_code == 404


def test_an_invitation_to_a_deleted_business_cannot_be_redeemed(owner, invitee, code):
    owner.send_business_request("DELETE")

    assert redeem_invitation(invitee, code).status_code == 404


def test_an_invitation_expires_after_seven_days(invitee, code, advance_clock):
    advance_clock(7 * DAY_MS)

    assert redeem_invitation(invitee, code).status_code == 404


def test_the_staff_list_marks_an_expired_invitation(owner, invitee, advance_clock):
    advance_clock(7 * DAY_MS)

    assert find_staff_entry(owner, invitee.email)["status"] == "expired"


def test_an_owner_who_redeems_a_code_is_not_demoted(owner, code):
    assert redeem_invitation(owner.user, code).json()["code"] == "already_member"


def test_an_active_member_cannot_be_invited(owner):
    cashier = add_staff_member(owner)

    assert invite_staff(owner, cashier.user.email.upper()).json()["code"] == "already_member"


@pytest.mark.parametrize("assignment", [{"role": "owner"}, {"store_ids": []}])
def test_an_invitation_needs_a_staff_role_and_a_store(owner, assignment):
    assert invite_staff(owner, generate_email(), **assignment).status_code == 422


def test_an_invitation_cannot_name_a_store_of_another_business(client, owner):
    store_ids = [create_owner(client).store_id]

    assert invite_staff(owner, generate_email(), store_ids=store_ids).status_code == 404


def test_invitations_are_rate_limited(owner, invitee, set_rate_limit):
    set_rate_limit("invitations_per_user_per_hour", 1)

    assert invite_staff(owner, invitee.email).status_code == 429


def test_code_attempts_are_rate_limited(invitee, code, set_rate_limit):
    set_rate_limit("invitation_attempts_per_user_per_hour", 1)
    redeem_invitation(invitee, "00000000")

    assert redeem_invitation(invitee, code).status_code == 429
