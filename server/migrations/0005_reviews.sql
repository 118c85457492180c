CREATE TABLE reviews (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
    -- NULL once the author has deleted their account.
    user_id uuid REFERENCES users,
    company_id uuid NOT NULL REFERENCES companies,
    activity_id uuid NOT NULL REFERENCES activities,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    text text NOT NULL,
    reply text,
    -- It outlives a removed reply, so that the author is notified only once.
    first_replied_at timestamptz,
    is_hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON reviews (user_id, created_at, id);
CREATE INDEX ON reviews (company_id, created_at, id) INCLUDE (stars, is_hidden);
CREATE INDEX ON reviews (activity_id, created_at, id) INCLUDE (stars, is_hidden);
