"""A valid request for every operation of the OpenAPI document."""

import base64
import hashlib
import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from dev.export_contract import build_contract
from dev.sample_records import FISCAL_YEAR, build_walk_in_sale, generate_id
from tests.support.members import BUSINESS_PROFILE, JSON_HEADERS, create_store
from tests.support.staff import build_assignment, find_staff_entry, invite_staff
from tests.support.users import generate_email

OPENAPI = build_contract()["openapi"]
IMAGE = b"\xff\xd8\xff"


@dataclass(frozen=True)
class Route:
    method: str
    path_template: str
    operation: dict

    def select_arguments(self, values):
        """Return this route's path, query and body, from the result of `create_route_values`."""
        arguments = {"path": {}, "query": {}, "body": None}
        for parameter in self.operation.get("parameters", []):
            arguments[parameter["in"]][parameter["name"]] = values[parameter["name"]]
        if request_body := self.operation.get("requestBody"):
            reference = request_body["content"]["application/json"]["schema"]["$ref"]
            names = OPENAPI["components"]["schemas"][reference.split("/")[-1]]["properties"]
            arguments["body"] = {name: values[name] for name in names}
        return arguments

    def build_request(self, path, query, body):
        path_values = {name: quote(value, safe="") for name, value in path.items()}
        return {
            "method": self.method,
            "path": f"{self.path_template.format(**path_values)}?{urlencode(query)}",
            "content": body if isinstance(body, bytes) else json.dumps(body),
            "headers": JSON_HEADERS,
        }

    def send_request(self, user, values, **overrides):
        return user.send_request(**self.build_request(**self.select_arguments(values) | overrides))


ROUTES = {
    operation["operationId"]: Route(method, path_template, operation)
    for path_template, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def create_route_values(owner):
    """Return a valid value in `owner`'s business for each parameter and body field of the API."""
    email = generate_email()
    invite_staff(owner, email).raise_for_status()
    series_ids = {series["storeId"]: series["id"] for series in owner.pull_records("number_series")}
    image_hash = hashlib.sha256(IMAGE).hexdigest()
    return {
        **dict.fromkeys(["business_id", "businessId"], owner.business_id),
        **dict.fromkeys(["membership_id", "invitation_id"], find_staff_entry(owner, email)["id"]),
        **dict.fromkeys(["id", "deviceId", "requestId"], generate_id()),
        **dict.fromkeys(["name", "address", "displayName", "fullName"], "Sample"),
        **dict.fromkeys(["idToken", "authorizationCode", "nonce"], "credential"),
        **build_assignment(owner),
        "store_id": create_store(owner),
        "document_id": owner.create_record("document")["id"],
        "series_id": series_ids[owner.store_id],
        "image_hash": image_hash,
        "hashes": [image_hash],
        "encodedContent": base64.b64encode(IMAGE).decode(),
        "email": email,
        "code": "000000",
        "profile": BUSINESS_PROFILE,
        "storeId": owner.store_id,
        "documentType": "invoice",
        "fiscalYear": FISCAL_YEAR,
        "prefix": "AB",
        "startNumber": 100,
        "changes": [build_walk_in_sale(owner.store_id)],
        "since": "0.0.0",
        "limit": 10,
        "endIndex": 1,
    }
