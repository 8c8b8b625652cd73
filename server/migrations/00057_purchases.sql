-- +goose Up
CREATE TABLE purchases (
    id             uuid PRIMARY KEY,
    store          text        NOT NULL CHECK (store IN ('app_store', 'google_play')),
    transaction_id text        NOT NULL,
    user_id        uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    course_id      uuid        NOT NULL REFERENCES courses ON DELETE CASCADE,
    purchased_at   timestamptz NOT NULL,
    UNIQUE (store, transaction_id)
);
CREATE INDEX ON purchases (user_id, course_id);

-- It has no user column, so deleting an account does not undo a refund.
CREATE TABLE revoked_transactions (
    store          text        NOT NULL,
    transaction_id text        NOT NULL,
    revoked_at     timestamptz NOT NULL,
    PRIMARY KEY (store, transaction_id)
);

-- +goose Down
DROP TABLE revoked_transactions, purchases;
