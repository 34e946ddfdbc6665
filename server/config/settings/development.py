"""Settings for `npm run dev` and the test suites. Only PostgreSQL is required."""

from config.settings.base import *
from config.settings.base import BASE_DIR, INSTALLED_APPS, MIDDLEWARE, build_databases, env

SECRET_KEY = "development-key-that-production-settings-never-load"
ALLOWED_HOSTS = ["*"]
DATABASES = build_databases(env("DATABASE_URL", default="postgres:///vialtrail"))
MEDIA_ROOT = env("MEDIA_ROOT", default=str(BASE_DIR / "media"))
DEFAULT_FROM_EMAIL = "Vialtrail <no-reply@example.com>"
vars().update(env.email_url("EMAIL_URL", default="smtp://127.0.0.1:1025"))

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://([\w-]+\.)*localhost:\d+$", r"^http://127\.0\.0\.1:\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "content-encoding"]
CORS_EXPOSE_HEADERS = ["Retry-After", "Content-Disposition"]

if env("REDIS_URL", default=""):
    from config.settings.redis import *
else:
    CELERY_BROKER_URL = "memory://localhost/"
    CELERY_TASK_ALWAYS_EAGER = True
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
