"""Stand-ins that answer the real feed clients in the providers' wire formats."""
