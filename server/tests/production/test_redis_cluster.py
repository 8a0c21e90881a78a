"""Two web processes and two workers that share the Redis server at REDIS_URL."""

import json
import os
from contextlib import closing
from uuid import uuid4

import pytest
from redis import Redis
from sqlalchemy import make_url
from websocket import create_connection

from tests.support.cluster import (
    WAIT_TIMEOUT_S,
    Member,
    request_generation,
    run_cluster,
    wait_for_generation,
    wait_until,
)
from tests.support.community import open_direct_chat
from tests.support.tcp_relay import TcpRelay

REDIS_URL = os.environ.get("REDIS_URL")
CODE_REQUEST_LIMIT = 5
GPX_IMPORT_LIMIT = 10
# Socket.IO packet types, inside an Engine.IO message.
CONNECT_PACKET, DISCONNECT_PACKET, EVENT_PACKET = "40", "41", "42"
PING_PACKET, PONG_PACKET = "2", "3"

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")


@pytest.fixture(scope="module")
def key_prefix(migrated_app):
    return migrated_app.config["SETTINGS"].redis_key_prefix


@pytest.fixture(scope="module")
def redis_client(key_prefix):
    with Redis.from_url(REDIS_URL) as client:
        yield client
        for key in client.scan_iter(f"{key_prefix}:*"):
            client.delete(key)


@pytest.fixture(scope="module")
def relay():
    url = make_url(REDIS_URL)
    with TcpRelay((url.host, url.port or 6379)) as relay:
        yield relay
        relay.shutdown()


@pytest.fixture(scope="module")
def cluster(migrated_app, tmp_path_factory, redis_client, relay):
    """The web processes reach Redis through the relay, and trust one proxy."""
    relay_url = make_url(REDIS_URL).set(host="127.0.0.1", port=relay.server_address[1])
    directory = tmp_path_factory.mktemp("cluster")
    with run_cluster(migrated_app, directory, REDIS_URL=REDIS_URL) as cluster:
        variables = {"REDIS_URL": relay_url.render_as_string(False), "TRUSTED_PROXY_COUNT": "1"}
        webs = [cluster.start_web(**variables) for _ in range(2)]
        workers = [cluster.start_worker() for _ in range(2)]
        wait_until(lambda: all(web.is_healthy() for web in webs))
        # Each worker queues this task once it is ready.
        wait_until(lambda: sum(item.count_tasks("prepare_travel_tables") for item in workers) == 2)
        yield cluster


@pytest.fixture
def webs(cluster):
    return cluster.processes[:2]


@pytest.fixture
def workers(cluster):
    return cluster.processes[2:]


@pytest.fixture
def member(migrated_app, cluster):
    return Member(migrated_app)


@pytest.fixture
def member_socket(webs, member, redis_client, key_prefix):
    """The member's socket on the second web process, once that process has subscribed."""
    url = f"ws://{webs[1].address}/api/v1/socket/?EIO=4&transport=websocket"
    with closing(create_connection(url, timeout=WAIT_TIMEOUT_S)) as connection:
        connection.recv()
        connection.send(CONNECT_PACKET + json.dumps({"token": member.token}))
        assert receive_packet(connection).startswith(CONNECT_PACKET)
        wait_until(lambda: redis_client.pubsub_numsub(f"{key_prefix}:sockets")[0][1])
        yield connection


def receive_packet(connection):
    while (packet := connection.recv()) == PING_PACKET:
        connection.send(PONG_PACKET)
    return packet


def request_codes(webs, email):
    """Return the statuses of one request more than the limit, spread over `webs`."""
    return [
        webs[index % len(webs)].request("POST", "/sign-in-codes", json={"email": email}).status_code
        for index in range(CODE_REQUEST_LIMIT + 1)
    ]


def import_gpx(web, member, forwarded_for):
    headers = member.headers | {"X-Forwarded-For": forwarded_for}
    return web.request("POST", "/gpx-imports", headers=headers).status_code


def test_message_reaches_a_socket_on_the_other_process(migrated_app, webs, member, member_socket):
    friend, message_id = Member(migrated_app), str(uuid4())
    chat_id = open_direct_chat(friend.client, member.client)

    body = {"chatId": chat_id, "body": "See you at six."}
    webs[0].request("PUT", f"/messages/{message_id}", headers=friend.headers, json=body)

    event = json.loads(receive_packet(member_socket).removeprefix(EVENT_PACKET))
    assert event == ["chatMessage", {"chatId": chat_id, "messageId": message_id}]


@pytest.mark.parametrize("path", ["/sessions/current", "/profile"])
def test_revocation_disconnects_a_socket_on_the_other_process(webs, member, member_socket, path):
    webs[0].request("DELETE", path, headers=member.headers)

    assert receive_packet(member_socket) == DISCONNECT_PACKET


def test_each_worker_takes_one_of_two_simultaneous_plans(cluster, webs, workers, member):
    with cluster.lock_table("routing_graphs"):
        paths = []
        for web in webs:
            paths.append(request_generation(web, member))
            wait_until(lambda: cluster.count_blocked_connections("routing_graphs") == len(paths))

    assert [wait_for_generation(webs[0], member, path) for path in paths] == ["ready", "ready"]
    wait_until(lambda: all(worker.count_tasks("generate_itinerary") for worker in workers))


def test_plan_workers_leave_feed_jobs_in_their_own_queue(cluster, redis_client, key_prefix):
    assert wait_until(lambda: redis_client.llen(f"{key_prefix}:jobs:feeds"))
    assert not any(process.count_tasks("refresh_due_feeds") for process in cluster.processes)


def test_processes_share_a_rate_limit(webs, member):
    assert request_codes(webs, member.email) == [204] * CODE_REQUEST_LIMIT + [429]


def test_client_is_the_address_that_the_trusted_proxy_appended(webs, member):
    for index in range(GPX_IMPORT_LIMIT):
        import_gpx(webs[0], member, f"198.51.100.{index}, 203.0.113.1")

    assert import_gpx(webs[0], member, "198.51.100.99, 203.0.113.1") == 429
    assert import_gpx(webs[0], member, "203.0.113.2") == 422


class TestRedisOutage:
    """These run last, because a process counts on its own for some seconds after an outage."""

    def test_sign_in_limit_holds(self, webs, relay, member):
        with relay.simulate_outage():
            statuses = request_codes(webs[:1], member.email)

        assert statuses == [204] * CODE_REQUEST_LIMIT + [429]

    def test_message_is_accepted(self, migrated_app, webs, relay, member):
        body = {
            "chatId": open_direct_chat(member.client, Member(migrated_app).client),
            "body": "Hi",
        }

        with relay.simulate_outage():
            path = f"/messages/{uuid4()}"
            response = webs[0].request("PUT", path, headers=member.headers, json=body)

        assert response.status_code == 200

    def test_plan_request_is_stored(self, webs, relay, member):
        with relay.simulate_outage():
            path = request_generation(webs[0], member)

        assert member.client.get(f"/api/v1{path}").json["status"] == "generating"
