"""Real gunicorn and Celery processes on the test database."""

import json
import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from uuid import uuid4

import httpx
import psycopg
import pytest
from sqlalchemy import text

from longtail.config import SERVER_DIRECTORY
from longtail.extensions import db
from tests.support.content import ContentDirectory, build_place
from tests.support.database import reset_state
from tests.support.itineraries import build_request
from tests.support.mailbox import find_free_port
from tests.support.members import create_member_client

WAIT_TIMEOUT_S = 120
POLLING_INTERVAL_S = 0.05
PLACE_CATEGORIES = ["beach", "temple", "viewpoint", "restaurant"] * 3


def wait_until(get_value):
    """Return the first true value of `get_value()`."""
    deadline_s = time.monotonic() + WAIT_TIMEOUT_S
    while not (value := get_value()):
        assert time.monotonic() < deadline_s, f"no true value within {WAIT_TIMEOUT_S} s"
        time.sleep(POLLING_INTERVAL_S)
    return value


class Process:
    """A command in a process group of its own, with its output in a file."""

    def __init__(self, arguments, environment, log_path):
        self.command = [sys.executable, "-m", *arguments]
        self.environment = environment
        self.log_path = log_path
        self.start()

    def start(self):
        with self.log_path.open("a") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill(self):
        with suppress(ProcessLookupError):
            os.killpg(self.popen.pid, signal.SIGKILL)
        self.popen.wait()

    def read_log(self):
        """Return the complete lines, each of which must be JSON."""
        return [json.loads(line) for line in self.log_path.read_text().split("\n")[:-1]]

    def count_tasks(self, name):
        return sum(line.get("task", "").endswith(name) for line in self.read_log())


class WebProcess(Process):
    def __init__(self, environment, log_path):
        self.address = f"127.0.0.1:{find_free_port()}"
        arguments = ["gunicorn", "wsgi:app", "--bind", self.address, "--no-control-socket"]
        super().__init__([*arguments, "--timeout", str(WAIT_TIMEOUT_S)], environment, log_path)

    def is_healthy(self):
        assert self.popen.poll() is None, self.log_path.read_text()
        try:
            return self.request("GET", "/health").is_success
        except httpx.TransportError:
            return False

    def request(self, method, path, **options):
        url = f"http://{self.address}/api/v1{path}"
        return httpx.request(
            method, url, timeout=WAIT_TIMEOUT_S, trust_env=False, verify=False, **options
        )


class Member:
    """A signed-in member, whose `client` calls the application in the test's own process."""

    def __init__(self, app):
        self.email = f"{uuid4().hex}@example.com"
        self.client = create_member_client(app, self.email)
        self.headers = {"Authorization": self.client.environ_base["HTTP_AUTHORIZATION"]}
        self.token = self.headers["Authorization"].removeprefix("Bearer ")


class Cluster:
    def __init__(self, settings, directory, variables):
        self.directory = directory
        self.processes = []
        self.database_url = settings.sqlalchemy_url.set(drivername="postgresql")
        # Tells the cluster's database connections from the test's own.
        self.application_name = uuid4().hex
        self.environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "PGAPPNAME": self.application_name,
            "REDIS_URL": "",
            "LOG_FORMAT": "",
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "MAIL_SENDER": settings.mail_sender,
            "SMTP_HOST": settings.smtp_host,
            "SMTP_PORT": str(settings.smtp_port),
            "SMTP_SECURITY": "none",
            **variables,
        }

    def start_web(self, **variables):
        log_path = self.directory / f"web-{len(self.processes)}.log"
        self.processes.append(WebProcess(self.environment | variables, log_path))
        return self.processes[-1]

    def start_worker(self):
        name = f"worker-{len(self.processes)}"
        arguments = ["celery", "--quiet", "--app", "wsgi:celery_app", "worker", "--hostname", name]
        options = ["--queues", "celery", "--concurrency", "1"]
        log_path = self.directory / f"{name}.log"
        self.processes.append(Process([*arguments, *options], self.environment, log_path))
        return self.processes[-1]

    def connect_database(self, **options):
        return psycopg.connect(self.database_url.render_as_string(False), **options)

    def fetch_value(self, query, *parameters):
        with self.connect_database(autocommit=True) as connection:
            return connection.execute(query, parameters).fetchone()[0]

    @contextmanager
    def lock_table(self, table_name):
        """Stop the processes in the middle of any transaction that uses the table."""
        with self.connect_database() as connection:
            connection.execute(f"LOCK TABLE {table_name}")
            yield

    def count_blocked_connections(self, table_name):
        query = """
            SELECT count(*) FROM pg_locks JOIN pg_stat_activity USING (pid)
            WHERE application_name = %s AND relation = %s::regclass AND NOT granted
        """
        return self.fetch_value(query, self.application_name, table_name)

    def terminate_connections(self):
        query = """
            SELECT count(pg_terminate_backend(pid, 10000)) FROM pg_stat_activity
            WHERE application_name = %s AND datname = current_database()
        """
        return self.fetch_value(query, self.application_name)


def import_plannable_places(app, content_directory):
    places = [
        build_place(id=f"place-{index}", name=f"Place {index}", category=category)
        for index, category in enumerate(PLACE_CATEGORIES)
    ]
    assert ContentDirectory(app, content_directory).import_places(*places).exit_code == 0


def delete_queued_jobs(app):
    with app.app_context():
        db.session.execute(text("DELETE FROM kombu_message"))
        db.session.commit()


@contextmanager
def run_cluster(app, directory, **variables):
    """Yield a cluster with imported content and no process; `variables` are its settings."""
    paths = {"media_directory": directory / "media", "content_directory": directory / "content"}
    settings = app.config["SETTINGS"].model_copy(update=paths)
    cluster = Cluster(settings, directory, variables)
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setitem(app.config, "SETTINGS", settings)
        try:
            import_plannable_places(app, settings.content_directory)
            delete_queued_jobs(app)
            yield cluster
        finally:
            for process in cluster.processes:
                process.kill()
            reset_state(app)


def request_generation(web, member):
    """Return the path of a new itinerary that waits for its plan."""
    path = f"/itineraries/{uuid4()}"
    response = web.request("PUT", path, headers=member.headers, json=build_request())
    assert response.status_code == 204
    return path


def wait_for_generation(web, member, path):
    """Return the itinerary's final status."""

    def get_status():
        return web.request("GET", path, headers=member.headers).json()["status"]

    wait_until(lambda: get_status() != "generating")
    return get_status()
