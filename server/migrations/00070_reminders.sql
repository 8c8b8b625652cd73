-- +goose Up
-- A live or homework reminder has its target's id, so a user has one per target. A deleted
-- reminder stays as a tombstone, which stops a delayed write from restoring it.
CREATE TABLE reminders (
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    id           uuid        NOT NULL,
    -- NULL in the tombstone of a reminder that never arrived.
    type         text CHECK (type IN ('live', 'homework', 'custom')),
    title        text        NOT NULL DEFAULT '',
    -- The first occurrence of a custom reminder. Other types follow their target.
    fire_at      timestamptz,
    repeat       text        NOT NULL DEFAULT 'none' CHECK (repeat IN ('none', 'daily', 'weekly')),
    lead_min     integer     NOT NULL DEFAULT 0,
    enabled      boolean     NOT NULL DEFAULT false,
    at           timestamptz NOT NULL,
    is_deleted   boolean     NOT NULL DEFAULT false,
    -- The next occurrence of an enabled custom reminder.
    next_mail_at timestamptz,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX ON reminders (next_mail_at) WHERE next_mail_at IS NOT NULL;

CREATE TABLE course_reminders (
    user_id   uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    course_id uuid        NOT NULL REFERENCES courses ON DELETE CASCADE,
    enabled   boolean     NOT NULL,
    at        timestamptz NOT NULL,
    PRIMARY KEY (user_id, course_id)
);

CREATE TABLE reminder_mail_preferences (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    enabled boolean     NOT NULL,
    at      timestamptz NOT NULL
);

-- The primary key makes replicas mail each target once. A new target_at is mailed again.
CREATE TABLE mailed_reminders (
    target_at timestamptz NOT NULL,
    ref_id    uuid        NOT NULL,
    user_id   uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (target_at, ref_id, user_id)
);
CREATE INDEX ON mailed_reminders (user_id);

-- A reschedule or cancellation that the owners have not been mailed yet.
CREATE TABLE session_notices (
    id                bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    session_id        uuid        NOT NULL REFERENCES sessions ON DELETE CASCADE,
    previous_start_at timestamptz NOT NULL
);

CREATE VIEW mail_recipients AS
SELECT users.id AS user_id, users.email, users.language,
       coalesce(profiles.time_zone, 'Asia/Shanghai') AS time_zone,
       users.email_confirmed AND users.suspended_at IS NULL AS is_reachable,
       coalesce(preference.enabled, false) AS has_opted_in
FROM users
LEFT JOIN profiles ON profiles.user_id = users.id
LEFT JOIN reminder_mail_preferences preference ON preference.user_id = users.id;

CREATE INDEX sessions_start_idx ON sessions (start_at);

-- +goose Down
DROP INDEX sessions_start_idx;
DROP VIEW mail_recipients;
DROP TABLE session_notices, mailed_reminders, reminder_mail_preferences, course_reminders, reminders;
