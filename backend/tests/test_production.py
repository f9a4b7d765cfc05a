import os
import secrets
import shutil
import subprocess
import sys

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.core.files.storage import storages
from django.core.management import call_command

from config import celery_app
from config.environment import BACKEND_DIRECTORY, parse_storage_url
from dev import DEFAULT_VARIABLES
from tests.live_api import run_live_api

PRODUCTION_VARIABLES = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "127.0.0.1",
}


def run_deployment_check(directory=BACKEND_DIRECTORY, **variables):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level=WARNING"],
        cwd=directory,
        env=os.environ | PRODUCTION_VARIABLES | variables,
        capture_output=True,
        text=True,
    )


@pytest.fixture(scope="module")
def production_api(process_variables):
    with run_live_api(process_variables | PRODUCTION_VARIABLES) as api:
        yield api


def test_deployment_check_is_clean_without_the_dev_directory(tmp_path):
    ignored_files = shutil.ignore_patterns("dev", "tests", ".*", "__pycache__")
    release_directory = shutil.copytree(
        BACKEND_DIRECTORY, tmp_path / "backend", ignore=ignored_files
    )

    result = run_deployment_check(release_directory)

    assert (result.stdout, result.stderr) == (
        "System check identified no issues (0 silenced).\n",
        "",
    )


@pytest.mark.parametrize("name", DEFAULT_VARIABLES)
def test_missing_variable_stops_start_up(name):
    result = run_deployment_check(**{name: ""})

    assert result.returncode != 0
    assert f"The environment variable {name} is missing or empty." in result.stderr


def test_plain_http_is_redirected(production_api):
    assert production_api.send_request("GET", "/trips").headers["Location"].startswith("https://")


def test_health_is_served_over_plain_http_under_any_host(production_api):
    assert (
        production_api.send_request("GET", "/health", headers={"Host": "api-1"}).status_code == 200
    )


def test_preview_origin_gets_no_cors_header(production_api):
    headers = {"Origin": "http://localhost:8091", "X-Forwarded-Proto": "https"}

    response = production_api.send_request("GET", "/trips", headers=headers)

    assert response.status_code == 401
    assert "Access-Control-Allow-Origin" not in response.headers


def test_migrations_match_the_models(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"


def test_every_task_but_the_mail_is_scheduled(settings):
    celery_app.autodiscover_tasks(force=True)

    task_names = {name for name in celery_app.tasks if not name.startswith("celery.")}

    assert task_names == {*settings.CELERY_BEAT_SCHEDULE, "accounts.tasks.send_code_email"}


def test_s3_url_selects_an_s3_compatible_store():
    url = "s3://key:se%2Fcret@images?endpoint_url=https://s3.example.com&region_name=eu-west-1"

    storage = storages.create_storage(parse_storage_url(url))

    assert (storage.bucket_name, storage.access_key, storage.secret_key) == (
        "images",
        "key",
        "se/cret",
    )
    assert (storage.endpoint_url, storage.region_name) == ("https://s3.example.com", "eu-west-1")


def test_unknown_storage_scheme_is_refused():
    with pytest.raises(ImproperlyConfigured, match="MEDIA_STORAGE_URL has the scheme 'ftp'"):
        parse_storage_url("ftp://example.com")
