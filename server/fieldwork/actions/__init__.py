from fieldwork.actions import photos, readings, visits

__all__ = ["photos", "readings", "visits"]
