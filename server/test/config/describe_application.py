"""Run as a module: loads the ASGI application and the tasks, then prints what was loaded as JSON."""

import json
import sys

from django.conf import settings
from django.urls import is_valid_path

import config.asgi

if __name__ == "__main__":
    config.celery_app.loader.import_default_modules()
    description = {
        "dev_routes": [path for path in ("/dev/sessions", "/dev/mail", "/dev/pushes") if is_valid_path(path)],
        "packages": list({name.partition(".")[0] for name in sys.modules}),
        "unregistered_periodic_tasks": list(settings.CELERY_BEAT_SCHEDULE.keys() - config.celery_app.tasks.keys()),
        "are_tasks_eager": config.celery_app.conf.task_always_eager,
        "backends": [
            settings.EMAIL_BACKEND,
            settings.CHANNEL_LAYERS["default"]["BACKEND"],
            settings.DRAFT_GENERATOR,
            settings.PUSH_CLIENT,
        ],
    }
    print(json.dumps(description))
