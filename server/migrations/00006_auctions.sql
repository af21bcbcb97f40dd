-- +goose Up
CREATE TABLE auction_markets (
    id            integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    region        text NOT NULL,
    kind          text NOT NULL,
    -- The connected realm id or the house id; 0 for commodities.
    publisher_id  integer NOT NULL,
    -- The ruleset id in a house's URL; 0 for the current game.
    ruleset_id    integer NOT NULL,
    used_at       timestamptz NOT NULL,
    -- An instance claims a check by moving this forward, so the claim of a dead instance expires.
    next_check_at timestamptz NOT NULL,
    checked_at    timestamptz,
    snapshot_at   timestamptz,
    has_failed    boolean NOT NULL DEFAULT false,
    UNIQUE (region, kind, publisher_id, ruleset_id)
);

-- The price tables have no foreign key, because its check would run for every row of every snapshot.
CREATE TABLE auction_prices (
    market_id         integer NOT NULL,
    item_id           integer NOT NULL,
    pet_species_id    integer NOT NULL,
    lowest_price      bigint NOT NULL,
    quantity_at_price bigint NOT NULL,
    total_quantity    bigint NOT NULL,
    cost_of_100       bigint,
    PRIMARY KEY (market_id, item_id, pet_species_id)
);

CREATE TABLE auction_price_history (
    market_id      integer NOT NULL,
    item_id        integer NOT NULL,
    pet_species_id integer NOT NULL,
    day_start      timestamptz NOT NULL,
    -- Subscript n holds the price of the UTC day's nth interval, from 0.
    prices         bigint[] NOT NULL,
    PRIMARY KEY (market_id, item_id, pet_species_id, day_start)
);

CREATE TABLE auction_catalogs (
    name          text PRIMARY KEY,
    -- The position and the progress of the current pass.
    next_item_id  integer NOT NULL DEFAULT 1,
    item_count    integer NOT NULL DEFAULT 0,
    next_check_at timestamptz NOT NULL,
    is_complete   boolean NOT NULL DEFAULT false,
    has_failed    boolean NOT NULL DEFAULT false
);

CREATE TABLE auction_items (
    line           text NOT NULL,
    item_id        integer NOT NULL,
    pet_species_id integer NOT NULL,
    -- The display name by locale.
    names          jsonb NOT NULL,
    quality        text NOT NULL,
    item_level     integer NOT NULL,
    class_id       integer NOT NULL,
    subclass_id    integer NOT NULL,
    is_stackable   boolean NOT NULL,
    is_fallback    boolean NOT NULL,
    fetched_at     timestamptz NOT NULL,
    PRIMARY KEY (item_id, pet_species_id, line)
);

-- Listed items that the catalogs' passes missed and that were requested by id.
CREATE TABLE auction_item_lookups (
    line       text NOT NULL,
    item_id    integer NOT NULL,
    claimed_at timestamptz NOT NULL,
    retry_at   timestamptz NOT NULL,
    PRIMARY KEY (line, item_id)
);

-- The server folds the names and computes their n-grams, so a match does not depend on the database's locale.
CREATE TABLE auction_search_names (
    item_id        integer NOT NULL,
    pet_species_id integer NOT NULL,
    line           text COLLATE "C" NOT NULL,
    locale         text COLLATE "C" NOT NULL,
    folded_name    text COLLATE "C" NOT NULL,
    words          text COLLATE "C" NOT NULL,
    ngrams         integer[] NOT NULL
);
CREATE INDEX auction_search_names_item ON auction_search_names (item_id, pet_species_id);
CREATE INDEX auction_search_names_ngrams ON auction_search_names USING gin (ngrams);

-- +goose Down
DROP TABLE auction_search_names, auction_item_lookups, auction_items, auction_catalogs, auction_price_history,
    auction_prices, auction_markets;
