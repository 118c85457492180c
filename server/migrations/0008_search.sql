-- The planner inlines both functions, so their conditions reach the indexes.

-- One or two boxes of (lng, lat) that together contain the circle and never overlap: two where the
-- circle crosses the antimeridian, and one with every longitude where it contains a pole.
CREATE FUNCTION bounding_boxes(lat float8, lng float8, radius_km float8)
RETURNS SETOF box LANGUAGE sql IMMUTABLE PARALLEL SAFE
BEGIN ATOMIC
    SELECT box(
        point(lng + shift - lng_delta, lat - lat_delta),
        point(lng + shift + lng_delta, lat + lat_delta))
    FROM (
        SELECT degrees(radius_km / 6371) AS lat_delta,
               CASE WHEN abs(lat) + degrees(radius_km / 6371) >= 90 THEN 360
                    ELSE asind(least(1, sin(radius_km / 6371) / cosd(lat))) END AS lng_delta
    ) AS deltas
    CROSS JOIN (VALUES (0), (360)) AS turns (turn)
    CROSS JOIN LATERAL (SELECT -sign(lng) * turn AS shift) AS shifts
    WHERE turn = 0 OR (lng_delta < 360 AND abs(lng) + lng_delta >= 180);
END;

-- The sessions of an activity that can be booked now and start between two dates in time_zone,
-- both inclusive. A NULL date leaves that end open.
CREATE FUNCTION bookable_sessions(activity_id uuid, time_zone text, from_date date, to_date date)
RETURNS SETOF sessions LANGUAGE sql STABLE PARALLEL SAFE
AS $$
    SELECT * FROM sessions
    WHERE sessions.activity_id = bookable_sessions.activity_id
      AND status = 'scheduled'
      AND booked < capacity
      AND starts_at > now()
      AND starts_at >= coalesce(from_date::timestamp AT TIME ZONE time_zone, '-infinity')
      AND starts_at < coalesce((to_date + 1)::timestamp AT TIME ZONE time_zone, 'infinity')
$$;
