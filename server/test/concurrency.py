import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager

from django.db import connection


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
