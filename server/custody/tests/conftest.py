import pytest

from custody.tests.coolers import CoolerBuilder
from sync.tests.collection import build_collection_item, list_collected_events


@pytest.fixture
def collected_events(tech_phone, planned_sample):
    item = build_collection_item(tech_phone.user, planned_sample)
    assert tech_phone.push_items(item) == [201]
    return list_collected_events(item)


@pytest.fixture
def sealed_cooler(tech_phone, project, collected_events):
    """The builder of a cooler that the technician has sealed and synced."""
    builder = CoolerBuilder(project)
    items = builder.build_sealed_cooler(tech_phone.user, collected_events)
    assert tech_phone.push_items(*items) == [201] * 3
    return builder
