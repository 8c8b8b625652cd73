-- +goose Up
-- A student's attempt count for each day in Beijing time, so that the overview reads no attempts.
-- A row belongs to one student, so concurrent uploads never wait for each other.
CREATE TABLE student_days (
    day           date    NOT NULL,
    user_id       uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    attempt_count integer NOT NULL,
    PRIMARY KEY (day, user_id)
);
CREATE INDEX student_days_user_idx ON student_days (user_id);

-- +goose StatementBegin
CREATE FUNCTION count_student_days() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO student_days (day, user_id, attempt_count)
    SELECT (at AT TIME ZONE 'Asia/Shanghai')::date, user_id, count(*)
    FROM inserted_attempts
    GROUP BY 1, 2
    -- A join would scan all users for each batch.
    HAVING (SELECT role FROM users WHERE users.id = user_id) = 'student'
    ORDER BY 1, 2
    ON CONFLICT (day, user_id)
        DO UPDATE SET attempt_count = student_days.attempt_count + excluded.attempt_count;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

-- A trigger counts attempts from practice, papers and homework alike, and late offline ones too.
CREATE TRIGGER attempts_count_student_days AFTER INSERT ON attempts
    REFERENCING NEW TABLE AS inserted_attempts
    FOR EACH STATEMENT EXECUTE FUNCTION count_student_days();

-- +goose Down
DROP FUNCTION count_student_days CASCADE;
DROP TABLE student_days;
