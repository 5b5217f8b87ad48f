from dataclasses import replace

import pytest

from dev.sample_records import build_change, build_record, build_update, build_walk_in_sale
from tarazu.sync.cursors import format_cursor, parse_cursor
from tarazu.sync.pull import MAX_VERSIONS_PER_PAGE
from tests.support.members import list_records
from tests.support.staff import add_staff_member, update_staff


def list_record_ids(page_or_change):
    return sorted(record["id"] for record in page_or_change["records"])


@pytest.fixture
def cursor(owner):
    return owner.pull_page()["cursor"]


def test_a_current_cursor_returns_no_records(owner, cursor):
    page = owner.pull_page(cursor)

    assert (page["records"], page["cursor"], page["reset"]) == ([], cursor, False)


def test_a_record_that_was_edited_twice_is_pulled_once(owner):
    item = owner.create_record("item")
    cursor = owner.pull_page()["cursor"]

    for name in ("First", "Second"):
        owner.push_record(build_update(item, name=name))

    assert [record["name"] for record in owner.pull_page(cursor)["records"]] == ["Second"]


@pytest.mark.parametrize("limit", [1, 3, 10, 11])
def test_pages_hold_every_record_once(owner, cursor, limit):
    sales = [build_walk_in_sale(owner.store_id) for _ in range(5)]
    owner.push_changes(*sales)

    records = list_records(owner.pull_pages(cursor, limit=limit))

    assert sorted(record["id"] for record in records) == sorted(
        patch["id"] for patch in list_records(sales)
    )


def test_a_page_never_splits_a_change(owner, cursor):
    record_types = ["item", "item", "item", "stock_entry", "party"]
    changes = [
        build_change(*(build_record(record_type, owner.store_id) for record_type in record_types))
        for _ in range(3)
    ]
    owner.push_changes(*changes)

    pages = owner.pull_pages(cursor, limit=2)

    assert list(map(list_record_ids, pages)) == list(map(list_record_ids, changes))


def test_an_edit_during_a_download_arrives_in_a_later_page(owner, cursor):
    first_item, _ = (owner.create_record("item") for _ in range(2))
    page = owner.pull_page(cursor, limit=1)

    owner.push_record(build_update(first_item, name="Edited"))

    records = list_records(owner.pull_pages(page["cursor"], limit=1))
    assert [record["name"] for record in records] == ["Sample", "Edited"]


def test_a_download_continues_past_a_page_of_superseded_versions(owner, cursor):
    item = owner.create_record("item")
    edits = [build_change(build_update(item, name="Edited")) for _ in range(MAX_VERSIONS_PER_PAGE)]
    for index in range(0, len(edits), 100):
        owner.push_changes(*edits[index : index + 100])

    pages = owner.pull_pages(cursor, limit=10)

    assert list(map(list_record_ids, pages)) == [[], [item["id"]]]


def test_a_page_of_hidden_records_advances_the_cursor(owner):
    cashier = add_staff_member(owner)
    cursor = cashier.pull_page()["cursor"]
    owner.create_record("expense")
    party = owner.create_record("party")

    pages = cashier.pull_pages(cursor, limit=1)

    assert list(map(list_record_ids, pages)) == [[], [party["id"]]]


def test_a_reset_downloads_the_new_scope_from_the_start(owner):
    owner.create_record("expense")
    member = add_staff_member(owner)
    cursor = member.pull_page()["cursor"]

    update_staff(owner, member, role="manager")

    assert list_record_ids(member.pull_page(cursor)) == list_record_ids(owner.pull_page())


def test_only_the_first_page_after_a_scope_change_is_a_reset(owner):
    member = add_staff_member(owner)
    cursor = member.pull_page()["cursor"]

    update_staff(owner, member, role="manager")

    pages = member.pull_pages(cursor, limit=10)
    assert [(page["reset"], page["restored"]) for page in pages] == [(True, False), (False, False)]


@pytest.mark.parametrize("difference", [{"version": 1000}, {"fingerprint": "abc"}])
def test_a_cursor_from_a_lost_history_reports_a_restore(owner, difference):
    owner.create_record("item")
    first_page = owner.pull_page()

    page = owner.pull_page(format_cursor(replace(parse_cursor(first_page["cursor"]), **difference)))

    assert (page["reset"], page["restored"]) == (True, True)
    assert list_record_ids(page) == list_record_ids(first_page)
