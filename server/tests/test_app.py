import json
from pathlib import Path

import pytest
from flask_migrate import check, downgrade, upgrade
from pydantic import ValidationError
from sqlalchemy import inspect

from roamink.database import db
from roamink.openapi import create_openapi_document
from roamink.settings import Settings
from tests.support.database import execute_sql
from tests.support.records import create_place

PREVIEW_ORIGIN = "http://localhost:8081"


def test_migrations_match_the_models(app):
    with app.app_context():
        # Exits when autogeneration finds a difference.
        assert check() is None


def test_migrations_can_be_reverted(app):
    with app.app_context():
        downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        upgrade()

    assert table_names == ["alembic_version"]


def test_committed_openapi_document_is_current():
    committed = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())

    assert committed == create_openapi_document(), "Run: npm run generate:api"


@pytest.mark.parametrize("name", ["database_url", "oidc_client_secret"])
def test_refuses_to_start_without_a_secret(settings, monkeypatch, name):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=name):
        Settings(**settings.model_dump(exclude={name}))


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/unknown", "not_found"), ("/support", "method_not_allowed")]
)
def test_routing_errors_have_the_error_shape(client, path, expected_code):
    assert client.get(path).json["code"] == expected_code


@pytest.mark.parametrize(
    ("settings_overrides", "expected_origin"),
    [
        ({}, None),
        ({"cors_origins": "http://localhost:808"}, None),
        ({"cors_origins": f"http://other.test, {PREVIEW_ORIGIN}"}, PREVIEW_ORIGIN),
    ],
)
def test_allows_only_configured_origins(client, expected_origin):
    response = client.options("/sync/push", headers={"Origin": PREVIEW_ORIGIN})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_origin


def test_sql_error_is_logged_without_the_row(device, database_url, caplog):
    place = create_place()
    # PostgreSQL quotes the failing row in this error.
    execute_sql(database_url, "ALTER TABLE sync_records ADD CONSTRAINT reject_all CHECK (false)")
    try:
        response = device.request("POST", "/sync/push", json={"records": [place]})
    finally:
        execute_sql(database_url, "ALTER TABLE sync_records DROP CONSTRAINT reject_all")

    assert response.json["code"] == "internal_error"
    assert "CheckViolation" in caplog.text
    assert place["id"] not in caplog.text + response.text
