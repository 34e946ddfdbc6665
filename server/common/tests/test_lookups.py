import uuid

import pytest

from projects.models import Location


@pytest.mark.parametrize("field_name", ["id", "project_id"])
def test_in_matches_text_ids_and_ignores_null(location, field_name):
    values = [None, uuid.uuid4(), str(getattr(location, field_name))]
    assert list(Location.objects.filter(**{f"{field_name}__in": values})) == [location]


def test_in_matches_model_instances(location):
    assert list(Location.objects.filter(project__in={location.project})) == [location]


def test_an_empty_list_matches_nothing_and_excludes_nothing(location):
    assert list(Location.objects.filter(id__in=[])) == []
    assert list(Location.objects.exclude(id__in=[None])) == [location]


def test_the_ids_are_one_parameter():
    locations = Location.objects.filter(project__in=[uuid.uuid4() for _ in range(3)])
    assert len(locations.query.sql_with_params()[1]) == 1
