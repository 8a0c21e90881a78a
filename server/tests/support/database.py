import psycopg
from psycopg import sql


def execute_on_server(url, statement):
    server_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(server_url.render_as_string(False), autocommit=True) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(url.database)))


def drop_database(url):
    execute_on_server(url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def recreate_database(url):
    drop_database(url)
    execute_on_server(url, "CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
