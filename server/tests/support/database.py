import os
import uuid
from contextlib import contextmanager

import psycopg
from sqlalchemy import make_url

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))


def get_database_url(database_name):
    url = SERVER_URL.set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database():
    """Yield the URL of a new database on the server at DATABASE_URL, and drop it afterwards."""
    database_name = f"roamink_test_{uuid.uuid4().hex}"
    with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name} TEMPLATE template0 ENCODING 'UTF8'")
        try:
            yield get_database_url(database_name)
        finally:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
