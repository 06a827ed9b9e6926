from plenum.celery_app import BEAT_SCHEDULE


def test_every_scheduled_task_is_registered(app):
    scheduled_names = {entry["task"] for entry in BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(app.extensions["celery"].tasks)
