"""Entry point of Celery: `celery --app plenum.worker worker`."""

from plenum.app import create_app

celery = create_app().extensions["celery"]
