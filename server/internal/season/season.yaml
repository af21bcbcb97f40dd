# Game facts that the publisher's API does not provide. SEASON_FILE replaces this file without a rebuild.

# The current game's level cap. Only characters at this level have a vault.
maxLevel: 90

# The Great Vault. docs/vault.md explains how each list is used.
vault:
  # The keystone season that this section describes. When the publisher reports another one, slots still count,
  # from the instances that it lists under "Current Season", and item levels are hidden.
  seasonId: 18
  # The season's raids: journal instance ids, each with its journal encounter ids.
  raids:
    - {id: 1320, bossIds: [2888, 2874, 2894, 2882, 2871, 2887, 2883, 2895]} # The Venomous Abyss
    - {id: 1317, bossIds: [2849]} # The Tidebound Grotto
    - {id: 1324, bossIds: [2896]} # The Unbinding of Kith'ix
  # Journal instance ids of the dungeons whose Heroic and Mythic kill counters count.
  dungeonInstanceIds: [1030, 1041, 1202, 1304, 1309, 1311, 1313, 1322]
  # Achievement statistic ids. Each tier, from 1 up, has two counters; the larger increase counts.
  delves:
    # The highest tier that is open below the maximum level, where a delve does not count for the vault.
    maxLevelingTier: 3
    totalStatisticId: 40734
    tierStatisticIds:
      - [40766, 61779]
      - [40767, 61780]
      - [40768, 61781]
      - [40769, 61782]
      - [40770, 61783]
      - [40771, 61784]
      - [40772, 61785]
      - [40773, 61786]
      - [40774, 61787]
      - [40775, 61788]
      - [40776, 61789]
  # The game clears these quests at each reset. docs/vault.md names the sources of their ids and tiers.
  # Every completed Prey quest is one activity.
  preyHunts:
    - tier: 1 # Normal
      questIds: [
        91095, 91096, 91097, 91098, 91099, 91100, 91101, 91102, 91103, 91104, 91105, 91106, 91107, 91108, 91109,
        91110, 91111, 91112, 91113, 91114, 91115, 91116, 91117, 91118, 91119, 91120, 91121, 91122, 91123, 91124
      ]
    - tier: 5 # Hard
      questIds: [
        91210, 91212, 91214, 91216, 91218, 91220, 91222, 91224, 91226, 91228, 91230, 91232, 91234, 91236, 91238,
        91240, 91242, 91243, 91244, 91245, 91246, 91247, 91248, 91249, 91250, 91251, 91252, 91253, 91254, 91255
      ]
    - tier: 7 # World quest
      questIds: [95520]
    - tier: 8 # Nightmare
      questIds: [
        91211, 91213, 91215, 91217, 91219, 91221, 91223, 91225, 91227, 91229, 91231, 91233, 91235, 91237, 91239,
        91241, 91256, 91257, 91258, 91259, 91260, 91261, 91262, 91263, 91264, 91265, 91266, 91267, 91268, 91269,
        95021, 95022, 95023, 95024
      ]
  # The quests of one group are variants of one weekly, so a group is at most one activity.
  weeklyQuests:
    - {tier: 1, questIds: [89507]} # Abundance
    - {tier: 1, questIds: [90573, 90574, 90575, 90576]} # Saltheril's Soiree
    - {tier: 1, questIds: [94581]} # Stormarion Assault
    - tier: 1 # Unity Against the Void
      questIds: [
        93766, 93767, 93769, 93889, 93890, 93891, 93892, 93909, 93910, 93911, 93912, 93913, 94457, 95842, 95843,
        96727, 98232
      ]
  # thresholds: the activities that unlock slots 1 to 3.
  # rewards: ascending; each applies from its difficulty and level (key level or tier) up to the next entry.
  raidRow:
    thresholds: [2, 4, 6]
    rewards:
      - {difficulty: LFR, itemLevel: 292}
      - {difficulty: NORMAL, itemLevel: 305}
      - {difficulty: HEROIC, itemLevel: 318}
      - {difficulty: MYTHIC, itemLevel: 334}
  dungeonRow:
    thresholds: [1, 4, 8]
    rewards:
      - {difficulty: HEROIC, itemLevel: 289}
      - {difficulty: MYTHIC, itemLevel: 302}
      - {difficulty: MYTHIC, level: 2, itemLevel: 305}
      - {difficulty: MYTHIC, level: 4, itemLevel: 308}
      - {difficulty: MYTHIC, level: 6, itemLevel: 311}
      - {difficulty: MYTHIC, level: 7, itemLevel: 315}
      - {difficulty: MYTHIC, level: 10, itemLevel: 318}
  worldRow:
    thresholds: [2, 4, 8]
    rewards:
      - {level: 1, itemLevel: 279}
      - {level: 2, itemLevel: 282}
      - {level: 3, itemLevel: 285}
      - {level: 4, itemLevel: 289}
      - {level: 5, itemLevel: 292}
      - {level: 6, itemLevel: 295}
      - {level: 7, itemLevel: 298}
      - {level: 8, itemLevel: 305}

talents:
  # Points that a character at the level cap can spend in each tree.
  pointLimits:
    class: 34
    spec: 34
    hero: 13
  # Maximum rank of a spec tree's apex node. The API reports 1.
  apexMaxRank: 4
  # Nodes that the game grants although the API omits their default_points.
  grantedNodeIds: [71933]
  # Nodes that have a record in loadout strings but appear in no API response, by class tree id.
  unlistedNodeIds:
    854: [90912]
  # Specs whose loadout strings index their hero trees by ascending id. Every other spec uses descending id.
  ascendingHeroOrderSpecIds: [103, 104, 269, 270, 581, 1480]

auctions:
  # Forever's auction houses. The publisher lists the same houses under every ruleset and does not say which
  # ruleset owns one, so this table does. Add a ruleset once the publisher's ruleset index lists its id.
  #   key      the API's ruleset parameter; watchlists store it, so never change one
  #   name     shown by an app version that has no translation for the key
  #   id       the publisher's ruleset id
  #   houses   the publisher's house id for each faction
  rulesets:
    - key: normal
      name: Normal
      id: 2
      regions: [us, eu, kr, tw]
      houses: { alliance: 111, horde: 114, neutral: 117 }
    - key: pvp
      name: PvP
      id: 1
      regions: [us, eu, kr, tw]
      houses: { alliance: 110, horde: 113, neutral: 116 }
    - key: roleplay
      name: Roleplay
      id: 3
      regions: [us, eu]
      houses: { alliance: 119, horde: 120, neutral: 121 }
    - key: roleplay-pvp
      name: Roleplay PvP
      id: 15
      regions: [us, eu]
      houses: { alliance: 123, horde: 124, neutral: 125 }

gear:
  # The slots on which a character at the level cap is told of a missing enchant; OFF_HAND applies only to a weapon.
  # An empty list turns the flag off. These are the slots that both wowaudit/core (December 2026) and
  # whatisboom/EnchantCheck (November 2026) check.
  enchantableSlots: [HEAD, SHOULDER, CHEST, LEGS, FEET, FINGER_1, FINGER_2, MAIN_HAND, OFF_HAND]
