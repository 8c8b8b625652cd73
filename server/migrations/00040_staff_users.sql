-- +goose Up
ALTER TABLE users ADD COLUMN suspended_at timestamptz;
CREATE INDEX users_created_idx ON users (created_at DESC, id);
CREATE INDEX users_role_idx ON users (role, created_at DESC);

-- An invitation becomes a user when it is accepted. token_hash is the SHA-256 of the link's token.
CREATE TABLE invitations (
    id         uuid PRIMARY KEY,
    token_hash text NOT NULL UNIQUE,
    email      text NOT NULL UNIQUE,
    role       text NOT NULL CHECK (role IN ('teacher', 'editor', 'admin')),
    language   text NOT NULL CHECK (language IN ('en', 'zh')),
    invited_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invitations_inviter_idx ON invitations (invited_by);

-- +goose Down
DROP TABLE invitations;
DROP INDEX users_role_idx, users_created_idx;
ALTER TABLE users DROP COLUMN suspended_at;
