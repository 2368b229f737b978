import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from accounts.sessions import create_session
from alerts.models import CoachChangeAlert, Device, Publication
from test.accounts.factories import UserFactory
from test.directory.factories import ProgramFactory
from test.recruiting.factories import PipelineEntryFactory


class AlertFactory(DjangoModelFactory):
    class Meta:
        model = CoachChangeAlert

    class Params:
        is_published = factory.Trait(published_at=factory.LazyFunction(timezone.now))

    program = factory.SubFactory(ProgramFactory)
    title = "New head coach"
    message = "Sam Sample has joined the staff."


class PublicationFactory(DjangoModelFactory):
    class Meta:
        model = Publication

    program = factory.SubFactory(ProgramFactory)
    body = "New head coach. Sam Sample has joined the staff."
    published_at = factory.LazyFunction(timezone.now)


class DeviceFactory(DjangoModelFactory):
    class Meta:
        model = Device

    class Params:
        user = factory.SubFactory(UserFactory)

    session = factory.LazyAttribute(lambda device: create_session(user=device.user).session)
    push_token = factory.Sequence(lambda index: f"ExponentPushToken[{index}]")


def create_recipient(program, **entry_fields) -> Device:
    """Return the device of a new player who has `program` in the pipeline."""
    return DeviceFactory(user=PipelineEntryFactory(program_id=program.id, **entry_fields).user)


def create_recipient_tokens(program, *, recipient_count) -> list[str]:
    return [create_recipient(program).push_token for _ in range(recipient_count)]
