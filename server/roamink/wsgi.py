"""Entry point of gunicorn."""

import gc

from roamink.app import create_app
from roamink.geo.dataset import load_geocoder
from roamink.jobs import start_embedded_scheduler

app = create_app()
# Loading takes about a second, which would otherwise block the first request.
load_geocoder()
# A push allocates thousands of short-lived objects, which would trigger several collections, and
# full ones would visit every start-up object.
gc.set_threshold(20_000)
gc.freeze()
start_embedded_scheduler(app)
