from maintenance.staff_import import import_staff
from tables.command import ImportCommand


class Command(ImportCommand):
    help = "Replace the staff of the programs in a CSV file. Coaching changes become unpublished alerts."
    importer = staticmethod(import_staff)
