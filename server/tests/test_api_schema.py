"""Schemathesis generates valid and invalid requests for every operation of openapi.json.

Each is sent by a guest, by the owner of one record of every kind, and by another member. For a
thorough run, set FUZZ_EXAMPLE_COUNT to a few hundred and FUZZ_SEED to a new number.
"""

import json
import os
from uuid import uuid4

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from hypothesis.configuration import set_hypothesis_home_dir
from pydantic.alias_generators import to_camel
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from longtail.config import SERVER_DIRECTORY
from longtail.extensions import limiter
from longtail.gpx.schemas import GpxRoute
from longtail.rides.schemas import RideTrack
from tests.support.community import API, get_member_id
from tests.support.content import build_place
from tests.support.listings import build_event
from tests.support.member_records import create_every_record
from tests.support.members import create_member_client
from tests.support.phrasebook import build_phrase, import_phrases
from tests.support.trails import build_trail, import_trails

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 4))
SEED = int(os.environ.get("FUZZ_SEED", 1))
SPECIFICATION_PATH = SERVER_DIRECTORY / "openapi.json"
# Schemathesis cannot check a response that has `prefixItems`, so the schema's source model does.
MODELS_BY_LABEL = {
    f"GET {API}/rides/{{ride_id}}/track": RideTrack,
    f"POST {API}/gpx-imports": GpxRoute,
}
CONTENT_IDS = {
    "area_id": "kata",
    "event_id": "market",
    "place_id": "kata-beach",
    "region_id": "phuket",
    "stay_area_id": "kata",
    "target_id": "kata-beach",
}
SESSION_ENDING_LABELS = {f"DELETE {API}/profile", f"DELETE {API}/sessions/current"}


@pytest.fixture
def schema(app, tmp_path, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    set_hypothesis_home_dir(tmp_path / "hypothesis")
    schema = schemathesis.openapi.from_path(SPECIFICATION_PATH)
    schema.app = app
    yield schema
    set_hypothesis_home_dir(None)


@pytest.fixture
def stored_ids(content, member_client, other_member_client):
    """Stored ids, by the name of each as a path parameter and as a body field."""
    content.write_records("phuket/events.yaml", [build_event(id="market")])
    content.write_records("phuket/places/kata.yaml", [build_place()])
    import_trails(content, build_trail())
    assert import_phrases(content, build_phrase()).exit_code == 0
    ids = CONTENT_IDS | create_every_record(member_client, friend_client=other_member_client)
    ids |= {"trip_id": ids["budget_trip_id"], "member_id": get_member_id(other_member_client)}
    return ids | {to_camel(name): value for name, value in ids.items()}


def substitute_ids(values, stored_ids):
    if isinstance(values, dict):
        values.update({name: stored_ids[name] for name in values.keys() & stored_ids.keys()})


def build_headers(client):
    return {"Authorization": client.environ_base["HTTP_AUTHORIZATION"]}


def check_response_body(context, response, case):
    model = MODELS_BY_LABEL.get(case.operation.label)
    if model and response.status_code == 200:
        model.model_validate_json(response.content, strict=True)
    else:
        response_schema_conformance(context, response, case)


def send_request(case, headers):
    """Return the status code of a response that has passed every check."""
    checks = [
        not_a_server_error,
        status_code_conformance,
        content_type_conformance,
        check_response_body,
    ]
    # The WSGI transport does not decompress.
    headers = headers | {"Accept-Encoding": "identity"}
    return case.call_and_validate(headers=headers, checks=checks).status_code


def fuzz_operation(operation, stored_ids, list_caller_headers):
    """Return the status codes of the responses."""
    status_codes = set()
    cases = strategies.one_of(
        operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases, strategies.booleans(), strategies.booleans())
    def send_case(case, keeps_path_ids, keeps_body_ids):
        if not keeps_path_ids:
            substitute_ids(case.path_parameters, stored_ids)
        if not keeps_body_ids:
            substitute_ids(case.body, stored_ids)
        case.headers.pop("Authorization", None)
        status_codes.update(send_request(case, headers) for headers in list_caller_headers())

    send_case()
    return status_codes


def test_openapi_file_is_current(app):
    with app.app_context():
        assert app.spec == json.loads(SPECIFICATION_PATH.read_text(encoding="utf-8"))


def test_every_response_conforms_to_the_schema(app, schema, stored_ids, member_client, subtests):
    stranger_client = create_member_client(app, "ravi@example.com")

    def list_lasting_callers():
        return [{}, build_headers(stranger_client), build_headers(member_client)]

    def list_disposable_callers():
        return [{}, build_headers(create_member_client(app, f"{uuid4()}@example.com"))]

    operations = [result.ok() for result in schema.get_all_operations()]
    status_codes = set()
    # Deletions come last, so that the other operations find the stored records.
    for operation in sorted(operations, key=lambda item: item.label.startswith("DELETE")):
        ends_session = operation.label in SESSION_ENDING_LABELS
        list_callers = list_disposable_callers if ends_session else list_lasting_callers
        with subtests.test(operation.label):
            status_codes |= fuzz_operation(operation, stored_ids, list_callers)

    assert status_codes >= {200, 204, 401, 403, 404, 422}
