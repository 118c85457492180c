-- Like radians(), but adding and subtracting 360 first turns a value such as 1e-200 into zero.
-- PostgreSQL would fail with an underflow when squaring it.
CREATE FUNCTION to_radians(degrees float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN radians(degrees + 360 - 360);

-- Great-circle (haversine) distance. The planner inlines it.
CREATE FUNCTION distance_km(lat_a float8, lng_a float8, lat_b float8, lng_b float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN 2 * 6371 * asin(sqrt(least(1,
    sin(to_radians(lat_b - lat_a) / 2) ^ 2
    + cos(to_radians(lat_a)) * cos(to_radians(lat_b)) * sin(to_radians(lng_b - lng_a) / 2) ^ 2)));

CREATE TYPE activity_type AS ENUM (
    'hiking', 'climbing', 'kayaking', 'cycling', 'camping', 'skiing', 'wildlife', 'other'
);
CREATE TYPE activity_difficulty AS ENUM ('easy', 'moderate', 'hard');
CREATE TYPE activity_status AS ENUM ('draft', 'published', 'archived');

CREATE TABLE activities (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    title text NOT NULL,
    type activity_type NOT NULL,
    description text NOT NULL,
    difficulty activity_difficulty NOT NULL,
    price_per_person numeric NOT NULL CHECK (price_per_person >= 0),
    currency text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    place_name text NOT NULL,
    meeting_instructions text,
    time_zone text NOT NULL,
    -- [{ "id", "blurhash" }], cover first. Uploads never change, so Explore reads them without a join.
    photos jsonb NOT NULL DEFAULT '[]',
    status activity_status NOT NULL,
    rating_avg double precision NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    is_hidden boolean NOT NULL DEFAULT false,
    -- It was published when the operator hid it or its company, so a restore publishes it again.
    is_archived_by_operator boolean NOT NULL DEFAULT false,
    first_published_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON activities USING gist (point(lng, lat)) WHERE status = 'published';
CREATE INDEX ON activities (company_id, status, created_at, id);
