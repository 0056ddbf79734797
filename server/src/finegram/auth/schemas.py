from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from finegram.businesses.schemas import Business
from finegram.core.schemas import Email, Input, Output, Role


class StartSignIn(Input):
    email: Email


class SignInStarted(Output):
    expires_in_seconds: int


class VerifySignIn(Input):
    email: Email
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]


class Membership(Output):
    business: Business
    role: Role
    member_id: UUID


class SignedIn(Output):
    token: str
    business: Business | None
    role: Role | None
    member_id: UUID | None
