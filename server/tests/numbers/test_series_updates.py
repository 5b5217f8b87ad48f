from concurrent.futures import ThreadPoolExecutor

import pytest

from tarazu.clock import get_business_date
from tarazu.records.documents import get_fiscal_year
from tests.support.members import create_owner, create_store


def pull_series(member, document_type="invoice"):
    return next(
        series
        for series in member.pull_records("number_series")
        if (series["storeId"], series["documentType"]) == (member.store_id, document_type)
    )


def update_series(owner, body, document_type="invoice"):
    series_id = pull_series(owner, document_type)["id"]
    return owner.send_business_request("PATCH", f"/number-series/{series_id}", json=body)


def reserve_first_number(member, fiscal_year=None):
    fiscal_year = fiscal_year or get_fiscal_year(get_business_date())
    return member.reserve_numbers(fiscalYear=fiscal_year).json()["firstNumber"]


def test_a_new_prefix_arrives_in_the_next_pull(owner):
    cursor = owner.pull_page()["cursor"]

    update_series(owner, {"prefix": "GGS"})

    assert [record["prefix"] for record in owner.pull_page(cursor)["records"]] == ["GGS"]


@pytest.mark.parametrize("prefix", ["STORE2", "A_1", "XA", "1A", "inv", "", "AB\n"])
def test_a_malformed_prefix_is_refused(owner, prefix):
    assert update_series(owner, {"prefix": prefix}).status_code == 422


@pytest.mark.parametrize("start_number", [0, -1, 1.5, 2**31])
def test_a_start_outside_the_range_is_refused(owner, start_number):
    assert update_series(owner, {"startNumber": start_number}).status_code == 422


def test_the_prefix_of_another_store_is_refused(owner):
    create_store(owner)

    assert update_series(owner, {"prefix": "IN2"}).json()["code"] == "prefix_taken"


def test_a_replaced_prefix_does_not_pass_to_another_series(owner):
    update_series(owner, {"prefix": "GGS"})

    assert update_series(owner, {"prefix": "INV"}, "quotation").json()["code"] == "prefix_taken"


def test_a_series_can_return_to_its_earlier_prefix(owner):
    update_series(owner, {"prefix": "GGS"})

    assert update_series(owner, {"prefix": "INV"}).is_success


def test_only_one_of_two_concurrent_requests_gets_a_prefix(owner):
    def claim_prefix(document_type):
        return update_series(owner, {"prefix": "GGS"}, document_type).status_code

    with ThreadPoolExecutor() as executor:
        status_codes = executor.map(claim_prefix, ["invoice", "quotation"])

    assert sorted(status_codes) == [204, 409]


def test_the_next_block_begins_at_a_raised_start(owner):
    update_series(owner, {"startNumber": 451})

    assert reserve_first_number(owner) == 451


def test_a_raised_start_leaves_other_fiscal_years_at_one(owner):
    update_series(owner, {"startNumber": 451})

    assert reserve_first_number(owner, "98-99") == 1


def test_the_start_cannot_be_lowered(owner):
    update_series(owner, {"startNumber": 451})

    assert update_series(owner, {"startNumber": 450}).json()["code"] == "start_lowered"


def test_a_repeated_request_succeeds(owner):
    body = {"prefix": "GGS", "startNumber": 451}
    update_series(owner, body)

    assert update_series(owner, body).is_success


def test_a_number_of_17_characters_is_refused_and_changes_nothing(owner):
    series = pull_series(owner)

    response = update_series(owner, {"prefix": "SHOP", "startNumber": 100_000})

    assert response.json()["code"] == "number_too_long"
    assert pull_series(owner) == series


def test_a_prefix_too_long_for_the_reserved_numbers_is_refused(owner):
    update_series(owner, {"startNumber": 99_990})
    reserve_first_number(owner)

    assert update_series(owner, {"prefix": "SHOP"}).json()["code"] == "number_too_long"


def test_a_series_of_another_business_is_not_found(client, owner):
    path = f"/number-series/{pull_series(create_owner(client))['id']}"

    assert owner.send_business_request("PATCH", path, json={"prefix": "GGS"}).status_code == 404
