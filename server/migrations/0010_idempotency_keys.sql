-- The activity or session that a request with an Idempotency-Key created.
CREATE TABLE idempotency_keys (
    user_id uuid NOT NULL REFERENCES users,
    key text NOT NULL,
    request_hash bytea NOT NULL,
    record_id uuid NOT NULL,
    PRIMARY KEY (user_id, key)
);
