"""The name of each feed, as stored in the database and used by the CLI and GET /city."""

CENTERLINES = "centerlines"
RESTRICTIONS = "restrictions"
SWEEPING = "sweeping"
METERS = "meters"
ACCESSIBLE_SPACES = "accessible-spaces"
SNOW_EMERGENCY_ZONE = "snow-emergency-zone"
GARAGES = "garages"
ADDRESS_POINTS = "address-points"
PARCELS = "parcels"
WEATHER_ALERTS = "weather-alerts"
CITY_NOTICES = "city-notices"
CHARGERS = "chargers"

# The feeds that curb zones are built from.
PARKING = (CENTERLINES, RESTRICTIONS, SWEEPING, METERS, ACCESSIBLE_SPACES, SNOW_EMERGENCY_ZONE)
