"""The OpenID Connect client."""

import json
from dataclasses import dataclass
from typing import Any

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import OAuth
from flask import Flask, current_app
from requests import RequestException

from roamink.auth.installs import hash_secret
from roamink.settings import Settings, get_settings

ISSUER_TIMEOUT_SECONDS = 10


class IssuerError(Exception):
    """The issuer is unreachable, rejected the request or returned an invalid ID token."""


@dataclass(frozen=True)
class AuthorizationRequest:
    url: str
    state: str
    nonce: str
    code_verifier: str


def init_issuer(app: Flask, settings: Settings) -> None:
    app.extensions["issuer"] = OAuth(app).register(
        "issuer",
        client_id=settings.oidc_client_id,
        client_secret=settings.oidc_client_secret.get_secret_value(),
        server_metadata_url=f"{settings.oidc_issuer.rstrip('/')}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid",
            "code_challenge_method": "S256",
            "default_timeout": ISSUER_TIMEOUT_SECONDS,
        },
    )


def get_client() -> Any:
    return current_app.extensions["issuer"]


def get_callback_url() -> str:
    return f"{get_settings().public_url.rstrip('/')}/auth/callback"


def create_authorization_request() -> AuthorizationRequest:
    try:
        return AuthorizationRequest(**get_client().create_authorization_url(get_callback_url()))
    except (AuthlibBaseError, RequestException) as error:
        raise IssuerError from error


def fetch_identity_hash(authorization_code: str, code_verifier: str, nonce: str) -> str:
    """Redeem authorization_code and return the hash of the ID token's issuer and subject."""
    client = get_client()
    try:
        token = client.fetch_access_token(
            get_callback_url(), code=authorization_code, code_verifier=code_verifier
        )
        claims = client.parse_id_token(token, nonce=nonce)
    except (AuthlibBaseError, RequestException) as error:
        raise IssuerError from error
    if claims is None:
        raise IssuerError("The token response has no id_token.")
    return hash_secret(json.dumps([claims["iss"], claims["sub"]]))
