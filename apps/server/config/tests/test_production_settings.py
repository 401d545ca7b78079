import os
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config.settings.validation import validate_environment

VALID_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz0123456789abcdefghij",
    "PUBLIC_URL": "https://api.example.com",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "redis://localhost:6379/0",
    "TRUSTED_PROXY_COUNT": "1",
    "DEFAULT_FROM_EMAIL": "sign-in@example.com",
    "EMAIL_URL": "smtp://localhost:25",
    "AUDIO_DIRECTORY": "/unused",
    "OPENBB_URL": "http://localhost:6900/api/v1",
    "OPENBB_PROVIDER": "example",
}


def run_management_command(*arguments, environment):
    """Run `manage.py` without DJANGO_SETTINGS_MODULE, as a deployment does."""
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


def test_default_settings_refuse_an_empty_environment_and_list_every_problem():
    result = run_management_command("check", environment={})

    assert result.returncode == 1
    assert result.stderr.count(" is required.") == 10


def test_default_settings_pass_the_deployment_check():
    result = run_management_command(
        "check", "--deploy", "--fail-level", "WARNING", environment=VALID_ENVIRONMENT
    )

    assert (result.returncode, result.stderr) == (0, "")


def test_production_has_no_dev_route_module_or_test_login():
    script = """
import sys
from django.template.loader import get_template
from django.urls import is_valid_path
print(bool(is_valid_path("/profile")), bool(is_valid_path("/dev/sessions")), "dev" in sys.modules)
print("Test login" in get_template("account/request_login_code.html").template.source)
"""

    result = run_management_command(
        "shell", "--no-imports", "--command", script, environment=VALID_ENVIRONMENT
    )

    assert result.stdout.split() == ["True", "False", "False", "False"]


@pytest.mark.parametrize(
    ("name", "value", "expected_problem"),
    [
        ("SECRET_KEY", "development-only", "SECRET_KEY must be at least 50"),
        ("SECRET_KEY", "a" * 60, "SECRET_KEY must be at least 50"),
        ("PUBLIC_URL", "http://api.example.com", "PUBLIC_URL must have the scheme https"),
        ("DATABASE_URL", "sqlite:///db", "DATABASE_URL must have the scheme postgres"),
        ("EMAIL_URL", "consolemail://", "EMAIL_URL must have the scheme smtp"),
        ("EMAIL_BACKEND", "django.core.mail.backends.console.EmailBackend", "django-anymail"),
        ("TRUSTED_PROXY_COUNT", "yes", "TRUSTED_PROXY_COUNT must be a non-negative integer"),
        ("LLM_BASE_URL", "http://localhost/v1", "LLM_MODEL is required when LLM_BASE_URL"),
        ("BROKERAGE_TOKEN_KEYS", "secret", "must be comma-separated Fernet keys"),
    ],
)
def test_unsafe_value_is_named(name, value, expected_problem):
    with pytest.raises(ImproperlyConfigured, match=expected_problem):
        validate_environment({**VALID_ENVIRONMENT, name: value})
