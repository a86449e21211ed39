"""`python -m roamink.openapi` prints the OpenAPI document. It connects to no service."""

import json
from typing import Any

from pydantic import SecretStr

from roamink.app import create_app
from roamink.settings import Settings


def create_openapi_document() -> dict[str, Any]:
    placeholder_settings = Settings.model_construct(
        database_url=SecretStr("postgresql://"),
        public_url="",
        oidc_issuer="",
        oidc_client_id="",
        oidc_client_secret=SecretStr(""),
        support_email="",
        mail_sender="",
        mail_server="",
    )
    return create_app(placeholder_settings).api_doc


if __name__ == "__main__":
    print(json.dumps(create_openapi_document(), indent=2))
