"""Points the real Google and Apple clients at the OpenID provider of dev/routes/oidc.py."""

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import SecretStr

from evenside.clients.identity_providers import ISSUERS, IdentityProvider, build_identity_providers
from evenside.models.sign_in import ProviderName
from evenside.settings import Settings

CLIENT_ID = "evenside-development"
GOOGLE_CLIENT_SECRET = "development-client-secret"
APPLE_TEAM_ID = "DEVTEAM001"
APPLE_DEVELOPER_KEY = ec.generate_private_key(ec.SECP256R1())


def build_local_identity_providers(settings: Settings) -> dict[ProviderName, IdentityProvider]:
    private_key = APPLE_DEVELOPER_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    credentials = {
        "google_client_id": CLIENT_ID,
        "google_client_secret": SecretStr(GOOGLE_CLIENT_SECRET),
        "apple_client_id": CLIENT_ID,
        "apple_team_id": APPLE_TEAM_ID,
        "apple_key_id": "DEVKEY0001",
        "apple_private_key": SecretStr(private_key.decode()),
    }
    issuers = {name: f"{settings.public_url}/dev/oidc/{name}" for name in ISSUERS}
    return build_identity_providers(settings.model_copy(update=credentials), issuers)
