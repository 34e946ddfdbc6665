import pytest
from django.db import connection

from accounts.tests.factories import LabFactory, OrganizationFactory, UserFactory
from projects.tests.factories import (
    LocationFactory,
    PlannedSampleFactory,
    ProjectFactory,
    SamplingEventFactory,
)
from sync.tests.phone import Phone


@pytest.fixture(scope="session")
def django_db_setup(django_db_setup, django_db_blocker):
    """Disables the TRUNCATE trigger, because transactional tests end by truncating every table."""
    with django_db_blocker.unblock(), connection.cursor() as cursor:
        cursor.execute("ALTER TABLE custody_custodyevent DISABLE TRIGGER refuse_truncate")


@pytest.fixture
def org(db):
    return OrganizationFactory()


@pytest.fixture
def lab(org):
    return LabFactory(org=org)


@pytest.fixture
def owner_phone(org):
    return Phone(UserFactory(org=org, role="owner"))


@pytest.fixture
def pm_phone(org):
    return Phone(UserFactory(org=org, role="pm"))


@pytest.fixture
def tech_phone(org):
    return Phone(UserFactory(org=org, role="tech"))


@pytest.fixture
def courier_phone(org):
    return Phone(UserFactory(org=org, role="courier"))


@pytest.fixture
def lab_phone(org, lab):
    return Phone(UserFactory(org=org, role="lab", lab=lab))


@pytest.fixture
def project(org, lab, pm_phone):
    return ProjectFactory(org=org, lab=lab, created_by=pm_phone.user)


@pytest.fixture
def location(project):
    return LocationFactory(project=project, name="MW-3", short_code="MW3")


@pytest.fixture
def event(project, location, tech_phone):
    return SamplingEventFactory(
        project=project, assignee_ids=[tech_phone.user.id], location_ids=[location.id]
    )


@pytest.fixture
def planned_sample(event, location):
    return PlannedSampleFactory(event=event, location=location)
