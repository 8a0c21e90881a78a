import psycopg
from psycopg import sql
from sqlalchemy import text

from longtail.catalog.cache import snapshots_by_key
from longtail.extensions import db, limiter


def execute_on_server(url, statement):
    server_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(server_url.render_as_string(False), autocommit=True) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(url.database)))


def drop_database(url):
    execute_on_server(url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def recreate_database(url):
    drop_database(url)
    execute_on_server(url, "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")


def reset_state(app):
    with app.app_context():
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
    limiter.reset()
    snapshots_by_key.clear()
