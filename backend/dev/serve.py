"""Prepares the database, then runs the API and a Celery worker until SIGINT or SIGTERM."""

import os
import signal
import sys

import django
import psycopg
import redis
import uvicorn
from django.conf import settings
from django.core.management import call_command
from django.db import connection

from dev.database import create_database_if_missing
from dev.processes import KEEP_ALIVE_SECONDS, run_worker
from dev.sign_in import FIXED_CODE


def prepare_services() -> None:
    try:
        create_database_if_missing(settings.DATABASE_URL)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it or set DATABASE_URL in .env ({reason}).")
    try:
        redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_TIMEOUTS).ping()
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Cannot use Redis. Start it or set REDIS_URL in .env ({error}).")
    call_command("migrate", verbosity=0)
    connection.close()


def main() -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    prepare_services()
    port = int(os.environ.get("PORT") or 8000)
    # The default SIGTERM handler would end this process without terminating the worker.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with run_worker(variables={}):
        print(f"API: http://localhost:{port} (a phone uses this machine's LAN address)")
        print(f"Sign in with any email address and the code {FIXED_CODE}", flush=True)
        uvicorn.run(
            "config.asgi:application",
            host="0.0.0.0",
            port=port,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
            log_config=None,
        )


if __name__ == "__main__":
    main()
