package season_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/season"
)

func loadVault(t *testing.T) season.Vault {
	t.Helper()
	data, err := season.Load("")
	require.NoError(t, err)
	return data.Vault
}

func TestVaultValidate_RefusesDescendingThresholds(t *testing.T) {
	vault := loadVault(t)
	vault.WorldRow.Thresholds = [3]int{8, 4, 2}

	require.ErrorContains(t, vault.Validate(), "vault.worldRow.thresholds")
}

func TestVaultValidate_RefusesDescendingRewards(t *testing.T) {
	vault := loadVault(t)
	vault.RaidRow.Rewards[0].ItemLevel = 999

	require.ErrorContains(t, vault.Validate(), "vault.raidRow.rewards")
}
