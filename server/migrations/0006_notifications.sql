CREATE TYPE notification_kind AS ENUM (
    'booking_confirmed', 'booking_cancelled', 'session_cancelled', 'session_changed',
    'review_reply', 'new_activity', 'availability_match',
    'announcement', 'waitlist_opening', 'waitlist_cancelled'
);

CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    kind notification_kind NOT NULL,
    target_id uuid NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    read boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT read;

CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    registered_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON push_tokens (user_id);

CREATE TYPE outbox_channel AS ENUM ('push', 'email', 'password_reset');

-- Rows hold identifiers only. The worker reads the text, address and toggle at send time, and
-- drops a row whose notification or user is gone.
CREATE TABLE outbox (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    channel outbox_channel NOT NULL,
    user_id uuid NOT NULL,
    notification_id uuid,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((notification_id IS NULL) = (channel = 'password_reset'))
);
CREATE INDEX ON outbox (channel, next_attempt_at);

-- Every notification is queued for delivery in the transaction that wrote it. Without a push
-- provider a closed app is not woken, so news about a booked trip is queued as email too.
CREATE FUNCTION enqueue_notifications() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO outbox (channel, user_id, notification_id)
    SELECT 'push'::outbox_channel, user_id, id FROM new_notifications
    UNION ALL
    SELECT 'email', user_id, id FROM new_notifications
    WHERE kind IN ('session_cancelled', 'session_changed', 'announcement');
    RETURN NULL;
END
$$;

CREATE TRIGGER enqueue_notifications AFTER INSERT ON notifications
REFERENCING NEW TABLE AS new_notifications
FOR EACH STATEMENT EXECUTE FUNCTION enqueue_notifications();
