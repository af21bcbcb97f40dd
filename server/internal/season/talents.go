package season

import "fmt"

// Talents holds the talent facts that the publisher's trees lack.
type Talents struct {
	PointLimits               TalentPointLimits `yaml:"pointLimits"`
	ApexMaxRank               int               `yaml:"apexMaxRank"`
	GrantedNodeIDs            []int             `yaml:"grantedNodeIds"`
	UnlistedNodeIDs           map[int][]int     `yaml:"unlistedNodeIds"`
	AscendingHeroOrderSpecIDs []int             `yaml:"ascendingHeroOrderSpecIds"`
}

// TalentPointLimits holds the points that can be spent in each tree at the level cap.
type TalentPointLimits struct {
	Class int `yaml:"class"`
	Spec  int `yaml:"spec"`
	Hero  int `yaml:"hero"`
}

// Validate reports a limit with which no tree could be edited.
func (t Talents) Validate() error {
	if min(t.PointLimits.Class, t.PointLimits.Spec, t.PointLimits.Hero, t.ApexMaxRank) <= 0 {
		return fmt.Errorf("talents.pointLimits and talents.apexMaxRank must be positive, got %+v and %d",
			t.PointLimits, t.ApexMaxRank)
	}
	return nil
}
