"""Production settings over plain HTTP, with Redis keys that no other server uses."""

from uuid import uuid4

from config.settings import *

ALLOWED_HOSTS = ["127.0.0.1"]
SECURE_SSL_REDIRECT = False
CELERY_TASK_DEFAULT_QUEUE = DATABASES["default"]["NAME"]
CACHES["default"]["KEY_PREFIX"] = uuid4().hex
