package resilience_test

import (
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"ninefold/server/dev/standin"
	"ninefold/server/dev/testserver"
	"ninefold/server/internal/game"
)

// startProcess runs the release binary as a second instance of server. It starts every job at once.
func startProcess(t *testing.T, server *testserver.Server) *exec.Cmd {
	directory := t.TempDir()
	binary := filepath.Join(directory, "ninefold")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", binary, "ninefold/server/cmd/ninefold").CombinedOutput()
	require.NoError(t, err, "%s", output)

	process := exec.CommandContext(t.Context(), binary)
	process.Env = []string{"LISTEN_ADDRESS=127.0.0.1:0", "REGIONS=eu", "PUBLISHER_TIMEOUT=1h", "MEDIA_DIRECTORY=" + directory}
	for name, value := range server.Publisher.BuildServerSettings(server.App.Config.DatabaseURL, server.URL) {
		process.Env = append(process.Env, name+"="+value)
	}
	require.NoError(t, process.Start())
	return process
}

func TestKilledInstance_LeavesItsJobToAnother(t *testing.T) {
	const tokenPath = "/data/wow/token/index"
	survivor := testserver.Start(t, map[string]string{"REGIONS": "eu"})
	survivor.Publisher.SetTokenPrice(game.RegionEU, 2_250_000_000)
	survivor.Publisher.AddFault(standin.Fault{Match: tokenPath, Hang: true})
	process := startProcess(t, survivor)
	require.Eventually(t, func() bool { return survivor.Publisher.CountRequests(tokenPath) > 0 }, conditionTimeout, pollInterval)

	require.NoError(t, process.Process.Kill())
	require.Error(t, process.Wait())
	survivor.Publisher.ClearFaults()

	require.Eventually(t, func() bool {
		survivor.RunJob("token-price")
		return survivor.Publisher.CountRequests(tokenPath) > 1
	}, conditionTimeout, pollInterval)
	require.Contains(t, string(survivor.NewClient("").Get("/token/history?region=eu").Body), "2250000000")
}
