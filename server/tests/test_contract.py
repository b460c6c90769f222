"""Seeded fuzzing from the OpenAPI document: no 500, and every response matches its schema."""

import schemathesis
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.settings import REPOSITORY_ROOT

OPENAPI_PATH = REPOSITORY_ROOT / "server" / "openapi.json"

config = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@schema.parametrize()
@hypothesis_settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_response_matches_contract(case, sample_district, app, moderator):
    response = case.call(app=app, headers={**moderator.headers, "Accept-Encoding": "identity"})

    assert response.status_code != 500
    case.validate_response(response, checks=[content_type_conformance, response_schema_conformance])
