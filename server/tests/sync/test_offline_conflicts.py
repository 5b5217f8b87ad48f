"""A change is never rejected for a state that another phone could have caused."""

import pytest

from dev.sample_records import DATE, build_document_lines, build_record, build_update, generate_id
from tests.support.members import create_store, get_outcome
from tests.support.staff import add_staff_member


def push_new_record(member, record_type, **values):
    return get_outcome(member.push_record(build_record(record_type, member.store_id, **values)))


def test_a_sale_without_stock_is_accepted(owner):
    lines = build_document_lines(1, itemId=owner.create_record("item")["id"])

    assert push_new_record(owner, "document", **lines) == "accepted"


def test_a_sale_of_a_deleted_item_is_accepted(owner):
    lines = build_document_lines(1, itemId=owner.create_record("item", deletedAt=1)["id"])

    assert push_new_record(owner, "document", **lines) == "accepted"


def test_a_duplicate_name_and_barcode_are_accepted(owner):
    values = {"name": "Atta", "sku": "A1", "barcode": "8901234567890"}
    owner.create_record("item", **values)

    assert push_new_record(owner, "item", **values) == "accepted"


def test_an_overpayment_is_accepted(owner):
    invoice = owner.create_record("document")
    values = {"debitId": invoice["id"], "amountPaise": invoice["values"]["grandTotalPaise"]}
    owner.create_record("allocation", **values)

    assert push_new_record(owner, "allocation", **values) == "accepted"


def test_a_return_of_a_cancelled_invoice_is_accepted(owner):
    invoice = owner.create_record("document", cancelledAt=1)
    values = {"type": "sales_return", "sourceDocumentId": invoice["id"]}

    assert push_new_record(owner, "document", **values) == "accepted"


def test_a_document_can_arrive_before_its_party(owner):
    assert push_new_record(owner, "document", partyId=generate_id()) == "accepted"


def test_a_sale_to_a_deleted_party_is_accepted(owner):
    party = owner.create_record("party", deletedAt=1)

    assert push_new_record(owner, "document", partyId=party["id"]) == "accepted"


def test_a_cashiers_edit_of_a_deleted_customer_is_accepted(owner):
    update = build_update(owner.create_record("party", deletedAt=1), phone="9822012345")

    assert get_outcome(add_staff_member(owner).push_record(update)) == "accepted"


@pytest.mark.parametrize("role", ["manager", "cashier"])
def test_a_sale_in_a_deleted_store_is_accepted(owner, role):
    member = add_staff_member(owner, role, [create_store(owner)])
    owner.send_business_request("DELETE", f"/stores/{member.store_id}").raise_for_status()

    assert push_new_record(member, "document") == "accepted"


def test_a_sale_in_a_locked_period_is_accepted(owner):
    [business] = owner.pull_records("business")
    lock = build_update(business, booksLockedThrough=DATE, booksLockedAt=1)
    assert owner.push_record(lock)["records"][0]["booksLockedThrough"] == DATE

    assert push_new_record(owner, "document", date=DATE) == "accepted"
