-- +goose Up
-- The latest correct redo since the last mistake, from which the next review is scheduled.
ALTER TABLE wrong_items ADD COLUMN last_redo_at timestamptz;

-- +goose Down
ALTER TABLE wrong_items DROP COLUMN last_redo_at;
