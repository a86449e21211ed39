"""Entry point of gunicorn."""

import gc

from roamink.app import create_app
from roamink.geo.dataset import load_geocoder
from roamink.jobs import start_embedded_scheduler

app = create_app()
# Loading takes about a second, which would otherwise block the first request.
load_geocoder()
# A push allocates enough to trigger full collections. This excludes start-up objects from them.
gc.freeze()
start_embedded_scheduler(app)
