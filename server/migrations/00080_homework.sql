-- +goose Up
ALTER TABLE questions ADD FOREIGN KEY (course_id) REFERENCES courses;

CREATE TABLE homework (
    id         uuid PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    title      text NOT NULL,
    due_at     timestamptz NOT NULL
);
CREATE INDEX ON homework (session_id);
CREATE INDEX ON homework (due_at);

CREATE TABLE homework_questions (
    homework_id      uuid    NOT NULL REFERENCES homework ON DELETE CASCADE,
    question_id      uuid    NOT NULL,
    question_version integer NOT NULL,
    position         integer NOT NULL,
    -- Points are numeric, so that their sums are exact.
    points           numeric NOT NULL,
    PRIMARY KEY (homework_id, question_id),
    FOREIGN KEY (question_id, question_version) REFERENCES question_versions
);

-- A row is a draft until submitted_at is set. Every write to its answers holds its row lock.
CREATE TABLE homework_submissions (
    homework_id  uuid    NOT NULL REFERENCES homework ON DELETE CASCADE,
    user_id      uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    submitted_at timestamptz,
    is_late      boolean NOT NULL,
    PRIMARY KEY (homework_id, user_id)
);
CREATE INDEX ON homework_submissions (user_id);

CREATE TABLE homework_answers (
    homework_id uuid  NOT NULL,
    user_id     uuid  NOT NULL,
    question_id uuid  NOT NULL,
    response    jsonb NOT NULL,
    saved_at    timestamptz NOT NULL,
    attempt_id  uuid  NOT NULL,
    -- NULL in a draft, and for a written answer that is not marked yet.
    correct     boolean,
    points      numeric,
    comment     text  NOT NULL,
    PRIMARY KEY (homework_id, user_id, question_id),
    FOREIGN KEY (homework_id, user_id) REFERENCES homework_submissions ON DELETE CASCADE,
    FOREIGN KEY (homework_id, question_id) REFERENCES homework_questions ON DELETE CASCADE
);
CREATE INDEX ON homework_answers (question_id);

CREATE TABLE homework_photos (
    id          uuid PRIMARY KEY,
    number      bigint GENERATED ALWAYS AS IDENTITY,
    homework_id uuid NOT NULL,
    user_id     uuid NOT NULL,
    question_id uuid NOT NULL,
    extension   text NOT NULL,
    FOREIGN KEY (homework_id, user_id) REFERENCES homework_submissions ON DELETE CASCADE
);
CREATE INDEX ON homework_photos (homework_id, user_id);

-- The photos whose files are still to be removed. The trigger also sees cascaded deletions.
CREATE TABLE deleted_homework_photos (id uuid PRIMARY KEY);

-- +goose StatementBegin
CREATE FUNCTION record_deleted_homework_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO deleted_homework_photos VALUES (OLD.id);
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER record_deletion AFTER DELETE ON homework_photos
    FOR EACH ROW EXECUTE FUNCTION record_deleted_homework_photo();

-- One row for each homework and each current owner of its course.
CREATE VIEW homework_progress AS
SELECT homework.id AS homework_id, entitlements.user_id, submission.submitted_at,
       CASE WHEN submission.user_id IS NULL THEN 'not_started'
            WHEN submission.submitted_at IS NULL THEN 'draft'
            WHEN submission.is_late THEN 'late'
            ELSE 'submitted' END AS state,
       marks.score::float8 AS score, marks.unmarked_count
FROM homework
JOIN sessions ON sessions.id = homework.session_id
JOIN entitlements ON entitlements.course_id = sessions.course_id AND entitlements.active
LEFT JOIN homework_submissions submission
    ON submission.homework_id = homework.id AND submission.user_id = entitlements.user_id
CROSS JOIN LATERAL (
    SELECT sum(coalesce(points, 0)) AS score, count(*) FILTER (WHERE points IS NULL) AS unmarked_count
    FROM homework_answers answer
    WHERE answer.homework_id = homework.id AND answer.user_id = entitlements.user_id
      AND submission.submitted_at IS NOT NULL
) marks;

-- +goose Down
DROP VIEW homework_progress;
DROP TABLE deleted_homework_photos, homework_photos, homework_answers, homework_submissions, homework_questions, homework;
DROP FUNCTION record_deleted_homework_photo;
ALTER TABLE questions DROP CONSTRAINT questions_course_id_fkey;
