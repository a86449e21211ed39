from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from roamink.auth.sign_ins import delete_expired_sign_ins
from roamink.media.retention import purge_unreferenced_photos
from roamink.settings import Settings


def init_jobs(app: Flask, settings: Settings) -> None:
    """Without Redis, a task runs in the process that calls it."""

    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url.get_secret_value() if settings.redis_url else "memory://",
        broker_transport_options={"socket_connect_timeout": 2, "socket_timeout": 5},
        task_always_eager=settings.redis_url is None,
        task_eager_propagates=True,
        task_ignore_result=True,
        task_acks_late=True,
        task_publish_retry_policy={"max_retries": 1},
        beat_schedule={
            "delete-expired-sign-ins": {
                "task": delete_expired_sign_ins.name,
                "schedule": crontab(minute="*/15"),
            },
            "purge-unreferenced-photos": {
                "task": purge_unreferenced_photos.name,
                "schedule": crontab(hour=3, minute=0),
            },
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
