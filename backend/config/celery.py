import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# Django's system checks would import every view into the worker, which needs none of them.
os.environ.setdefault("CELERY_SKIP_CHECKS", "1")

app = Celery("daystack")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
