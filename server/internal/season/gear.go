package season

// Gear holds the current game's rules for equipment.
type Gear struct {
	// EnchantableSlots holds the publisher's slot types, such as FINGER_1.
	EnchantableSlots []string `yaml:"enchantableSlots"`
}
