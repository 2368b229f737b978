"""Production settings. docs/configuration.md describes each environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ
from django.core.exceptions import ImproperlyConfigured

# Makes Django's classes subscriptable at run time, as in ModelAdmin[Program].
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

# Core

DEBUG = False
SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
if not PUBLIC_URL.startswith(("https://", "http://")):
    raise ImproperlyConfigured(f"PUBLIC_URL is {PUBLIC_URL!r}; expected a URL such as https://api.example.com.")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

INSTALLED_APPS = [
    "core",
    "accounts",
    "live",
    "directory",
    "recruiting",
    "stats",
    "analytics",
    "drafting",
    "alerts",
    "maintenance",
    "maintenance.apps.MaintainerAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "rest_framework",
    "drf_spectacular",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
TIME_ZONE = "UTC"
USE_I18N = False

# Security

SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

AUTH_USER_MODEL = "accounts.Maintainer"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 12}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
AUTHENTICATION_BACKENDS = ["axes.backends.AxesStandaloneBackend", "django.contrib.auth.backends.ModelBackend"]

AXES_FAILURE_LIMIT = 10
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_COOLOFF_MESSAGE = "This network has reached the limit of 10 failed sign-ins. Try again in 15 minutes."
AXES_RESET_COOL_OFF_ON_FAILURE_DURING_LOCKOUT = False
AXES_DISABLE_ACCESS_LOG = True
AXES_ENABLE_ADMIN = False
AXES_VERBOSE = False

# Database

DATABASES = {"default": env.db_url("DATABASE_URL")}
# Without a pool each request thread would open its own connection, and a busy worker would exhaust PostgreSQL's.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # The app abandons a request after 10 seconds, so a longer wait for a connection would only hold a thread.
    "timeout": 10,
}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

SYNC_EPOCH: str = env.str("SYNC_EPOCH", default="1")

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.JsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_RATES": {"analytics": "600/minute", "apple_sign_in": "120/minute"},
    "EXCEPTION_HANDLER": "core.errors.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    # uvicorn resolves X-Forwarded-For from trusted proxies into REMOTE_ADDR.
    "NUM_PROXIES": 0,
    "NON_FIELD_ERRORS_KEY": "nonFieldErrors",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Leadoff API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "AnalyticsEventName": "analytics.models.AnalyticsEventName",
        "ContactDirection": "recruiting.choices.ContactDirection",
        "ContactType": "recruiting.choices.ContactType",
        "DraftStatus": "recruiting.choices.DraftStatus",
        "OfferStatus": "recruiting.choices.OfferStatus",
        "Position": "recruiting.choices.Position",
        "RecordType": "recruiting.choices.RecordType",
        "Division": "directory.models.Division",
        "EventKind": "directory.models.EventKind",
        "StaffRole": "directory.models.StaffRole",
        "ClassYear": "stats.choices.ClassYear",
        "PositionGroup": "stats.choices.PositionGroup",
        "StatPosition": "stats.choices.Position",
    },
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enums", "core.schema.add_error_responses"],
}

# Background tasks and live updates

REDIS_URL: str = env.str("REDIS_URL")
REDIS_TIMEOUT_SECONDS = 2

CHANNEL_LAYERS: dict[str, Any] = {
    "default": {"BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer", "CONFIG": {"hosts": [REDIS_URL]}},
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A request must not wait for an unreachable broker: periodic tasks pick up what could not be enqueued.
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in {
        "accounts.tasks.send_pending_sign_in_emails": timedelta(seconds=30),
        "accounts.tasks.purge_deleted_accounts": timedelta(hours=1),
        "accounts.tasks.delete_expired_credentials": timedelta(hours=1),
        "alerts.tasks.send_pending_pushes": timedelta(seconds=30),
        "alerts.tasks.check_push_receipts": timedelta(minutes=5),
        "analytics.tasks.delete_expired_events": timedelta(hours=1),
        "maintenance.tasks.process_queued_uploads": timedelta(minutes=1),
        "maintenance.tasks.delete_expired_uploads": timedelta(hours=1),
    }.items()
}

# Mail

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 20
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# Sign in with Apple

APPLE_BUNDLE_ID: str = env.str("APPLE_BUNDLE_ID", default="")
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")
APPLE_KEY_ID: str = env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY: str = env.str("APPLE_PRIVATE_KEY", default="", multiline=True)
APPLE_API_URL: str = env.str("APPLE_API_URL", default="https://appleid.apple.com")

# AI drafts

DRAFT_GENERATOR = "drafting.chat_completions.ChatCompletionsGenerator"
DRAFT_MODEL_URL: str = env.str("DRAFT_MODEL_URL", default="")
DRAFT_MODEL_NAME: str = env.str("DRAFT_MODEL_NAME", default="")
DRAFT_MODEL_API_KEY: str = env.str("DRAFT_MODEL_API_KEY", default="")
DRAFT_MODEL_TIMEOUT_SECONDS: float = env.float("DRAFT_MODEL_TIMEOUT_SECONDS", default=40)

# Push notifications

PUSH_CLIENT = "alerts.expo_push.ExpoPushClient"
EXPO_PUSH_URL: str = env.str("EXPO_PUSH_URL", default="https://exp.host/--/api/v2/push")
EXPO_ACCESS_TOKEN: str = env.str("EXPO_ACCESS_TOKEN", default="")

# Files

STATIC_URL = "static/"
STATIC_ROOT: Path | None = BASE_DIR / "staticfiles"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

STORAGES: dict[str, Any] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
if bucket_name := env.str("S3_BUCKET_NAME", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": bucket_name,
            "endpoint_url": env.str("S3_ENDPOINT_URL"),
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            "region_name": env.str("S3_REGION_NAME", default="us-east-1"),
            "file_overwrite": False,
        },
    }

# Logging

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {"django": {"handlers": [], "level": "INFO"}, "httpx": {"level": "WARNING"}},
}
