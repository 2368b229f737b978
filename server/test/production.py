"""The variables that production requires, with values that name no reachable service."""

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": "test-secret-key-0123456789-abcdefghijklmnopqrstuvwxyz",
    "PUBLIC_URL": "https://api.leadoff.invalid",
    "DATABASE_URL": "postgres://database.invalid/leadoff",
    "REDIS_URL": "redis://redis.invalid",
    "EMAIL_URL": "smtp://mail.invalid",
    "DEFAULT_FROM_EMAIL": "Leadoff <sign-in@leadoff.invalid>",
}
