from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import UUID

import pytest
from sqlmodel import select

from dev.sample_records import (
    build_change,
    build_document_lines,
    build_record,
    build_update,
    build_walk_in_sale,
    generate_id,
)
from tarazu.schemas import MAX_AMOUNT_PAISE
from tarazu.sync.models import ChangeLogEntry
from tests.support.locks import block_request
from tests.support.members import create_owner, get_outcome
from tests.support.staff import add_staff_member, revoke_staff, update_staff


def test_a_pushed_sale_is_pulled_with_the_same_values(owner):
    sale = build_walk_in_sale(owner.store_id)

    owner.push_changes(sale)

    for patch in sale["records"]:
        assert patch["values"].items() <= owner.pull_record(patch).items()


def test_a_result_holds_the_records_that_a_pull_returns(owner):
    sale = build_walk_in_sale(owner.store_id)

    [result] = owner.push_changes(sale)

    assert result["records"] == list(map(owner.pull_record, sale["records"]))


def test_charges_keep_their_order(owner):
    amounts = dict.fromkeys(
        ["taxRateBps", "taxablePaise", "cgstPaise", "sgstPaise", "igstPaise"], 0
    )
    charges = [amounts | {"id": generate_id(), "label": label} for label in ("Packing", "Freight")]

    invoice = owner.create_record("document", charges=charges)

    assert owner.pull_record(invoice)["charges"] == charges


@pytest.mark.parametrize("name", ["चावल 🍚", "'; DROP TABLE items; --", '\\u0000 "%s" :rows\n'])
def test_text_is_stored_unchanged(owner, name):
    assert owner.pull_record(owner.create_record("item", name=name))["name"] == name


def test_the_largest_amount_is_stored_exactly(owner):
    payment = owner.create_record("payment", amountPaise=MAX_AMOUNT_PAISE)

    assert owner.pull_record(payment)["amountPaise"] == MAX_AMOUNT_PAISE


def test_a_change_can_edit_a_record_of_the_same_request(owner):
    item = build_record("item", owner.store_id)

    owner.push_changes(build_change(item), build_change(build_update(item, name="Atta")))

    assert owner.pull_record(item)["name"] == "Atta"


def test_an_edit_keeps_the_records_author(owner):
    cashier = add_staff_member(owner)
    invoice = cashier.create_record("document")

    owner.push_record(build_update(invoice, notes="Checked"))

    assert owner.pull_record(invoice)["createdBy"] == cashier.user.id


def test_a_change_is_logged_with_its_user_device_and_values(owner, session):
    change = build_change(build_update(owner.create_record("item"), name="Atta"))

    owner.push_changes(change)

    entry = session.exec(select(ChangeLogEntry).filter_by(change_id=UUID(change["id"]))).one()
    assert (str(entry.user_id), str(entry.device_id)) == (owner.user.id, owner.device_id)
    assert entry.changed_fields == {"name": "Atta"}


def test_a_repeated_change_writes_nothing(owner):
    sale = build_walk_in_sale(owner.store_id)
    owner.push_changes(sale)
    cursor = owner.pull_page()["cursor"]

    [result] = owner.push_changes(sale)

    assert result["status"] == "duplicate"
    assert owner.pull_page(cursor)["cursor"] == cursor


def test_a_repeat_within_one_request_is_a_duplicate(owner):
    sale = build_walk_in_sale(owner.store_id)

    assert list(map(get_outcome, owner.push_changes(sale, sale))) == ["accepted", "duplicate"]


def test_parallel_repeats_are_accepted_once(owner):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(owner.push_changes, [build_walk_in_sale(owner.store_id)] * 8)

    assert sorted(result["status"] for [result] in responses) == ["accepted"] + ["duplicate"] * 7


def test_a_repeat_returns_the_current_record(owner):
    item = build_record("item", owner.store_id)
    creation = build_change(item)
    owner.push_changes(creation, build_change(build_update(item, name="Atta")))

    [result] = owner.push_changes(creation)

    assert result["records"][0]["name"] == "Atta"


@pytest.mark.parametrize("remove_permission", [update_staff, revoke_staff])
def test_a_repeat_is_recognized_before_permission_is_checked(owner, remove_permission):
    manager = add_staff_member(owner, "manager")
    change = build_change(build_record("expense", manager.store_id))
    manager.push_changes(change)
    remove_permission(owner, manager)

    [result] = manager.push_changes(change)

    assert (result["status"], result["records"]) == ("duplicate", [None])


def test_a_push_that_waits_behind_a_revocation_is_forbidden(connection, owner):
    manager = add_staff_member(owner, "manager")
    item = build_record("item", manager.store_id)
    business_lock = f"SELECT FROM businesses WHERE id = '{owner.business_id}' FOR NO KEY UPDATE"

    with block_request(connection, business_lock, lambda: manager.push_record(item)) as future:
        revocation = "UPDATE memberships SET status = 'revoked' WHERE user_id = %s"
        connection.execute(revocation, [manager.user.id])

    assert get_outcome(future.result()) == "forbidden"


def test_a_push_to_an_unknown_business_is_forbidden(owner):
    assert replace(owner, business_id=generate_id()).send_push().status_code == 403


def test_two_businesses_can_use_the_same_ids_and_number(client, owner):
    other_owner = create_owner(client)
    invoice = build_record("document", owner.store_id, notes="First")
    change = build_change(invoice)
    owner.push_changes(change)

    invoice["values"] |= {"storeId": other_owner.store_id, "notes": "Second"}
    other_owner.push_changes(change)

    assert [member.pull_record(invoice)["notes"] for member in (owner, other_owner)] == [
        "First",
        "Second",
    ]


def test_an_edit_removes_the_lines_that_it_omits(owner):
    invoice = owner.create_record("document", **build_document_lines(3))
    content = build_document_lines(1)

    owner.push_record(build_update(invoice, **invoice["values"] | content))

    assert owner.pull_record(invoice)["lines"] == content["lines"]
