from typing import Any

from celery import Celery, Task
from flask import Flask

from plenum.settings import Settings


def init_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:  # noqa: ANN401
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        task_ignore_result=True,
    )
    celery.set_default()
    app.extensions["celery"] = celery
