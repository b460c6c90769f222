"""The development SMTP server: python -m dev.inbox"""
