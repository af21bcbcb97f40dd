-- +goose Up

-- One row per logout that a refresh has seen. content is a vault.Observation.
CREATE TABLE vault_observations (
    character_key     bigint      NOT NULL REFERENCES characters ON DELETE CASCADE,
    logout_at         timestamptz NOT NULL,
    -- The first and last times at which the publisher reported logout_at as the latest logout.
    first_observed_at timestamptz NOT NULL,
    observed_at       timestamptz NOT NULL,
    content           jsonb       NOT NULL,
    PRIMARY KEY (character_key, logout_at)
);

-- An edit applies to the week that contains edited_at, until a later edit of the same row.
CREATE TABLE vault_edits (
    character_key  bigint      NOT NULL REFERENCES characters ON DELETE CASCADE,
    edited_at      timestamptz NOT NULL,
    row_name       text        NOT NULL,
    activity_count integer     NOT NULL CHECK (activity_count > 0),
    PRIMARY KEY (character_key, edited_at, row_name)
);

CREATE TABLE vault_weeks (
    character_key  bigint      NOT NULL REFERENCES characters ON DELETE CASCADE,
    week_start     timestamptz NOT NULL,
    slots_unlocked integer     NOT NULL CHECK (slots_unlocked BETWEEN 0 AND 9),
    PRIMARY KEY (character_key, week_start)
);

-- +goose Down
DROP TABLE vault_weeks, vault_edits, vault_observations;
