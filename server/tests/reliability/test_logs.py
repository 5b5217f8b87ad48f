import pytest
from fastapi.testclient import TestClient
from sqlmodel import text

from dev.app import create_dev_settings
from dev.sample_records import build_change, build_record
from tarazu.main import create_app

PARTY_NAME = "Confidential Traders"


@pytest.fixture
def failing_constraint(session):
    session.exec(text(f"ALTER TABLE parties ADD CONSTRAINT failing CHECK (name <> '{PARTY_NAME}')"))
    session.commit()
    yield
    session.exec(text("ALTER TABLE parties DROP CONSTRAINT failing"))
    session.commit()


@pytest.mark.usefixtures("failing_constraint")
def test_a_database_error_is_logged_without_its_row(owner, caplog):
    owner.send_push(build_change(build_record("party", owner.store_id, name=PARTY_NAME)))

    assert "CheckViolation" in caplog.text
    assert PARTY_NAME not in caplog.text


def test_a_failed_connection_is_logged_with_its_reason(database_url, mailer, caplog):
    settings = create_dev_settings(database_url.replace("tarazu_test", "tarazu_missing"))

    TestClient(create_app(settings, mailer)).get("/health")

    assert "tarazu_missing" in caplog.text


def test_an_invalid_change_is_logged_without_its_values(owner, caplog):
    owner.push_record(build_record("party", owner.store_id, gstin=PARTY_NAME))

    assert "gstin" in caplog.text
    assert PARTY_NAME not in caplog.text
