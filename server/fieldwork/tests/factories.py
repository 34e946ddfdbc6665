import datetime

import factory
from factory.django import DjangoModelFactory

from accounts.tests.factories import UserFactory
from fieldwork.models import Sample, SampleSet
from projects.tests.factories import LocationFactory, SamplingEventFactory


class SampleSetFactory(DjangoModelFactory):
    class Meta:
        model = SampleSet

    event = factory.SubFactory(SamplingEventFactory)
    project = factory.SelfAttribute("event.project")
    org = factory.SelfAttribute("event.org")
    location = factory.SubFactory(LocationFactory, project=factory.SelfAttribute("..project"))
    date = datetime.date(2027, 1, 8)
    name = factory.LazyAttribute(
        lambda record: f"{record.location.name if record.location else 'TB'}-{record.date:%Y%m%d}"
    )


class SampleFactory(DjangoModelFactory):
    """Creates a bottle without its `collected` custody event."""

    class Meta:
        model = Sample

    sample_set = factory.SubFactory(SampleSetFactory)
    event = factory.SelfAttribute("sample_set.event")
    project = factory.SelfAttribute("event.project")
    org = factory.SelfAttribute("event.org")
    sequence = factory.Sequence(lambda index: index + 1)
    code = factory.LazyAttribute(
        lambda record: f"{record.project.short_code}-MW3-{record.sequence:04}"
    )
    collected_by = factory.SubFactory(UserFactory, org=factory.SelfAttribute("..org"), role="tech")
    collected_at = datetime.datetime(2027, 1, 8, 14, 45, tzinfo=datetime.UTC)
    recorded_at = factory.SelfAttribute("collected_at")
    lat = 44.76312
    lon = -85.62063
    accuracy_m = 4
    bottle_type = "40 mL VOA vial"
    preservative = "HCl"
    analyses = factory.LazyFunction(lambda: ["VOCs 8260D"])
    hold_time_hours = 336
