from directory.program_import import SHIPPED_PROGRAMS_PATH, import_programs
from tables.command import ImportCommand


class Command(ImportCommand):
    help = "Add or update programs from a CSV file. Without a path, load the shipped directory."
    importer = staticmethod(import_programs)
    default_path = SHIPPED_PROGRAMS_PATH
