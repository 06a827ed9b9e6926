import re
from uuid import uuid4

from plenum.extensions import mail
from tests.support.clients import create_client


def create_anonymous_client():
    """Return a client with its own address, so that tests share no rate limit."""
    client = create_client()
    client.environ_base["REMOTE_ADDR"] = f"2001:db8::{uuid4().hex[:4]}:{uuid4().hex[:4]}"
    return client


def post_code_request(email, client=None, **options):
    client = client or create_anonymous_client()
    return client.post("/auth/request", json={"email": email}, **options)


def receive_code(email):
    with mail.record_messages() as messages:
        post_code_request(email)
    (message,) = messages
    return re.search(r"\b\d{6}\b", message.body).group()


def post_code(email, code, client=None):
    client = client or create_anonymous_client()
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_incorrect_code(code):
    return "111111" if code == "000000" else "000000"
