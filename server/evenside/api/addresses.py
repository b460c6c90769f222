from apiflask import APIBlueprint

from evenside.context import get_context
from evenside.schemas.addresses import AddressCandidateList, AddressQuery
from evenside.services import address_search

blueprint = APIBlueprint("addresses", __name__)


@blueprint.get("/addresses")
@blueprint.input(AddressQuery, location="query", arg_name="query")
@blueprint.output(AddressCandidateList)
def search_addresses(query: AddressQuery) -> AddressCandidateList:
    """Search the address table, best match first."""
    return AddressCandidateList(items=address_search.search_addresses(get_context(), query.q))
