from projects.actions import projects

__all__ = ["projects"]
