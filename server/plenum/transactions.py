"""A request commits once. E-mail, tasks and socket events follow the commit."""

import logging
from collections.abc import Callable

from flask import Response

from plenum.extensions import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            # The data is committed, so a Redis outage must not turn the reply into an error.
            logger.exception("after-commit callback failed")


def begin_snapshot() -> None:
    """Commit, and start a transaction in which every query sees the same committed data."""
    commit_transaction()
    db.session.expire_all()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def commit_successful_request(response: Response) -> Response:
    if response.status_code < 400:
        commit_transaction()
    return response
