import pytest

from tests.support.clients import create_client


@pytest.mark.usefixtures("session")
def test_a_reply_forbids_http_caching():
    assert create_client().get("/health").headers["Cache-Control"] == "no-store"
