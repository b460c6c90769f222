from email_validator import validate_email


def normalize_email(email: str) -> str:
    """Return the lowercase ASCII form that identifies an account, or raise ValueError."""
    address = validate_email(
        email.strip(),
        check_deliverability=False,
        allow_smtputf8=False,
        # Accepts the reserved .test domain; a mail server decides what is deliverable.
        test_environment=True,
    )
    return str(address.ascii_email).lower()
