from pydantic import Field

from evenside.schemas.base import RequestModel


class ReceiptCreate(RequestModel):
    receipt: str = Field(min_length=1, max_length=20_000)
