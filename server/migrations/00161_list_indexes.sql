-- +goose Up
-- Staff lists count, filter and page the bank from this index, without reading the wide rows.
DROP INDEX questions_updated_idx;
CREATE INDEX questions_updated_idx ON questions (updated_at DESC, number)
    INCLUDE (id, subject_code, chapter_id, type, state, exam_year, syllabus_year, has_explanation, in_practice_bank)
    WHERE course_id IS NULL;

DROP INDEX questions_sync_idx;
CREATE INDEX questions_sync_idx ON questions (subject_code, sync_sequence) WHERE course_id IS NULL;

DROP INDEX questions_passage_idx;
CREATE INDEX questions_passage_idx ON questions (passage_id) INCLUDE (subject_code, course_id, updated_at)
    WHERE passage_id IS NOT NULL;

DROP INDEX question_reports_queue_idx;
CREATE INDEX question_reports_queue_idx ON question_reports (resolved_at DESC, created_at, id);

CREATE INDEX question_statistics_suspect_idx
    ON question_statistics (((common_wrong_count - correct_count)::float / student_count) DESC, question_id)
    WHERE common_wrong_count > correct_count AND student_count >= 20;

CREATE INDEX users_suspended_idx ON users (created_at DESC, id) WHERE suspended_at IS NOT NULL;
CREATE INDEX users_name_idx ON users (display_name, id);

-- +goose Down
DROP INDEX questions_updated_idx, questions_sync_idx, questions_passage_idx, question_reports_queue_idx,
    question_statistics_suspect_idx, users_suspended_idx, users_name_idx;
CREATE INDEX questions_updated_idx ON questions (updated_at DESC, number);
CREATE INDEX questions_sync_idx ON questions (subject_code, sync_sequence);
CREATE INDEX questions_passage_idx ON questions (passage_id) WHERE passage_id IS NOT NULL;
CREATE INDEX question_reports_queue_idx ON question_reports (resolved_at, created_at);
