-- +goose Up

-- One row per logout that a refresh has seen. content is a vault.Observation.
CREATE TABLE vault_observations (
    character_key bigint      NOT NULL REFERENCES characters ON DELETE CASCADE,
    logout_at     timestamptz NOT NULL,
    -- The last time at which the publisher reported logout_at as the latest logout.
    observed_at   timestamptz NOT NULL,
    content       jsonb       NOT NULL,
    PRIMARY KEY (character_key, logout_at)
);

CREATE TABLE vault_edits (
    character_key  bigint      NOT NULL REFERENCES characters ON DELETE CASCADE,
    week_start     timestamptz NOT NULL,
    row_name       text        NOT NULL,
    activity_count integer     NOT NULL CHECK (activity_count > 0),
    PRIMARY KEY (character_key, week_start, row_name)
);

CREATE TABLE vault_weeks (
    character_key  bigint      NOT NULL REFERENCES characters ON DELETE CASCADE,
    week_start     timestamptz NOT NULL,
    slots_unlocked integer     NOT NULL CHECK (slots_unlocked BETWEEN 0 AND 9),
    PRIMARY KEY (character_key, week_start)
);

-- +goose Down
DROP TABLE vault_weeks, vault_edits, vault_observations;
