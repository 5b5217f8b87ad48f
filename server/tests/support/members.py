from dataclasses import dataclass, field

from pydantic.alias_generators import to_camel

from tarazu.records.businesses import BusinessFields
from tests.support.users import SignedInUser, generate_id, sign_in

BUSINESS_PROFILE = dict.fromkeys(map(to_camel, BusinessFields.model_fields)) | {
    "name": "Gupta General Store",
    "stateCode": "27",
    "registrationType": "regular",
    "defaultTemplateId": "modern",
}


@dataclass
class Member:
    """A user's device, working in one store of one business."""

    user: SignedInUser
    business_id: str
    store_id: str
    device_id: str = field(default_factory=generate_id)

    def send_business_request(self, method, path="", **options):
        return self.user.send_request(method, f"/businesses/{self.business_id}{path}", **options)

    def push_changes(self, *changes):
        body = {"businessId": self.business_id, "deviceId": self.device_id, "changes": changes}
        response = self.user.send_request("POST", "/sync/push", json=body)
        return response.raise_for_status().json()["results"]

    def pull_page(self, since=None):
        params = {"businessId": self.business_id} | ({"since": since} if since else {})
        return self.user.send_request("GET", "/sync/pull", params=params).raise_for_status().json()

    def pull_records(self, record_type):
        records = self.pull_page()["records"]
        return [record for record in records if record["recordType"] == record_type]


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
