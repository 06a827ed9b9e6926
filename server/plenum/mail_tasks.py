"""Options shared by the Celery tasks that send e-mail."""

from typing import TypedDict

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy.exc import OperationalError


class TaskOptions(TypedDict):
    autoretry_for: tuple[type[Exception], ...]
    retry_backoff: int
    max_retries: int
    soft_time_limit: int


MAIL_TASK_OPTIONS: TaskOptions = {
    # Every smtplib exception is an OSError.
    "autoretry_for": (OSError, OperationalError, SoftTimeLimitExceeded),
    "retry_backoff": 2,
    "max_retries": 7,
    # Flask-Mail opens its connection without a timeout.
    "soft_time_limit": 30,
}
