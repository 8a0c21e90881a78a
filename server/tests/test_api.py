import pytest


def test_health_is_ok(client):
    assert client.get("/api/v1/health").json == {"status": "ok"}


def test_unknown_path_has_the_error_shape(client):
    expected_body = {"code": "not_found", "message": "We couldn’t find that.", "fields": {}}

    assert client.get("/api/v1/unknown").json == expected_body


def test_error_message_follows_accept_language(client):
    response = client.get("/api/v1/unknown", headers={"Accept-Language": "th"})

    assert response.json["message"] == "ไม่พบรายการนี้"


@pytest.mark.parametrize(
    "body", ["{", "[]", "null", '"text"', pytest.param("[" * 100_000, id="nested")]
)
def test_body_that_is_not_a_json_object_is_a_client_error(client, body):
    response = client.post("/api/v1/sign-in-codes", data=body, content_type="application/json")

    assert response.status_code in (400, 422)
    assert response.json.keys() == {"code", "message", "fields"}


def test_oversized_body_is_refused(client):
    response = client.post("/api/v1/sign-in-codes", json={"email": "x" * 2_000_000})

    assert response.json["code"] == "request_too_large"
