"""Scores curbs from their recent reports."""

from datetime import timedelta

from sqlalchemy import text
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.database import acquire_advisory_lock
from evenside.services.availability import publish_availability_changes

REPORT_LIFETIME = timedelta(minutes=60)

# All arithmetic is NUMERIC, because floats put an exact 0.6 below the threshold. The weight is
# 1 - age / lifetime, scaled by the lifetime. The state uses the score before rounding.
# The zones are read through ix_zones_unscored and by id, because a join would scan them all.
# Times are whole seconds, because fractions would add a sixth to the gzipped /availability.
RECOMPUTE_TEMPLATE = """
WITH weighted_reports AS (
    SELECT zone_id, observed_at,
           EXTRACT(EPOCH FROM observed_at - :window_start) AS weight,
           CASE status WHEN 'open' THEN 1 WHEN 'few' THEN 0.5 ELSE 0 END AS value
    FROM reports
    WHERE observed_at > :window_start AND observed_at <= :now AND NOT hidden AND {zone_filter}
), scores AS (
    SELECT zone_id,
           CASE WHEN sum(weight * value) >= 0.6 * sum(weight) THEN 'open'
                WHEN sum(weight * value) >= 0.3 * sum(weight) THEN 'limited'
                ELSE 'full' END AS state,
           round(sum(weight * value) / sum(weight), 2)::float8 AS score,
           date_trunc('second', (array_agg(observed_at ORDER BY observed_at DESC))[2] + :lifetime)
               AS expires_at
    FROM weighted_reports
    WHERE zone_id IS NOT NULL AND NOT EXISTS (
        SELECT FROM zones WHERE id = zone_id AND (kind <> 'curb' OR retired_at IS NOT NULL)
    )
    GROUP BY zone_id
    HAVING count(*) >= 2
), changed AS (
    INSERT INTO zone_availability (zone_id, state, score, expires_at, computed_at, lat, lng)
    SELECT zone_id, scores.state, scores.score, scores.expires_at, date_trunc('second', :now),
           coalesce(stored.lat, (SELECT round(ST_Y(ST_PointOnSurface(geometry))::numeric, 5)
                                 FROM zones WHERE id = zone_id)),
           coalesce(stored.lng, (SELECT round(ST_X(ST_PointOnSurface(geometry))::numeric, 5)
                                 FROM zones WHERE id = zone_id))
    FROM scores
    LEFT JOIN zone_availability stored USING (zone_id)
    WHERE (scores.state, scores.score, scores.expires_at)
          IS DISTINCT FROM (stored.state, stored.score, stored.expires_at)
    ON CONFLICT (zone_id) DO UPDATE
    SET state = excluded.state, score = excluded.score,
        expires_at = excluded.expires_at, computed_at = excluded.computed_at
    RETURNING zone_id
), removed AS (
    DELETE FROM zone_availability stored
    WHERE garage_name IS NULL AND {zone_filter}
      AND NOT EXISTS (SELECT FROM scores WHERE scores.zone_id = stored.zone_id)
    RETURNING zone_id
)
SELECT zone_id FROM changed UNION ALL SELECT zone_id FROM removed
"""
RECOMPUTE_ALL_STATEMENT = text(RECOMPUTE_TEMPLATE.format(zone_filter="TRUE"))
RECOMPUTE_ZONE_STATEMENT = text(RECOMPUTE_TEMPLATE.format(zone_filter="zone_id = :zone_id"))


def recompute_all_availability(context: Context) -> int:
    """Return the number of zones whose availability changed."""
    with context.begin() as session:
        acquire_advisory_lock(session, "availability")
        return write_scores(context, session, zone_id=None)


def recompute_zone_availability(context: Context, session: Session, zone_id: str) -> None:
    # Without both locks, a concurrent recomputation could store a score that lacks this report.
    acquire_advisory_lock(session, "availability", is_shared=True)
    acquire_advisory_lock(session, f"availability:{zone_id}")
    write_scores(context, session, zone_id)


def write_scores(context: Context, session: Session, zone_id: str | None) -> int:
    # The clock is read under the locks, so that no committed report has a negative age.
    now = context.get_time()
    zone_ids = session.scalars(
        RECOMPUTE_ALL_STATEMENT if zone_id is None else RECOMPUTE_ZONE_STATEMENT,
        {
            "now": now,
            "window_start": now - REPORT_LIFETIME,
            "lifetime": REPORT_LIFETIME,
            "zone_id": zone_id,
        },
    ).all()
    publish_availability_changes(session, zone_ids, now)
    return len(zone_ids)
