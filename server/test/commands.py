from io import StringIO

from django.core.management import call_command


def run_command(*arguments):
    """Run a management command and return its output."""
    output = StringIO()
    call_command(*arguments, stdout=output)
    return output.getvalue().strip()
