"""The three steps of a sign-in, and sign-out."""

import secrets
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert

from roamink.auth.installs import hash_secret
from roamink.auth.issuer import create_authorization_request, fetch_identity_hash
from roamink.database import db
from roamink.errors import ApiError, ErrorCode
from roamink.models import Install, Journal, SignIn

STATE_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=5)


def create_sign_in(token_hash: str, redirect_uri: str) -> str:
    """Return the issuer's authorization URL."""
    authorization = create_authorization_request()
    db.session.execute(
        insert(SignIn).values(
            token_hash=token_hash,
            redirect_uri=redirect_uri,
            state=authorization.state,
            nonce=authorization.nonce,
            code_verifier=authorization.code_verifier,
            expires_at=func.now() + STATE_LIFETIME,
        )
    )
    db.session.commit()
    return authorization.url


def claim_sign_in(state: str) -> SignIn | None:
    """Consume state, so that a callback works once. Return None if it is unknown or expired."""
    sign_in = db.session.scalar(
        update(SignIn)
        .where(SignIn.state == state, SignIn.expires_at > func.now())
        .values(state=None)
        .returning(SignIn)
    )
    db.session.commit()
    return sign_in


def issue_code(sign_in: SignIn, authorization_code: str) -> str:
    """Return the single-use code that the app exchanges."""
    identity_hash = fetch_identity_hash(authorization_code, sign_in.code_verifier, sign_in.nonce)
    code = secrets.token_urlsafe(32)
    db.session.execute(
        update(SignIn)
        .where(SignIn.id == sign_in.id)
        .values(
            code_hash=hash_secret(code),
            identity_hash=identity_hash,
            expires_at=func.now() + CODE_LIFETIME,
        )
    )
    db.session.commit()
    return code


def redeem_code(token_hash: str, code: str) -> str:
    """Bind the install to its journal and return the journal's identity hash."""
    identity_hash = db.session.scalar(
        delete(SignIn)
        .where(
            SignIn.code_hash == hash_secret(code),
            SignIn.token_hash == token_hash,
            SignIn.expires_at > func.now(),
        )
        .returning(SignIn.identity_hash)
    )
    if identity_hash is None:
        raise ApiError(
            ErrorCode.INVALID_SIGN_IN, "code: unknown, expired, used or issued to another install"
        )
    # DO UPDATE, because DO NOTHING neither returns nor locks an existing row.
    journal_id = db.session.scalar(
        insert(Journal)
        .values(identity_hash=identity_hash)
        .on_conflict_do_update(
            index_elements=[Journal.identity_hash], set_={"identity_hash": identity_hash}
        )
        .returning(Journal.id)
    )
    db.session.execute(
        insert(Install)
        .values(token_hash=token_hash, journal_id=journal_id)
        .on_conflict_do_update(index_elements=[Install.token_hash], set_={"journal_id": journal_id})
    )
    db.session.commit()
    return identity_hash


def revoke_token(token_hash: str) -> None:
    db.session.execute(delete(SignIn).where(SignIn.token_hash == token_hash))
    db.session.execute(delete(Install).where(Install.token_hash == token_hash))
    db.session.commit()


@shared_task
def delete_expired_sign_ins() -> None:
    db.session.execute(delete(SignIn).where(SignIn.expires_at <= func.now()))
    db.session.commit()
