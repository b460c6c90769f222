from dev.simulated_drivers import simulate_reports


def list_curb_items(client):
    return [item for item in client.get("/availability").json["items"] if not item["garageName"]]


def test_simulation_replaces_expired_reports(sample_district, context, clock, client):
    simulate_reports(context)
    clock.advance(minutes=61)
    simulate_reports(context)
    clock.advance(minutes=5)

    items = list_curb_items(client)

    assert len(items) > 450
    assert {item["state"] for item in items} == {"open", "limited", "full"}


def test_simulation_skips_doty_street(sample_district, context, client):
    simulate_reports(context)

    features = client.get("/zones").json["features"]
    doty_ids = {zone["id"] for zone in features if "Doty St" in zone["properties"]["name"]}

    assert doty_ids
    assert doty_ids.isdisjoint(item["zoneId"] for item in list_curb_items(client))
