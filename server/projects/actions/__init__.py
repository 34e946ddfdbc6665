from projects.actions import catalog, events, locations, projects

__all__ = ["catalog", "events", "locations", "projects"]
