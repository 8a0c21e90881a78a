"""Create the database at DATABASE_URL if it is missing. `--recreate` drops it first."""

import os
import sys

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def main() -> None:
    url = make_url(os.environ["DATABASE_URL"]).set(drivername="postgresql")
    server_url = url.set(database="postgres").render_as_string(hide_password=False)
    try:
        connection = psycopg.connect(server_url, autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot connect to DATABASE_URL {url}: {str(error).splitlines()[0]}")

    name = sql.Identifier(str(url.database))
    with connection:
        if "--recreate" in sys.argv:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [url.database]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(name))


if __name__ == "__main__":
    main()
