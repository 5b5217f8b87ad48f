import pytest

from dev.sample_records import build_record
from tests.support.members import create_owner
from tests.support.staff import add_staff_member, revoke_staff

CREATION_TIME = 1_000


def push_values(member, document_id, timestamp, values):
    record = {"recordType": "document", "id": document_id, "values": values}
    return member.push_record(record, timestamp)["status"]


def request_history(member, document_id, **params):
    return member.send_business_request("GET", f"/documents/{document_id}/history", params=params)


def list_field_values(member, document_id, name):
    revisions = request_history(member, document_id).raise_for_status().json()["revisions"]
    return [revision["document"][name] for revision in revisions]


@pytest.fixture
def invoice_id(owner):
    invoice = build_record("document", owner.store_id)
    owner.push_record(invoice, CREATION_TIME)
    return invoice["id"]


def test_each_revision_has_the_whole_document(owner, invoice_id):
    push_values(owner, invoice_id, 2_000, {"notes": "Deliver on Monday"})
    push_values(owner, invoice_id, 3_000, {"templateId": "bold"})

    notes = list_field_values(owner, invoice_id, "notes")

    assert notes == [None, "Deliver on Monday", "Deliver on Monday"]


def test_a_revision_names_its_user_after_the_user_has_left(owner, invoice_id):
    manager = add_staff_member(owner, "manager")
    manager.user.send_request(
        "PATCH", "/auth/account", json={"displayName": "Ravi"}
    ).raise_for_status()
    push_values(manager, invoice_id, 2_000, {"notes": "Edited"})
    revoke_staff(owner, manager)

    revision = request_history(owner, invoice_id).json()["revisions"][-1]

    assert (revision["userName"], revision["timestamp"]) == ("Ravi", 2_000)


def test_an_edit_that_arrives_late_is_listed_before_the_edit_that_won(owner, invoice_id):
    push_values(owner, invoice_id, 3_000, {"notes": "Later"})
    push_values(owner, invoice_id, 2_000, {"notes": "Earlier"})

    assert list_field_values(owner, invoice_id, "notes") == [None, "Earlier", "Later"]


def test_a_cancellation_stays_in_later_revisions(owner, invoice_id):
    push_values(owner, invoice_id, 2_000, {"cancelledAt": 2_000, "cancelReason": None})
    push_values(owner, invoice_id, 3_000, {"cancelledAt": None, "cancelReason": None})

    assert list_field_values(owner, invoice_id, "cancelledAt") == [None, 2_000, 2_000]


@pytest.mark.parametrize(
    ("params", "expected_page"),
    [({}, (3, "2", "3", "12")), ({"endIndex": 3}, (0, None, None, "2"))],
)
def test_a_long_history_is_paged_from_its_end(owner, invoice_id, params, expected_page):
    for index in range(1, 13):
        push_values(owner, invoice_id, CREATION_TIME + index, {"notes": str(index)})

    page = request_history(owner, invoice_id, **params).json()

    previous_note = page["previousDocument"] and page["previousDocument"]["notes"]
    notes = [revision["document"]["notes"] for revision in page["revisions"]]
    assert (page["startIndex"], previous_note, notes[0], notes[-1]) == expected_page


def test_a_rejected_change_is_not_listed(owner, invoice_id):
    assert push_values(add_staff_member(owner), invoice_id, 2_000, {"notes": "No"}) == "rejected"

    assert list_field_values(owner, invoice_id, "notes") == [None]


def test_a_document_of_another_business_is_not_found(client, invoice_id):
    assert request_history(create_owner(client), invoice_id).status_code == 404
