"""Development and test settings: production's, with stand-ins for Redis, SMTP, the model server and push."""

import os

os.environ.setdefault("DATABASE_URL", "postgres://localhost/leadoff")
os.environ.setdefault("SECRET_KEY", "insecure-development-key")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("DEFAULT_FROM_EMAIL", "Leadoff <sign-in@leadoff.example>")

from config.settings import *

ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
ROOT_URLCONF = "dev.urls"

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# The browser preview is served from another origin.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Retry-After"]

STATIC_ROOT = None
STORAGES = {**STORAGES, "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"}}
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
EMAIL_BACKEND = "dev.mail.InboxEmailBackend"
PUSH_CLIENT = "dev.push.OutboxPushClient"

if not DRAFT_MODEL_URL:
    DRAFT_GENERATOR = "dev.drafting.SampleDraftGenerator"
