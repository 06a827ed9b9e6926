import pytest
from pydantic import ValidationError

from plenum.settings import Settings


def test_secret_key_is_required(settings, monkeypatch):
    monkeypatch.delenv("PLENUM_SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**settings.model_dump(exclude={"secret_key"}))


@pytest.mark.parametrize(
    ("name", "value"),
    [("secret_key", "too short"), ("sign_in_address_limit", "often"), ("proxy_count", -1)],
)
def test_invalid_setting_is_refused_by_name(settings, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**settings.model_dump() | {name: value})
