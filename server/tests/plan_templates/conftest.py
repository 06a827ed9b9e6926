import pytest

from tests.support.clients import create_client


@pytest.fixture
def client(author):
    return create_client(author)
