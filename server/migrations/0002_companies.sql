CREATE TABLE uploads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users,
    blurhash text NOT NULL,
    -- Until then the upload is kept even if nothing refers to it.
    retained_until timestamptz NOT NULL DEFAULT now() + interval '1 day',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON uploads (owner_id);
ALTER TABLE users ADD FOREIGN KEY (avatar_upload_id) REFERENCES uploads;

-- currency is NULL until the company has been set up.
CREATE TABLE companies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL UNIQUE REFERENCES users,
    name text NOT NULL,
    about text NOT NULL DEFAULT '',
    logo_upload_id uuid REFERENCES uploads,
    cover_upload_id uuid REFERENCES uploads,
    contact_email text,
    currency text,
    rating_avg double precision NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
    is_hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz
);
CREATE INDEX ON companies (logo_upload_id) WHERE logo_upload_id IS NOT NULL;
CREATE INDEX ON companies (cover_upload_id) WHERE cover_upload_id IS NOT NULL;

CREATE TABLE follows (
    user_id uuid NOT NULL REFERENCES users,
    company_id uuid NOT NULL REFERENCES companies,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, company_id)
);
CREATE INDEX ON follows (company_id);

-- A row blocks either a company or the author of a review.
CREATE TABLE blocks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    company_id uuid REFERENCES companies,
    author_id uuid REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (num_nonnulls(company_id, author_id) = 1),
    UNIQUE (user_id, company_id),
    UNIQUE (user_id, author_id)
);
CREATE INDEX ON blocks (company_id) WHERE company_id IS NOT NULL;
CREATE INDEX ON blocks (author_id) WHERE author_id IS NOT NULL;

CREATE VIEW company_blocks AS SELECT user_id, company_id FROM blocks WHERE company_id IS NOT NULL;

CREATE VIEW block_details AS
SELECT blocks.*, coalesce(companies.name, users.display_name) AS name
FROM blocks
LEFT JOIN companies ON companies.id = company_id
LEFT JOIN users ON users.id = author_id
WHERE companies.is_hidden IS NOT TRUE;
