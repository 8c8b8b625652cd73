-- +goose Up
ALTER TABLE plans ADD COLUMN weak_chapter_ids jsonb NOT NULL DEFAULT '[]';

-- +goose Down
ALTER TABLE plans DROP COLUMN weak_chapter_ids;
