"""Resolves the bearer token of a request to its install."""

import hashlib
import re
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask import Flask, Request, request
from flask_limiter.util import get_remote_address
from flask_login import LoginManager, current_user
from sqlalchemy import select

from roamink.database import db
from roamink.errors import ApiError, ErrorCode
from roamink.models import Install

# 256 bits take 43 characters in base64url and 64 in hexadecimal.
TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{43,128}")
INSTALL_TOKEN_SECURITY: list[dict[str, list[Any]]] = [{"installToken": []}]


@dataclass(frozen=True)
class BoundInstall:
    """The user object of Flask-Login."""

    token_hash: str
    journal_id: UUID
    is_authenticated: bool = True


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            ErrorCode.UNAUTHORIZED, "The install token is missing, malformed or not signed in."
        )


def hash_secret(secret: str) -> str:
    return hashlib.sha256(secret.encode()).hexdigest()


def parse_token_hash(token: object) -> str | None:
    is_valid = isinstance(token, str) and TOKEN_PATTERN.fullmatch(token)
    return hash_secret(str(token)) if is_valid else None


def get_bearer_token(request: Request) -> str | None:
    authorization = request.authorization
    return authorization.token if authorization and authorization.type == "bearer" else None


def require_token_hash() -> str:
    """Return the hash of the request's token, whether or not it is bound to a journal."""
    token_hash = parse_token_hash(get_bearer_token(request))
    if token_hash is None:
        raise UnauthorizedError
    return token_hash


def find_install(token: object) -> BoundInstall | None:
    token_hash = parse_token_hash(token)
    if token_hash is None:
        return None
    # Not db.session, which would hold its connection for as long as a slow upload takes.
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        journal_id = connection.scalar(
            select(Install.journal_id).where(Install.token_hash == token_hash)
        )
    return BoundInstall(token_hash, journal_id) if journal_id else None


def require_install() -> BoundInstall:
    if not current_user.is_authenticated:
        raise UnauthorizedError
    return BoundInstall(current_user.token_hash, current_user.journal_id)


def get_rate_limit_key() -> str:
    """Count a signed-in install separately, because many phones can share one address."""
    return str(current_user.token_hash) if current_user.is_authenticated else get_remote_address()


def init_login(app: Flask) -> None:
    login_manager = LoginManager(app)
    login_manager.session_protection = None
    login_manager.request_loader(lambda request: find_install(get_bearer_token(request)))
