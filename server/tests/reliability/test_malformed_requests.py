"""`derandomize` seeds each property from its source, so every run sends the same requests."""

import os

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.sample_records import build_change, build_record, build_update
from tarazu.records.definitions import RECORD_DEFINITIONS
from tests.support.routes import ROUTES, create_route_values

PROPERTY_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "25")),
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
EDGE_TEXTS = ["", "\x00", "a\r\nb", "%s", "१२", "9" * 30, "A" * 5000, "0000-01-01", "9999-12-31"]
EDGE_VALUES = [None, True, -1, 0, 2**31, 2**63, 1.5, float("nan"), float("inf"), "\ud800", [], {}]
URL_TEXTS = st.sampled_from(EDGE_TEXTS) | st.text() | st.uuids().map(str)
SCALARS = st.sampled_from(EDGE_VALUES) | URL_TEXTS | st.integers()
JSON_VALUES = (
    SCALARS
    | st.lists(SCALARS, max_size=3)
    | st.dictionaries(URL_TEXTS | st.just("\ud800"), SCALARS, max_size=3)
)
UNPARSABLE_BODIES = [b"", b"{", b"\xff\xfe\x00", b"[" * 100_000, b"9" * 10_000]


def list_locations(value):
    """Return the key path of `value` and of everything nested in it."""
    keys = (
        value if isinstance(value, dict) else range(len(value)) if isinstance(value, list) else []
    )
    return [(), *((key, *location) for key in keys for location in list_locations(value[key]))]


def replace_value(value, location, replacement):
    if not location:
        return replacement
    key, *nested_location = location
    result = value.copy()
    result[key] = replace_value(value[key], nested_location, replacement)
    return result


def draw_mutation(data, value):
    """Replacing one part of a valid value gets further than a random value does."""
    location = data.draw(st.sampled_from(list_locations(value)))
    return replace_value(value, location, data.draw(JSON_VALUES))


@pytest.fixture
def values(owner):
    return create_route_values(owner)


@pytest.mark.usefixtures("providers")
@pytest.mark.parametrize("route", ROUTES.values(), ids=ROUTES.keys())
@PROPERTY_SETTINGS
@given(data=st.data())
def test_a_malformed_request_is_never_a_server_error(owner, values, route, data):
    arguments = route.select_arguments(values)
    part = data.draw(st.sampled_from([name for name in arguments if arguments[name]] or ["body"]))
    if part == "body":
        arguments["body"] = draw_mutation(data, arguments["body"])
    else:
        arguments[part][data.draw(st.sampled_from(list(arguments[part])))] = data.draw(URL_TEXTS)

    assert route.send_request(owner.user, values, **arguments).status_code < 500


@pytest.mark.parametrize("body", UNPARSABLE_BODIES, ids=lambda body: repr(body[:3]))
def test_an_unparsable_body_is_a_client_error(owner, values, body):
    for name, route in ROUTES.items():
        if "requestBody" in route.operation:
            assert route.send_request(owner.user, values, body=body).status_code in {400, 422}, name


@pytest.mark.parametrize("record_type", RECORD_DEFINITIONS)
@PROPERTY_SETTINGS
@given(data=st.data())
def test_a_malformed_field_never_fails_the_push(owner, record_type, data):
    record = build_record(record_type, owner.store_id)
    name = data.draw(st.sampled_from(list(record["values"])))
    update = build_update(
        record, **record["values"] | {name: draw_mutation(data, record["values"][name])}
    )
    creation = build_record(record_type, owner.store_id, **{name: update["values"][name]})

    assert owner.send_push(*map(build_change, [record, update, creation])).status_code == 200
