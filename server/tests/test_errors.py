import pytest

from tests.support.clients import create_client


@pytest.mark.usefixtures("session")
def test_unknown_path_answers_in_the_error_shape():
    response = create_client().get("/missing")

    assert response.status_code == 404
    assert response.json == {"error": {"code": "not_found", "message": "Not Found", "details": {}}}
