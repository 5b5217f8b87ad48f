from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlmodel import update

from dev.sample_records import FISCAL_YEAR, generate_id
from tarazu.numbers.series import DEFAULT_PREFIXES
from tarazu.records.businesses import NumberSeries
from tests.support.members import create_owner, create_store
from tests.support.staff import add_staff_member


def reserve_range(member, **fields):
    block = member.reserve_numbers(**fields).raise_for_status().json()
    return block["firstNumber"], block["lastNumber"]


@pytest.fixture
def nearly_exhausted_series(owner, session):
    statement = update(NumberSeries).filter_by(business_id=UUID(owner.business_id))
    session.exec(statement.values(start_number=999_990, start_fiscal_year=FISCAL_YEAR))
    session.commit()


def test_devices_get_consecutive_blocks_of_20(owner):
    assert [reserve_range(owner), reserve_range(owner, deviceId=generate_id())] == [
        (1, 20),
        (21, 40),
    ]


def test_a_repeated_request_gets_its_first_block(owner):
    request_id = generate_id()
    reserve_range(owner, requestId=request_id)
    reserve_range(owner)

    assert reserve_range(owner, requestId=request_id) == (1, 20)


def test_parallel_repeats_reserve_one_block(owner):
    request_id = generate_id()

    with ThreadPoolExecutor(8) as executor:
        ranges = executor.map(lambda _: reserve_range(owner, requestId=request_id), range(8))

    assert set(ranges) == {(1, 20)}


@pytest.mark.parametrize("fields", [{"fiscalYear": "27-28"}, {"documentType": "quotation"}])
def test_each_fiscal_year_and_type_starts_at_1(owner, fields):
    reserve_range(owner)

    assert reserve_range(owner, **fields) == (1, 20)


def test_each_store_starts_at_1(owner):
    reserve_range(owner)

    assert reserve_range(owner, storeId=create_store(owner)) == (1, 20)


def test_no_two_series_of_a_business_share_a_prefix(owner):
    create_store(owner)
    create_store(owner)

    prefixes = {series["prefix"] for series in owner.pull_records("number_series")}

    assert len(prefixes) == 3 * len(DEFAULT_PREFIXES)


def test_a_second_store_gets_a_numbered_prefix(owner):
    store_id = create_store(owner)

    records = owner.pull_records("number_series")

    assert "IN2" in [series["prefix"] for series in records if series["storeId"] == store_id]


@pytest.mark.usefixtures("nearly_exhausted_series")
def test_a_block_ends_at_the_last_16_character_number(owner):
    assert reserve_range(owner) == (999_990, 999_999)


@pytest.mark.usefixtures("nearly_exhausted_series")
def test_an_exhausted_series_is_a_conflict(owner):
    reserve_range(owner)

    assert owner.reserve_numbers().json()["code"] == "series_exhausted"


def test_a_cashier_cannot_reserve_purchase_numbers(owner):
    assert add_staff_member(owner).reserve_numbers(documentType="purchase_bill").status_code == 403


def test_a_store_of_another_business_is_not_found(client, owner):
    assert owner.reserve_numbers(storeId=create_owner(client).store_id).status_code == 404
