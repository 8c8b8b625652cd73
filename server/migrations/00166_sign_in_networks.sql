-- +goose Up
-- The networks from which a user has signed in or reset their password. network_hash is an HMAC.
CREATE TABLE sign_in_networks (
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    network_hash text NOT NULL,
    expires_at   timestamptz NOT NULL,
    PRIMARY KEY (user_id, network_hash)
);

-- +goose Down
DROP TABLE sign_in_networks;
