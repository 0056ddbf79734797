"""The pull cursor. Clients treat it as opaque."""

from dataclasses import dataclass
from typing import Annotated, Self

from pydantic import StringConstraints

CursorText = Annotated[
    str, StringConstraints(pattern=r"^[0-9a-f]{32}\.[a-z]{1,10}\.[0-9]{1,18}\.[0-9]{1,18}$")
]


@dataclass(frozen=True)
class Cursor:
    epoch: str
    role: str
    version: int
    download_version: int
    """The business's version when the first download began. Older closed rows are not sent."""

    @classmethod
    def parse_text(cls, text: CursorText) -> Self:
        epoch, role, version, download_version = text.split(".")
        return cls(epoch, role, int(version), int(download_version))

    def format_text(self) -> str:
        return f"{self.epoch}.{self.role}.{self.version}.{self.download_version}"
