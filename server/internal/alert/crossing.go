package alert

// CopperPerGold converts a target to the unit of prices.
const CopperPerGold = 10_000

// Crossing is the inclusive range of targets that a price change fires. It is empty when MinGold exceeds MaxGold.
type Crossing struct {
	Direction Direction
	MinGold   int64
	MaxGold   int64
}

// CalculateCrossing returns the targets that previousCopper is short of and that currentCopper reaches or passes.
// Both prices are positive.
func CalculateCrossing(previousCopper, currentCopper int64) Crossing {
	if currentCopper > previousCopper {
		return Crossing{
			Direction: DirectionAbove,
			MinGold:   roundDownToGold(previousCopper) + 1,
			MaxGold:   roundDownToGold(currentCopper),
		}
	}
	return Crossing{
		Direction: DirectionBelow,
		MinGold:   roundUpToGold(currentCopper),
		MaxGold:   roundUpToGold(previousCopper) - 1,
	}
}

func roundDownToGold(copper int64) int64 {
	return copper / CopperPerGold
}

func roundUpToGold(copper int64) int64 {
	return (copper-1)/CopperPerGold + 1
}
