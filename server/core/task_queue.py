import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: "Task[Any, Any]", **arguments: object) -> None:
    """Like `task.delay_on_commit`, but a broker outage is logged instead of failing the request.

    The caller must store the work in the database, so that a periodic task finds it if the message is lost.
    """

    def enqueue_task() -> None:
        try:
            task.apply_async(kwargs=arguments, retry=False)
        except OperationalError as error:
            logger.warning("Could not enqueue %s because the broker is unreachable: %r", task.name, error)

    transaction.on_commit(enqueue_task)
