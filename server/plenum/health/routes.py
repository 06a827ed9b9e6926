from apiflask import APIBlueprint
from redis import Redis, RedisError
from sqlalchemy import select

from plenum.extensions import REDIS_CLIENT_OPTIONS, db, get_settings
from plenum.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class HealthReport(Schema):
    redis_available: bool


@blueprint.get("/health")
@blueprint.output(HealthReport)
def get_health() -> HealthReport:
    """Answer 503 if PostgreSQL is down. Sync works without Redis, so its state is only reported."""
    db.session.execute(select(1))
    return HealthReport(redis_available=is_redis_available())


def is_redis_available() -> bool:
    try:
        with Redis.from_url(get_settings().redis_url, **REDIS_CLIENT_OPTIONS) as client:
            return bool(client.ping())
    except RedisError:
        return False
