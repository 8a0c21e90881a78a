from flask import request_finished
from sqlalchemy import func, select

from longtail.extensions import db


def terminate_session_connection(_app, **_signal_arguments):
    backend_pid = db.session.scalar(select(func.pg_backend_pid()))
    with db.engine.connect() as connection:
        assert connection.scalar(select(func.pg_terminate_backend(backend_pid, 60_000)))


def test_connection_that_drops_after_the_last_query_leaves_the_response_intact(app, member_client):
    with request_finished.connected_to(terminate_session_connection, app):
        response = member_client.get("/api/v1/profile")

    assert response.status_code == 200
