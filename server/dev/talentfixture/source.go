package talentfixture

import (
	"fmt"

	"ninefold/server/internal/game"
)

type object = map[string]any

// Names holds the localized names of a class and one of its specs.
type Names struct {
	Class string
	Spec  string
}

// Source returns response bodies that are ready for encoding/json. It returns game.ErrNotFound for an unknown id.
type Source interface {
	GetSpecTree(specID int, names Names, locale game.Locale) (any, error)
	GetTalentIndex(locale game.Locale) (any, error)
	GetTalent(talentID int, locale game.Locale) (any, error)
	// GetLoadout returns an entry of a character's loadouts that spends every point.
	GetLoadout(specID int) (map[string]any, error)
}

// GetTreeIndex returns the body of /data/wow/talent-tree/index. Its ids are the real ones, so it fits every Source.
func GetTreeIndex() any {
	var specTrees []object
	for _, class := range classes {
		for _, specID := range class.specIDs {
			path := fmt.Sprintf("talent-tree/%d/playable-specialization/%d", class.treeID, specID)
			specTrees = append(specTrees, object{"key": renderLink(path)})
		}
	}
	return object{"spec_talent_trees": specTrees}
}

// FindClassID returns the id of the class that has specID, and that of its class tree.
func FindClassID(specID int) (classID, treeID int, found bool) {
	class, found := findClass(specID)
	return class.id, class.treeID, found
}

func renderLink(path string) object {
	return object{"href": "https://publisher.invalid/data/wow/" + path}
}

func renderReference(resource string, id int, name string) object {
	return object{"key": renderLink(fmt.Sprint(resource, "/", id)), "id": id, "name": name}
}
