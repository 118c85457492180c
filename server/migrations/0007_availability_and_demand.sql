CREATE TABLE availability (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    start_date date NOT NULL,
    end_date date NOT NULL,
    types activity_type[] NOT NULL CHECK (cardinality(types) > 0),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    place_name text NOT NULL,
    radius_km integer NOT NULL CHECK (radius_km BETWEEN 1 AND 100),
    note text,
    last_notified_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (end_date >= start_date)
);
CREATE INDEX ON availability (user_id, end_date);
CREATE INDEX ON availability USING gist (point(lng, lat));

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

CREATE TABLE proposals (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    demand_key text NOT NULL,
    activity_id uuid NOT NULL REFERENCES activities,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (activity_id, demand_key)
);
CREATE INDEX ON proposals (company_id, created_at, id);

-- The cell that a session answers. It becomes a proposal once the session is bookable and covers it.
ALTER TABLE sessions ADD COLUMN demand_key text;
-- The cell that a draft answers, kept for a draft that has no session yet.
ALTER TABLE activities ADD COLUMN demand_key text;
