"""The push request. Only a mutation's id is validated with it; the rest is validated on its own."""

import json
from dataclasses import dataclass
from typing import Annotated, Any, Literal, Union
from uuid import UUID

from pydantic import BaseModel, Field, PlainValidator, ValidationError, create_model
from pydantic.alias_generators import to_pascal

from finegram.core.errors import DomainError, InvalidInputError
from finegram.core.schemas import ClientTime, Input
from finegram.sync.commands import COMMANDS
from finegram.sync.cursor import CursorText

MAX_MUTATIONS = 50


class Mutation(Input):
    id: UUID
    type: str
    occurred_at: ClientTime
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    payload: Any


MUTATION_SCHEMAS: dict[str, type[Mutation]] = {
    name: create_model(
        f"{to_pascal(name)}Mutation",
        __base__=Mutation,
        type=(Literal[name], ...),  # type: ignore[arg-type]  # built from a runtime value
        payload=(command.get_payload_schema(), ...),
    )
    for name, command in COMMANDS.items()
}


class MutationHeader(BaseModel):
    id: UUID
    type: object = None


@dataclass(frozen=True)
class ReceivedMutation:
    id: UUID
    type: str
    body: dict[str, Any]

    def serialize_body(self) -> str:
        return json.dumps(self.body, sort_keys=True, separators=(",", ":"))

    def validate_body(self) -> Mutation:
        if self.type not in MUTATION_SCHEMAS:
            raise DomainError("unknown_type", "The server doesn't know this kind of change.")
        try:
            return MUTATION_SCHEMAS[self.type].model_validate(self.body)
        except ValidationError as error:
            raise InvalidInputError(error.errors()[0]) from error


def parse_mutation_header(body: Any) -> ReceivedMutation:
    header = MutationHeader.model_validate(body)
    return ReceivedMutation(header.id, str(header.type), body)


AnyMutation: Any = Union[*MUTATION_SCHEMAS.values()]


class PushRequest(Input):
    since: CursorText | None = None
    mutations: Annotated[
        list[
            Annotated[
                ReceivedMutation,
                PlainValidator(parse_mutation_header, json_schema_input_type=AnyMutation),
            ]
        ],
        Field(max_length=MAX_MUTATIONS),
    ]
