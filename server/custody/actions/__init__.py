from custody.serializers import events

__all__ = ["events"]
