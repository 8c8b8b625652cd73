-- A submission holds the totals of its answers, so that a class can be sorted and counted without them.

-- +goose Up
ALTER TABLE homework_submissions
    ADD COLUMN score numeric NOT NULL DEFAULT 0,
    ADD COLUMN unmarked_count integer NOT NULL DEFAULT 0;

UPDATE homework_submissions submission SET score = totals.score, unmarked_count = totals.unmarked_count
FROM (
    SELECT homework_id, user_id, sum(coalesce(points, 0)) AS score, count(*) FILTER (WHERE points IS NULL) AS unmarked_count
    FROM homework_answers GROUP BY homework_id, user_id
) totals
WHERE (totals.homework_id, totals.user_id) = (submission.homework_id, submission.user_id);

ALTER TABLE homework_submissions
    ADD COLUMN state text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN submitted_at IS NULL THEN 'draft' WHEN is_late THEN 'late' ELSE 'submitted' END) STORED,
    ADD COLUMN needs_marking boolean NOT NULL GENERATED ALWAYS AS (submitted_at IS NOT NULL AND unmarked_count > 0) STORED;

CREATE INDEX homework_submissions_marking_idx ON homework_submissions (homework_id, needs_marking DESC, submitted_at)
    WHERE submitted_at IS NOT NULL;

-- It adds the difference, so concurrent changes to two answers are both kept. An answer is deleted
-- only with its submission.
-- +goose StatementBegin
CREATE FUNCTION update_submission_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE homework_submissions
    SET score = score + coalesce(NEW.points, 0) - coalesce(OLD.points, 0),
        unmarked_count = unmarked_count + (NEW.points IS NULL)::int - (TG_OP = 'UPDATE' AND OLD.points IS NULL)::int
    WHERE homework_id = NEW.homework_id AND user_id = NEW.user_id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER update_submission_totals AFTER INSERT OR UPDATE OF points ON homework_answers
    FOR EACH ROW EXECUTE FUNCTION update_submission_totals();

DROP VIEW homework_progress;
-- One row for each homework and each current owner of its course.
CREATE VIEW homework_progress AS
SELECT homework.id AS homework_id, entitlements.user_id, submission.submitted_at, submission.needs_marking,
       coalesce(submission.state, 'not_started') AS state,
       CASE WHEN submission.submitted_at IS NOT NULL THEN submission.score::float8 END AS score,
       CASE WHEN submission.needs_marking THEN submission.unmarked_count ELSE 0 END AS unmarked_count
FROM homework
JOIN sessions ON sessions.id = homework.session_id
JOIN entitlements ON entitlements.course_id = sessions.course_id AND entitlements.active
LEFT JOIN homework_submissions submission
    ON submission.homework_id = homework.id AND submission.user_id = entitlements.user_id;

-- +goose Down
DROP FUNCTION update_submission_totals CASCADE;
DROP VIEW homework_progress;
ALTER TABLE homework_submissions DROP COLUMN needs_marking, DROP COLUMN state, DROP COLUMN score, DROP COLUMN unmarked_count;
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
