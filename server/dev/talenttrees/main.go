// Command talenttrees prints the normalized trees of one recorded patch as a JSON object, by spec id.
// The app's loadout vector test reads its trees from it.
//
// Usage: go run ./dev/talenttrees <samples directory> <patch>
package main

import (
	"encoding/json"
	"errors"
	"io"
	"log"
	"os"

	"ninefold/server/dev/talentfixture"
	"ninefold/server/internal/game"
	"ninefold/server/internal/publisher"
	"ninefold/server/internal/season"
	"ninefold/server/internal/talent"
)

func main() {
	if len(os.Args) != 3 {
		log.Fatal("usage: talenttrees <samples directory> <patch>")
	}
	if err := printTrees(os.Stdout, talentfixture.Recorded{SamplesDirectory: os.Args[1], Patch: os.Args[2]}); err != nil {
		log.Fatal(err)
	}
}

func printTrees(output io.Writer, source talentfixture.Recorded) error {
	data, err := season.Load("")
	if err != nil {
		return err
	}
	specsByTreeID := map[int][]talent.RawSpec{}
	for _, specID := range talentfixture.ListSpecIDs() {
		body, err := source.GetSpecTree(specID, talentfixture.Names{}, game.LocaleEnglish)
		if errors.Is(err, game.ErrNotFound) {
			continue // Older patches are recorded for a few classes only.
		}
		if err != nil {
			return err
		}
		spec, err := publisher.ParseRawSpec(body.(json.RawMessage))
		if err != nil {
			return err
		}
		specsByTreeID[spec.TreeID] = append(specsByTreeID[spec.TreeID], spec)
	}

	talentsBySpecID := map[int]talent.SpecTalents{}
	for _, specs := range specsByTreeID {
		for _, spec := range specs {
			talentsBySpecID[spec.SpecID] = talent.Normalize(spec, talent.ListNodeIDs(specs), data.Talents)
		}
	}
	return json.NewEncoder(output).Encode(talentsBySpecID)
}
