from itertools import permutations

import pytest

from dev.sample_records import build_document_lines, build_update, generate_id
from tarazu.clock import DAY_MS, get_time_ms
from tests.support.members import create_store, get_outcome


@pytest.mark.parametrize("timestamps", [(1, 2), (2, 1)])
def test_the_later_edit_of_a_field_wins_in_any_arrival_order(owner, timestamps):
    item = owner.create_record("item")

    for timestamp in timestamps:
        owner.push_record(build_update(item, name=f"Name {timestamp}"), timestamp)

    assert owner.pull_record(item)["name"] == "Name 2"


def test_the_later_arrival_wins_a_tie(owner):
    item = owner.create_record("item")

    for name in ("First", "Second"):
        owner.push_record(build_update(item, name=name), timestamp=1)

    assert owner.pull_record(item)["name"] == "Second"


def test_an_earlier_edit_keeps_the_fields_that_no_later_edit_wrote(owner):
    item = owner.create_record("item")

    owner.push_record(build_update(item, name="Later"), timestamp=2)
    owner.push_record(build_update(item, name="Earlier", sku="A1"), timestamp=1)

    record = owner.pull_record(item)
    assert (record["name"], record["sku"]) == ("Later", "A1")


@pytest.mark.parametrize("timestamps", list(permutations([1, 2, 3])))
def test_a_documents_lines_party_and_totals_come_from_one_edit(owner, timestamps):
    invoice = owner.create_record("document")
    edits = {
        timestamp: build_document_lines(timestamp) | {"partyId": generate_id()}
        for timestamp in timestamps
    }

    for timestamp, values in edits.items():
        owner.push_record(build_update(invoice, **invoice["values"] | values), timestamp)

    assert edits[3].items() <= owner.pull_record(invoice).items()


def test_an_edit_of_the_notes_keeps_the_lines(owner):
    invoice = owner.create_record("document", **build_document_lines(3))

    owner.push_record(build_update(invoice, notes="Delivered"))

    assert owner.pull_record(invoice)["lines"] == invoice["values"]["lines"]


@pytest.mark.parametrize(
    ("record_type", "values"),
    [
        ("document", {"placeOfSupply": "29"}),
        ("payment", {"amountPaise": 1}),
        ("expense", {"taxRateBps": 500}),
        ("party", {"stateCode": "29"}),
        ("item", {"salePricePaise": 1}),
    ],
)
def test_part_of_a_field_group_is_rejected(owner, record_type, values):
    result = owner.push_record(build_update(owner.create_record(record_type), **values))

    assert "field group" in result["rejection"]["message"]


def test_a_clock_in_the_future_does_not_win_over_a_later_edit(owner):
    item = owner.create_record("item")

    owner.push_record(build_update(item, name="Future"), get_time_ms() + 1000 * DAY_MS)
    owner.push_record(build_update(item, name="Present"))

    assert owner.pull_record(item)["name"] == "Present"


@pytest.mark.parametrize(
    "record_type", ["document", "payment", "allocation", "stock_entry", "expense"]
)
def test_a_later_edit_does_not_clear_a_cancellation(owner, record_type):
    record = owner.create_record(record_type)
    owner.push_record(build_update(record, **record["values"] | {"cancelledAt": 1}), timestamp=1)

    result = owner.push_record(record, timestamp=2)

    assert get_outcome(result) == "accepted"
    assert owner.pull_record(record)["cancelledAt"] == 1


@pytest.mark.parametrize(
    ("record_type", "values"),
    [
        ("document", {"type": "quotation"}),
        ("document", {"number": "INV/26-27/9999"}),
        ("payment", {"direction": "out"}),
        ("payment", {"ledgerType": "purchase"}),
        ("allocation", {"ledgerType": "purchase"}),
        ("opening_balance", {"ledgerType": "purchase"}),
        ("stock_entry", {"type": "damage"}),
    ],
)
def test_an_immutable_field_cannot_change(owner, record_type, values):
    result = owner.push_record(build_update(owner.create_record(record_type), **values))

    assert "immutable" in result["rejection"]["message"]


@pytest.mark.parametrize(
    "record_type",
    ["document", "payment", "allocation", "stock_entry", "expense", "opening_balance", "reminder"],
)
def test_a_record_cannot_move_to_another_store(owner, record_type):
    update = build_update(owner.create_record(record_type), storeId=create_store(owner))

    assert owner.push_record(update)["rejection"]["message"] == "store_id is immutable"


@pytest.mark.parametrize("name", ["businessId", "createdBy", "id", "version"])
def test_a_field_that_the_server_sets_cannot_be_pushed(owner, name):
    update = build_update(owner.create_record("item"), **{name: generate_id()})

    assert get_outcome(owner.push_record(update)) == "invalid"
