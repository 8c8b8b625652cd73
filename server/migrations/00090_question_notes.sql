-- +goose Up
-- The text and the favourite flag have a timestamp each, so that two devices can change one each.
CREATE TABLE question_notes (
    user_id      uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    question_id  uuid    NOT NULL REFERENCES questions ON DELETE CASCADE,
    text         text    NOT NULL DEFAULT '',
    text_at      timestamptz,
    is_favourite boolean NOT NULL DEFAULT false,
    favourite_at timestamptz,
    PRIMARY KEY (user_id, question_id)
);
CREATE INDEX question_notes_question_idx ON question_notes (question_id);

-- +goose Down
DROP TABLE question_notes;
