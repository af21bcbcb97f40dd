package game

import "time"

// Retention is how long the publisher's developer terms allow us to keep data that was not refreshed.
const Retention = 30 * 24 * time.Hour
