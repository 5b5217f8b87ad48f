import jwt
import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from tarazu.main import create_production_app


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SECRET_KEY", "s" * 32)
    monkeypatch.setenv("SMTP_HOST", "smtp.invalid")
    monkeypatch.setenv("SMTP_SENDER", "Tarazu <hello@example.com>")


@pytest.mark.parametrize("name", ["DATABASE_URL", "SECRET_KEY", "SMTP_HOST", "SMTP_SENDER"])
def test_the_production_app_does_not_start_without_a_required_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError):
        create_production_app()


def test_a_short_secret_key_is_rejected_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(ValidationError) as error:
        create_production_app()

    assert "hunter2" not in str(error.value)


def test_incomplete_apple_settings_are_rejected(monkeypatch):
    monkeypatch.setenv("APPLE__BUNDLE_ID", "app.tarazu.billing")

    with pytest.raises(ValidationError):
        create_production_app()


def set_apple_settings(monkeypatch, private_key):
    monkeypatch.setenv("APPLE__PRIVATE_KEY", private_key)
    for name in ("BUNDLE_ID", "TEAM_ID", "KEY_ID"):
        monkeypatch.setenv(f"APPLE__{name}", "value")


def test_the_production_app_does_not_start_with_a_malformed_apple_key(monkeypatch):
    set_apple_settings(monkeypatch, "-----BEGIN PRIVATE KEY-----")

    with pytest.raises(jwt.InvalidKeyError):
        create_production_app()


def test_the_environment_configures_apple_sign_in(monkeypatch, providers):
    set_apple_settings(monkeypatch, providers.format_apple_client_key())

    assert create_production_app().state.identity_providers.apple is not None


def test_the_environment_configures_google_sign_in(monkeypatch):
    monkeypatch.setenv("GOOGLE_WEB_CLIENT_ID", "web-client")

    assert create_production_app().state.identity_providers.google.audience == "web-client"


def test_the_environment_overrides_one_rate_limit(monkeypatch):
    monkeypatch.setenv("RATE_LIMITS__CODE_REQUESTS_PER_IP_PER_HOUR", "7")

    limits = create_production_app().state.settings.rate_limits

    assert (limits.code_requests_per_ip_per_hour, limits.code_requests_per_email_per_hour) == (7, 5)


@pytest.mark.parametrize("path", ["/dev/mail", "/dev/id-token"])
def test_the_production_app_has_no_dev_route(path):
    assert TestClient(create_production_app()).get(path).status_code == 404
