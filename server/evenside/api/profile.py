from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.profile import ProfileResponse, ProfileUpdate
from evenside.services import profiles

blueprint = APIBlueprint("profile", __name__)


@blueprint.get("/me")
@blueprint.auth_required(token_auth)
@blueprint.output(ProfileResponse)
def get_profile() -> ProfileResponse:
    return profiles.build_profile_response(get_context(), get_current_profile())


@blueprint.patch("/me")
@blueprint.auth_required(token_auth)
@blueprint.input(ProfileUpdate, arg_name="body")
@blueprint.output(ProfileResponse)
def update_profile(body: ProfileUpdate) -> ProfileResponse:
    return profiles.update_profile(get_context(), get_current_profile().id, body)
