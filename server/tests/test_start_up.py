import os
import subprocess
import sys

import pytest

from longtail.config import SERVER_DIRECTORY
from tests.support.mailbox import find_free_port

GUNICORN_ARGUMENTS = ["-m", "gunicorn", "wsgi:app", "--bind", "127.0.0.1:0", "--no-control-socket"]


@pytest.fixture
def start_server(database_url, tmp_path):
    def run_entry_point(*arguments, **overrides):
        environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": database_url,
            "SECRET_KEY": "x" * 32,
            "MEDIA_DIRECTORY": str(tmp_path),
            "MAIL_SENDER": "hello@longtail.example",
            "SMTP_HOST": "127.0.0.1",
        } | overrides
        command = [sys.executable, *(arguments or ["wsgi.py"])]
        return subprocess.run(
            command,
            cwd=SERVER_DIRECTORY,
            env=environment,
            capture_output=True,
            text=True,
            timeout=120,
        )

    return run_entry_point


def test_missing_setting_stops_start_up_with_one_line(start_server):
    result = start_server(SECRET_KEY="")

    assert result.returncode == 1
    assert result.stderr == "Invalid settings: SECRET_KEY: Field required\n"


def test_unreachable_database_stops_start_up_with_one_line_without_the_password(start_server):
    result = start_server(DATABASE_URL=f"postgresql://a:hunter2@127.0.0.1:{find_free_port()}/a")

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot connect to DATABASE_URL")
    assert "hunter2" not in line


def test_unreachable_redis_stops_gunicorn_with_one_line_without_the_password(start_server):
    redis_url = f"redis://:hunter2@127.0.0.1:{find_free_port()}"

    result = start_server(*GUNICORN_ARGUMENTS, REDIS_URL=redis_url)

    assert result.returncode != 0
    assert result.stderr.count("Cannot connect to REDIS_URL") == 1
    assert "hunter2" not in result.stderr


def test_second_web_process_is_refused_without_redis(start_server):
    result = start_server(*GUNICORN_ARGUMENTS, "--workers", "2")

    assert result.returncode == 1
    assert result.stderr.endswith("Invalid settings: REDIS_URL is required for 2 workers\n")
