from pathlib import Path

from limits import parse_many
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable PLENUM_<FIELD NAME>."""

    model_config = SettingsConfigDict(env_prefix="PLENUM_", hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    # Separates deployments that share one Redis server.
    redis_key_prefix: str = "plenum"
    storage_directory: Path
    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str
    sign_in_address_limit: str = "5/15 minutes;20/day"
    sign_in_client_limit: str = "60/15 minutes"
    # The number of reverse proxies whose X-Forwarded-For entries are trusted.
    proxy_count: int = Field(default=0, ge=0)
    # The most nodes and responses in one page of a download or pull.
    sync_page_record_count: int = Field(default=10_000, ge=1)
    log_exception_messages: bool = False

    @field_validator("sign_in_address_limit", "sign_in_client_limit")
    @classmethod
    def validate_rate_limit(cls, rate_limit: str) -> str:
        # Flask-Limiter logs a limit that it cannot parse, and then applies none.
        parse_many(rate_limit)
        return rate_limit
