import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(functions):
    """Start the functions together, each on its own thread and database connection, and return their results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
