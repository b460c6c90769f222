"""Every command of the CLI."""

import click

from evenside.cli import feeds, moderators, operations, premium, snow_emergencies

COMMANDS: tuple[click.Command, ...] = (
    feeds.check_feeds,
    feeds.ingest_feeds,
    feeds.print_feed_status,
    moderators.set_role,
    operations.migrate_schema,
    operations.run_jobs,
    premium.grant_premium,
    premium.revoke_premium,
    snow_emergencies.snow_emergency_group,
)
