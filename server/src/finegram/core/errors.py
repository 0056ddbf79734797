"""Refusals. `code` is stable for clients; `message` is shown to the user as it is."""

from http import HTTPStatus

from pydantic_core import ErrorDetails


class DomainError(Exception):
    def __init__(
        self, code: str, message: str, status: HTTPStatus = HTTPStatus.UNPROCESSABLE_ENTITY
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status = status


class NotFoundError(DomainError):
    def __init__(self, label: str) -> None:
        super().__init__("not_found", f"This {label} no longer exists.", HTTPStatus.NOT_FOUND)


class PermissionDeniedError(DomainError):
    def __init__(self) -> None:
        super().__init__("permission_denied", "Your role doesn't allow this.", HTTPStatus.FORBIDDEN)


class MemberRemovedError(DomainError):
    def __init__(self) -> None:
        message = "You no longer have access to this business."
        super().__init__("member_removed", message, HTTPStatus.FORBIDDEN)


class InvalidInputError(DomainError):
    def __init__(self, details: ErrorDetails) -> None:
        path = ".".join(str(part) for part in details["loc"])
        text = f"{path}: {details['msg'].removeprefix('Value error, ')}"
        # The path can hold a client's unknown key, and PostgreSQL text cannot hold NUL.
        super().__init__("invalid_input", "".join(filter(str.isprintable, text[:300])))
