-- +goose Up

-- The state of the last attempt to read an account's character list in one region.
CREATE TABLE rosters (
    account_id  bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
    region      text   NOT NULL,
    imported_at timestamptz,
    failure     text   NOT NULL,
    PRIMARY KEY (account_id, region)
);

CREATE TABLE characters (
    key            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id     bigint      NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id             text        NOT NULL,
    region         text        NOT NULL,
    line           text        NOT NULL,
    realm_slug     text        NOT NULL,
    name_slug      text        NOT NULL,
    publisher_id   bigint      NOT NULL,
    name           text        NOT NULL,
    level          integer     NOT NULL,
    class_id       integer     NOT NULL,
    faction        text        NOT NULL,
    -- Both map a locale to names. profile_names wins where it has the locale.
    roster_names   jsonb       NOT NULL,
    profile_names  jsonb       NOT NULL DEFAULT '{}',
    portrait_id    text        NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    status         text        NOT NULL DEFAULT 'listed',
    spec_id        integer,
    item_level     integer,
    mplus_score    double precision,
    mplus_season   integer     NOT NULL DEFAULT 0,
    last_logout_at timestamptz,
    failure        text        NOT NULL DEFAULT '',
    -- When the account's character list last had the row. It dates the roster fields, as fetched_at dates the profile.
    listed_at      timestamptz NOT NULL DEFAULT 'epoch',
    fetched_at     timestamptz NOT NULL,
    validated_at   timestamptz NOT NULL,
    -- A rename keeps these columns. A transfer changes the realm and the publisher id.
    UNIQUE (account_id, region, realm_slug, publisher_id),
    -- Deferred, because two characters can exchange names between imports.
    UNIQUE (account_id, id) DEFERRABLE INITIALLY DEFERRED
);

-- Not a child of characters: the player's choices outlive the retention limit of publisher data.
CREATE TABLE character_preferences (
    account_id   bigint  NOT NULL REFERENCES accounts ON DELETE CASCADE,
    region       text    NOT NULL,
    realm_slug   text    NOT NULL,
    publisher_id bigint  NOT NULL,
    pinned       boolean NOT NULL,
    hidden       boolean NOT NULL,
    PRIMARY KEY (account_id, region, realm_slug, publisher_id)
);

CREATE TABLE character_documents (
    character_key  bigint      NOT NULL REFERENCES characters ON DELETE CASCADE,
    resource       text        NOT NULL,
    -- Empty for a resource without names.
    locale         text        NOT NULL,
    -- NULL records that the publisher has no such document.
    content        json,
    last_logout_at timestamptz NOT NULL,
    fetched_at     timestamptz NOT NULL,
    PRIMARY KEY (character_key, resource, locale)
);

CREATE TABLE roster_refreshes (
    account_id bigint      NOT NULL REFERENCES accounts ON DELETE CASCADE,
    region     text        NOT NULL,
    locale     text        NOT NULL,
    -- When every row was last queued.
    started_at timestamptz NOT NULL,
    -- When any row was last queued.
    queued_at  timestamptz NOT NULL,
    PRIMARY KEY (account_id, region, locale)
);

CREATE TABLE character_refresh_queue (
    character_key bigint NOT NULL REFERENCES characters ON DELETE CASCADE,
    locale        text   NOT NULL,
    claimed_at    timestamptz,
    PRIMARY KEY (character_key, locale)
);

-- When the player last asked for each action that calls the publisher.
CREATE TABLE roster_requests (
    account_id   bigint      NOT NULL REFERENCES accounts ON DELETE CASCADE,
    action       text        NOT NULL,
    requested_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, action)
);

-- +goose Down
DROP TABLE roster_requests, character_refresh_queue, roster_refreshes, character_documents, character_preferences,
    characters, rosters;
