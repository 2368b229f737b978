from maintenance.event_import import import_events
from tables.command import ImportCommand


class Command(ImportCommand):
    help = "Replace the upcoming camps and showcases of the programs in a CSV file."
    importer = staticmethod(import_events)
