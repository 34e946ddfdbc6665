import datetime

import factory
from factory.django import DjangoModelFactory

from accounts.tests.factories import LabFactory, OrganizationFactory, UserFactory
from changes.unit_of_work import UnitOfWork
from projects.assignments import record_assignments
from projects.models import EventStatus, Location, PlannedSample, Project, SamplingEvent


class ProjectFactory(DjangoModelFactory):
    class Meta:
        model = Project

    org = factory.SubFactory(OrganizationFactory)
    name = "Riverside Fuel Depot"
    short_code = factory.Sequence(lambda index: f"P{index + 100}")
    time_zone = "America/Detroit"
    lab = factory.SubFactory(LabFactory, org=factory.SelfAttribute("..org"))
    created_by = factory.SubFactory(UserFactory, org=factory.SelfAttribute("..org"), role="pm")


class LocationFactory(DjangoModelFactory):
    class Meta:
        model = Location

    project = factory.SubFactory(ProjectFactory)
    org = factory.SelfAttribute("project.org")
    name = factory.Sequence(lambda index: f"MW-{index}")
    short_code = factory.Sequence(lambda index: f"MW{index}")
    lat = 44.76312
    lon = -85.62063


class SamplingEventFactory(DjangoModelFactory):
    class Meta:
        model = SamplingEvent
        skip_postgeneration_save = True

    project = factory.SubFactory(ProjectFactory)
    org = factory.SelfAttribute("project.org")
    name = "Q1 groundwater"
    date = datetime.date(2027, 1, 8)
    status = EventStatus.PUBLISHED

    @factory.post_generation
    def create_assignments(self, *args):
        work = UnitOfWork(self.org_id)
        record_assignments(work, self.assignee_ids, self.id, self.project_id)
        work.flush_writes()


class PlannedSampleFactory(DjangoModelFactory):
    class Meta:
        model = PlannedSample

    event = factory.SubFactory(SamplingEventFactory)
    project = factory.SelfAttribute("event.project")
    org = factory.SelfAttribute("event.org")
    location = factory.SubFactory(LocationFactory, project=factory.SelfAttribute("..project"))
    bottle_type = "40 mL VOA vial"
    preservative = "HCl"
    analyses = factory.LazyFunction(lambda: ["VOCs 8260D"])
    hold_time_hours = 336
    count = 3
