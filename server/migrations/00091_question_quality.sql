-- +goose Up
CREATE TABLE question_statistics (
    question_id        uuid PRIMARY KEY REFERENCES questions ON DELETE CASCADE,
    -- The question's latest version when the row was computed.
    version            integer NOT NULL,
    student_count      integer NOT NULL,
    correct_count      integer NOT NULL,
    -- The letters of the most common wrong choice, or '' when there is none.
    common_wrong_choice text   NOT NULL,
    common_wrong_count integer NOT NULL,
    -- The version whose answer key an editor has checked.
    confirmed_version  integer
);

-- Questions to recompute. Writers only append, so concurrent uploads never wait for each other.
CREATE TABLE stale_statistics (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    question_id uuid NOT NULL
);
CREATE INDEX stale_statistics_question_idx ON stale_statistics (question_id);
INSERT INTO stale_statistics (question_id) SELECT DISTINCT question_id FROM attempts;

-- +goose StatementBegin
CREATE FUNCTION mark_attempted_questions_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stale_statistics (question_id) SELECT DISTINCT question_id FROM changed_attempts;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION mark_edited_question_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO stale_statistics (question_id) VALUES (NEW.question_id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER attempts_insert_marks_stale AFTER INSERT ON attempts
    REFERENCING NEW TABLE AS changed_attempts
    FOR EACH STATEMENT EXECUTE FUNCTION mark_attempted_questions_stale();
CREATE TRIGGER attempts_update_marks_stale AFTER UPDATE ON attempts
    REFERENCING NEW TABLE AS changed_attempts
    FOR EACH STATEMENT EXECUTE FUNCTION mark_attempted_questions_stale();
CREATE TRIGGER attempts_delete_marks_stale AFTER DELETE ON attempts
    REFERENCING OLD TABLE AS changed_attempts
    FOR EACH STATEMENT EXECUTE FUNCTION mark_attempted_questions_stale();
CREATE TRIGGER question_versions_mark_stale AFTER INSERT OR UPDATE OF corrected_key ON question_versions
    FOR EACH ROW WHEN (NEW.version > 1 OR NEW.corrected_key IS NOT NULL)
    EXECUTE FUNCTION mark_edited_question_stale();

CREATE TABLE question_reports (
    id               uuid PRIMARY KEY,
    user_id          uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    question_id      uuid    NOT NULL,
    question_version integer NOT NULL,
    reason           text    NOT NULL CHECK (reason IN ('answer', 'question', 'explanation', 'other')),
    comment          text    NOT NULL,
    created_at       timestamptz NOT NULL,
    resolved_at      timestamptz,
    FOREIGN KEY (question_id, question_version) REFERENCES question_versions ON DELETE CASCADE
);
CREATE INDEX question_reports_user_idx ON question_reports (user_id);
CREATE INDEX question_reports_question_idx ON question_reports (question_id);
CREATE INDEX question_reports_queue_idx ON question_reports (resolved_at, created_at);

-- +goose Down
DROP FUNCTION mark_attempted_questions_stale, mark_edited_question_stale CASCADE;
DROP TABLE question_reports, stale_statistics, question_statistics;
