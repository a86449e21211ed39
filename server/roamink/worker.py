"""Entry point of `celery --app roamink.worker`."""

from roamink.app import create_app

celery = create_app().extensions["celery"]
