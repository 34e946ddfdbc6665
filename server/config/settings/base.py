"""Settings that production and development share."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

from common.limits import MAX_FILE_BODY_BYTES, PUBLISHED_LIMITS

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    # Under ASGI, CONN_MAX_AGE reuses no connection; only the pool bounds their number.
    # A request may wait for a connection almost as long as a phone waits for the reply, 60 s.
    pool = {"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10), "timeout": 55}
    database.setdefault("OPTIONS", {})["pool"] = pool
    return {"default": database}


INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "channels",
    "common",
    "changes",
    "reviews",
    "accounts",
    "projects",
    "fieldwork",
    "custody",
    "sync",
    "monitor",
    "reports",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False
DATA_UPLOAD_MAX_MEMORY_SIZE = MAX_FILE_BODY_BYTES
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    # The access log already lists each 4xx reply.
    "loggers": {"django.request": {"level": "ERROR"}},
}

EMAIL_TIMEOUT = 10
ALLOW_NEW_ORGANIZATIONS = env.bool("ALLOW_NEW_ORGANIZATIONS", default=True)

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["accounts.permissions.IsMember"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.exception_handler.handle_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
    # An escaped lone surrogate can be rendered; an unescaped one raises UnicodeEncodeError.
    "UNICODE_JSON": False,
}
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(days=90)}
SPECTACULAR_SETTINGS = {
    "TITLE": "Vialtrail API",
    "VERSION": "1.0.0",
    "EXTENSIONS_INFO": {"x-limits": PUBLISHED_LIMITS},
    "COMPONENT_SPLIT_REQUEST": True,
    # Without the default hook, enums stay inline and need no generated names.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

# An unreachable broker must fail within a second, because requests publish tasks.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_timeout": 1,
    "socket_connect_timeout": 1,
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    "send-pending-notices": {
        "task": "custody.tasks.send_pending_notices",
        "schedule": env.int("NOTICE_RETRY_SECONDS", default=60),
    }
}
