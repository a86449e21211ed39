import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
from flask_migrate import upgrade
from sqlalchemy import make_url

from roamink.app import create_app
from roamink.database import db
from tests.support.settings import create_settings

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))


def get_database_url(database_name: str) -> str:
    url = SERVER_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def migrate_database(database_url: str) -> None:
    with create_app(create_settings(database_url=database_url)).app_context():
        upgrade()
        db.engine.dispose()


def execute_sql(database_url: str, statement: str, *parameters: object) -> list[tuple[Any, ...]]:
    with psycopg.connect(database_url, autocommit=True) as connection:
        cursor = connection.execute(statement, parameters)
        return cursor.fetchall() if cursor.description else []


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server at DATABASE_URL, then drop it."""
    database_name = f"roamink_test_{uuid.uuid4().hex}"
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            database_url = get_database_url(database_name)
            migrate_database(database_url)
            yield database_url
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
