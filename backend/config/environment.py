"""Reads settings from the process environment, then from the repository's `.env` file."""

import os
from pathlib import Path
from urllib.parse import parse_qsl, unquote, urlsplit

from django.core.exceptions import ImproperlyConfigured
from environ import Env

BACKEND_DIRECTORY = Path(__file__).resolve().parent.parent

Env.read_env(BACKEND_DIRECTORY.parent / ".env")


def require_variable(name: str) -> str:
    value = os.environ.get(name)
    if not value:
        raise ImproperlyConfigured(f"The environment variable {name} is missing or empty.")
    return value


def parse_storage_url(url: str) -> dict[str, object]:
    """Convert `file:///directory` or `s3://key:secret@bucket?option=value` to a STORAGES entry."""
    parts = urlsplit(url)
    if parts.scheme == "file":
        return {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"location": unquote(parts.path)},
        }
    if parts.scheme == "s3":
        return {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": parts.hostname,
                "access_key": parts.username and unquote(parts.username),
                "secret_key": parts.password and unquote(parts.password),
                **dict(parse_qsl(parts.query)),
            },
        }
    raise ImproperlyConfigured(
        f"MEDIA_STORAGE_URL has the scheme {parts.scheme!r}; expected 'file' or 's3'."
    )
