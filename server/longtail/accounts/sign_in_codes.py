"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from longtail.accounts.models import SignInCode
from longtail.config import get_settings
from longtail.database import get_utc_now
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.localization import Language, translate_message
from longtail.mail import send_mail

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def hash_code(email: str, code: str) -> str:
    """Keyed, because an unkeyed hash of six digits is reversed by enumeration."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def send_code(email: str, language: Language) -> None:
    """Mail a new code. It is sent within the request, so the broker never stores it in clear."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    placeholders = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    try:
        send_mail(
            email,
            subject=translate_message("sign_in_mail_subject", language, **placeholders),
            body=translate_message("sign_in_mail_body", language, **placeholders),
        )
    except OSError as error:
        current_app.logger.error("SMTP delivery failed: %s", type(error).__name__)
        raise ApiError(503, "mail_unavailable") from error

    values = {
        "code_hash": hash_code(email, code),
        "attempt_count": 0,
        "expires_at": get_utc_now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    statement = insert(SignInCode).values(email=email, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["email"], set_=values))


def redeem_code(email: str, code: str) -> bool:
    """Consume a matching code or count a failed attempt. The caller commits in both cases."""
    stored_code = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_utc_now()
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        return False
    if not hmac.compare_digest(stored_code.code_hash, hash_code(email, code)):
        stored_code.attempt_count += 1
        return False
    db.session.delete(stored_code)
    return True


def delete_expired_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_utc_now()))
