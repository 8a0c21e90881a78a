"""One web process and one worker on PostgreSQL alone, with faults in the middle of a write."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
import pytest

from longtail.itineraries.tasks import recover_generations
from tests.support.cluster import (
    Member,
    request_generation,
    run_cluster,
    wait_for_generation,
    wait_until,
)
from tests.support.community import list_items, open_direct_chat

WRITE_COUNT = 20
WRITER_COUNT = 4
# A message's transaction writes to this table after it has inserted the message.
LAST_WRITTEN_TABLE = "notifications"
# The planner reads this table after the worker has committed its lease.
PLANNER_TABLE = "routing_graphs"
BROKER_TABLE = "kombu_message"


@pytest.fixture(scope="module")
def cluster(migrated_app, tmp_path_factory):
    with run_cluster(migrated_app, tmp_path_factory.mktemp("cluster")) as cluster:
        web, worker = cluster.start_web(), cluster.start_worker()
        wait_until(web.is_healthy)
        wait_until(lambda: worker.count_tasks("prepare_travel_tables"))
        yield cluster


@pytest.fixture
def web(cluster):
    return cluster.processes[0]


@pytest.fixture
def worker(cluster):
    return cluster.processes[1]


@pytest.fixture
def member(migrated_app, cluster):
    return Member(migrated_app)


@pytest.fixture
def chat_id(migrated_app, member):
    return open_direct_chat(member.client, Member(migrated_app).client)


def send_message(web, member, chat_id, message_id):
    """Return the response's status, or None without a response."""
    body = {"chatId": chat_id, "body": message_id}
    try:
        response = web.request("PUT", f"/messages/{message_id}", headers=member.headers, json=body)
    except httpx.TransportError:
        return None
    return response.status_code


def send_messages_during_fault(cluster, web, member, chat_id, inject_fault):
    """Return the bodies sent. As in the app, a failed write is repeated with the same id."""

    def send_until_stored(message_id):
        wait_until(lambda: send_message(web, member, chat_id, message_id) == 200)
        return message_id

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writes = [executor.submit(send_until_stored, str(uuid4())) for _ in range(WRITE_COUNT)]
        writes[0].result()
        with cluster.lock_table(LAST_WRITTEN_TABLE):
            writes += [executor.submit(send_until_stored, str(uuid4())) for _ in range(WRITE_COUNT)]
            wait_until(lambda: cluster.count_blocked_connections(LAST_WRITTEN_TABLE))
            inject_fault()
        return sorted(write.result() for write in writes)


def list_stored_bodies(cluster, chat_id):
    query = "SELECT array_agg(body) FROM messages WHERE chat_id = %s"
    return sorted(cluster.fetch_value(query, chat_id))


def restart_process(process):
    process.kill()
    process.start()


def test_killed_web_process_loses_and_duplicates_no_write(cluster, web, member, chat_id):
    sent_bodies = send_messages_during_fault(
        cluster, web, member, chat_id, lambda: restart_process(web)
    )

    assert list_stored_bodies(cluster, chat_id) == sent_bodies


def test_terminated_connections_lose_and_duplicate_no_write(cluster, web, member, chat_id):
    sent_bodies = send_messages_during_fault(
        cluster, web, member, chat_id, cluster.terminate_connections
    )

    assert list_stored_bodies(cluster, chat_id) == sent_bodies


def test_write_whose_connection_is_terminated_answers_503_and_stores_nothing(
    cluster, web, member, chat_id
):
    with ThreadPoolExecutor() as executor, cluster.lock_table(LAST_WRITTEN_TABLE):
        write = executor.submit(send_message, web, member, chat_id, str(uuid4()))
        wait_until(lambda: cluster.count_blocked_connections(LAST_WRITTEN_TABLE))
        cluster.terminate_connections()

    assert write.result() == 503
    assert list_items(member.client, f"/chats/{chat_id}/messages") == []


def test_worker_outlives_a_connection_that_is_terminated_during_a_poll(cluster, web, member):
    with cluster.lock_table(BROKER_TABLE):
        wait_until(lambda: cluster.count_blocked_connections(BROKER_TABLE))
        cluster.terminate_connections()

    path = request_generation(web, member)

    assert wait_for_generation(web, member, path) == "ready"


def generate_during_fault(app, cluster, web, member, inject_fault):
    """Return the plan's final status. The lease and beat's interval are skipped, not awaited."""
    with cluster.lock_table(PLANNER_TABLE):
        path = request_generation(web, member)
        wait_until(lambda: cluster.count_blocked_connections(PLANNER_TABLE))
        inject_fault()
    with cluster.connect_database() as connection:
        connection.execute("UPDATE itineraries SET lease_expires_at = now() - interval '1 hour'")
    with app.app_context():
        recover_generations.run()
    return wait_for_generation(web, member, path)


def test_plan_of_a_killed_worker_ends_ready(migrated_app, cluster, web, worker, member):
    status = generate_during_fault(
        migrated_app, cluster, web, member, lambda: restart_process(worker)
    )

    assert status == "ready"


def test_plan_whose_connection_is_terminated_ends_ready(migrated_app, cluster, web, member):
    status = generate_during_fault(
        migrated_app, cluster, web, member, cluster.terminate_connections
    )

    assert status == "ready"


def test_request_is_logged_by_its_route_template(web, member, chat_id):
    web.request("GET", f"/chats/{chat_id}/messages?lat=7.8205", headers=member.headers)

    line = web.read_log()[-1]
    assert (line["route"], line["status"]) == ("/api/v1/chats/<uuid:chat_id>/messages", 200)
    assert line.keys() == {
        *["time", "level", "logger", "pid", "message"],
        *["method", "route", "status", "duration_ms"],
    }


def test_log_of_a_server_error_omits_the_request_and_the_row(cluster, web, member, chat_id):
    message_id = str(uuid4())
    with cluster.connect_database(autocommit=True) as connection:
        # PostgreSQL's message for this violation quotes the whole row.
        connection.execute(f"ALTER TABLE messages ADD CONSTRAINT a CHECK (id <> '{message_id}')")
        status = send_message(web, member, chat_id, message_id)
        connection.execute("ALTER TABLE messages DROP CONSTRAINT a")

    assert status == 500
    assert web.read_log()[-2]["exceptions"][0]["type"] == "sqlalchemy.exc.IntegrityError"
    assert message_id not in web.log_path.read_text()


def test_log_of_a_malformed_request_omits_the_client_address(web):
    web.request("GET", f"/members?query={'a' * 5000}")

    assert web.read_log()[-1]["message"] == "Invalid request"
