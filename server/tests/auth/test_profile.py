from datetime import timedelta

import jwt

from evenside.services.access_tokens import issue_access_token


def test_get_profile_returns_the_stored_fields(client, create_user):
    user = create_user(auth_subject="pat@example.test")

    assert client.get("/me", headers=user.headers).json == {
        "id": str(user.id),
        "email": "pat@example.test",
        "displayName": None,
        "role": "user",
        "theme": "system",
        "isPremium": False,
        "premiumUntil": None,
        "createdAt": "2027-01-11T20:14:00Z",
    }


def test_is_premium_ends_at_premium_until(client, clock, create_user):
    user = create_user(premium_until=clock() + timedelta(days=1))
    assert client.get("/me", headers=user.headers).json["isPremium"] is True

    clock.advance(days=1)

    assert client.get("/me", headers=user.headers).json["isPremium"] is False


def test_patch_keeps_omitted_fields(client, create_user):
    user = create_user(theme="dark")

    profile = client.patch("/me", json={"displayName": " Pat "}, headers=user.headers).json

    assert (profile["displayName"], profile["theme"]) == ("Pat", "dark")


def test_patch_ignores_role_and_premium(client, user):
    body = {"role": "moderator", "isPremium": True, "premiumUntil": "2030-01-01T00:00:00Z"}

    profile = client.patch("/me", json=body, headers=user.headers).json

    assert (profile["role"], profile["isPremium"]) == ("user", False)


def test_patch_with_null_theme_returns_422(client, user):
    assert client.patch("/me", json={"theme": None}, headers=user.headers).status_code == 422


def test_sign_out_revokes_only_its_own_token(client, context, user):
    other_headers = {"Authorization": f"Bearer {issue_access_token(context, user.id)}"}

    client.post("/auth/sign-out", headers=user.headers)

    assert client.get("/me", headers=user.headers).status_code == 401
    assert client.get("/me", headers=other_headers).status_code == 200


def test_token_expires_after_180_days(client, clock, user):
    clock.advance(days=180)

    assert client.get("/me", headers=user.headers).status_code == 401


def test_token_signed_with_another_key_returns_401(client, user):
    token = user.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, jwt.Key.load('x' * 32, 'HS256'))}"}

    assert client.get("/me", headers=headers).status_code == 401
