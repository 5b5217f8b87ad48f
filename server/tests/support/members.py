import json
from dataclasses import dataclass, field

from dev.sample_records import FISCAL_YEAR, build_change, build_record, generate_id
from tests.support.users import SignedInUser, sign_in

JSON_HEADERS = {"Content-Type": "application/json"}
BUSINESS_PROFILE = build_record("business", store_id="", name="Gupta General Store")["values"]


@dataclass
class Member:
    """A user's device, working in one store of one business."""

    user: SignedInUser
    business_id: str
    store_id: str
    device_id: str = field(default_factory=generate_id)

    def send_business_request(self, method, path="", **options):
        return self.user.send_request(method, f"/businesses/{self.business_id}{path}", **options)

    def send_push(self, *changes):
        body = {"businessId": self.business_id, "deviceId": self.device_id, "changes": changes}
        # The client's own encoder refuses lone surrogates, which JavaScript escapes and sends.
        return self.user.send_request(
            "POST", "/sync/push", content=json.dumps(body), headers=JSON_HEADERS
        )

    def push_changes(self, *changes):
        return self.send_push(*changes).raise_for_status().json()["results"]

    def push_record(self, record, timestamp=None):
        return self.push_changes(build_change(record, timestamp=timestamp))[0]

    def create_record(self, record_type, **values):
        """Create a record at timestamp 0, so that any edit is later, and return its patch."""
        record = build_record(record_type, self.store_id, **values)
        assert get_outcome(self.push_record(record, timestamp=0)) == "accepted"
        return record

    def reserve_numbers(self, **fields):
        body = {
            "requestId": generate_id(),
            "businessId": self.business_id,
            "deviceId": self.device_id,
            "storeId": self.store_id,
            "documentType": "invoice",
            "fiscalYear": FISCAL_YEAR,
        }
        return self.user.send_request("POST", "/numbers/reserve", json=body | fields)

    def pull_page(self, since=None, **params):
        params |= {"businessId": self.business_id} | ({"since": since} if since else {})
        return self.user.send_request("GET", "/sync/pull", params=params).raise_for_status().json()

    def pull_pages(self, since=None, **params):
        pages = [self.pull_page(since, **params)]
        while pages[-1]["version"] < pages[-1]["latestVersion"]:
            pages.append(self.pull_page(pages[-1]["cursor"], **params))
        return pages

    def pull_records(self, record_type):
        records = list_records(self.pull_pages())
        return [record for record in records if record["recordType"] == record_type]

    def pull_record(self, patch):
        """Return the record that `patch` wrote, or None if this member does not receive it."""
        records = list_records(self.pull_pages())
        return next((record for record in records if record["id"] == patch["id"]), None)


def list_records(pages):
    return [record for page in pages for record in page["records"]]


def get_outcome(result):
    """Return a push result's rejection code, or its status if it has none."""
    return result["rejection"]["code"] if result["rejection"] else result["status"]


def create_owner(client, user=None):
    owner = Member(user or sign_in(client), business_id=generate_id(), store_id="")
    body = {"id": owner.business_id, "profile": BUSINESS_PROFILE}
    owner.user.send_request("POST", "/businesses", json=body).raise_for_status()
    owner.store_id = owner.pull_records("store")[0]["id"]
    return owner


def create_store(owner, name="Godown"):
    body = {"id": generate_id(), "name": name, "address": None}
    owner.send_business_request("POST", "/stores", json=body).raise_for_status()
    return body["id"]
