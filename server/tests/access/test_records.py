"""Every record type against every kind of member."""

from typing import NamedTuple, get_args

import pytest

from dev.sample_records import build_change, build_record, build_update
from tarazu.records.definitions import RECORD_DEFINITIONS
from tarazu.records.enums import PurchaseDocumentType, SalesDocumentType
from tests.support.members import get_outcome, list_records
from tests.support.roles import (
    ALL_MANAGERS,
    ALL_MEMBERS,
    OWNER,
    STORE_EDITORS,
    STORE_MANAGERS,
    STORE_MEMBERS,
)


class AccessRule(NamedTuple):
    record_type: str
    values: dict
    creators: set
    editors: set
    readers: set


SALES = (STORE_MEMBERS, STORE_EDITORS, STORE_MEMBERS)
MANAGERS_ONLY = (STORE_MANAGERS, STORE_MANAGERS, STORE_MANAGERS)
PURCHASE_LEDGER = {"ledgerType": "purchase"}
RULES = [
    *(AccessRule("document", {"type": name}, *SALES) for name in get_args(SalesDocumentType)),
    *(
        AccessRule("document", {"type": name}, *MANAGERS_ONLY)
        for name in get_args(PurchaseDocumentType)
    ),
    AccessRule("payment", {}, *SALES),
    AccessRule("payment", {"direction": "out"}, *SALES),
    AccessRule("payment", PURCHASE_LEDGER, *MANAGERS_ONLY),
    AccessRule("allocation", {}, *SALES),
    AccessRule("allocation", PURCHASE_LEDGER, *MANAGERS_ONLY),
    AccessRule("reminder", {}, *SALES),
    AccessRule("opening_balance", {}, STORE_MANAGERS, STORE_MANAGERS, STORE_MEMBERS),
    AccessRule("opening_balance", PURCHASE_LEDGER, *MANAGERS_ONLY),
    AccessRule("stock_entry", {}, STORE_MANAGERS, STORE_MANAGERS, STORE_MEMBERS),
    AccessRule("expense", {}, *MANAGERS_ONLY),
    AccessRule("expense_category", {}, ALL_MANAGERS, ALL_MANAGERS, ALL_MANAGERS),
    AccessRule("party", {}, ALL_MEMBERS, ALL_MEMBERS, ALL_MEMBERS),
    AccessRule("party", {"type": "supplier"}, ALL_MANAGERS, ALL_MANAGERS, ALL_MEMBERS),
    AccessRule("party_group", {}, ALL_MANAGERS, ALL_MANAGERS, ALL_MEMBERS),
    AccessRule("item", {}, ALL_MANAGERS, ALL_MANAGERS, ALL_MEMBERS),
    AccessRule("item", {"purchasePricePaise": None}, ALL_MEMBERS, ALL_MANAGERS, ALL_MEMBERS),
    # Routes create these types, and a push cannot.
    AccessRule("business", {}, set(), OWNER, ALL_MEMBERS),
    AccessRule("store", {}, set(), OWNER, STORE_MEMBERS | ALL_MANAGERS),
    AccessRule("staff_name", {}, set(), set(), ALL_MANAGERS),
    AccessRule("number_series", {}, set(), set(), STORE_MEMBERS),
]


def prepare_update(owner, rule):
    """Return a valid patch of a stored record in the first store."""
    if rule.creators:
        return build_update(owner.create_record(rule.record_type, **rule.values))
    if rule.record_type == "store":
        return build_update({"recordType": "store", "id": owner.store_id})
    records = owner.pull_records(rule.record_type)
    return next(
        build_update(record)
        for record in records
        if record.get("storeId") in (None, owner.store_id)
    )


def get_record_key(record):
    """A cashier's stock entry has the id of its purchase document, so the type matters."""
    return record and (record["recordType"], record["id"])


@pytest.fixture(params=RULES, ids=lambda rule: f"{rule.record_type} {rule.values}")
def rule(request):
    return request.param


@pytest.fixture(scope="module")
def updates(members):
    return [prepare_update(members["owner"], rule) for rule in RULES]


@pytest.fixture
def update(updates, rule):
    return updates[RULES.index(rule)]


@pytest.fixture(scope="module")
def pulled_keys(members, updates):
    return {
        name: set(map(get_record_key, list_records(member.pull_pages())))
        for name, member in members.items()
        # test_routes.py covers the 403 that a revoked member gets.
        if name != "revoked_manager"
    }


@pytest.fixture(scope="module")
def update_results(members, updates):
    """Each member's push result for each of `updates`, by record id."""
    ids = [update["id"] for update in updates]
    return {
        name: dict(zip(ids, member.push_changes(*map(build_change, updates)), strict=True))
        for name, member in members.items()
    }


def test_every_record_type_has_a_rule():
    assert {rule.record_type for rule in RULES} == RECORD_DEFINITIONS.keys()


def test_only_creators_can_create(members, rule):
    for name in ALL_MEMBERS | {"revoked_manager"}:
        record = build_record(rule.record_type, members["owner"].store_id, **rule.values)

        outcome = get_outcome(members[name].push_record(record))

        assert outcome == ("accepted" if name in rule.creators else "forbidden"), name


def test_only_editors_can_edit(update_results, rule, update):
    outcomes = {
        name: get_outcome(results[update["id"]]) for name, results in update_results.items()
    }

    assert {name for name, outcome in outcomes.items() if outcome == "accepted"} == rule.editors


def test_only_readers_pull_the_record(pulled_keys, rule, update):
    assert {
        name for name, keys in pulled_keys.items() if get_record_key(update) in keys
    } == rule.readers


def test_only_readers_get_the_record_in_a_push_result(update_results, rule, update):
    keys = {
        name: get_record_key(*results[update["id"]]["records"])
        for name, results in update_results.items()
    }

    assert {name for name, key in keys.items() if key == get_record_key(update)} == rule.readers
