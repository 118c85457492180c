CREATE TABLE availability (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    start_date date NOT NULL,
    end_date date NOT NULL,
    types activity_type[] NOT NULL CHECK (cardinality(types) > 0),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    -- The centre rounded to 0.5 degrees. round(numeric) takes halves away from zero, while
    -- round(float8) takes them to even. Longitudes -180 and 180 are one meridian.
    area_lat double precision NOT NULL GENERATED ALWAYS AS (round(lat::numeric * 2) / 2) STORED,
    area_lng double precision NOT NULL GENERATED ALWAYS AS (
        CASE WHEN lng <= -179.75 THEN 180 ELSE round(lng::numeric * 2) / 2 END
    ) STORED,
    -- The zone of the centre. It decides which date is today for this window.
    time_zone text NOT NULL,
    place_name text NOT NULL,
    radius_km integer NOT NULL CHECK (radius_km BETWEEN 1 AND 100),
    note text,
    last_notified_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (end_date >= start_date)
);
CREATE INDEX ON availability (user_id, end_date);
-- Holds every column that the demand job reads, so that it does not visit the table for each window.
CREATE INDEX ON availability (area_lat, area_lng)
    INCLUDE (user_id, start_date, end_date, types, time_zone);
CREATE INDEX ON availability USING gist (point(lng, lat));

CREATE FUNCTION today_in(time_zone text) RETURNS date LANGUAGE sql STABLE PARALLEL SAFE
RETURN (now() AT TIME ZONE time_zone)::date;

-- The activities that each window has been notified of.
CREATE TABLE availability_matches (
    availability_id uuid NOT NULL REFERENCES availability ON DELETE CASCADE,
    activity_id uuid NOT NULL REFERENCES activities,
    PRIMARY KEY (availability_id, activity_id)
);

-- Derived from availability by the demand job. A cell below the privacy threshold is never stored.
CREATE TABLE demand_cells (
    type activity_type NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    week_start date NOT NULL,
    adventurer_count integer NOT NULL CHECK (adventurer_count >= 3),
    best_day date,
    PRIMARY KEY (lat, lng, week_start, type)
);
CREATE INDEX ON demand_cells (adventurer_count);

-- One row: when the demand job last ran, which an empty demand_cells could not tell.
CREATE TABLE demand_computation (computed_at timestamptz);
INSERT INTO demand_computation VALUES (NULL);

-- type, area_lat, area_lng and week_start are the parts of demand_key. They outlive the cell.
CREATE TABLE proposals (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    demand_key text NOT NULL,
    type activity_type NOT NULL,
    area_lat double precision NOT NULL,
    area_lng double precision NOT NULL,
    week_start date NOT NULL,
    activity_id uuid NOT NULL REFERENCES activities,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (activity_id, demand_key)
);
CREATE INDEX ON proposals (company_id, created_at, id);
CREATE INDEX ON proposals (area_lat, area_lng, week_start);

-- The cell that a session answers. It becomes a proposal once the session is bookable and covers it.
ALTER TABLE sessions ADD COLUMN demand_key text;
-- The cell that a draft answers, kept for a draft that has no session yet.
ALTER TABLE activities ADD COLUMN demand_key text;
