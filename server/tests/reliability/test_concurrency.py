from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field

import pytest

from dev.sample_records import FISCAL_YEAR, build_walk_in_sale
from tests.support.members import Member, create_owner, get_outcome, list_records
from tests.support.production_server import connect_device, start_production_server
from tests.support.staff import list_memberships

WORKER_COUNT = 3
DEVICE_COUNT = 50
SALES_PER_DEVICE = 3
# More than a worker's threads and connections together.
BURST_REQUEST_COUNT = 100


@dataclass
class Device:
    member: Member
    code: str | None = None
    cursor: str | None = None
    reserved_numbers: list = field(default_factory=list)
    pushed_ids: list = field(default_factory=list)
    pulled_ids: list = field(default_factory=list)

    def make_sales(self):
        [membership] = list_memberships(self.member.user, self.member.device_id)
        self.code = membership["deviceCode"]
        for _ in range(SALES_PER_DEVICE):
            block = self.member.reserve_numbers().raise_for_status().json()
            self.reserved_numbers += range(block["firstNumber"], block["lastNumber"] + 1)
            number = f"INV/{FISCAL_YEAR}/{block['firstNumber']:04d}"
            sale = build_walk_in_sale(self.member.store_id, number=number)
            assert get_outcome(*self.member.push_changes(sale)) == "accepted"
            self.pushed_ids += [patch["id"] for patch in sale["records"]]
            self.pull_records()

    def pull_records(self):
        pages = self.member.pull_pages(self.cursor, limit=60)
        self.pulled_ids += [record["id"] for record in list_records(pages)]
        self.cursor = pages[-1]["cursor"]


@pytest.fixture(scope="module")
def devices(client, database_url, smtp_server):
    """Devices that sold at the same time in one store. Any error status fails this fixture."""
    owner = create_owner(client)
    cursor = owner.pull_page()["cursor"]
    with (
        start_production_server(database_url, smtp_server.port, WORKER_COUNT) as server,
        ThreadPoolExecutor(DEVICE_COUNT) as executor,
    ):
        devices = [
            Device(connect_device(owner, server), cursor=cursor) for _ in range(DEVICE_COUNT)
        ]
        list(executor.map(Device.make_sales, devices))
        list(executor.map(Device.pull_records, devices))
    return devices


def test_every_device_pulls_every_record_once(devices):
    pushed_ids = sorted(record_id for device in devices for record_id in device.pushed_ids)

    assert len(pushed_ids) == DEVICE_COUNT * SALES_PER_DEVICE * 2
    assert all(sorted(device.pulled_ids) == pushed_ids for device in devices)


def test_reserved_blocks_have_no_overlap_and_no_gap(devices):
    numbers = sorted(number for device in devices for number in device.reserved_numbers)

    assert numbers == list(range(1, DEVICE_COUNT * SALES_PER_DEVICE * 20 + 1))


def test_no_two_devices_share_an_overflow_code(devices):
    assert len({device.code for device in devices}) == DEVICE_COUNT


def test_a_burst_of_requests_does_not_starve_one_worker(owner, server):
    device = connect_device(owner, server)

    with ThreadPoolExecutor(BURST_REQUEST_COUNT) as executor:
        responses = executor.map(lambda _: device.reserve_numbers(), range(3 * BURST_REQUEST_COUNT))

    assert {response.status_code for response in responses} == {200}
