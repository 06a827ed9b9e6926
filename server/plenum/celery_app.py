from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from plenum.extensions import REDIS_CLIENT_OPTIONS
from plenum.settings import Settings

BEAT_SCHEDULE = {
    "delete-old-reports": {
        "task": "plenum.reports.tasks.delete_old_reports",
        "schedule": timedelta(hours=6),
    },
    "delete-orphaned-files": {
        "task": "plenum.photos.tasks.delete_orphaned_files",
        "schedule": timedelta(hours=6),
    },
    "queue-missing-thumbnails": {
        "task": "plenum.photos.tasks.queue_missing_thumbnails",
        "schedule": timedelta(hours=6),
    },
    "delete-expired-credentials": {
        "task": "plenum.auth.tasks.delete_expired_credentials",
        "schedule": timedelta(hours=1),
    },
}


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:  # noqa: ANN401
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            # A request that queues a task fails at once if Redis is down.
            "max_retries": 0,
            **REDIS_CLIENT_OPTIONS,
        },
        task_publish_retry=False,
        # A worker reconnects for as long as it takes.
        broker_connection_max_retries=None,
        # A task that a stopped worker had started runs again, so tasks must be repeatable.
        task_acks_late=True,
        # A sign-in code must not wait behind a report while another process is idle.
        worker_prefetch_multiplier=1,
        beat_schedule=BEAT_SCHEDULE,
        task_ignore_result=True,
    )
    celery.set_default()
    app.extensions["celery"] = celery
