from flask import current_app
from flask_compress import Compress
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from plenum.models import Base
from plenum.settings import Settings

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
migrate = Migrate()
mail = Mail()
compress = Compress()


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
