-- Writes a booking that the server has already checked, in lock order. Competing bookings queue on
-- the session's row until the commit, so it is locked late and held for no round trip.
--
-- If a concurrent transaction has invalidated that check, it fails with serialization_failure or,
-- for a second booking of the session or use of the idempotency key, with unique_violation.
CREATE FUNCTION insert_booking(
    id uuid, session_id uuid, user_id uuid, participants integer, price_per_person numeric,
    currency text, note text, phone text, idempotency_key text, created_at timestamptz,
    expected_starts_at timestamptz, notification_title text, notification_body text
) RETURNS void LANGUAGE plpgsql AS $$
#variable_conflict use_variable
DECLARE
    company_id uuid;
BEGIN
    PERFORM FROM users WHERE users.id = user_id AND deleted_at IS NULL FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        RAISE serialization_failure USING MESSAGE = format('user_id %s is deleted', user_id);
    END IF;

    INSERT INTO notifications (user_id, kind, target_id, title, body)
    VALUES (user_id, 'booking_confirmed', id, notification_title, notification_body);

    -- PostgreSQL evaluates the guard again once it holds the row's lock.
    UPDATE sessions SET booked = booked + participants
    WHERE sessions.id = session_id AND starts_at = expected_starts_at AND status = 'scheduled'
      AND booked + participants <= capacity
    RETURNING sessions.company_id INTO company_id;
    IF NOT FOUND THEN
        RAISE serialization_failure USING MESSAGE = format('session_id %s has changed', session_id);
    END IF;

    DELETE FROM waitlist_entries AS entry
    WHERE entry.session_id = session_id AND entry.user_id = user_id;

    INSERT INTO bookings (id, session_id, user_id, company_id, participants, price_per_person,
                          currency, note, phone, idempotency_key, created_at)
    VALUES (id, session_id, user_id, company_id, participants, price_per_person,
            currency, note, phone, idempotency_key, created_at);
END
$$;
