from typing import Any

from roamink.settings import Settings

# Explicit values take precedence over the environment, so no test reaches a configured service.
DEFAULT_VALUES: dict[str, Any] = {
    "redis_url": None,
    "s3_bucket": None,
    "public_url": "http://localhost",
    "oidc_issuer": "http://issuer.invalid",
    "oidc_client_id": "roamink",
    "oidc_client_secret": "test-secret",
    "support_email": "support@roamink.test",
    "mail_sender": "server@roamink.test",
    "mail_server": "mail.invalid",
    "mail_use_tls": False,
}


def create_settings(**values: Any) -> Settings:
    return Settings(**DEFAULT_VALUES | values)
