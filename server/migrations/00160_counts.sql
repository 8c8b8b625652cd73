-- Counts that would otherwise read a row for each student. Triggers append a signed row for each
-- change, so concurrent writers share no row, and a reader sums the rows of a key. Package counts
-- merges them. The tables have no foreign keys: a deletion sums to zero and is merged away.

-- +goose Up
CREATE TABLE user_counts (
    role         text    NOT NULL,
    is_suspended boolean NOT NULL,
    -- In Beijing time.
    created_on   date    NOT NULL,
    user_count   bigint  NOT NULL
);

CREATE TABLE owner_counts (
    course_id   uuid   NOT NULL,
    owner_count bigint NOT NULL
);
CREATE INDEX ON owner_counts (course_id);

CREATE TABLE activity_counts (
    day                 date    NOT NULL,
    days_since_previous integer NOT NULL,
    student_count       bigint  NOT NULL,
    attempt_count       bigint  NOT NULL
);
CREATE INDEX ON activity_counts (day);

CREATE TABLE mock_result_counts (
    paper_id        uuid    NOT NULL,
    is_first_ended  boolean NOT NULL,
    is_ranked       boolean NOT NULL,
    objective_marks integer NOT NULL,
    score           integer NOT NULL,
    result_count    bigint  NOT NULL
);
CREATE INDEX ON mock_result_counts (paper_id);
DROP INDEX mock_results_rank_idx;

CREATE TABLE homework_submission_counts (
    homework_id      uuid    NOT NULL,
    state            text    NOT NULL,
    needs_marking    boolean NOT NULL,
    submission_count bigint  NOT NULL,
    score_sum        numeric NOT NULL
);
CREATE INDEX ON homework_submission_counts (homework_id);

CREATE TABLE homework_answer_counts (
    homework_id  uuid    NOT NULL,
    question_id  uuid    NOT NULL,
    correct      boolean NOT NULL,
    answer_count bigint  NOT NULL
);
CREATE INDEX ON homework_answer_counts (homework_id);

CREATE INDEX entitlements_inactive_idx ON entitlements (course_id, user_id) WHERE NOT active;

-- The current owners of each homework's course by state, as signed rows. The submissions of former
-- owners are subtracted here, because a trigger would miss one that commits during the revocation.
CREATE VIEW homework_class_counts AS
SELECT homework.id AS homework_id, counts.*, counts.state IN ('submitted', 'late') AS is_submitted
FROM homework
JOIN sessions ON sessions.id = homework.session_id,
LATERAL (
    WITH started AS (
        SELECT state, needs_marking, submission_count AS student_count, score_sum
        FROM homework_submission_counts WHERE homework_id = homework.id
        UNION ALL
        SELECT state, needs_marking, -1, -score
        FROM homework_submissions JOIN entitlements USING (user_id)
        WHERE homework_id = homework.id AND course_id = sessions.course_id AND NOT active
    )
    SELECT * FROM started
    UNION ALL
    SELECT 'not_started', false, owner_count, 0 FROM owner_counts WHERE course_id = sessions.course_id
    UNION ALL
    SELECT 'not_started', false, -student_count, 0 FROM started
) counts;

-- Replaces all counts. Run it after loading rows with triggers disabled, while nothing else writes.
-- +goose StatementBegin
CREATE FUNCTION rebuild_counts() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM user_counts;
    DELETE FROM owner_counts;
    DELETE FROM activity_counts;
    DELETE FROM mock_result_counts;
    DELETE FROM homework_submission_counts;
    DELETE FROM homework_answer_counts;
    INSERT INTO user_counts
    SELECT role, suspended_at IS NOT NULL, (created_at AT TIME ZONE 'Asia/Shanghai')::date, count(*)
    FROM users GROUP BY 1, 2, 3;
    INSERT INTO owner_counts
    SELECT course_id, count(*) FROM entitlements WHERE active GROUP BY 1;
    INSERT INTO activity_counts
    SELECT day, days_since_previous, count(*), sum(attempt_count) FROM student_days GROUP BY 1, 2 ORDER BY 1;
    INSERT INTO mock_result_counts
    SELECT paper_id, is_first AND state <> 'open', is_ranked, objective_marks, score, count(*)
    FROM mock_results GROUP BY 1, 2, 3, 4, 5;
    INSERT INTO homework_submission_counts
    SELECT homework_id, state, needs_marking, count(*), sum(score) FROM homework_submissions GROUP BY 1, 2, 3;
    INSERT INTO homework_answer_counts
    SELECT homework_id, question_id, correct, count(*) FROM homework_answers WHERE correct IS NOT NULL GROUP BY 1, 2, 3;
END
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION count_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO user_counts
    SELECT OLD.role, OLD.suspended_at IS NOT NULL, (OLD.created_at AT TIME ZONE 'Asia/Shanghai')::date, -1
    WHERE TG_OP <> 'INSERT'
    UNION ALL
    SELECT NEW.role, NEW.suspended_at IS NOT NULL, (NEW.created_at AT TIME ZONE 'Asia/Shanghai')::date, 1
    WHERE TG_OP <> 'DELETE';
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER count_user AFTER INSERT OR DELETE OR UPDATE OF role, suspended_at, created_at ON users
    FOR EACH ROW EXECUTE FUNCTION count_user();

-- +goose StatementBegin
CREATE FUNCTION count_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO owner_counts
    SELECT OLD.course_id, -1 WHERE OLD.active
    UNION ALL
    SELECT NEW.course_id, 1 WHERE NEW.active;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER count_owner AFTER INSERT OR DELETE OR UPDATE OF active ON entitlements
    FOR EACH ROW EXECUTE FUNCTION count_owner();

-- +goose StatementBegin
CREATE FUNCTION count_activity() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Most changes only add attempts, which takes one row.
    IF OLD.days_since_previous = NEW.days_since_previous THEN
        INSERT INTO activity_counts VALUES (NEW.day, NEW.days_since_previous, 0, NEW.attempt_count - OLD.attempt_count);
        RETURN NULL;
    END IF;
    INSERT INTO activity_counts
    SELECT OLD.day, OLD.days_since_previous, -1, -OLD.attempt_count WHERE TG_OP <> 'INSERT'
    UNION ALL
    SELECT NEW.day, NEW.days_since_previous, 1, NEW.attempt_count WHERE TG_OP <> 'DELETE';
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER count_activity AFTER INSERT OR DELETE OR UPDATE ON student_days
    FOR EACH ROW EXECUTE FUNCTION count_activity();

-- +goose StatementBegin
CREATE FUNCTION count_mock_result() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO mock_result_counts
    SELECT OLD.paper_id, OLD.is_first AND OLD.state <> 'open', OLD.is_ranked, OLD.objective_marks, OLD.score, -1
    WHERE TG_OP <> 'INSERT'
    UNION ALL
    SELECT NEW.paper_id, NEW.is_first AND NEW.state <> 'open', NEW.is_ranked, NEW.objective_marks, NEW.score, 1
    WHERE TG_OP <> 'DELETE';
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER count_mock_result
    AFTER INSERT OR DELETE OR UPDATE OF is_first, state, is_ranked, objective_marks, score ON mock_results
    FOR EACH ROW EXECUTE FUNCTION count_mock_result();

-- +goose StatementBegin
CREATE FUNCTION count_homework_submission() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (OLD.state, OLD.needs_marking, OLD.score) = (NEW.state, NEW.needs_marking, NEW.score) THEN
        RETURN NULL;
    END IF;
    INSERT INTO homework_submission_counts
    SELECT OLD.homework_id, OLD.state, OLD.needs_marking, -1, -OLD.score WHERE TG_OP <> 'INSERT'
    UNION ALL
    SELECT NEW.homework_id, NEW.state, NEW.needs_marking, 1, NEW.score WHERE TG_OP <> 'DELETE';
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER count_homework_submission AFTER INSERT OR DELETE OR UPDATE ON homework_submissions
    FOR EACH ROW EXECUTE FUNCTION count_homework_submission();

-- +goose StatementBegin
CREATE FUNCTION count_homework_answer() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO homework_answer_counts
    SELECT OLD.homework_id, OLD.question_id, OLD.correct, -1 WHERE OLD.correct IS NOT NULL
    UNION ALL
    SELECT NEW.homework_id, NEW.question_id, NEW.correct, 1 WHERE NEW.correct IS NOT NULL;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER count_homework_answer AFTER INSERT OR DELETE OR UPDATE OF correct ON homework_answers
    FOR EACH ROW EXECUTE FUNCTION count_homework_answer();

SELECT rebuild_counts();

-- +goose Down
DROP FUNCTION rebuild_counts, count_user, count_owner, count_activity, count_mock_result,
    count_homework_submission, count_homework_answer CASCADE;
DROP VIEW homework_class_counts;
DROP INDEX entitlements_inactive_idx;
DROP TABLE user_counts, owner_counts, activity_counts, mock_result_counts,
    homework_submission_counts, homework_answer_counts;
CREATE INDEX mock_results_rank_idx ON mock_results (paper_id, score, objective_marks) WHERE is_ranked;
