"""Development tooling. Importing this package gives the required variables local defaults."""

import os

from config.environment import BACKEND_DIRECTORY

DEFAULT_VARIABLES = {
    "SECRET_KEY": "django-insecure-key-for-development-on-one-machine",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://postgres@localhost/daystack",
    "REDIS_URL": "redis://localhost:6379/0",
    "EMAIL_URL": "smtp://localhost:1025",
    "EMAIL_FROM": "Daystack <daystack@example.com>",
    "MEDIA_STORAGE_URL": (BACKEND_DIRECTORY / "dev" / "media").as_uri(),
}

for name, default_value in DEFAULT_VARIABLES.items():
    os.environ[name] = os.environ.get(name) or default_value
