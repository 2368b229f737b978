from django.contrib import admin
from django.contrib.auth.models import Group

from accounts.models import Maintainer
from directory.models import Event, Program, StaffMember
from maintenance.admin.events import EventAdmin
from maintenance.admin.maintainers import MaintainerAdmin
from maintenance.admin.programs import ProgramAdmin
from maintenance.admin.staff import StaffMemberAdmin
from maintenance.admin.uploads import UploadAdmin
from maintenance.models import Upload

admin.site.register(Event, EventAdmin)
admin.site.register(Maintainer, MaintainerAdmin)
admin.site.register(Program, ProgramAdmin)
admin.site.register(StaffMember, StaffMemberAdmin)
admin.site.register(Upload, UploadAdmin)
admin.site.unregister(Group)
