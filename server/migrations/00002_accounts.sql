-- +goose Up
CREATE TABLE accounts (
    -- The publisher's account id.
    id                         bigint PRIMARY KEY,
    encrypted_publisher_token  bytea,
    publisher_token_expires_at timestamptz NOT NULL,
    -- The last authenticated request, to the hour.
    last_active_at             timestamptz NOT NULL
);
CREATE INDEX accounts_last_active_at ON accounts (last_active_at);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    account_id bigint      NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

-- A sign-in between /auth/start and the publisher's redirect.
CREATE TABLE sign_in_attempts (
    state_hash    bytea PRIMARY KEY,
    verifier_hash bytea       NOT NULL,
    region        text        NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- A sign-in between the publisher's redirect and /auth/exchange.
CREATE TABLE sign_in_grants (
    code_hash                  bytea PRIMARY KEY,
    verifier_hash              bytea       NOT NULL,
    region                     text        NOT NULL,
    account_id                 bigint      NOT NULL,
    battletag                  text        NOT NULL,
    encrypted_publisher_token  bytea       NOT NULL,
    publisher_token_expires_at timestamptz NOT NULL,
    expires_at                 timestamptz NOT NULL
);
