from pathlib import Path

from pydantic import Field, SecretStr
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
