from flask_cors import CORS
from flask_openapi3 import Info, OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from roamink import health
from roamink.database import init_database
from roamink.errors import ErrorResponse, handle_validation_error, register_error_handlers
from roamink.json_provider import JsonProvider
from roamink.rate_limits import init_rate_limits
from roamink.settings import Settings

DEFAULT_MAX_BODY_BYTES = 128 * 1024


def create_app(settings: Settings | None = None) -> OpenAPI:
    settings = settings or Settings()
    app = OpenAPI(
        "roamink",
        info=Info(title="Roamink API", version="1.0.0"),
        security_schemes={"installToken": {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorResponse,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.json = JsonProvider(app)
    app.config.update(SETTINGS=settings, MAX_CONTENT_LENGTH=DEFAULT_MAX_BODY_BYTES)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"], max_age=600)

    register_error_handlers(app)
    init_database(app, settings)
    init_rate_limits(app, settings)

    app.register_api(health.blueprint)
    return app
