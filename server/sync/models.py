from django.db import models
from django.utils import timezone

from accounts.models import Organization, User


class ItemState(models.TextChoices):
    APPLIED = "applied"
    DEFERRED = "deferred"
    REFUSED = "refused"


class PushedItem(models.Model):
    """An outbox item as received. Its primary key gives the order of arrival."""

    item_id = models.UUIDField()
    org_id = models.UUIDField()
    author = models.ForeignKey(User, models.PROTECT, db_index=False)
    # ASCII JSON, because jsonb refuses NUL and lone surrogates.
    payload = models.BinaryField()
    state = models.CharField(max_length=8, choices=ItemState)
    received_at = models.DateTimeField(default=timezone.now)
    # The record that a deferred item waits for.
    missing_model_label = models.CharField(max_length=64, blank=True)
    missing_record_id = models.UUIDField(null=True)

    class Meta:
        constraints = (models.UniqueConstraint(fields=["item_id", "org_id"], name="unique_item"),)
        indexes = (
            models.Index(
                fields=["org_id"], condition=models.Q(state="deferred"), name="deferred_items"
            ),
        )


class RuleCursor(models.Model):
    """The last revision that the consistency rules have processed."""

    org = models.OneToOneField(Organization, models.CASCADE, primary_key=True)
    revision = models.BigIntegerField(default=0)
    # A rule that raised resumes from its own revision, under its qualified name.
    revision_by_failed_rule = models.JSONField(default=dict)


class GrantKind(models.TextChoices):
    DIRECTORY = "directory"
    LAB_DIRECTORY = "lab_directory"
    CATALOG = "catalog"
    MANAGEMENT = "management"
    MANAGED_PROJECT = "managed_project"
    ASSIGNED_PROJECT = "assigned_project"
    ASSIGNED_EVENT = "assigned_event"
    PREVIOUS_READINGS = "previous_readings"
    SAMPLE_SET = "sample_set"
    COOLER = "cooler"
    SEAL_CONTENTS = "seal_contents"


class Grant(models.Model):
    """A group of rows that a user receives. A pull delivers the whole group when it changes."""

    user = models.ForeignKey(User, models.CASCADE, db_index=False)
    kind = models.CharField(max_length=32, choices=GrantKind)
    target_id = models.UUIDField()
    # A new version redelivers the group.
    version = models.CharField(max_length=32)
    is_active = models.BooleanField()
    revision = models.BigIntegerField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=["user", "kind", "target_id"], name="unique_grant"),
        )


class GrantCursor(models.Model):
    """The revision as of which a user's grants are current."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True)
    revision = models.BigIntegerField(default=-1)
