"""Options shared by the Celery tasks that send e-mail."""

from typing import TypedDict

from sqlalchemy.exc import OperationalError


class TaskOptions(TypedDict):
    autoretry_for: tuple[type[Exception], ...]
    retry_backoff: int
    max_retries: int


MAIL_TASK_OPTIONS: TaskOptions = {
    # Every smtplib, TLS and timeout exception is an OSError.
    "autoretry_for": (OSError, OperationalError),
    "retry_backoff": 2,
    "max_retries": 7,
}
