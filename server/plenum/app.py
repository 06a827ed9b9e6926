from pathlib import Path
from typing import Any

from apiflask import APIFlask
from sqlalchemy import make_url

from plenum.celery_app import init_celery
from plenum.errors import register_error_handlers
from plenum.extensions import compress, db, mail, migrate
from plenum.openapi import configure_openapi
from plenum.settings import Settings
from plenum.transactions import commit_successful_request

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings | None = None) -> APIFlask:
    settings = settings or Settings()
    app = APIFlask(
        "plenum",
        title="Plenum API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.config.update(build_flask_config(settings))
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail.init_app(app)
    compress.init_app(app)
    init_celery(app, settings)
    register_error_handlers(app)
    configure_openapi(app)
    register_blueprints(app)
    # Flask runs these in reverse order, so row locks are released before compression starts.
    app.after_request(commit_successful_request)
    return app


def build_flask_config(settings: Settings) -> dict[str, Any]:
    smtp_password = settings.smtp_password
    return {
        "SETTINGS": settings,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_pre_ping": True,
            # Keeps readings and e-mail addresses out of logged database errors.
            "hide_parameters": True,
        },
        "MAIL_SERVER": settings.smtp_host,
        "MAIL_PORT": settings.smtp_port,
        "MAIL_USE_TLS": settings.smtp_use_tls,
        "MAIL_USERNAME": settings.smtp_username,
        "MAIL_PASSWORD": smtp_password.get_secret_value() if smtp_password else None,
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
    }


def register_blueprints(app: APIFlask) -> None:
    pass
