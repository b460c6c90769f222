"""Response bodies are written by pydantic-core, which is faster than the `json` module."""

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class PydanticJsonProvider(DefaultJSONProvider):
    def response(self, *args: object, **kwargs: object) -> Response:
        """The arguments are those of `jsonify`: one value, several, or the items of an object."""
        body = args[0] if len(args) == 1 else args or kwargs
        return Response(to_json(body), mimetype=self.mimetype)
