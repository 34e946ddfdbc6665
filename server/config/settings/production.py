"""The default settings. Every address and secret comes from the environment."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.base import build_databases, env
from config.settings.redis import *

MIN_SECRET_KEY_LENGTH = 50

SECRET_KEY = env("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_databases(env("DATABASE_URL"))
DEFAULT_FROM_EMAIL = env("EMAIL_FROM")
vars().update(env.email_url("EMAIL_URL"))

if storage := env.json("STORAGE", default=None):
    STORAGES = {"default": storage}
else:
    MEDIA_ROOT = env("MEDIA_ROOT")

# uvicorn takes the scheme from the X-Forwarded-Proto header of a trusted proxy.
SECURE_SSL_REDIRECT = env.bool("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True
