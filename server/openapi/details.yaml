paths:
  /characters/{characterId}:
    get:
      operationId: getCharacterDetail
      summary: Returns the tabs of one character. The roster row in GET /characters has its header and its vault.
      description: >
        Each section has its own state, so one failed publisher resource fails one section. Stored sections cost no
        publisher call until the character logs out again.
      parameters:
        - $ref: '#/components/parameters/CharacterId'
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The sections of the character's game line.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CharacterDetail'
        default:
          $ref: '#/components/responses/Problem'
schemas:
  CharacterDetail:
    type: object
    description: >
      Both lines have gear. The current game adds totals, mythicPlus and raids; Forever adds stats, talents,
      professions, honor and reputations. There is no section unless status is available.
    x-go-type: characterdetail.Detail
    x-go-type-import:
      path: ninefold/server/internal/characterdetail
    required: [characterId, line, status]
    properties:
      characterId:
        type: string
      line:
        $ref: '#/components/schemas/Line'
      status:
        type: string
        enum: [listed, available, no_profile, unavailable]
      gear:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                type: array
                items:
                  $ref: '#/components/schemas/GearItem'
      totals:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                $ref: '#/components/schemas/GearTotals'
      mythicPlus:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                $ref: '#/components/schemas/MythicPlus'
      raids:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                type: array
                items:
                  $ref: '#/components/schemas/Raid'
      stats:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                type: array
                items:
                  $ref: '#/components/schemas/StatGroup'
      talents:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                type: array
                items:
                  $ref: '#/components/schemas/CharacterTalentTree'
      professions:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                type: array
                items:
                  $ref: '#/components/schemas/Profession'
      honor:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                $ref: '#/components/schemas/Honor'
      reputations:
        allOf:
          - $ref: '#/components/schemas/DetailSection'
          - properties:
              data:
                type: array
                items:
                  $ref: '#/components/schemas/Reputation'
  DetailSection:
    type: object
    required: [state]
    properties:
      state:
        type: string
        description: Only ready has data. loading means ask again; missing means that the publisher has no such document.
        enum: [ready, loading, missing, failed]
      isStale:
        type: boolean
        description: The publisher could not be read, so data is older than the last logout or incomplete.
      fetchedAt:
        type: integer
        format: int64
  GearItem:
    type: object
    required:
      - slot
      - slotName
      - itemId
      - name
      - quality
      - itemLevel
      - isWeapon
      - properties
      - stats
      - effects
      - enchant
      - isEnchantMissing
      - sockets
    properties:
      slot:
        type: string
        description: The publisher's slot type, such as FINGER_1. An empty slot has no item.
      slotName:
        type: string
      itemId:
        type: integer
      name:
        type: string
      quality:
        type: string
        description: The publisher's quality type, such as EPIC.
      itemLevel:
        type: integer
        nullable: true
      subtitle:
        type: string
        description: The line under the name in the game, such as Mythic+.
      typeName:
        type: string
        description: The armor or weapon type.
      isWeapon:
        type: boolean
      properties:
        type: array
        description: The armor and weapon damage lines.
        items:
          type: string
      stats:
        type: array
        items:
          $ref: '#/components/schemas/GearStat'
      effects:
        type: array
        items:
          type: string
      enchant:
        type: string
        description: The permanent enchant. Empty when the publisher has no text for it.
        nullable: true
      isEnchantMissing:
        type: boolean
        description: True only at the level cap, on a slot that the season data lists.
      sockets:
        type: array
        items:
          $ref: '#/components/schemas/GearSocket'
      set:
        $ref: '#/components/schemas/GearSet'
  GearStat:
    type: object
    required: [type, value, text, isActive]
    properties:
      type:
        type: string
      value:
        type: integer
      text:
        type: string
      isActive:
        type: boolean
        description: False when the character's specialization cannot use the stat.
  GearSocket:
    type: object
    description: An empty socket has no gem.
    required: [name]
    properties:
      name:
        type: string
      gem:
        $ref: '#/components/schemas/GearGem'
  GearGem:
    type: object
    required: [itemId, name, effect]
    properties:
      itemId:
        type: integer
      name:
        type: string
      effect:
        type: string
  GearSet:
    type: object
    required: [name, equippedCount, itemCount, bonuses]
    properties:
      name:
        type: string
      equippedCount:
        type: integer
      itemCount:
        type: integer
      bonuses:
        type: array
        items:
          $ref: '#/components/schemas/GearSetBonus'
  GearSetBonus:
    type: object
    required: [requiredCount, text, isActive]
    properties:
      requiredCount:
        type: integer
      text:
        type: string
      isActive:
        type: boolean
  GearTotals:
    type: object
    required: [primaryStat, strength, agility, intellect, stamina, crit, haste, mastery, versatility]
    properties:
      primaryStat:
        type: string
        description: The highest of the three.
        enum: [strength, agility, intellect]
      strength:
        type: integer
      agility:
        type: integer
      intellect:
        type: integer
      stamina:
        type: integer
      crit:
        $ref: '#/components/schemas/SecondaryStat'
      haste:
        $ref: '#/components/schemas/SecondaryStat'
      mastery:
        $ref: '#/components/schemas/SecondaryStat'
      versatility:
        $ref: '#/components/schemas/SecondaryStat'
  SecondaryStat:
    type: object
    required: [percent, rating]
    properties:
      percent:
        type: number
        description: 18.2 means 18.2%.
      rating:
        type: integer
  MythicPlus:
    type: object
    required: [rating, bestRuns, weekRuns, unplayedDungeons]
    properties:
      rating:
        type: number
        description: Null without a run in the current season.
        nullable: true
      bestRuns:
        type: array
        description: The highest-scoring run of each dungeon, highest first.
        items:
          $ref: '#/components/schemas/MplusRun'
      weekRuns:
        type: array
        description: Every run that the server has seen this week, newest first.
        items:
          $ref: '#/components/schemas/MplusRun'
      unplayedDungeons:
        type: array
        items:
          $ref: '#/components/schemas/UnplayedDungeon'
  MplusRun:
    type: object
    required: [dungeonId, dungeonName, keyLevel, timed, score, durationMs, completedAt]
    properties:
      dungeonId:
        type: integer
      dungeonName:
        type: string
      keyLevel:
        type: integer
      timed:
        type: boolean
      score:
        type: number
      durationMs:
        type: integer
        format: int64
      completedAt:
        type: integer
        format: int64
  UnplayedDungeon:
    type: object
    required: [id, name]
    properties:
      id:
        type: integer
      name:
        type: string
  Raid:
    type: object
    description: This season's raids come first, then older raids with a kill, newest first.
    required: [raidId, name, expansionName, isCurrentSeason, progress, bosses]
    properties:
      raidId:
        type: integer
      name:
        type: string
      expansionName:
        type: string
        description: Empty for a raid without a kill.
      isCurrentSeason:
        type: boolean
      progress:
        type: array
        description: In ascending order of difficulty.
        items:
          $ref: '#/components/schemas/RaidProgress'
      bosses:
        type: array
        description: Every boss of a raid of this season; of an older raid, those with a kill.
        items:
          $ref: '#/components/schemas/RaidBoss'
  RaidProgress:
    type: object
    required: [difficulty, difficultyName, killed, total]
    properties:
      difficulty:
        type: string
        description: LFR, NORMAL, HEROIC or MYTHIC. Older raids have others, which difficultyName names.
      difficultyName:
        type: string
      killed:
        type: integer
      total:
        type: integer
  RaidBoss:
    type: object
    required: [id, name, kills]
    properties:
      id:
        type: integer
      name:
        type: string
      kills:
        type: array
        items:
          $ref: '#/components/schemas/RaidBossKill'
  RaidBossKill:
    type: object
    required: [difficulty, killCount, lastKillAt]
    properties:
      difficulty:
        type: string
      killCount:
        type: integer
      lastKillAt:
        type: integer
        format: int64
  StatGroup:
    type: object
    required: [id, stats]
    properties:
      id:
        type: string
        enum: [general, attributes, melee, ranged, spell, defense, resistances]
      stats:
        type: array
        items:
          $ref: '#/components/schemas/CharacterStat'
  CharacterStat:
    type: object
    required: [id, format, value]
    properties:
      id:
        type: string
      name:
        type: string
        description: The publisher's name, which only the power stat has.
      format:
        type: string
        enum: [integer, decimal, percent, range]
      value:
        type: number
      maxValue:
        type: number
        description: The upper end of a range.
      bonus:
        type: number
        description: The part of an attribute that gear and effects add.
  CharacterTalentTree:
    type: object
    required: [tree, spentPoints, selections]
    properties:
      tree:
        $ref: '#/components/schemas/TalentTree'
      spentPoints:
        type: integer
      selections:
        type: array
        items:
          $ref: '#/components/schemas/TalentSelection'
  Profession:
    type: object
    required: [id, name, isPrimary, skill, max, recipeCount]
    properties:
      id:
        type: integer
      name:
        type: string
      isPrimary:
        type: boolean
      skill:
        type: integer
      max:
        type: integer
      recipeCount:
        type: integer
  Honor:
    type: object
    required: [honor, rank, battlegrounds]
    properties:
      honor:
        type: integer
        description: Honorable kills. The publisher reports no honor points.
      rank:
        type: integer
        description: 0 is unranked.
      battlegrounds:
        type: array
        items:
          $ref: '#/components/schemas/Battleground'
  Battleground:
    type: object
    required: [id, name, played, won, lost]
    properties:
      id:
        type: integer
      name:
        type: string
      played:
        type: integer
      won:
        type: integer
      lost:
        type: integer
  Reputation:
    type: object
    description: Lists are ordered from the highest standing down.
    required: [factionId, faction, standing, tier, value, max]
    properties:
      factionId:
        type: integer
      faction:
        type: string
      standing:
        type: string
      tier:
        type: integer
        description: From 0 (Hated) to 7 (Exalted).
      value:
        type: integer
      max:
        type: integer
        description: Can be 0.
