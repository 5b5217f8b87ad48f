import pytest

from tests.support.members import create_owner, create_store
from tests.support.staff import (
    add_staff_member,
    build_assignment,
    find_staff_entry,
    invite_staff,
    list_memberships,
    list_staff,
    revoke_staff,
    update_staff,
)
from tests.support.users import generate_email


def test_the_list_shows_each_role_and_status_with_the_owner_first(owner):
    invite_staff(owner, generate_email(), role="manager")
    revoke_staff(owner, add_staff_member(owner, "cashier"))

    assert [(entry["role"], entry["status"]) for entry in list_staff(owner)] == [
        ("owner", "active"),
        ("manager", "invited"),
        ("cashier", "revoked"),
    ]


def test_a_role_change_resets_the_members_pull(owner):
    manager = add_staff_member(owner, "manager")
    cursor = manager.pull_page()["cursor"]

    update_staff(owner, manager, role="cashier")

    assert manager.pull_page(cursor)["reset"]


def test_a_store_change_resets_the_members_pull(owner):
    cashier = add_staff_member(owner)
    cursor = cashier.pull_page()["cursor"]

    update_staff(owner, cashier, store_ids=[create_store(owner)])

    assert cashier.pull_page(cursor)["reset"]


def test_allowing_edits_does_not_reset_the_members_pull(owner):
    cashier = add_staff_member(owner)
    cursor = cashier.pull_page()["cursor"]

    update_staff(owner, cashier, can_edit_documents=True)

    assert not cashier.pull_page(cursor)["reset"]


@pytest.mark.parametrize("can_edit_documents", [True, False])
def test_can_edit_documents_decides_a_cashiers_edit_permission(owner, can_edit_documents):
    cashier = add_staff_member(owner, can_edit_documents=not can_edit_documents)

    update_staff(owner, cashier, can_edit_documents=can_edit_documents)

    [membership] = list_memberships(cashier.user)
    assert ("edit_sales" in membership["permissions"]) == can_edit_documents


def test_a_revoked_member_has_no_membership(owner):
    cashier = add_staff_member(owner)

    revoke_staff(owner, cashier)

    assert list_memberships(cashier.user) == []


def test_updating_a_revoked_member_does_not_restore_access(owner):
    cashier = add_staff_member(owner)
    revoke_staff(owner, cashier)

    update_staff(owner, cashier, role="manager")

    assert list_memberships(cashier.user) == []


def test_a_revoked_member_rejoins_with_the_new_role(owner):
    manager = add_staff_member(owner, "manager")
    revoke_staff(owner, manager)

    add_staff_member(owner, "cashier", user=manager.user)

    assert [entry["role"] for entry in list_memberships(manager.user)] == ["cashier"]


def test_a_revoked_member_who_is_invited_again_is_listed_once(owner):
    cashier = add_staff_member(owner)
    revoke_staff(owner, cashier)

    invite_staff(owner, cashier.user.email)

    assert [entry["status"] for entry in list_staff(owner)] == ["active", "invited"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_the_owners_membership_cannot_be_changed(owner, method):
    path = f"/staff/{find_staff_entry(owner, owner.user.email)['id']}"

    response = owner.send_business_request(method, path, json=build_assignment(owner))

    assert response.status_code == 403


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_a_membership_of_another_business_is_not_found(client, owner, method):
    other_owner = create_owner(client)
    cashier = add_staff_member(other_owner)
    path = f"/staff/{find_staff_entry(other_owner, cashier.user.email)['id']}"

    response = owner.send_business_request(method, path, json=build_assignment(owner))

    assert response.status_code == 404
