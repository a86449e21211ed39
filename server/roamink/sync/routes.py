import click
from flask import Response, request
from flask_openapi3 import APIBlueprint

from roamink.auth.installs import INSTALL_TOKEN_SECURITY, get_rate_limit_key, require_install
from roamink.database import db
from roamink.errors import declare_errors
from roamink.rate_limits import limiter
from roamink.settings import get_settings
from roamink.sync import journals
from roamink.sync.events import emit_change, find_peer_rooms
from roamink.sync.pull import read_page
from roamink.sync.push import push_records
from roamink.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse

MAX_PUSH_BYTES = 16 * 1024 * 1024

blueprint = APIBlueprint("sync", __name__, url_prefix="/sync", abp_security=INSTALL_TOKEN_SECURITY)
limiter.limit(lambda: get_settings().sync_rate_limit, key_func=get_rate_limit_key)(blueprint)


@blueprint.before_request
def authorize_request() -> None:
    """Runs before the body is parsed, so only a signed-in install can send a large one."""
    if request.method != "OPTIONS":
        require_install()
        request.max_content_length = MAX_PUSH_BYTES


@blueprint.post(
    "/push", operation_id="pushRecords", responses={200: PushResponse, **declare_errors(401, 413)}
)
def push_changes(body: PushRequest) -> Response:
    """Store changed records. The latest updatedAt wins per record."""
    install = require_install()
    results = push_records(install.journal_id, body.records)
    rooms = find_peer_rooms(install)
    db.session.commit()
    if any(result.status == "accepted" for result in results):
        emit_change(rooms)
    return Response(PushResponse(results=results).model_dump_json(), mimetype="application/json")


@blueprint.get(
    "/pull", operation_id="pullRecords", responses={200: PullResponse, **declare_errors(401, 410)}
)
def pull_changes(query: PullQuery) -> Response:
    """Return one page of the records that changed after since."""
    page = read_page(require_install().journal_id, query.since, query.limit)
    return Response(page, mimetype="application/json", headers={"Cache-Control": "no-store"})


@blueprint.delete(
    "/journal", operation_id="deleteJournal", responses={204: None, **declare_errors(401)}
)
def delete_journal() -> Response:
    """Delete the cloud copy: its records, thumbnails and installs."""
    install = require_install()
    rooms = find_peer_rooms(install)
    journals.delete_journal(install.journal_id)
    emit_change(rooms)
    return Response(status=204)


@blueprint.cli.command("rotate-epochs")
def rotate_epochs() -> None:
    """Invalidate every change tag. Run this after a database restore."""
    click.echo(f"Rotated the epoch of {journals.rotate_epochs()} journals.")
