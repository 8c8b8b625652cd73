-- +goose Up
CREATE TABLE subjects (
    code           text PRIMARY KEY,
    position       integer NOT NULL,
    name_en        text    NOT NULL,
    name_zh        text    NOT NULL,
    short_name_en  text    NOT NULL,
    short_name_zh  text    NOT NULL,
    category       text    NOT NULL CHECK (category IN ('public', 'specialised')),
    full_marks     integer NOT NULL CHECK (full_marks > 0),
    syllabus_year  integer NOT NULL,
    target_top     integer NOT NULL,
    target_key     integer NOT NULL,
    target_regular integer NOT NULL,
    -- The last value given to questions.sync_sequence. A writer holds this row's lock until it
    -- commits, so sequence order is commit order and a sync cursor cannot skip a late commit.
    sync_sequence  bigint  NOT NULL DEFAULT 0
);

CREATE TABLE subject_variants (
    subject_code text    NOT NULL REFERENCES subjects ON DELETE CASCADE,
    code         text    NOT NULL,
    position     integer NOT NULL,
    name_en      text    NOT NULL,
    name_zh      text    NOT NULL,
    PRIMARY KEY (subject_code, code)
);

CREATE TABLE paper_presets (
    special_subject text    NOT NULL REFERENCES subjects ON DELETE CASCADE,
    track           text    NOT NULL CHECK (track IN ('academic', 'professional')),
    name_en         text    NOT NULL,
    name_zh         text    NOT NULL,
    papers          jsonb   NOT NULL,
    PRIMARY KEY (special_subject, track)
);

CREATE TABLE chapters (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    subject_code text    NOT NULL REFERENCES subjects ON DELETE CASCADE,
    parent_id    uuid,
    -- Syllabus order within the subject: each parent is followed by its children.
    position     integer NOT NULL,
    name_en      text    NOT NULL,
    name_zh      text    NOT NULL,
    weight       double precision NOT NULL CHECK (weight >= 0),
    variants     jsonb   NOT NULL DEFAULT '[]',
    is_unsorted  boolean NOT NULL DEFAULT false,
    UNIQUE (subject_code, id),
    FOREIGN KEY (subject_code, parent_id) REFERENCES chapters (subject_code, id)
);
CREATE UNIQUE INDEX chapters_unsorted_key ON chapters (subject_code) WHERE is_unsorted;

CREATE TABLE questions (
    id               uuid PRIMARY KEY,
    number           bigint GENERATED ALWAYS AS IDENTITY,
    subject_code     text    NOT NULL,
    state            text    NOT NULL CHECK (state IN ('draft', 'published', 'retired')),
    version          integer NOT NULL,
    revision         integer NOT NULL,
    draft            jsonb,
    in_practice_bank boolean NOT NULL,
    -- Attempts made before this time are still accepted from devices that were offline.
    left_practice_bank_at timestamptz,
    course_id        uuid,
    syllabus_year    integer NOT NULL,
    sync_sequence    bigint,
    -- Copied from the latest version, or from the draft before the first one, so that lists,
    -- searches and re-imports read no question bodies.
    chapter_id       uuid    NOT NULL,
    type             text    NOT NULL CHECK (type IN ('single', 'multi', 'fill', 'written')),
    exam_year        integer,
    passage_id       uuid,
    has_explanation  boolean NOT NULL,
    search_text      text    NOT NULL,
    match_key        uuid    NOT NULL,
    content_hash     uuid    NOT NULL,
    updated_at       timestamptz NOT NULL,
    FOREIGN KEY (subject_code, chapter_id) REFERENCES chapters (subject_code, id),
    CHECK ((state = 'draft') = (version = 0)),
    CHECK (version > 0 OR draft IS NOT NULL),
    CHECK (course_id IS NULL OR NOT in_practice_bank)
);
CREATE INDEX questions_sync_idx ON questions (subject_code, sync_sequence);
CREATE INDEX questions_chapter_idx ON questions (chapter_id);
CREATE INDEX questions_updated_idx ON questions (updated_at DESC, number);
CREATE INDEX questions_passage_idx ON questions (passage_id) WHERE passage_id IS NOT NULL;
CREATE INDEX questions_course_idx ON questions (course_id) WHERE course_id IS NOT NULL;

CREATE TABLE question_versions (
    question_id     uuid    NOT NULL REFERENCES questions ON DELETE CASCADE,
    version         integer NOT NULL,
    content         jsonb   NOT NULL,
    derived_answers jsonb   NOT NULL,
    corrected_key   jsonb,
    syllabus_year   integer NOT NULL,
    published_at    timestamptz NOT NULL,
    published_by    uuid REFERENCES users ON DELETE SET NULL,
    PRIMARY KEY (question_id, version)
);
CREATE INDEX question_versions_publisher_idx ON question_versions (published_by) WHERE published_by IS NOT NULL;

-- +goose Down
DROP TABLE question_versions, questions, chapters, paper_presets, subject_variants, subjects;
