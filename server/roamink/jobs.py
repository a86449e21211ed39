from datetime import UTC, datetime, timedelta
from threading import Thread
from typing import Any

from celery import Celery, Task
from celery.beat import Service
from flask import Flask

from roamink.auth.sign_ins import delete_expired_sign_ins
from roamink.media.retention import purge_unreferenced_photos
from roamink.settings import Settings
from roamink.support.outbox import send_due_messages

JOB_INTERVALS = [
    (send_due_messages, timedelta(minutes=1)),
    (delete_expired_sign_ins, timedelta(minutes=15)),
    (purge_unreferenced_photos, timedelta(days=1)),
]
# As last_run_at, this makes a job due at start-up, so frequent restarts cannot postpone it.
UNIX_EPOCH = datetime.fromtimestamp(0, UTC)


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
        # The default scheduler keeps its state in a file in the working directory.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            task.name: {"task": task.name, "schedule": interval, "last_run_at": UNIX_EPOCH}
            for task, interval in JOB_INTERVALS
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def start_embedded_scheduler(app: Flask) -> None:
    """Run the scheduled jobs in this process, unless Redis hands them to a Celery worker."""
    celery = app.extensions["celery"]
    if celery.conf.task_always_eager:
        beat = Service(celery, scheduler_cls=celery.conf.beat_scheduler)
        Thread(target=beat.start, name="beat", daemon=True).start()
