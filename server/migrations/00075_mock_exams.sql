-- +goose Up
-- Marks and scores are integers, in hundredths of a mark, so that sums are exact.
CREATE TABLE mock_papers (
    id           uuid PRIMARY KEY,
    subject_code text    NOT NULL REFERENCES subjects,
    variant      text    NOT NULL,
    title        text    NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min > 0),
    full_marks   integer NOT NULL CHECK (full_marks > 0),
    sections     jsonb   NOT NULL,
    published    boolean NOT NULL,
    revision     integer NOT NULL,
    created_at   timestamptz NOT NULL
);

-- A result copies everything that it needs of its paper, so editing the paper cannot change it.
CREATE TABLE mock_results (
    id                uuid PRIMARY KEY,
    user_id           uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    paper_id          uuid    NOT NULL REFERENCES mock_papers,
    subject_code      text    NOT NULL,
    title             text    NOT NULL,
    sections          jsonb   NOT NULL,
    full_marks        integer NOT NULL,
    objective_marks   integer NOT NULL,
    state             text    NOT NULL CHECK (state IN ('open', 'closed', 'submitted')),
    answers           jsonb   NOT NULL,
    self_marks        jsonb   NOT NULL,
    score             integer NOT NULL,
    self_marked_score integer NOT NULL,
    is_first          boolean NOT NULL,
    is_ranked         boolean NOT NULL,
    started_at        timestamptz NOT NULL,
    deadline_at       timestamptz NOT NULL,
    closes_at         timestamptz NOT NULL,
    submitted_at      timestamptz,
    CHECK ((state = 'open') = (submitted_at IS NULL))
);
CREATE UNIQUE INDEX mock_results_open_key ON mock_results (user_id, paper_id) WHERE state = 'open';
CREATE INDEX mock_results_user_idx ON mock_results (user_id, paper_id);
CREATE INDEX mock_results_paper_idx ON mock_results (paper_id);
CREATE INDEX mock_results_closing_idx ON mock_results (closes_at) WHERE state = 'open';
CREATE INDEX mock_results_rank_idx ON mock_results (paper_id, score, objective_marks) WHERE is_ranked;

-- +goose Down
DROP TABLE mock_results, mock_papers;
