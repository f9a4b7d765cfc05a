"""Production settings, with the stand-ins that one development machine needs."""

from config.settings import *

SIGN_IN_CODE_GENERATOR = "dev.sign_in.get_fixed_code"
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

# A phone reaches this machine by its LAN address, over plain HTTP.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

# Every account of the preview and of the end-to-end tests has the same IP address.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] |= {
    "request_code_ip": "1000/minute",
    "verify_code_ip": "1000/minute",
    "invite_lookup_ip": "1000/minute",
}

# Servers with different databases can share one Redis database.
CELERY_TASK_DEFAULT_QUEUE = DATABASES["default"]["NAME"]
CACHES["default"]["KEY_PREFIX"] = DATABASES["default"]["NAME"]

# Log whole exception messages, for debugging.
del LOGGING["formatters"]["default"]["class"]
