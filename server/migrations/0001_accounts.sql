CREATE TYPE user_role AS ENUM ('adventurer', 'organizer');

-- A deleted account keeps its row, without personal data, so that rosters and reviews stay whole.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    role user_role NOT NULL,
    email text UNIQUE,
    password_hash text,
    display_name text NOT NULL,
    avatar_upload_id uuid,
    push_enabled boolean NOT NULL DEFAULT true,
    token_version integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    CHECK ((email IS NULL) = (deleted_at IS NOT NULL)),
    CHECK ((password_hash IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX ON users (avatar_upload_id) WHERE avatar_upload_id IS NOT NULL;

CREATE TABLE password_reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users,
    code_hash bytea NOT NULL,
    failed_attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- key_hash is a keyed hash, so the table holds no email address and no client address.
CREATE TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_counters (expires_at);
