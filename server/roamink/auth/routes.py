from typing import Any
from urllib.parse import urlencode

from flask import Response
from flask_openapi3 import APIBlueprint

from roamink.auth import sign_ins
from roamink.auth.installs import INSTALL_TOKEN_SECURITY, require_token_hash
from roamink.auth.issuer import IssuerError
from roamink.auth.schemas import (
    CallbackQuery,
    ExchangeRequest,
    ExchangeResponse,
    SignInRequest,
    SignInResponse,
)
from roamink.errors import ApiError, ErrorCode, declare_errors, log_exception
from roamink.rate_limits import limiter
from roamink.settings import get_settings

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")
limiter.limit(lambda: get_settings().auth_rate_limit)(blueprint)


def redirect_to_app(redirect_uri: str, **parameters: str) -> Response:
    location = f"{redirect_uri}?{urlencode(parameters)}"
    return Response(status=302, headers={"Location": location, "Cache-Control": "no-store"})


@blueprint.post(
    "/sign-in",
    operation_id="startSignIn",
    security=INSTALL_TOKEN_SECURITY,
    responses={200: SignInResponse, **declare_errors(401, 413)},
)
def start_sign_in(body: SignInRequest) -> dict[str, Any]:
    """Start a sign-in for the install token."""
    token_hash = require_token_hash()
    if body.redirect_uri not in get_settings().app_redirect_uris:
        raise ApiError(ErrorCode.INVALID_REQUEST, "redirectUri: not in APP_REDIRECT_URIS")
    try:
        authorization_url = sign_ins.create_sign_in(token_hash, body.redirect_uri)
    except IssuerError as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The issuer is unavailable.") from error
    return SignInResponse(authorization_url=authorization_url).model_dump()


@blueprint.get(
    "/callback", operation_id="handleCallback", responses={302: None, **declare_errors()}
)
def handle_callback(query: CallbackQuery) -> Response:
    """Receive the browser from the issuer and redirect it to the app with a code or an error."""
    sign_in = sign_ins.claim_sign_in(query.state)
    if sign_in is None:
        return redirect_to_app(get_settings().app_redirect_uris[0], error="failed")
    if query.error or not query.code:
        reason = "cancelled" if query.error == "access_denied" else "failed"
        return redirect_to_app(sign_in.redirect_uri, error=reason)
    try:
        return redirect_to_app(sign_in.redirect_uri, code=sign_ins.issue_code(sign_in, query.code))
    except IssuerError as error:
        log_exception(error)
        return redirect_to_app(sign_in.redirect_uri, error="failed")


@blueprint.post(
    "/exchange",
    operation_id="exchangeCode",
    security=INSTALL_TOKEN_SECURITY,
    responses={200: ExchangeResponse, **declare_errors(400, 401, 413)},
)
def exchange_code(body: ExchangeRequest) -> dict[str, Any]:
    """Bind the install token to the journal of the identity that signed in."""
    journal_id = sign_ins.redeem_code(require_token_hash(), body.code)
    return ExchangeResponse(journal_id=journal_id).model_dump()


@blueprint.post(
    "/sign-out",
    operation_id="signOut",
    security=INSTALL_TOKEN_SECURITY,
    responses={204: None, **declare_errors(401)},
)
def sign_out() -> Response:
    """Revoke the install token. Repeating the request succeeds."""
    sign_ins.revoke_token(require_token_hash())
    return Response(status=204)
