import re

import pytest

from dev.server_process import HOST
from tests.support.production_server import start_production_server
from tests.support.users import generate_email


@pytest.fixture(scope="module")
def server(database_url, smtp_server):
    settings = {"FORWARDED_ALLOW_IPS": HOST, "RATE_LIMITS__CODE_REQUESTS_PER_IP_PER_HOUR": "1"}
    with start_production_server(database_url, smtp_server.port, **settings) as server_process:
        yield server_process


def post_through_proxy(server, client_address, path, **body):
    return server.client.post(path, json=body, headers={"X-Forwarded-For": client_address})


def test_a_user_signs_in_with_the_code_that_smtp_delivered(server, smtp_server):
    email = generate_email()
    post_through_proxy(server, "192.0.2.1", "/auth/email/request", email=email)
    [code] = re.findall(r"\d{6}", smtp_server.handler.messages[-1]["Subject"])

    response = post_through_proxy(server, "192.0.2.1", "/auth/email/verify", email=email, code=code)

    assert response.json()["user"]["email"] == email


def test_each_client_behind_a_trusted_proxy_has_its_own_rate_limit(server):
    responses = [
        post_through_proxy(server, address, "/auth/email/request", email=generate_email())
        for address in ("192.0.2.2", "192.0.2.2", "192.0.2.3")
    ]

    assert [response.status_code for response in responses] == [204, 429, 204]
