from longtail.accounts.profiles import get_or_create_profile
from longtail.accounts.sessions import issue_token
from longtail.extensions import db
from longtail.localization import Language


def create_member_client(app, email):
    """Return a test client that sends the token of a new session of `email`."""
    with app.app_context():
        token = issue_token(get_or_create_profile(email, Language.ENGLISH))
        db.session.commit()
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    return client
