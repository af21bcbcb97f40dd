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
