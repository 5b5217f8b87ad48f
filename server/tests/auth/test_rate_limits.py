from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from dev.sample_records import generate_id
from tarazu.clock import HOUR_MS
from tests.support.providers import post_id_token
from tests.support.users import generate_email


def create_client_with_new_address(client):
    return TestClient(client.app, client=(generate_id(), 50000))


def post_code_request(client, email):
    return client.post("/auth/email/request", json={"email": email})


def test_code_requests_are_limited_per_email_across_addresses(client, mailer, set_rate_limit):
    set_rate_limit("code_requests_per_email_per_hour", 2)
    email = generate_email()

    responses = [post_code_request(create_client_with_new_address(client), email) for _ in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]
    assert len(mailer.list_mail(email)) == 2


def test_code_requests_are_limited_per_address_across_emails(client, set_rate_limit):
    set_rate_limit("code_requests_per_ip_per_hour", 1)
    first, second = (create_client_with_new_address(client) for _ in range(2))

    responses = [post_code_request(sender, generate_email()) for sender in (first, first, second)]

    assert [response.status_code for response in responses] == [204, 429, 204]


@pytest.mark.parametrize(
    ("addresses", "expected_status"),
    [
        (("2001:db8:0:1::1", "2001:db8:0:1::2"), 429),
        (("2001:db8:0:2::1", "2001:db8:0:3::1"), 204),
        (("::ffff:192.0.2.101", "::ffff:192.0.2.102"), 204),
    ],
)
def test_ipv6_clients_are_limited_per_network(client, set_rate_limit, addresses, expected_status):
    set_rate_limit("code_requests_per_ip_per_hour", 1)
    first, second = (TestClient(client.app, client=(address, 50000)) for address in addresses)
    post_code_request(first, generate_email())

    assert post_code_request(second, generate_email()).status_code == expected_status


@pytest.mark.usefixtures("providers")
def test_all_sign_in_methods_share_one_limit_per_address(client, set_rate_limit):
    set_rate_limit("sign_in_attempts_per_ip_per_hour", 2)
    sender = create_client_with_new_address(client)
    post_id_token(sender, "google", "invalid")
    post_id_token(sender, "apple", "invalid")

    response = sender.post("/auth/email/verify", json={"email": generate_email(), "code": "000000"})

    assert response.status_code == 429


def test_parallel_requests_cannot_exceed_the_limit(client, set_rate_limit):
    set_rate_limit("code_requests_per_email_per_hour", 3)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(post_code_request, [client] * 8, [generate_email()] * 8))

    assert sum(response.is_success for response in responses) == 3


def test_a_limited_request_gets_a_retry_after_header(client, set_rate_limit):
    set_rate_limit("code_requests_per_email_per_hour", 0)

    assert post_code_request(client, generate_email()).headers["Retry-After"] == "3600"


def test_the_limit_resets_after_an_hour(client, set_rate_limit, advance_clock):
    set_rate_limit("code_requests_per_email_per_hour", 1)
    email = generate_email()
    post_code_request(client, email)

    advance_clock(HOUR_MS)

    assert post_code_request(client, email).status_code == 204
