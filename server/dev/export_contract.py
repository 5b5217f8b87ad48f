"""Prints the OpenAPI document and the sync rules that the app shares, as one JSON object."""

import json

from pydantic.alias_generators import to_camel

from dev.app import create_dev_settings
from dev.databases import get_dev_database_url
from dev.mailbox import ConsoleMailer
from tarazu.access.permissions import ROLE_PERMISSIONS
from tarazu.main import create_app
from tarazu.numbers.series import DEFAULT_PREFIXES
from tarazu.records.definitions import RECORD_DEFINITIONS


def build_contract() -> dict[str, object]:
    app = create_app(create_dev_settings(get_dev_database_url()), ConsoleMailer())
    rules = {
        "fieldGroups": {
            record_type: [list(map(to_camel, group)) for group in definition.field_groups]
            for record_type, definition in RECORD_DEFINITIONS.items()
        },
        "rolePermissions": {role: sorted(values) for role, values in ROLE_PERMISSIONS.items()},
        "defaultPrefixes": DEFAULT_PREFIXES,
    }
    return {"openapi": app.openapi(), "rules": rules}


if __name__ == "__main__":
    print(json.dumps(build_contract()))
