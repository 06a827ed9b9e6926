"""The error catalogue, and the handlers that give every failure the same JSON shape."""

from enum import StrEnum, auto
from typing import Any
from uuid import UUID

import kombu.exceptions
import redis
import sqlalchemy.exc
from apiflask import APIFlask, HTTPError
from apiflask.types import ResponseHeaderType
from pydantic import BaseModel
from werkzeug.exceptions import InternalServerError


class ErrorCode(StrEnum):
    """Stable: the app maps each code to its users' words."""

    INVALID_REQUEST = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    # Sign-in and team
    INVALID_CODE = auto()
    EMAIL_IN_USE = auto()
    LAST_AUTHOR = auto()
    # Templates
    TEMPLATE_ARCHIVED = auto()
    TEMPLATE_VERSION_CONFLICT = auto()
    PROJECT_NOT_OPEN = auto()
    # Schedule import
    UNREADABLE_SCHEDULE = auto()
    INVALID_SCHEDULE = auto()
    # Project status
    INVALID_STATUS_CHANGE = auto()
    PROJECT_CHANGED = auto()
    PROJECT_COMPLETE = auto()
    PROJECT_INCOMPLETE = auto()
    PLAN_UPDATE_REQUIRED = auto()
    STALE_REVIEW_ROUND = auto()
    # Tree and responses
    NODE_LIMIT_EXCEEDED = auto()
    INVALID_PARENT = auto()
    INVALID_RESPONSE = auto()
    # Photos
    INVALID_PHOTO = auto()
    PHOTO_TOO_LARGE = auto()


class ErrorDescription(BaseModel):
    code: ErrorCode
    message: str
    details: dict[str, Any]


class ErrorBody(BaseModel):
    error: ErrorDescription


class ApiError(Exception):
    def __init__(
        self, status: int, code: ErrorCode, message: str, details: dict[str, Any] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.description = ErrorDescription(code=code, message=message, details=details or {})


def create_not_found_error(record_type: str, record_id: UUID) -> ApiError:
    """Also the answer for a record of another organisation, so that ids reveal nothing."""
    return ApiError(404, ErrorCode.NOT_FOUND, f"{record_type} {record_id} does not exist")


CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHENTICATED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
    429: ErrorCode.RATE_LIMITED,
}

OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
    redis.ConnectionError,
    redis.TimeoutError,
    kombu.exceptions.OperationalError,
)


def render_api_error(error: ApiError) -> tuple[dict[str, Any], int]:
    return ErrorBody(error=error.description).model_dump(mode="json"), error.status


def render_http_error(error: HTTPError) -> tuple[dict[str, Any], int, ResponseHeaderType]:
    description = ErrorDescription(
        code=CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST),
        message=error.message or "",
        details=dict(error.detail),
    )
    body = ErrorBody(error=description).model_dump(mode="json")
    return body, error.status_code, error.headers


def render_unhandled_error(error: InternalServerError) -> tuple[dict[str, Any], int]:
    # A device counts a 500 as a refusal of its item, and retries a 503 without counting.
    if isinstance(error.original_exception, OUTAGE_ERRORS):
        return render_api_error(
            ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL or Redis is unavailable")
        )
    return render_api_error(ApiError(500, ErrorCode.INTERNAL_ERROR, error.name))


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(InternalServerError, render_unhandled_error)
    app.error_processor(render_http_error)
