"""Usage: manage_database.py create|drop DATABASE_URL"""

import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

action, database_url = sys.argv[1:]
database_name = str(conninfo_to_dict(database_url)["dbname"])
identifier = sql.Identifier(database_name)

try:
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        lookup = connection.execute("SELECT FROM pg_database WHERE datname = %s", [database_name])
        if action == "create" and lookup.rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(identifier))
        elif action == "drop" and lookup.rowcount == 1:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(identifier))
except psycopg.Error as error:
    sys.exit(str(error).splitlines()[0])
