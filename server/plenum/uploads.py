from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from flask import request

from plenum.extensions import db

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def accept_upload(
    max_byte_count: int,
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """For a route whose body may arrive slowly. Goes between auth_required and input.

    Ends the read-only transaction of authentication, so that waiting for the body holds no
    database connection.
    """

    def decorate(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(view)
        def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            request.max_content_length = max_byte_count
            db.session.commit()
            return view(*args, **kwargs)

        return call_view

    return decorate
