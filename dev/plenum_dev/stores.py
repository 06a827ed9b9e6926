"""Creates and removes the database and the Redis keys that the PLENUM_* settings name."""

import click
import psycopg
from flask_migrate import upgrade
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict
from redis import Redis, RedisError

from plenum.app import create_app
from plenum.settings import Settings


@click.group()
def cli() -> None:
    pass


@cli.command()
def prepare() -> None:
    """Create the database if it is missing, and migrate it."""
    settings = Settings()
    connect_to_redis(settings)
    try:
        create_database(settings)
    except psycopg.Error as error:
        raise click.ClickException(describe_failure("PostgreSQL", "DATABASE_URL", error)) from error
    with create_app(settings).app_context():
        upgrade()


@cli.command()
def remove() -> None:
    """Drop the database and delete the Redis keys."""
    settings = Settings()
    database = sql.Identifier(get_database_name(settings))
    with connect_to_postgres(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(database))
    redis = connect_to_redis(settings)
    for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
        redis.delete(key)


def create_database(settings: Settings) -> None:
    name = get_database_name(settings)
    with connect_to_postgres(settings) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def get_database_name(settings: Settings) -> str:
    return str(conninfo_to_dict(settings.database_url)["dbname"])


def connect_to_postgres(settings: Settings) -> psycopg.Connection:
    return psycopg.connect(
        settings.database_url, dbname="postgres", autocommit=True, connect_timeout=5
    )


def connect_to_redis(settings: Settings) -> Redis:
    redis = Redis.from_url(settings.redis_url, socket_connect_timeout=5)
    try:
        redis.ping()
    except RedisError as error:
        raise click.ClickException(describe_failure("Redis", "REDIS_URL", error)) from error
    return redis


def describe_failure(service_name: str, setting_suffix: str, error: Exception) -> str:
    return (
        f"Cannot use {service_name}. Start it, or set PLENUM_{setting_suffix} in .env "
        f"(PLENUM_TEST_{setting_suffix} in the environment, for tests).\n{error}"
    )


if __name__ == "__main__":
    cli()
