-- +goose Up
CREATE TABLE outbox_messages (
    id              uuid PRIMARY KEY,
    user_id         uuid REFERENCES users ON DELETE CASCADE,
    message         jsonb NOT NULL,
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    expires_at      timestamptz NOT NULL
);
CREATE INDEX ON outbox_messages (user_id);
CREATE INDEX ON outbox_messages (expires_at);

-- +goose Down
DROP TABLE outbox_messages;
