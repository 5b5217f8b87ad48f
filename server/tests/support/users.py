import re
from dataclasses import dataclass

from fastapi.testclient import TestClient

from dev.sample_records import generate_id


@dataclass
class SignedInUser:
    client: TestClient
    id: str
    email: str
    token: str

    def send_request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)


def generate_email():
    return f"user-{generate_id()}@example.com"


def request_code(client, email):
    client.post("/auth/email/request", json={"email": email}).raise_for_status()
    return re.search(r"\d{6}", client.app.state.mailer.list_mail(email)[-1].subject).group()


def sign_in(client, email=None):
    email = email or generate_email()
    body = {"email": email, "code": request_code(client, email)}
    session = client.post("/auth/email/verify", json=body).raise_for_status().json()
    return SignedInUser(client, session["user"]["id"], email, session["token"])
