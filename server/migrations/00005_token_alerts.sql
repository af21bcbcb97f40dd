-- +goose Up
CREATE TABLE token_prices (
    region       text        NOT NULL,
    updated_at   timestamptz NOT NULL,
    price_copper bigint      NOT NULL CHECK (price_copper > 0),
    PRIMARY KEY (region, updated_at)
);

CREATE TABLE alerts (
    account_id    bigint  NOT NULL REFERENCES accounts ON DELETE CASCADE,
    id            uuid    NOT NULL,
    region        text    NOT NULL,
    direction     text    NOT NULL CHECK (direction IN ('above', 'below')),
    target_gold   bigint  NOT NULL CHECK (target_gold BETWEEN 1 AND 10000000),
    state         text    NOT NULL CHECK (state IN ('active', 'triggered', 'disabled')),
    last_fired_at timestamptz,
    version       integer NOT NULL DEFAULT 1,
    sort_order    bigint  GENERATED ALWAYS AS IDENTITY,
    CONSTRAINT alerts_primary_key PRIMARY KEY (account_id, id),
    CONSTRAINT alerts_unique_target UNIQUE (account_id, region, direction, target_gold)
);

-- A price change selects one range of this index, so its cost depends on the alerts that fire, not on their total.
CREATE INDEX alerts_active_targets ON alerts (region, direction, target_gold) WHERE state = 'active';

-- A device does not reference a session: it receives events after its session has expired.
CREATE TABLE devices (
    id              bigint      GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    account_id      bigint      NOT NULL REFERENCES accounts ON DELETE CASCADE,
    push_token_hash bytea       NOT NULL UNIQUE,
    registered_at   timestamptz NOT NULL
);

CREATE INDEX devices_account ON devices (account_id);

-- An event copies its alert's fields, so that editing or deleting the alert does not affect the delivery.
CREATE TABLE alert_events (
    id           uuid        PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id   bigint      NOT NULL REFERENCES accounts ON DELETE CASCADE,
    alert_id     uuid        NOT NULL,
    region       text        NOT NULL,
    direction    text        NOT NULL,
    target_gold  bigint      NOT NULL,
    price_copper bigint      NOT NULL,
    fired_at     timestamptz NOT NULL
);

CREATE INDEX alert_events_account ON alert_events (account_id);
CREATE INDEX alert_events_fired_at ON alert_events (fired_at);

-- The outbox of the push channel. The device's acknowledgement deletes the row.
CREATE TABLE device_deliveries (
    device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
    event_id  uuid   NOT NULL REFERENCES alert_events ON DELETE CASCADE,
    PRIMARY KEY (device_id, event_id)
);

CREATE INDEX device_deliveries_event ON device_deliveries (event_id);

CREATE TABLE email_subscriptions (
    account_id         bigint      PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    address            text        NOT NULL,
    language           text        NOT NULL,
    is_confirmed       boolean     NOT NULL DEFAULT false,
    code_hash          bytea       NOT NULL,
    code_expires_at    timestamptz NOT NULL,
    code_attempt_count integer     NOT NULL DEFAULT 0,
    unsubscribe_token  text        NOT NULL UNIQUE
);

-- The outbox of the email channel. The row is deleted when the SMTP server has accepted the mail.
CREATE TABLE mail_deliveries (
    event_id        uuid        PRIMARY KEY REFERENCES alert_events ON DELETE CASCADE,
    account_id      bigint      NOT NULL REFERENCES email_subscriptions ON DELETE CASCADE,
    attempt_count   integer     NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);

CREATE INDEX mail_deliveries_account ON mail_deliveries (account_id);

-- One row for each confirmation mail of the last day. It outlives the account, so deleting one resets no limit.
CREATE TABLE confirmation_mails (
    account_hash bytea       NOT NULL,
    address_hash bytea       NOT NULL,
    sent_at      timestamptz NOT NULL
);

CREATE INDEX confirmation_mails_account ON confirmation_mails (account_hash);
CREATE INDEX confirmation_mails_address ON confirmation_mails (address_hash);

-- +goose Down
DROP TABLE confirmation_mails, mail_deliveries, email_subscriptions, device_deliveries, alert_events, devices,
    alerts, token_prices;
