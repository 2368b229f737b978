from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from threading import Barrier

from django.db import connection

from test.accounts.factories import create_user_client
from test.drafting.factories import post_draft


@contextmanager
def start_draft_requests(user, *, request_count):
    """Send `request_count` draft requests at once, each from its own thread, and yield their futures."""
    clients = [create_user_client(user) for _ in range(request_count)]
    barrier = Barrier(request_count)

    def send_request(client):
        barrier.wait()
        with closing(connection):
            return post_draft(client)

    with ThreadPoolExecutor(request_count) as executor:
        yield [executor.submit(send_request, client) for client in clients]
