"""Entry point of gunicorn (`wsgi:app`), Celery (`wsgi:celery_app`) and the `flask` command."""

from longtail.app import create_app
from longtail.config import load_settings
from longtail.database import verify_connection
from longtail.extensions import db
from longtail.garbage_collection import tune_garbage_collector
from longtail.logs import configure_logging
from longtail.redis_connection import verify_redis_connection

settings = load_settings()
configure_logging(settings)
verify_redis_connection(settings)
app = create_app(settings)
celery_app = app.extensions["celery"]

with app.app_context():
    verify_connection(db.engine)
    # Forked worker processes must not inherit the pooled connection.
    db.engine.dispose()

tune_garbage_collector()
