-- +goose Up
CREATE TABLE quota_usage (
    minute   timestamptz NOT NULL,
    priority text        NOT NULL,
    cost     integer     NOT NULL,
    PRIMARY KEY (minute, priority)
);

CREATE TABLE game_builds (
    region text NOT NULL,
    line   text NOT NULL,
    build  text NOT NULL,
    PRIMARY KEY (region, line)
);

CREATE TABLE cache_entries (
    name          text        NOT NULL,
    region        text        NOT NULL,
    locale        text        NOT NULL,
    build         text        NOT NULL,
    -- NULL records that the publisher answered 404.
    value         json,
    fetched_at    timestamptz NOT NULL,
    refresh_after timestamptz NOT NULL,
    PRIMARY KEY (name, region, locale)
);

CREATE TABLE job_runs (
    name         text PRIMARY KEY,
    succeeded_at timestamptz NOT NULL
);
