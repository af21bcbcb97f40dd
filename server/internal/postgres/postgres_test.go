package postgres

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

func TestIsUnavailable_TellsAShutdownFromAFailedQuery(t *testing.T) {
	for code, expected := range map[string]bool{
		"57P01": true,  // admin_shutdown
		"57P02": true,  // crash_shutdown
		"57014": false, // query_canceled
		"23505": false, // unique_violation
	} {
		t.Run(code, func(t *testing.T) {
			require.Equal(t, expected, IsUnavailable(fmt.Errorf("list characters: %w", &pgconn.PgError{Code: code})))
		})
	}
}
