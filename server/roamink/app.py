from flask_cors import CORS
from flask_openapi3 import Info, OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from roamink import health
from roamink.auth import routes as auth_routes
from roamink.auth.installs import init_login
from roamink.auth.issuer import init_issuer
from roamink.database import init_database
from roamink.errors import ErrorResponse, handle_validation_error, register_error_handlers
from roamink.geo import routes as geo_routes
from roamink.jobs import init_jobs
from roamink.json_provider import JsonProvider
from roamink.media import routes as media_routes
from roamink.media.storage import init_storage
from roamink.rate_limits import init_rate_limits
from roamink.settings import Settings
from roamink.support import routes as support_routes
from roamink.support.mail import init_mail
from roamink.sync import routes as sync_routes
from roamink.sync.events import init_events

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
    CORS(app, origins=settings.cors_origins, expose_headers=["Retry-After"], max_age=600)

    register_error_handlers(app)
    init_database(app, settings)
    init_rate_limits(app, settings)
    init_login(app)
    init_issuer(app, settings)
    init_storage(app, settings)
    init_mail(app, settings)
    init_jobs(app, settings)
    init_events(app, settings)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )

    for module in (health, geo_routes, auth_routes, sync_routes, media_routes, support_routes):
        app.register_api(module.blueprint)
    return app
