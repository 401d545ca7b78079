"""Connections to the PostgreSQL and Redis servers that do not require the database to exist."""

from typing import Any

import psycopg
from django.conf import settings
from django.core.management.base import CommandError
from django.db import connection
from redis import Redis, RedisError


def connect_to_postgresql() -> psycopg.Connection[Any]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        message = f"PostgreSQL is not reachable; start it or set DATABASE_URL. {cause}"
        raise CommandError(message) from None


def connect_to_redis() -> Redis:
    redis = Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2)
    try:
        redis.ping()
    except RedisError as error:
        raise CommandError(f"Redis is not reachable; start it or set REDIS_URL. {error}") from None
    return redis
