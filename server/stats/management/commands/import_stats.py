from stats.importing import import_stats
from tables.command import ImportCommand


class Command(ImportCommand):
    help = "Load player stats from a CSV file, replacing each team season that it holds."
    importer = staticmethod(import_stats)
