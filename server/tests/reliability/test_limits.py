from concurrent.futures import ThreadPoolExecutor
from http.client import HTTPConnection

import pytest

from dev.sample_records import (
    build_change,
    build_document_lines,
    build_record,
    build_update,
    build_walk_in_sale,
)
from dev.server_process import HOST, sample_memory
from tarazu.images.router import MAX_UPLOAD_BODY_BYTES
from tarazu.main import MAX_BODY_BYTES
from tarazu.records.documents import MAX_LINE_COUNT
from tarazu.sync.limits import MAX_CHANGES_PER_PUSH, MAX_PUSH_BODY_BYTES
from tests.support.members import JSON_HEADERS, get_outcome
from tests.support.production_server import connect_device
from tests.support.routes import ROUTES, create_route_values

MAX_WORKER_MEMORY_MB = 250
BODY_LIMITS = {"push_changes": MAX_PUSH_BODY_BYTES, "upload_image": MAX_UPLOAD_BODY_BYTES}


def create_large_documents(member, document_count):
    return [
        member.create_record("document", **build_document_lines(MAX_LINE_COUNT))
        for _ in range(document_count)
    ]


def test_every_route_refuses_a_body_over_its_limit(owner):
    values = create_route_values(owner)

    for name, route in ROUTES.items():
        if "requestBody" in route.operation:
            body = b" " * (BODY_LIMITS.get(name, MAX_BODY_BYTES) + 1)
            assert route.send_request(owner.user, values, body=body).status_code == 413, name


def test_a_declared_length_over_the_limit_is_refused_before_the_body_arrives(server):
    connection = HTTPConnection(HOST, server.port, timeout=10)

    connection.request(
        "POST", "/sync/push", headers={"Content-Length": str(MAX_PUSH_BODY_BYTES + 1)}
    )

    assert connection.getresponse().status == 413
    connection.close()


def test_a_chunked_body_over_the_limit_is_refused(client):
    chunks = iter([b" " * MAX_PUSH_BODY_BYTES, b" "])

    assert client.post("/sync/push", content=chunks, headers=JSON_HEADERS).status_code == 413


def test_the_largest_document_fits_in_a_push(owner):
    text = "🍚" * 200
    lines = build_document_lines(MAX_LINE_COUNT, description=text, hsnSac=text, unit=text)
    change = build_change(build_record("document", owner.store_id, notes=text * 10, **lines))
    body = {"businessId": owner.business_id, "deviceId": owner.device_id, "changes": [change]}

    response = owner.user.send_request("POST", "/sync/push", json=body)

    assert get_outcome(*response.json()["results"]) == "accepted"


@pytest.mark.parametrize(("extra_count", "expected_status"), [(0, 200), (1, 422)])
def test_a_push_holds_at_most_200_changes(owner, extra_count, expected_status):
    sales = [build_walk_in_sale(owner.store_id) for _ in range(MAX_CHANGES_PER_PUSH + extra_count)]

    assert owner.send_push(*sales).status_code == expected_status


def test_stored_lines_count_towards_the_row_limit(owner):
    documents = create_large_documents(owner, 10)
    edits = [build_change(build_update(document, notes="Paid")) for document in documents]

    assert [owner.send_push(*batch).status_code for batch in (edits, edits[:5])] == [413, 200]


def test_each_edit_of_a_new_document_counts_towards_the_row_limit(owner):
    document = build_record("document", owner.store_id, **build_document_lines(MAX_LINE_COUNT))
    edits = [build_change(build_update(document, notes="Paid")) for _ in range(10)]

    assert owner.send_push(build_change(document), *edits).status_code == 413


def test_a_page_ends_at_the_row_limit(owner):
    cursor = owner.pull_page()["cursor"]
    create_large_documents(owner, 12)

    assert [len(page["records"]) for page in owner.pull_pages(cursor)] == [10, 2]


def test_parallel_downloads_of_large_documents_fit_in_a_workers_memory(owner, server):
    device = connect_device(owner, server)

    with sample_memory(server) as samples, ThreadPoolExecutor(12) as executor:
        create_large_documents(device, 30)
        list(executor.map(lambda _: device.pull_page(), range(12)))

    assert max(samples) < MAX_WORKER_MEMORY_MB


def test_a_body_full_of_invalid_records_fits_in_a_workers_memory(owner, server):
    change = build_change(*[{}] * 500_000)

    with sample_memory(server) as samples:
        response = connect_device(owner, server).send_push(change)

    assert response.status_code == 422
    assert max(samples) < MAX_WORKER_MEMORY_MB
