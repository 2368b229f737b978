import factory

from maintenance.models import Upload, UploadKind

STAFF_FILE = b"program,name,title\nlake-tx,Pat Lee,Head Coach\n"


class UploadFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Upload

    kind = UploadKind.STAFF
    dry_run = False
    file = factory.django.FileField(data=STAFF_FILE)
