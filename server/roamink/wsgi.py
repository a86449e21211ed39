"""Entry point of gunicorn."""

from roamink.app import create_app
from roamink.geo.dataset import load_geocoder

app = create_app()
# Loading takes about a second, which would otherwise block the first request.
load_geocoder()
