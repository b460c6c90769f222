from typing import Literal

from evenside.schemas.base import ResponseModel


class Health(ResponseModel):
    status: Literal["ok"]
