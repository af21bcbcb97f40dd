package season

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestTalentsValidate_RefusesAMissingPointLimit(t *testing.T) {
	talents := Talents{PointLimits: TalentPointLimits{Class: 34, Spec: 34}, ApexMaxRank: 4}

	require.ErrorContains(t, talents.Validate(), "talents.pointLimits")
}
