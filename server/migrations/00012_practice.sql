-- +goose Up
-- Clients make the ids of attempts and events, so an id is unique only for its user.
CREATE TABLE attempts (
    user_id             uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    id                  uuid    NOT NULL,
    question_id         uuid    NOT NULL,
    question_version    integer NOT NULL,
    context             text    NOT NULL CHECK (context IN ('practice', 'homework', 'mock')),
    is_redo             boolean NOT NULL,
    response            jsonb   NOT NULL,
    self_marked_correct boolean,
    self_marked_points  double precision,
    correct             boolean NOT NULL,
    at                  timestamptz NOT NULL,
    PRIMARY KEY (user_id, id),
    FOREIGN KEY (question_id, question_version) REFERENCES question_versions ON DELETE CASCADE
);
CREATE INDEX attempts_question_idx ON attempts (question_id, user_id);
CREATE INDEX attempts_at_idx ON attempts (at);

-- Deletions and manual marks.
CREATE TABLE notebook_events (
    user_id     uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid    NOT NULL,
    question_id uuid    NOT NULL REFERENCES questions ON DELETE CASCADE,
    kind        text    NOT NULL CHECK (kind IN ('delete', 'mark')),
    mastered    boolean NOT NULL,
    at          timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX notebook_events_question_idx ON notebook_events (question_id, user_id);

-- The result of replaying a user's attempts and notebook events for one question.
CREATE TABLE wrong_items (
    user_id            uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    question_id        uuid    NOT NULL REFERENCES questions ON DELETE CASCADE,
    times_wrong        integer NOT NULL,
    last_wrong_at      timestamptz NOT NULL,
    correct_redo_count integer NOT NULL,
    mastered           boolean NOT NULL,
    PRIMARY KEY (user_id, question_id)
);
CREATE INDEX wrong_items_question_idx ON wrong_items (question_id);

-- +goose Down
DROP TABLE wrong_items, notebook_events, attempts;
