package standin

// The pickers show these pictures side by side, so each class and spec gets a game-icons glyph that suits it.
var (
	glyphsByClassID = map[int]string{
		1: "crossed-swords", 2: "winged-shield", 3: "bow-arrow", 4: "daggers", 5: "holy-symbol", 6: "death-skull",
		7: "lightning-helix", 8: "wizard-staff", 9: "warlock-eye", 10: "high-punch", 11: "oak-leaf", 12: "bat-blade",
		13: "dragon-head",
	}
	glyphsBySpecID = map[int]string{
		71: "broadsword", 72: "crossed-axes", 73: "shield-bash",
		65: "sunbeams", 66: "templar-shield", 70: "flat-hammer",
		253: "wolf-howl", 254: "archery-target", 255: "barbed-spear",
		259: "poison-bottle", 260: "pirate-skull", 261: "hooded-assassin",
		256: "magic-shield", 257: "angel-wings", 258: "shadow-grasp",
		250: "bleeding-heart", 251: "frozen-block", 252: "raise-zombie",
		262: "lightning-storm", 263: "thor-hammer", 264: "water-splash",
		62: "magic-swirl", 63: "flame", 64: "snowflake-2",
		265: "death-zone", 266: "daemon-skull", 267: "burning-meteor",
		268: "barrel", 269: "high-kick", 270: "lotus",
		102: "moon", 103: "claw-slashes", 104: "bear-head", 105: "vine-leaf",
		577: "crescent-blade", 581: "spiked-armor", 1480: "vortex",
		1467: "dragon-breath", 1468: "hourglass", 1473: "crystal-growth",
	}
)

func chooseClassGlyph(_ *apiRequest, resource string, id int) string {
	switch resource {
	case "playable-class":
		return glyphsByClassID[id]
	case "playable-specialization":
		return glyphsBySpecID[id]
	default:
		return ""
	}
}
