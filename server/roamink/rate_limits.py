from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from roamink.settings import Settings

limiter = Limiter(get_remote_address)


@limiter.request_filter
def is_preflight_request() -> bool:
    return request.method == "OPTIONS"


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(RATELIMIT_STORAGE_URI="memory://", RATELIMIT_HEADERS_ENABLED=True)
    if settings.redis_url:
        app.config.update(
            RATELIMIT_STORAGE_URI=settings.redis_url.get_secret_value(),
            RATELIMIT_STORAGE_OPTIONS={"socket_connect_timeout": 1, "socket_timeout": 1},
            RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
            RATELIMIT_SWALLOW_ERRORS=True,
        )
    limiter.init_app(app)
