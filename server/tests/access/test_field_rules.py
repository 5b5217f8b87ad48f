"""Access rules that depend on a record's values."""

import pytest

from dev.sample_records import build_record, build_update
from tests.support.members import get_outcome
from tests.support.roles import ALL_MEMBERS


@pytest.fixture
def transfer(members):
    destination = {
        "type": "transfer",
        "destinationStoreId": members["other_store_manager"].store_id,
    }
    return build_record("stock_entry", members["manager"].store_id, **destination)


def test_a_transfer_reaches_the_members_of_both_stores(members, transfer):
    members["manager"].push_record(transfer)

    assert {name for name in ALL_MEMBERS if members[name].pull_record(transfer)} == ALL_MEMBERS


def test_a_transfer_needs_its_source_store(members, transfer):
    assert get_outcome(members["other_store_manager"].push_record(transfer)) == "forbidden"


def test_naming_an_assigned_store_does_not_open_another_stores_record(members):
    manager = members["other_store_manager"]
    update = build_update(members["owner"].create_record("document"), storeId=manager.store_id)

    assert get_outcome(manager.push_record(update)) == "forbidden"


@pytest.mark.parametrize(
    ("stored_values", "values"),
    [
        pytest.param({}, {"deletedAt": 1}, id="delete"),
        pytest.param({"deletedAt": 1}, {"deletedAt": None}, id="restore"),
        pytest.param({}, {"type": "supplier"}, id="make a supplier"),
        pytest.param({"type": "supplier"}, {"type": "customer"}, id="make a customer"),
    ],
)
def test_a_cashier_cannot_manage_a_party(members, stored_values, values):
    update = build_update(members["owner"].create_record("party", **stored_values), **values)

    assert get_outcome(members["cashier"].push_record(update)) == "forbidden"
