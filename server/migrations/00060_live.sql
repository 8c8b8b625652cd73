-- +goose Up
-- The video pipeline of a session. The row is deleted with the working files once the replay exists.
CREATE TABLE broadcasts (
    session_id    uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    -- The time of the start until the first chunk arrives.
    last_chunk_at timestamptz NOT NULL,
    is_stopped    boolean     NOT NULL,
    -- Empty while the pipeline is healthy.
    problem       text        NOT NULL,
    finished_at   timestamptz
);

-- One WebM stream from the studio. The rows outlive the broadcast as the replay's timeline.
CREATE TABLE recordings (
    id              uuid PRIMARY KEY,
    session_id      uuid             NOT NULL REFERENCES sessions ON DELETE CASCADE,
    number          bigint GENERATED ALWAYS AS IDENTITY,
    started_at      timestamptz      NOT NULL,
    chunk_count     integer          NOT NULL,
    byte_count      bigint           NOT NULL,
    encoded_seconds double precision NOT NULL,
    failure_count   integer          NOT NULL,
    is_interrupted  boolean          NOT NULL,
    is_closed       boolean          NOT NULL,
    is_encoded      boolean          NOT NULL
);
CREATE INDEX ON recordings (session_id, number);

CREATE TABLE segments (
    session_id       uuid             NOT NULL REFERENCES broadcasts ON DELETE CASCADE,
    number           integer          NOT NULL,
    -- Counts the ffmpeg processes of a broadcast. A change is an HLS discontinuity.
    run_number       integer          NOT NULL,
    start_seconds    double precision NOT NULL,
    duration_seconds double precision NOT NULL,
    PRIMARY KEY (session_id, number)
);

-- +goose Down
DROP TABLE segments, recordings, broadcasts;
