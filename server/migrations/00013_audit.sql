-- +goose Up
CREATE TABLE audit_entries (
    id        bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- An entry outlives its author's account, without the author.
    actor_id  uuid REFERENCES users ON DELETE SET NULL,
    action    text  NOT NULL,
    target_id text  NOT NULL,
    details   jsonb NOT NULL,
    at        timestamptz NOT NULL
);
CREATE INDEX audit_entries_actor_idx ON audit_entries (actor_id, id);
CREATE INDEX audit_entries_target_idx ON audit_entries (target_id, id);

-- +goose Down
DROP TABLE audit_entries;
