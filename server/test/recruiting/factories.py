import uuid

import factory

from recruiting.models import PipelineEntry
from test.accounts.factories import UserFactory


class PipelineEntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PipelineEntry

    user = factory.SubFactory(UserFactory)
    id = factory.LazyFunction(uuid.uuid4)
    updated_at = 1_000
    version = 1
    program_id = "angelo-state-university-tx"
    stage = "researching"
    priority = 1_024
    created_at = 1_000
