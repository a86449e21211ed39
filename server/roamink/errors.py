import logging
import traceback
from enum import StrEnum
from typing import Self

from flask import Flask, Response, jsonify
from flask_openapi3.types import ResponseDict
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException

from roamink.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    status: int

    def __new__(cls, value: str, status: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    BAD_REQUEST = "bad_request", 400
    INVALID_SIGN_IN = "invalid_sign_in", 400
    UNAUTHORIZED = "unauthorized", 401
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    PHOTO_RECORD_MISSING = "photo_record_missing", 409
    CHANGE_TAG_EXPIRED = "change_tag_expired", 410
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    INVALID_REQUEST = "invalid_request", 422
    INVALID_IMAGE = "invalid_image", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503


class ErrorResponse(ApiModel):
    """The body of every 4xx and 5xx response."""

    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def declare_errors(*statuses: int) -> ResponseDict:
    """Return the OpenAPI responses for statuses, and for the errors that any route can return."""
    return dict.fromkeys(sorted({*statuses, 422, 429, 503}), ErrorResponse)


def create_error_response(code: ErrorCode, message: str) -> Response:
    response = jsonify(ErrorResponse(code=code, message=message).model_dump())
    response.status_code = code.status
    if code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def describe_validation_error(error: ValidationError) -> str:
    """Name the first invalid field and its rule, without its value."""
    first_error = error.errors(include_input=False)[0]
    field_path = ".".join(str(part) for part in first_error["loc"]) or "body"
    return f"{field_path}: {first_error['msg']}"


def handle_validation_error(error: ValidationError) -> Response:
    return create_error_response(ErrorCode.INVALID_REQUEST, describe_validation_error(error))


def log_exception(error: BaseException) -> None:
    """Log the type and stack of error. Its message can quote a row or a token, so is omitted."""
    cause = error.__cause__ or error
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("%s (caused by %s)\n%s", type(error).__name__, type(cause).__name__, stack)


def handle_api_error(error: ApiError) -> Response:
    if error.code is ErrorCode.SERVICE_UNAVAILABLE:
        log_exception(error)
    return create_error_response(error.code, error.message)


def handle_http_error(error: HTTPException) -> Response:
    code = next((code for code in ErrorCode if code.status == error.code), ErrorCode.BAD_REQUEST)
    response = create_error_response(code, error.description or error.name)
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def handle_database_outage(error: Exception) -> Response:
    log_exception(error)
    return create_error_response(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")


def handle_unexpected_error(error: Exception) -> Response:
    log_exception(error)
    return create_error_response(ErrorCode.INTERNAL_ERROR, "The request failed on the server.")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(sqlalchemy_errors.OperationalError, handle_database_outage)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, handle_database_outage)
    app.register_error_handler(Exception, handle_unexpected_error)
