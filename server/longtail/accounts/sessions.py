"""Session tokens and bearer authentication."""

from datetime import timedelta
from typing import cast
from uuid import UUID

import jwt
from apiflask import HTTPTokenAuth
from flask import request
from flask_limiter import RouteLimit
from sqlalchemy import delete

from longtail.accounts.models import Profile, Session
from longtail.config import get_settings
from longtail.database import get_utc_now
from longtail.extensions import db, limiter

SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"  # noqa: S105

token_auth = HTTPTokenAuth()


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(profile: Profile) -> str:
    session = Session(profile=profile, expires_at=get_utc_now() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    claims = {"sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


@token_auth.verify_token  # type: ignore[untyped-decorator]
def find_session(token: str) -> Session | None:
    try:
        claims = jwt.decode(token, load_signing_key(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError:
        return None
    return db.session.get(Session, UUID(claims["sid"]))


def get_current_session() -> Session:
    """Valid only inside a route that declares `auth_required(token_auth)`."""
    return cast(Session, token_auth.current_user)


def get_current_member() -> Profile:
    return get_current_session().profile


def find_reader_id() -> UUID | None:
    """Return the member behind a valid token, in a route that guests can call too."""
    token = request.authorization.token if request.authorization else None
    session = find_session(token) if token else None
    return session.profile_id if session else None


def limit_member(limit: str) -> RouteLimit:
    """A rate limit per member; apply it below `auth_required`."""
    return limiter.limit(limit, key_func=lambda: str(get_current_member().id))


def delete_expired_sessions() -> None:
    db.session.execute(delete(Session).where(Session.expires_at <= get_utc_now()))
