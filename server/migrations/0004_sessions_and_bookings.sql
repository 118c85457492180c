CREATE TYPE session_status AS ENUM ('scheduled', 'cancelled', 'completed');

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    activity_id uuid NOT NULL REFERENCES activities,
    company_id uuid NOT NULL REFERENCES companies,
    -- Shared by the sessions that one repeat rule created.
    series_id uuid,
    starts_at timestamptz NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min > 0),
    capacity integer NOT NULL CHECK (capacity BETWEEN 1 AND 200),
    -- The participants of the active bookings plus walk_in_count.
    booked integer NOT NULL DEFAULT 0,
    walk_in_count integer NOT NULL DEFAULT 0,
    status session_status NOT NULL DEFAULT 'scheduled',
    cancellation_reason text,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (booked BETWEEN 0 AND capacity),
    CHECK (walk_in_count BETWEEN 0 AND booked)
) WITH (fillfactor = 90);
CREATE INDEX ON sessions (activity_id, starts_at) WHERE status = 'scheduled';
CREATE INDEX ON sessions (company_id, starts_at, id);
CREATE INDEX ON sessions (starts_at) WHERE status = 'scheduled';

CREATE TYPE booking_status AS ENUM ('confirmed', 'cancelled', 'completed');

CREATE TABLE bookings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL REFERENCES sessions,
    user_id uuid NOT NULL REFERENCES users,
    -- Copied from the session, so that a company's newest bookings are one index scan.
    company_id uuid NOT NULL,
    participants integer NOT NULL CHECK (participants > 0),
    price_per_person numeric NOT NULL,
    currency text NOT NULL,
    status booking_status NOT NULL DEFAULT 'confirmed',
    note text,
    phone text,
    idempotency_key text,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, idempotency_key)
);
CREATE UNIQUE INDEX bookings_one_active_per_user ON bookings (session_id, user_id)
    WHERE status <> 'cancelled';
CREATE INDEX ON bookings (company_id, created_at);

CREATE FUNCTION session_end(starts_at timestamptz, duration_min integer)
RETURNS timestamptz LANGUAGE sql STABLE PARALLEL SAFE
RETURN starts_at + make_interval(mins => duration_min);

-- A session as the API sends it. The `Session` struct decodes a whole row, by column position.
CREATE VIEW session_details AS
SELECT sessions.id, activity_id, title AS activity_title, type AS activity_type,
       sessions.company_id, starts_at,
       starts_at AT TIME ZONE time_zone AS local_start,
       session_end(starts_at, duration_min) AT TIME ZONE time_zone AS local_end,
       time_zone, duration_min, capacity, booked, capacity - booked AS remaining_capacity,
       sessions.status, cancellation_reason, series_id, walk_in_count
FROM sessions JOIN activities ON activities.id = sessions.activity_id;
