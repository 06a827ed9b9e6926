from flask import current_app
from flask.testing import FlaskClient

from plenum.auth.sessions import start_session
from plenum.extensions import db


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as in production."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


def create_client(user=None):
    """Return a test client that is signed in as user, or has no token if user is None."""
    app = current_app._get_current_object()
    client = IsolatedClient(app, app.response_class)
    if user is not None:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {start_session(user)}"
    return client
