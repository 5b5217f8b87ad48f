from sqlmodel import select

from tarazu.access.models import Membership
from tarazu.auth.models import User
from tests.support.providers import sign_in_with_provider
from tests.support.staff import add_staff_member, list_memberships, list_staff
from tests.support.users import sign_in


def delete_account(user):
    user.send_request("DELETE", "/auth/account").raise_for_status()


def test_a_new_display_name_reaches_the_owners_phone(owner):
    cashier = add_staff_member(owner)
    cursor = owner.pull_page()["cursor"]

    cashier.user.send_request("PATCH", "/auth/account", json={"displayName": "Sunita"})

    assert [record["name"] for record in owner.pull_page(cursor)["records"]] == ["Sunita"]


def test_deletion_ends_the_sessions_of_other_devices(client):
    user = sign_in(client)

    delete_account(sign_in(client, user.email))

    assert user.send_request("POST", "/auth/refresh").status_code == 401


def test_deletion_erases_the_email_address(session, owner):
    email = owner.user.email

    delete_account(owner.user)

    assert session.exec(select(User).where(User.email == email)).all() == []
    assert session.exec(select(Membership).where(Membership.invite_email == email)).all() == []


def test_deletion_unlinks_a_google_identity(client, providers):
    user = sign_in(client)
    claims = {"sub": user.id, "email": user.email}
    sign_in_with_provider(client, providers, "google", **claims)

    delete_account(user)

    response = sign_in_with_provider(client, providers, "google", **claims)
    assert response.json()["user"]["id"] != user.id


def test_an_owners_deletion_ends_the_memberships_of_their_staff(owner):
    cashier = add_staff_member(owner)

    delete_account(owner.user)

    assert list_memberships(cashier.user) == []


def test_a_cashiers_deletion_removes_them_from_the_staff_list(owner):
    delete_account(add_staff_member(owner).user)

    assert [entry["role"] for entry in list_staff(owner)] == ["owner"]


def test_a_cashiers_name_stays_on_the_books_after_deletion(owner):
    cashier = add_staff_member(owner)

    delete_account(cashier.user)

    assert cashier.user.id in [record["userId"] for record in owner.pull_records("staff_name")]
