"""Base models and field types that all schemas share."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Generic, Self, TypeVar
from uuid import UUID

from pydantic import (
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

ItemT = TypeVar("ItemT")

# A larger page holds up the worker's other requests for longer.
DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500

JSON_NUMBER_SERIALIZER = PlainSerializer(float, when_used="json")
JSON_NUMBER_SCHEMA = WithJsonSchema({"type": "number"})

Money = Annotated[
    Decimal, Field(max_digits=8, decimal_places=2), JSON_NUMBER_SERIALIZER, JSON_NUMBER_SCHEMA
]
# A sum can exceed the digits of Money.
MoneyTotal = Annotated[Decimal, JSON_NUMBER_SERIALIZER, JSON_NUMBER_SCHEMA]
ZoneId = Annotated[str, Field(max_length=100)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
BoundedDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
BoundedInstant = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC))
]


class ResponseModel(BaseModel):
    """Fields take no defaults, so that the generated TypeScript types mark them as present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )

    @classmethod
    def from_record(cls, record: object) -> Self:
        """Like `model_validate`, without a failing lookup of each camelCase attribute."""
        return cls.model_validate(record, by_alias=False, by_name=True)


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        """PostgreSQL text columns cannot store U+0000."""
        if isinstance(value, str) and "\x00" in value:
            raise PydanticCustomError("nul_character", "This text has a character we can’t save.")
        return value


class PageQuery(RequestModel):
    cursor: UUID | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class PageResponse(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: UUID | None


class ErrorResponse(ResponseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None
    retry_minutes: int | None = None
