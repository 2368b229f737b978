"""Production settings with a private task queue, so that a run shares no task with other users of the Redis server."""

from config.settings import *

CELERY_TASK_DEFAULT_QUEUE = env.str("TEST_QUEUE_NAME")
STATIC_ROOT = None
