"""An organization with a member of every kind and a record of every kind."""

import uuid

from django.contrib.auth.hashers import make_password

from accounts.models import Invitation
from accounts.tests.factories import LabFactory, OrganizationFactory, UserFactory
from changes.models import Change
from custody.tests.coolers import OFFER_TIME, POSITION, CoolerBuilder
from fieldwork.models import Reading
from fieldwork.tests.factories import SampleSetFactory
from monitor.tests.photos import add_photo, put_image
from projects.models import Analysis
from projects.tests.factories import PlannedSampleFactory, ProjectFactory, SamplingEventFactory
from reviews.models import ReviewItem
from sync.tests.collection import build_collection_item, list_collected_events
from sync.tests.phone import Phone

PIN = "4321"
PIN_HASH = make_password(PIN)


class Tenant:
    """`phones["tech"]` is the event's only assignee, and holds every cooler."""

    def __init__(self):
        self.org = OrganizationFactory()
        self.lab = LabFactory(org=self.org)
        self.phones = {
            "owner": self.add_member("owner"),
            "pm": self.add_member("pm"),
            "tech": self.add_member("tech"),
            "unassigned_tech": self.add_member("tech"),
            "courier": self.add_member("courier"),
            "lab": self.add_member("lab", lab=self.lab),
            "other_lab": self.add_member("lab", lab=LabFactory(org=self.org)),
        }
        self.users = {name: phone.user for name, phone in self.phones.items()}
        self.create_office_records()
        self.create_field_records()
        self.create_coolers()

    def add_member(self, role, **values):
        return Phone(UserFactory(org=self.org, role=role, pin_hash=PIN_HASH, **values))

    def create_office_records(self):
        org, owner = self.org, self.users["owner"]
        self.invitee_phone = Phone(UserFactory(org=None))
        self.invitation = Invitation.objects.create(
            org=org, email=self.invitee_phone.user.email, role="tech", invited_by=owner
        )
        self.analysis = Analysis.objects.create(
            org=org, name="Lead", matrix="water", bottle_type="HDPE", bottle_count=1
        )
        self.review_item = ReviewItem.objects.create(
            org=org, kind="item_deferred", subject_id=uuid.uuid4(), details={"action": None}
        )
        self.project = ProjectFactory(org=org, lab=self.lab, created_by=owner)
        assignee_ids = [self.users["tech"].id]
        self.event = SamplingEventFactory(project=self.project, assignee_ids=assignee_ids)
        self.planned_sample = PlannedSampleFactory(event=self.event, count=10)
        self.location = self.planned_sample.location

    def create_field_records(self):
        visit_values = {"event": self.event, "location": self.location}
        self.sample_set = SampleSetFactory(**visit_values)
        self.duplicate_set = SampleSetFactory(
            **visit_values, name="DUP-1", qc_type="field_duplicate"
        )
        values = {"parameter": "ph", "value": 7, "source": "manual", "taken_at": OFFER_TIME}
        self.reading = Reading.objects.create(
            org=self.org,
            project=self.project,
            taken_by=self.users["tech"],
            **visit_values,
            **values,
        )
        self.photo_id = add_photo(self.phones["tech"], self.event, **POSITION)
        assert put_image(self.phones["tech"], self.photo_id).status_code == 200

    def create_coolers(self):
        tech = self.users["tech"]
        collection = build_collection_item(tech, self.planned_sample, count=4)
        self.collected_event, *packed_events = list_collected_events(collection)
        self.open_cooler, *sealed_coolers = (CoolerBuilder(self.project) for _ in range(4))
        self.sealed_cooler, self.courier_cooler, self.lab_cooler = sealed_coolers
        items = [collection, self.open_cooler.build_creation()]
        for cooler, event in zip(sealed_coolers, packed_events, strict=True):
            items += cooler.build_sealed_cooler(tech, [event])
        items.append(self.courier_cooler.build_offer(tech, self.users["courier"]))
        items.append(self.lab_cooler.build_offer(tech, self.users["lab"]))
        assert set(self.phones["tech"].push_items(*items)) == {201}

    def count_changes(self):
        """A refused item makes a ReviewItem, which is not counted."""
        changes = Change.objects.filter(org_id=self.org.id)
        return changes.exclude(model_label=ReviewItem._meta.label).count()
