"""The default settings. Every address and secret comes from the environment."""

from config.settings.base import *
from config.settings.base import build_databases, env
from config.settings.redis import *

SECRET_KEY = env("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_databases(env("DATABASE_URL"))
MEDIA_ROOT = env("MEDIA_ROOT")
vars().update(env.email_url("EMAIL_URL"))
