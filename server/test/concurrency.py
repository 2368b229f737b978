import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing, contextmanager
from typing import NamedTuple

from django.db import connection, transaction

from test.processes import wait_until


class OverlapOutcome(NamedTuple):
    result: object
    was_blocked: bool


@contextmanager
def start_concurrently(functions):
    """Start the functions together, each on its own thread and database connection, and yield their futures."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        with closing(connection):
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        yield [executor.submit(run_function, function) for function in functions]


def run_concurrently(functions):
    with start_concurrently(functions) as futures:
        return [future.result() for future in futures]


def count_blocked_queries():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT count(*) FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone()[0]


def run_during_transaction(first_function, second_function):
    """Commit `first_function` only when `second_function`, on another connection, has returned or is blocked by it.

    Return the result of `second_function`, and whether it was blocked.
    """
    with ExitStack() as threads:
        with transaction.atomic():
            first_function()
            [future] = threads.enter_context(start_concurrently([second_function]))
            wait_until(lambda: future.done() or count_blocked_queries())
            was_blocked = not future.done()
        return OverlapOutcome(future.result(), was_blocked)
