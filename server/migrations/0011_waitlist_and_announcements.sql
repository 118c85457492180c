-- An entry is deleted when its user books or leaves, and when its session is cancelled or completed.
CREATE TABLE waitlist_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL REFERENCES sessions,
    user_id uuid NOT NULL REFERENCES users,
    participants integer NOT NULL CHECK (participants > 0),
    -- Equal to `created_at` of the latest notification of an opening.
    notified_at timestamptz,
    UNIQUE (session_id, user_id)
);
CREATE INDEX ON waitlist_entries (user_id);

CREATE TABLE announcements (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id uuid NOT NULL REFERENCES sessions,
    text text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON announcements (session_id, created_at);
