"""Entry point of gunicorn (`wsgi:app`), Celery (`wsgi:celery_app`) and the `flask` command."""

from longtail.app import create_app
from longtail.database import verify_connection
from longtail.extensions import db

app = create_app()
celery_app = app.extensions["celery"]

with app.app_context():
    verify_connection(db.engine)
    # Forked worker processes must not inherit the pooled connection.
    db.engine.dispose()
