import uuid

import factory
from factory.django import DjangoModelFactory

from accounts.models import Device, Lab, Organization, User


class OrganizationFactory(DjangoModelFactory):
    class Meta:
        model = Organization

    name = "Northshore Environmental"


class LabFactory(DjangoModelFactory):
    class Meta:
        model = Lab

    org = factory.SubFactory(OrganizationFactory)
    name = factory.Sequence(lambda index: f"Lab {index}")
    contact_email = factory.Sequence(lambda index: f"lab{index}@example.com")


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    org = factory.SubFactory(OrganizationFactory)
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")


class DeviceFactory(DjangoModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    installation_id = factory.LazyFunction(uuid.uuid4)
    name = "Test phone"
