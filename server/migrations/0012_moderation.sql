CREATE TYPE content_type AS ENUM ('activity', 'company', 'review');
CREATE TYPE report_reason AS ENUM ('spam', 'offensive', 'misleading', 'unsafe', 'other');

-- target_id has no foreign key, so a report outlives a review that its author deletes.
CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL once the reporter has deleted their account.
    reporter_id uuid REFERENCES users,
    target_type content_type NOT NULL,
    target_id uuid NOT NULL,
    reason report_reason NOT NULL,
    details text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    resolved_at timestamptz
);
CREATE UNIQUE INDEX reports_one_open_per_reporter ON reports (target_id, target_type, reporter_id)
    WHERE resolved_at IS NULL;
CREATE INDEX ON reports (created_at, id) WHERE resolved_at IS NULL;
CREATE INDEX ON reports (reporter_id);

-- Everything that can be reported or hidden, in one shape. A review's title is its activity's.
CREATE VIEW user_content AS
SELECT 'activity'::content_type AS type, activities.id, company_id, owner_id, title,
       description AS text, NULL AS reply, activities.is_hidden
FROM activities JOIN companies ON companies.id = company_id
UNION ALL
SELECT 'company', id, id, owner_id, name, about, NULL, is_hidden FROM companies
UNION ALL
SELECT 'review', reviews.id, reviews.company_id, user_id, title, text, reply, reviews.is_hidden
FROM reviews JOIN activities ON activities.id = activity_id;
