-- Aggregating one area at a time keeps every sort and hash table small enough for work_mem.
WITH current_cells AS (
    SELECT areas.area_lat AS lat, areas.area_lng AS lng, week_start, type, adventurer_count,
           -- NULL when fewer than 3 share every day. A tie goes to the weekend, then the later day.
           CASE greatest(monday, tuesday, wednesday, thursday, friday, saturday, sunday, 3)
               WHEN saturday THEN week_start + 5
               WHEN sunday THEN week_start + 6
               WHEN friday THEN week_start + 4
               WHEN thursday THEN week_start + 3
               WHEN wednesday THEN week_start + 2
               WHEN tuesday THEN week_start + 1
               WHEN monday THEN week_start
           END AS best_day
    FROM (SELECT DISTINCT area_lat, area_lng FROM availability) AS areas
    CROSS JOIN LATERAL (
        SELECT week_start, type, count(*) AS adventurer_count,
               count(*) FILTER (WHERE day_mask & 1 > 0) AS monday,
               count(*) FILTER (WHERE day_mask & 2 > 0) AS tuesday,
               count(*) FILTER (WHERE day_mask & 4 > 0) AS wednesday,
               count(*) FILTER (WHERE day_mask & 8 > 0) AS thursday,
               count(*) FILTER (WHERE day_mask & 16 > 0) AS friday,
               count(*) FILTER (WHERE day_mask & 32 > 0) AS saturday,
               count(*) FILTER (WHERE day_mask & 64 > 0) AS sunday
        FROM (
            -- One row for each Adventurer and cell, with their free days as seven bits, Monday lowest.
            SELECT week_start, type, bit_or(day_mask) AS day_mask
            FROM (
                SELECT user_id, week_start, unnest(types) AS type,
                       (127 << greatest(first_date - week_start, 0))
                           & (127 >> greatest(week_start + 6 - end_date, 0)) AS day_mask
                FROM (
                    SELECT *, first_date + generate_series(
                        1 - date_part('isodow', first_date)::int, end_date - first_date, 7
                    ) AS week_start
                    FROM (
                        SELECT user_id, types, end_date,
                               greatest(start_date, today_in(time_zone)) AS first_date
                        FROM availability
                        WHERE area_lat = areas.area_lat AND area_lng = areas.area_lng
                        OFFSET 0 -- Prevents inlining, so today_in runs once for each window.
                    ) AS remaining_windows
                    WHERE first_date <= end_date
                ) AS window_weeks
            ) AS window_cells
            GROUP BY week_start, type, user_id
        ) AS adventurer_cells
        GROUP BY week_start, type
        HAVING count(*) >= 3
    ) AS cells
), changes AS (
    -- Few cells change between two runs. adventurer_count is NULL for a cell that is gone.
    SELECT lat, lng, week_start, type, current_cells.adventurer_count, current_cells.best_day
    FROM current_cells FULL JOIN demand_cells AS stored_cells USING (lat, lng, week_start, type)
    WHERE (current_cells.adventurer_count, current_cells.best_day)
        IS DISTINCT FROM (stored_cells.adventurer_count, stored_cells.best_day)
), deleted_cells AS (
    DELETE FROM demand_cells
    WHERE (lat, lng, week_start, type) IN (
        SELECT lat, lng, week_start, type FROM changes WHERE adventurer_count IS NULL
    )
)
INSERT INTO demand_cells (lat, lng, week_start, type, adventurer_count, best_day)
SELECT * FROM changes WHERE adventurer_count IS NOT NULL
ON CONFLICT (lat, lng, week_start, type)
DO UPDATE SET adventurer_count = excluded.adventurer_count, best_day = excluded.best_day
