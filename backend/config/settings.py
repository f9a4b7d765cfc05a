"""Production settings. docs/deployment.md describes each environment variable."""

import os
from datetime import timedelta
from typing import Any

from celery.schedules import crontab
from environ import Env

from config.environment import parse_storage_url, require_variable

SECRET_KEY = require_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in require_variable("ALLOWED_HOSTS").split(",")]
APPLE_APP_ID = os.environ.get("APPLE_APP_ID", "")
APP_STORE_URL = os.environ.get("APP_STORE_URL", "")

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework_simplejwt.token_blacklist",
    "drf_spectacular",
    "accounts",
    "trips",
    "invites",
    "images",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "common.middleware.compress_json",
    "common.middleware.disable_caching",
]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
REQUEST_THREAD_COUNT = 10

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# PostgreSQL

DATABASE_URL = require_variable("DATABASE_URL")
DATABASES = {"default": Env.db_url_config(DATABASE_URL)}
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    # One connection for each request thread, and one for the WebSocket consumers.
    "max_size": REQUEST_THREAD_COUNT + 1,
    "timeout": 5,
}

# Redis: rate limits, live updates and jobs

REDIS_URL = require_variable("REDIS_URL")
REDIS_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 2}
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    }
}
CHANNEL_LAYERS = {
    "default": {
        # This layer keeps groups in the process, so they survive a restart of Redis.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}
CELERY_BROKER_URL = REDIS_URL
# A request that enqueues a task fails at once when Redis is down; workers keep reconnecting.
CELERY_BROKER_TRANSPORT_OPTIONS = {**REDIS_TIMEOUTS, "max_retries": 0}
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Tasks wait for SMTP, storage and PostgreSQL, so threads serve as well as processes.
CELERY_WORKER_POOL = "threads"
CELERY_WORKER_CONCURRENCY = 4
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_REDIRECT_STDOUTS = False
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": schedule}
    for task_name, schedule in {
        "accounts.tasks.purge_expired_codes": crontab(minute=0),
        "accounts.tasks.purge_expired_tokens": crontab(hour=3, minute=10),
        "invites.tasks.purge_expired_invites": crontab(hour=3, minute=20),
        "trips.tasks.purge_deleted_trips": crontab(hour=3, minute=30),
        "images.tasks.purge_unreferenced_images": crontab(hour=3, minute=40),
        "images.tasks.delete_detached_images": crontab(minute=50),
    }.items()
}

# Mail

smtp_settings = Env.email_url_config(require_variable("EMAIL_URL"))
EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
EMAIL_HOST = smtp_settings["EMAIL_HOST"]
EMAIL_PORT = smtp_settings["EMAIL_PORT"]
EMAIL_HOST_USER = smtp_settings["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = smtp_settings["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = smtp_settings.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = smtp_settings.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = require_variable("EMAIL_FROM")

# Request bodies and images

DATA_UPLOAD_MAX_MEMORY_SIZE = 2 * 1024 * 1024
MAX_IMAGE_BYTES = 10 * 1024 * 1024
STORAGES = {"default": parse_storage_url(require_variable("MEDIA_STORAGE_URL"))}

# API

SIGN_IN_CODE_GENERATOR = "accounts.codes.generate_code"
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # Refresh tokens are not rotated: a lost response would end the login.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=180),
}
REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": [
        "rest_framework_simplejwt.authentication.JWTStatelessUserAuthentication"
    ],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.rendering.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.rendering.IgnoreAcceptNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {
        "request_code_ip": "30/hour",
        "verify_code_ip": "100/hour",
        "invite_lookup_ip": "120/hour",
        "invite_lookup_user": "30/hour",
    },
    "EXCEPTION_HANDLER": "common.exception_handler.handle_exception",
    # Uvicorn resolves X-Forwarded-For, and only from the proxies in FORWARDED_ALLOW_IPS.
    "NUM_PROXIES": 0,
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Daystack API",
    "DESCRIPTION": "Sign-in, shared trips, invites and images.",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_PATCH": False,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "common.openapi.require_response_properties",
    ],
}

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    # These loggers come with handlers of their own, which would bypass the formatter.
    "loggers": {
        name: {"handlers": ["console"], "level": "WARNING", "propagate": False}
        for name in ["celery.task", "django", "uvicorn.access", "uvicorn.error"]
    },
}
