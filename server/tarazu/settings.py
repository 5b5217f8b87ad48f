from typing import Literal

from pydantic import BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class RateLimits(BaseModel):
    code_requests_per_email_per_hour: int = 5
    code_requests_per_ip_per_hour: int = 30
    sign_in_attempts_per_ip_per_hour: int = 100
    invitations_per_user_per_hour: int = 30
    invitation_attempts_per_user_per_hour: int = 10


class AppleSettings(BaseModel):
    bundle_id: str
    team_id: str
    key_id: str
    # The contents of the key's .p8 file.
    private_key: SecretStr


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    rate_limits: RateLimits = RateLimits()
    google_web_client_id: str | None = None
    apple: AppleSettings | None = None


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str = Field(min_length=1)
    port: int = 587
    sender: str = Field(min_length=1)
    username: str | None = None
    password: SecretStr = SecretStr("")
    security: Literal["starttls", "tls", "none"] = "starttls"
