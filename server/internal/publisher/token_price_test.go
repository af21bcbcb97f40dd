package publisher

import (
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/internal/game"
	"ninefold/server/internal/tokenprice"
)

func TestFetchTokenPrice_MapsRecordedResponse(t *testing.T) {
	client := newSampleClient(t, map[string]string{"/data/wow/token/index": "market/retail/token_eu.json"})

	actual, err := client.FetchTokenPrice(t.Context(), game.RegionEU)

	require.NoError(t, err)
	require.Equal(t, tokenprice.Snapshot{Region: "eu", PriceCopper: 2_352_340_000, UpdatedAt: 1_577_028_931_000}, actual)
}
