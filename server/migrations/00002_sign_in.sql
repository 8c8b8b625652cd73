-- +goose Up
-- Every token_hash is the SHA-256 of a random token that only the user holds.
CREATE TABLE auth_codes (
    token_hash     text PRIMARY KEY,
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code_challenge text NOT NULL,
    expires_at     timestamptz NOT NULL
);
CREATE INDEX ON auth_codes (user_id);

CREATE TABLE password_resets (
    token_hash text PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON password_resets (user_id);

-- A registration becomes a user when its email is confirmed.
CREATE TABLE registrations (
    token_hash    text PRIMARY KEY,
    email         text NOT NULL,
    password_hash text NOT NULL,
    display_name  text NOT NULL,
    language      text NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- Fixed-window counters. key is an HMAC, so the table holds no email or IP address.
CREATE TABLE auth_throttles (
    key           text PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE auth_throttles, registrations, password_resets, auth_codes;
