-- +goose Up
-- A write increments its session's counter first, so the row lock commits writes in sequence order.
CREATE TABLE chat_counters (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    sequence   bigint NOT NULL
);

CREATE TABLE chat_messages (
    id              uuid PRIMARY KEY,
    session_id      uuid        NOT NULL REFERENCES sessions ON DELETE CASCADE,
    user_id         uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    is_teacher      boolean     NOT NULL,
    text            text        NOT NULL,
    is_question     boolean     NOT NULL,
    sent_at         timestamptz NOT NULL,
    answered_at     timestamptz,
    reply           text,
    -- A deleted message keeps its row, without text, for clients that catch up.
    deleted         boolean     NOT NULL,
    sequence        bigint      NOT NULL,
    change_sequence bigint      NOT NULL,
    UNIQUE (session_id, sequence),
    UNIQUE (session_id, change_sequence)
);
CREATE INDEX ON chat_messages (session_id, sequence) WHERE is_question;
CREATE INDEX ON chat_messages (user_id, sent_at);

CREATE TABLE chat_mutes (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (session_id, user_id)
);
CREATE INDEX ON chat_mutes (user_id);

-- +goose Down
DROP TABLE chat_mutes, chat_messages, chat_counters;
