"""Pure functions: parking rules, sign text and their time windows."""
