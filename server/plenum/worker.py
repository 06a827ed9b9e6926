"""Entry point of Celery: `celery --app plenum.worker worker`."""

from celery.app import trace
from celery.signals import setup_logging

from plenum.app import create_app
from plenum.logs import configure_logging
from plenum.settings import Settings

# Celery's documented way to change these formats. The defaults quote the exception's message.
trace.LOG_FAILURE = "Task %(name)s[%(id)s] %(description)s"
trace.LOG_RETRY = "Task %(name)s[%(id)s] failed and will be retried"

settings = Settings()
celery = create_app(settings).extensions["celery"]


@setup_logging.connect
def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging(settings)
