import json

import pytest

from dev.sample_records import (
    PURCHASE_PRICE_PAISE,
    build_change,
    build_document_lines,
    build_record,
    build_update,
)
from tests.support.staff import add_staff_member, update_staff

COST = str(PURCHASE_PRICE_PAISE)


def build_change_with_costs(store_id):
    """Every record of this change contains COST."""
    payable = {"ledgerType": "purchase", "amountPaise": PURCHASE_PRICE_PAISE}
    lines = build_document_lines(1, ratePaise=PURCHASE_PRICE_PAISE)
    return build_change(
        build_record("item", store_id),
        build_record("stock_entry", store_id, note=COST),
        build_record("expense", store_id, note=COST),
        *(
            build_record(name, store_id, **payable)
            for name in ("payment", "allocation", "opening_balance")
        ),
        *(
            build_record("document", store_id, type=name, notes=COST, partyName=COST, **lines)
            for name in ("purchase_bill", "purchase_order", "purchase_return", "debit_note")
        ),
    )


@pytest.fixture(scope="module")
def cost_records(members):
    change = build_change_with_costs(members["owner"].store_id)
    [result] = members["owner"].push_changes(change)
    assert all(COST in json.dumps(record) for record in result["records"])
    return change["records"]


@pytest.mark.usefixtures("cost_records")
def test_a_cashiers_pull_has_no_cost(members):
    assert COST not in json.dumps(members["editing_cashier"].pull_pages())


@pytest.mark.parametrize("name", ["editing_cashier", "revoked_manager", "other_business_owner"])
@pytest.mark.parametrize(
    "values", [{}, {"color": "red"}, {"date": None}, {"ledgerType": "sales"}, {"type": "invoice"}]
)
def test_push_results_and_rejections_have_no_cost(members, cost_records, name, values):
    changes = [build_change(build_update(record, **values)) for record in cost_records]

    assert COST not in json.dumps(members[name].push_changes(*changes))


def test_a_demoted_managers_repeat_has_no_cost(owner):
    manager = add_staff_member(owner, "manager")
    change = build_change_with_costs(manager.store_id)
    manager.push_changes(change)
    update_staff(owner, manager, role="cashier")

    [result] = manager.push_changes(change)

    assert result["status"] == "duplicate"
    assert COST not in json.dumps(result)


def test_a_rejection_does_not_confirm_a_guessed_price(members):
    item = members["owner"].create_record("item")

    right_guess, wrong_guess = (
        members["cashier"].push_record(build_update(item, purchasePricePaise=price))["rejection"]
        for price in (PURCHASE_PRICE_PAISE, 1)
    )

    assert right_guess == wrong_guess


def test_a_cashier_receives_a_purchase_as_items_and_quantities(members):
    content = build_document_lines(1, stockChangeMilli=5000)
    bill = members["owner"].create_record("document", type="purchase_bill", **content)

    entry = members["cashier"].pull_record(bill)

    [line] = content["lines"]
    assert (entry["recordType"], entry["type"]) == ("stock_entry", "purchase")
    assert entry["lines"] == [{"id": line["id"], "itemId": line["itemId"], "quantityMilli": 5000}]


def test_a_cashier_receives_a_purchases_cancellation(members):
    bill = members["owner"].create_record("document", type="purchase_bill", cancelledAt=1)

    assert members["cashier"].pull_record(bill)["cancelledAt"] == 1


def test_a_cashier_receives_no_quantities_of_another_stores_purchase(members):
    bill = members["owner"].create_record("document", type="purchase_bill")

    assert members["other_store_cashier"].pull_record(bill) is None
