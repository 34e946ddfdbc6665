from rest_framework import serializers


class ApiError(Exception):
    """A refusal with a stable `code`, from which the app chooses the text that users read."""

    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class InvalidError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "invalid", message)


def list_validation_failures(detail: object, path: str) -> list[str]:
    """Returns `path: code` entries. DRF's messages are omitted because they echo raw input."""
    if isinstance(detail, dict):
        children = [(f"{path}.{ascii(str(key))[1:-1]}", value) for key, value in detail.items()]
    elif isinstance(detail, list):
        children = [(path, value) for value in detail]
    else:
        return [f"{path}: {getattr(detail, 'code', 'invalid')}"]
    return [failure for key, value in children for failure in list_validation_failures(value, key)]


def convert_validation_error(error: serializers.ValidationError, path: str) -> InvalidError:
    return InvalidError("; ".join(list_validation_failures(error.detail, path)[:10]))
