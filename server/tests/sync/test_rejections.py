import pytest

from dev.sample_records import (
    build_change,
    build_document_lines,
    build_record,
    build_update,
    build_walk_in_sale,
    generate_id,
)
from tests.support.members import create_owner, create_store, get_outcome

NUMBER = "INV/26-27/0001"


def push_between_valid_changes(owner, change):
    first, last = (build_walk_in_sale(owner.store_id) for _ in range(2))
    return list(map(get_outcome, owner.push_changes(first, change, last)))


@pytest.mark.parametrize(
    "values",
    [
        pytest.param({"grandTotalPaise": 1}, id="wrong grand total"),
        pytest.param({"cgstPaise": 901, "sgstPaise": 899}, id="tax differs from the lines"),
        pytest.param({"date": "2027-04-01"}, id="date outside the fiscal year"),
        pytest.param({"date": "2027-02-30"}, id="impossible date"),
        pytest.param({"number": "ABCD/26-27/123456"}, id="17-character number"),
        pytest.param({"number": "\x00"}, id="NUL in the number"),
        pytest.param({"notes": "a\x00b"}, id="NUL in text"),
        pytest.param({"notes": "\ud83d"}, id="lone surrogate"),
        pytest.param({"billDiscountPaise": 2**63}, id="bigint overflow"),
        pytest.param({"businessName": None}, id="null in a required field"),
        pytest.param({"color": "red"}, id="unknown field"),
        pytest.param({"storeId": generate_id()}, id="unknown store"),
        pytest.param(build_document_lines(0), id="no lines"),
        pytest.param(build_document_lines(501), id="501 lines"),
        pytest.param(build_document_lines(2, id=generate_id()), id="repeated line id"),
    ],
)
def test_an_invalid_document_is_rejected_alone(owner, values):
    change = build_change(build_record("document", owner.store_id, **values))

    assert push_between_valid_changes(owner, change) == ["accepted", "invalid", "accepted"]


@pytest.mark.parametrize("fields", [{"recordType": "user"}, {"id": "1"}, {"values": {"name": "A"}}])
def test_an_invalid_patch_is_rejected_alone(owner, fields):
    change = build_change(build_record("item", owner.store_id) | fields)

    assert push_between_valid_changes(owner, change) == ["accepted", "invalid", "accepted"]


@pytest.mark.parametrize(
    "fields", [{"timestamp": -1}, {"timestamp": 1.5}, {"timestamp": None}, {"records": []}]
)
def test_an_invalid_change_is_rejected_alone(owner, fields):
    change = build_walk_in_sale(owner.store_id) | fields

    assert push_between_valid_changes(owner, change) == ["accepted", "invalid", "accepted"]


def test_a_record_cannot_occur_twice_in_a_change(owner):
    item = build_record("item", owner.store_id)

    assert get_outcome(*owner.push_changes(build_change(item, item))) == "invalid"


def test_a_transfer_to_a_store_of_another_business_is_rejected(client, owner):
    values = {"type": "transfer", "destinationStoreId": create_owner(client).store_id}

    result = owner.push_record(build_record("stock_entry", owner.store_id, **values))

    assert get_outcome(result) == "invalid"


def test_an_invalid_payment_rejects_its_invoice_too(owner):
    invoice = build_record("document", owner.store_id)
    payment = build_record("payment", owner.store_id, amountPaise=-1)

    [result] = owner.push_changes(build_change(invoice, payment))

    assert result["records"] == [None, None]
    assert owner.pull_record(invoice) is None


def test_a_rejected_change_keeps_neither_its_id_nor_its_number(owner):
    invoice = build_record("document", owner.store_id)
    change = build_change(invoice, build_record("payment", owner.store_id, amountPaise=-1))

    results = owner.push_changes(change, change | {"records": [invoice]})

    assert list(map(get_outcome, results)) == ["invalid", "accepted"]


def test_a_rejection_returns_the_stored_record(owner):
    item = owner.create_record("item", name="Atta")

    result = owner.push_record(build_update(item, name=""))

    assert (result["status"], result["records"][0]["name"]) == ("rejected", "Atta")


def test_a_number_is_unique_across_stores_and_types(owner):
    owner.create_record("document", number=NUMBER)
    quotation = build_record("document", create_store(owner), number=NUMBER, type="quotation")

    assert get_outcome(owner.push_record(quotation)) == "duplicate_number"


def test_a_cancelled_document_keeps_its_number(owner):
    owner.create_record("document", number=NUMBER, cancelledAt=1)

    result = owner.push_record(build_record("document", owner.store_id, number=NUMBER))

    assert get_outcome(result) == "duplicate_number"


def test_a_number_cannot_repeat_within_a_request(owner):
    sales = [build_walk_in_sale(owner.store_id, number=NUMBER) for _ in range(2)]

    assert list(map(get_outcome, owner.push_changes(*sales))) == ["accepted", "duplicate_number"]


def test_a_number_cannot_repeat_within_a_change(owner):
    invoices = [build_record("document", owner.store_id, number=NUMBER) for _ in range(2)]

    assert get_outcome(*owner.push_changes(build_change(*invoices))) == "duplicate_number"
