import uuid


def build_line(locations, **overrides):
    """A `None` in `locations` is a blank's target."""
    return {
        "matrix": "water",
        "qcType": "none",
        "depthTop": None,
        "depthBottom": None,
        "bottleType": "40 mL VOA vial",
        "preservative": "HCl",
        "analyses": ["VOCs 8260D"],
        "holdTimeHours": 336,
        "requiresCooling": True,
        "count": 3,
        "instructions": "",
        "sortIndex": 0,
        "targets": [
            {"id": uuid.uuid4(), "locationId": location and location.id} for location in locations
        ],
        **overrides,
    }


def build_event(project, locations, **overrides):
    return {
        "id": uuid.uuid4(),
        "projectId": project.id,
        "name": "Q1 groundwater",
        "date": "2027-03-14",
        "endDate": None,
        "assigneeIds": [],
        "instructions": "",
        "labInstructions": "",
        "turnaroundDays": None,
        "shouldPublish": False,
        "addedLocationIds": [location.id for location in locations],
        "addedLines": [build_line(locations)],
        **overrides,
    }


def build_location(project, **overrides):
    number_names = (
        "lat",
        "lon",
        "casingElevation",
        "casingDiameter",
        "wellDepth",
        "screenTop",
        "screenBottom",
    )
    return {
        "id": uuid.uuid4(),
        "projectId": project.id,
        "name": "MW-9",
        "shortCode": "MW9",
        "type": "well",
        "notes": "",
        **dict.fromkeys(number_names),
        **overrides,
    }
