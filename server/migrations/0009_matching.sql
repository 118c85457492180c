-- The bookable sessions that match a window: those of its types within its radius and dates, and
-- the responses, which an Organizer proposed for a cell that the window is counted in. Companies that the
-- window's user has blocked are left out.
CREATE FUNCTION matching_sessions(target availability)
RETURNS TABLE (session_id uuid, activity_id uuid, is_response boolean)
LANGUAGE sql STABLE PARALLEL SAFE
AS $$
    SELECT id, activity_id, bool_or(is_response)
    FROM (
        SELECT sessions.id, sessions.activity_id, sessions.company_id, false AS is_response
        FROM bounding_boxes(target.lat, target.lng, target.radius_km) AS bounds
        JOIN activities ON point(activities.lng, activities.lat) <@ bounds
        CROSS JOIN LATERAL bookable_sessions(
            activities.id, activities.time_zone, target.start_date, target.end_date
        ) AS sessions
        WHERE activities.status = 'published'
          AND activities.type = ANY(target.types)
          AND distance_km(target.lat, target.lng, activities.lat, activities.lng) <= target.radius_km
        UNION ALL
        SELECT sessions.id, sessions.activity_id, sessions.company_id, true
        FROM proposals
        JOIN activities ON activities.id = proposals.activity_id
        CROSS JOIN LATERAL bookable_sessions(
            activities.id, activities.time_zone, proposals.week_start, proposals.week_start + 6
        ) AS sessions
        WHERE proposals.area_lat = target.area_lat
          AND proposals.area_lng = target.area_lng
          AND proposals.week_start BETWEEN target.start_date - 6 AND target.end_date
          AND proposals.type = ANY(target.types)
          AND activities.status = 'published'
          AND activities.type = proposals.type
          AND distance_km(target.area_lat, target.area_lng, activities.lat, activities.lng) <= 50
    ) AS matches
    WHERE company_id <> ALL(ARRAY(SELECT company_id FROM company_blocks WHERE user_id = target.user_id))
    GROUP BY id, activity_id
$$;
