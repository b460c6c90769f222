from pydantic import Field

from evenside.schemas.base import RequestModel, ResponseModel


class AddressQuery(RequestModel):
    q: str = Field(max_length=200)


class AddressCandidate(ResponseModel):
    label: str
    lat: float
    lng: float
    house_number: int | None = Field(description="Null for a whole street.")
    is_exact: bool = Field(description="False when the number or the street differs from `q`.")


class AddressCandidateList(ResponseModel):
    items: list[AddressCandidate]
