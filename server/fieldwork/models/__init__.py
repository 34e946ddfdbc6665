from fieldwork.models.codes import CodeBlock, CodeCounter
from fieldwork.models.observations import Photo, Reading, ReadingSource, UploadState
from fieldwork.models.plan_edits import PlanEdit
from fieldwork.models.prints import LabelPrint, PrintMethod
from fieldwork.models.samples import Sample, SampleSet
from fieldwork.models.visits import LocationVisit, VisitOutcome

__all__ = [
    "CodeBlock",
    "CodeCounter",
    "LabelPrint",
    "LocationVisit",
    "Photo",
    "PlanEdit",
    "PrintMethod",
    "Reading",
    "ReadingSource",
    "Sample",
    "SampleSet",
    "UploadState",
    "VisitOutcome",
]
