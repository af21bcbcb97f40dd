package talentfixture

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"ninefold/server/internal/game"
)

// LatestRecordedPatch is the patch for which the samples hold all 40 trees.
const LatestRecordedPatch = "12.1.7"

// Recorded is the Source of the trees that were recorded for Patch. They are in English, whatever the locale.
type Recorded struct {
	SamplesDirectory string
	Patch            string
}

// GetSpecTree returns a recorded tree.
func (r Recorded) GetSpecTree(specID int, _ Names, _ game.Locale) (any, error) {
	class, _ := findClass(specID)
	return r.readSample(fmt.Sprintf("talent-tree/%s/talent-tree_%d_playable-specialization_%d.json",
		r.Patch, class.treeID, specID))
}

// GetTalentIndex returns the recorded talent index.
func (r Recorded) GetTalentIndex(game.Locale) (any, error) {
	compressed, err := r.readSample("talent/talent_index.json.gz")
	if err != nil {
		return nil, err
	}
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, err
	}
	content, err := io.ReadAll(reader)
	return json.RawMessage(content), err
}

// GetTalent returns a recorded apex talent.
func (r Recorded) GetTalent(talentID int, _ game.Locale) (any, error) {
	return r.readSample(fmt.Sprintf("talent/talent_%d.json", talentID))
}

// GetLoadout returns the nodes of the first loadout vector for specID and Patch.
func (r Recorded) GetLoadout(specID int) (map[string]any, error) {
	content, err := r.readSample("loadout-vectors.json")
	if err != nil {
		return nil, err
	}
	var file struct {
		Vectors []struct {
			TreePatch string `json:"tree_patch"`
			Expected  struct {
				SpecID     int `json:"spec_id"`
				HeroTreeID int `json:"hero_tree_id"`
				Nodes      []struct {
					NodeID   int `json:"node_id"`
					Rank     int `json:"rank"`
					TalentID int `json:"talent_id"`
				} `json:"nodes"`
			} `json:"expected"`
		} `json:"vectors"`
	}
	if err := json.Unmarshal(content, &file); err != nil {
		return nil, err
	}
	for _, vector := range file.Vectors {
		if vector.TreePatch != r.Patch || vector.Expected.SpecID != specID {
			continue
		}
		var selections []object
		for _, entry := range vector.Expected.Nodes {
			selections = append(selections, renderSelection(entry.NodeID, entry.Rank, entry.TalentID))
		}
		heroTree := object{"id": vector.Expected.HeroTreeID}
		return object{"selected_spec_talents": selections, "selected_hero_talent_tree": heroTree}, nil
	}
	return nil, game.ErrNotFound
}

func (r Recorded) readSample(name string) (json.RawMessage, error) {
	content, err := os.ReadFile(filepath.Join(r.SamplesDirectory, "talents", name))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, game.ErrNotFound
	}
	return content, err
}
