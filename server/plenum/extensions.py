from flask import current_app
from flask_compress import Compress
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from plenum.mail_client import MailClient
from plenum.models import Base
from plenum.settings import Settings

# Requests publish to Redis after their commit, so an unresponsive Redis must not delay them long.
REDIS_CLIENT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 1}

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
migrate = Migrate()
mail = MailClient()
compress = Compress()
limiter = Limiter(get_remote_address)
socketio = SocketIO()


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
