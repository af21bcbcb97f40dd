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
