"""Entry point of gunicorn, named in gunicorn.conf.py."""

from plenum.app import create_app
from plenum.logs import configure_logging
from plenum.settings import Settings

settings = Settings()
configure_logging(settings)
app = create_app(settings)
