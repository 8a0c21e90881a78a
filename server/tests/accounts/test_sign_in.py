from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from longtail.accounts.models import Session, SignInCode
from longtail.accounts.tasks import delete_expired_credentials
from longtail.database import get_utc_now
from longtail.extensions import db
from tests.support.mailbox import find_free_port

EMAIL = "emma@example.com"


def request_code(client, email=EMAIL, **options):
    return client.post("/api/v1/sign-in-codes", json={"email": email}, **options)


def submit_code(client, code, email=EMAIL):
    return client.post("/api/v1/sessions", json={"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


@pytest.fixture
def code(client, mailbox):
    request_code(client)
    return mailbox.get_latest_code()


def test_mailed_code_yields_a_token_that_authenticates(client, code):
    token = submit_code(client, code).json["token"]

    response = client.get("/api/v1/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == EMAIL


def test_address_ignores_case_and_surrounding_spaces(client, mailbox, member_client):
    request_code(client, "  Emma@Example.COM ")

    response = submit_code(client, mailbox.get_latest_code(), "EMMA@example.com ")

    assert response.json["profile"]["id"] == member_client.get("/api/v1/profile").json["id"]


def test_code_is_not_stored_in_clear(app, code):
    with app.app_context():
        stored_hash = db.session.get(SignInCode, EMAIL).code_hash

    assert len(stored_hash) == 64
    assert code not in stored_hash


def test_code_is_single_use(client, code):
    submit_code(client, code)

    assert submit_code(client, code).json["code"] == "sign_in_code_rejected"


def test_code_of_another_address_is_rejected(client, code):
    assert submit_code(client, code, "jonas@example.com").status_code == 422


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 201), (10, 422)])
def test_code_expires_after_ten_minutes(client, code, elapsed_minutes, expected_status):
    with time_machine.travel(get_utc_now() + timedelta(minutes=elapsed_minutes)):
        assert submit_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 201), (5, 422)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        submit_code(client, build_wrong_code(code))

    assert submit_code(client, code).status_code == expected_status


def test_new_code_works_after_the_attempts_are_exhausted(client, mailbox, code):
    for _ in range(5):
        submit_code(client, build_wrong_code(code))

    request_code(client)

    assert submit_code(client, mailbox.get_latest_code()).status_code == 201


def test_responses_do_not_reveal_whether_an_account_exists(client, mailbox, member_client):
    def record_responses(email):
        code_response = request_code(client, email)
        session_response = submit_code(client, build_wrong_code(mailbox.get_latest_code()), email)
        return [(item.status_code, item.data) for item in (code_response, session_response)]

    assert record_responses(EMAIL) == record_responses("stranger@example.com")


def test_sixth_code_request_for_an_address_is_rate_limited(client, mailbox):
    responses = [request_code(client, email) for email in [EMAIL] * 5 + [EMAIL.upper()]]

    assert responses[-1].json["code"] == "rate_limited"
    assert len(mailbox.messages) == 5


def test_one_client_can_request_three_hundred_codes_an_hour(client, mailbox):
    statuses = [request_code(client, f"guest{i}@example.com").status_code for i in range(301)]

    assert statuses == [204] * 300 + [429]


@pytest.mark.parametrize("email", ["emma@example", "", "a@example.com\nBcc: b@example.com"])
def test_invalid_address_is_rejected_with_a_field_message(client, email):
    response = request_code(client, email)

    assert response.status_code == 422
    assert response.json["fields"] == {"email": "Check the email address."}


def test_mail_follows_the_request_language(client, mailbox):
    request_code(client, headers={"Accept-Language": "th-TH"})

    assert "คือรหัส Longtail" in mailbox.messages[-1]["Subject"]


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_opening"),
    [
        ("zh-CN", "是你的 Longtail 验证码", "请在 Longtail 中输入"),
        ("ru-RU", "ваш код для Longtail", "Введите этот код"),
        ("de-DE", "ist dein Longtail-Code", "Gib diesen Code"),
    ],
)
def test_mail_subject_and_body_are_translated(
    client, mailbox, language, expected_subject, expected_opening
):
    request_code(client, headers={"Accept-Language": language})

    assert mailbox.messages[-1]["Subject"].endswith(expected_subject)
    assert mailbox.messages[-1].get_content().startswith(expected_opening)


def test_smtp_failure_is_reported(client, settings):
    settings.smtp_port = find_free_port()

    response = request_code(client)

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_sign_out_revokes_the_token(member_client):
    member_client.delete("/api/v1/sessions/current")

    assert member_client.get("/api/v1/profile").status_code == 401


def test_malformed_token_is_unauthorized(client):
    response = client.get("/api/v1/profile", headers={"Authorization": "Bearer abc"})

    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_cleanup_deletes_only_expired_credentials(app, code, member_client):
    with time_machine.travel(get_utc_now() + timedelta(days=1)), app.app_context():
        delete_expired_credentials()

        assert db.session.scalar(select(func.count()).select_from(SignInCode)) == 0
        assert db.session.scalar(select(func.count()).select_from(Session)) == 1
