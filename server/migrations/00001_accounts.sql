-- +goose Up
CREATE TABLE users (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_subject    text NOT NULL UNIQUE DEFAULT gen_random_uuid()::text,
    email           text NOT NULL UNIQUE,
    email_confirmed boolean NOT NULL DEFAULT false,
    password_hash   text NOT NULL,
    display_name    text NOT NULL,
    role            text NOT NULL CHECK (role IN ('student', 'teacher', 'editor', 'admin')),
    language        text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'zh')),
    created_at      timestamptz NOT NULL DEFAULT now()
);

-- One row for each issued token. Deleting the row revokes the token.
CREATE TABLE auth_sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);
CREATE INDEX ON auth_sessions (expires_at);

-- +goose Down
DROP TABLE auth_sessions, users;
