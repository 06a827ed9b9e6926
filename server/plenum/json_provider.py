from typing import Any

from flask.json.provider import DefaultJSONProvider


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:  # noqa: ANN401
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            # Flask answers 400 to a ValueError, and 500 to anything else.
            raise ValueError("JSON is nested too deeply") from error
