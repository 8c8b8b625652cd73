-- +goose Up
CREATE TABLE profiles (
    user_id         uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    target_tier     text     NOT NULL CHECK (target_tier IN ('top', 'key', 'regular')),
    track           text     NOT NULL CHECK (track IN ('academic', 'professional')),
    special_subject text     NOT NULL,
    levels          jsonb    NOT NULL,
    variants        jsonb    NOT NULL,
    exam_date       date     NOT NULL,
    hours_per_day   smallint NOT NULL CHECK (hours_per_day BETWEEN 1 AND 14),
    time_zone       text     NOT NULL
);

-- One row per student. day_runs holds every task, run-length encoded by day.
CREATE TABLE plans (
    user_id      uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    id           uuid        NOT NULL,
    generated_at timestamptz NOT NULL,
    exam_date    date        NOT NULL,
    phases       jsonb       NOT NULL,
    shares       jsonb       NOT NULL,
    day_runs     jsonb       NOT NULL
);

-- task_id has no foreign key: it is derived, and a tick outlives the plan that held its task.
CREATE TABLE plan_ticks (
    user_id uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    task_id uuid        NOT NULL,
    at      timestamptz NOT NULL,
    done    boolean     NOT NULL,
    PRIMARY KEY (user_id, task_id)
);

-- +goose Down
DROP TABLE plan_ticks, plans, profiles;
