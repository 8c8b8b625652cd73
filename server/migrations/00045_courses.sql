-- +goose Up
CREATE TABLE courses (
    id           uuid PRIMARY KEY,
    title        text    NOT NULL,
    description  text    NOT NULL,
    subject_code text    NOT NULL REFERENCES subjects,
    -- NULL for a free course.
    product_id   text UNIQUE,
    price_label  text    NOT NULL,
    cover_url    text,
    published    boolean NOT NULL,
    created_at   timestamptz NOT NULL,
    -- Receipts name the product id at the time of payment.
    former_product_ids text[] NOT NULL DEFAULT '{}'
);

CREATE TABLE course_teachers (
    course_id uuid    NOT NULL REFERENCES courses ON DELETE CASCADE,
    user_id   uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    position  integer NOT NULL,
    PRIMARY KEY (course_id, user_id)
);
CREATE INDEX ON course_teachers (user_id);

CREATE TABLE sessions (
    id             uuid PRIMARY KEY,
    course_id      uuid        NOT NULL REFERENCES courses ON DELETE CASCADE,
    title          text        NOT NULL,
    start_at       timestamptz NOT NULL,
    duration_min   integer     NOT NULL CHECK (duration_min > 0),
    state          text        NOT NULL CHECK (state IN ('scheduled', 'live', 'ended', 'replay_ready', 'cancelled')),
    started_at     timestamptz,
    ended_at       timestamptz,
    replay_seconds integer,
    -- The class ended without usable video, and no replay has been uploaded since.
    is_replay_missing boolean NOT NULL DEFAULT false
);
CREATE INDEX ON sessions (course_id, start_at);

CREATE TABLE entitlements (
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    course_id  uuid        NOT NULL REFERENCES courses ON DELETE CASCADE,
    source     text        NOT NULL CHECK (source IN ('store', 'free', 'staff')),
    granted_at timestamptz NOT NULL,
    active     boolean     NOT NULL,
    PRIMARY KEY (user_id, course_id)
);
CREATE INDEX ON entitlements (course_id, granted_at) WHERE active;

CREATE TABLE materials (
    id         uuid PRIMARY KEY,
    course_id  uuid   NOT NULL REFERENCES courses ON DELETE CASCADE,
    -- NULL for a material of the whole course.
    session_id uuid REFERENCES sessions ON DELETE CASCADE,
    title      text   NOT NULL,
    extension  text   NOT NULL,
    byte_count bigint NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON materials (course_id);

CREATE TABLE playback_positions (
    user_id          uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id       uuid        NOT NULL REFERENCES sessions ON DELETE CASCADE,
    seconds          integer     NOT NULL,
    at               timestamptz NOT NULL,
    -- Progress derives from this, so that watching a replay again does not undo it.
    furthest_seconds integer     NOT NULL,
    PRIMARY KEY (user_id, session_id)
);

-- A session counts as completed at 90% of its replay, or of its planned length without one.
CREATE VIEW session_progress AS
SELECT position.user_id, position.session_id, session.course_id, position.seconds, position.at,
       position.furthest_seconds >= 0.9 * coalesce(session.replay_seconds, session.duration_min * 60) AS is_completed
FROM playback_positions position
JOIN sessions session ON session.id = position.session_id
WHERE session.state <> 'cancelled';

-- +goose Down
DROP VIEW session_progress;
DROP TABLE playback_positions, materials, entitlements, sessions, course_teachers, courses;
