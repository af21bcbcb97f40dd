-- +goose Up
-- When the account's character list last had the row. It dates the roster fields, as fetched_at dates the profile.
ALTER TABLE characters ADD COLUMN listed_at timestamptz NOT NULL DEFAULT 'epoch';
UPDATE characters SET listed_at = fetched_at;
