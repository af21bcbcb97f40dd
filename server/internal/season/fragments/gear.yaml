gear:
  # The slots on which a character at the level cap is told of a missing enchant; OFF_HAND applies only to a weapon.
  # An empty list turns the flag off. These are the slots that both wowaudit/core (December 2026) and
  # whatisboom/EnchantCheck (November 2026) check.
  enchantableSlots: [HEAD, SHOULDER, CHEST, LEGS, FEET, FINGER_1, FINGER_2, MAIN_HAND, OFF_HAND]
