paths:
  /vault/content:
    get:
      operationId: getVaultContent
      summary: Lists the raids, bosses and dungeons that count this season.
      parameters:
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The season's content.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VaultContent'
        default:
          $ref: '#/components/responses/Problem'
  /characters/{characterId}/vault/edits/{row}:
    parameters:
      - $ref: '#/components/parameters/CharacterId'
      - name: row
        in: path
        required: true
        schema:
          type: string
          enum: [raid, dungeons, world]
    put:
      operationId: saveVaultEdit
      summary: Sets a floor on a row's count until the reset.
      description: >
        Refusals: vault_count_out_of_range (400) outside 1 to the last slot's threshold; vault_count_not_raised (409)
        at or below the observed count; vault_week_ended (409); vault_not_applicable (409) without a vault.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [count, weekStart]
              properties:
                count:
                  type: integer
                weekStart:
                  type: integer
                  format: int64
                  description: The weekStart of the vault that the player edited.
      responses:
        '200':
          description: The vault with the edit.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VaultStatus'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteVaultEdit
      summary: Undoes this week's edit of a row.
      responses:
        '200':
          description: The vault without the edit.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VaultStatus'
        default:
          $ref: '#/components/responses/Problem'
schemas:
  VaultStatus:
    type: object
    description: One character's Great Vault for one week, derived from what the publisher shows at each logout.
    x-go-type: vault.Status
    x-go-type-import:
      path: ninefold/server/internal/vault
    required: [characterId, weekStart, weekEnd, raidKills, dungeonRuns, worldActivities, slotsUnlocked, rows, history]
    properties:
      characterId:
        type: string
      weekStart:
        type: integer
        format: int64
      weekEnd:
        type: integer
        format: int64
      raidKills:
        type: integer
        minimum: 0
      dungeonRuns:
        type: array
        description: The key level of each run, best first. A run with no known key level is 0.
        items:
          type: integer
          minimum: 0
      worldActivities:
        type: integer
        minimum: 0
      slotsUnlocked:
        type: integer
        minimum: 0
        maximum: 9
      lastLogoutAt:
        type: integer
        format: int64
        description: The logout that the data comes from. Absent until the character has been loaded.
      rows:
        type: object
        required: [raid, dungeons, world]
        properties:
          raid:
            $ref: '#/components/schemas/VaultRow'
          dungeons:
            $ref: '#/components/schemas/VaultRow'
          world:
            $ref: '#/components/schemas/VaultRow'
      history:
        type: array
        description: The tracked weeks among the past four, oldest first.
        maxItems: 4
        items:
          type: object
          required: [weekStart, slotsUnlocked]
          properties:
            weekStart:
              type: integer
              format: int64
            slotsUnlocked:
              type: integer
              minimum: 0
              maximum: 9
  VaultRow:
    type: object
    required: [count, observedCount, remainingCount, accuracy, slots, activities]
    properties:
      count:
        type: integer
        minimum: 0
        description: The larger of observedCount and the player's edit.
      observedCount:
        type: integer
        minimum: 0
      remainingCount:
        type: integer
        minimum: 0
        description: The activities that the next slot needs; 0 when all three are unlocked.
      accuracy:
        type: string
        enum: [exact, estimated, lowerBound, edited]
      trackedSince:
        type: integer
        format: int64
        description: Without a baseline, the logout from which this row's counters are followed.
      isIncomplete:
        type: boolean
        description: A document of the latest logout could not be read, so the row may lack that session.
      slots:
        type: array
        minItems: 3
        maxItems: 3
        items:
          $ref: '#/components/schemas/VaultSlot'
      activities:
        type: array
        description: The observed activities, best first.
        items:
          $ref: '#/components/schemas/VaultActivity'
  VaultGrade:
    type: object
    description: How hard an activity was, and its reward. A property that is unknown or does not apply is absent.
    properties:
      difficulty:
        type: string
        enum: [LFR, NORMAL, HEROIC, MYTHIC]
      level:
        type: integer
        description: The key level or the world tier.
      itemLevel:
        type: integer
        description: Absent when the season data does not cover the current season.
      isMinimum:
        type: boolean
        description: Only a Mythic kill counter proves the run, so it may have been a keystone run of any level.
  VaultSlot:
    allOf:
      - $ref: '#/components/schemas/VaultGrade'
      - type: object
        required: [threshold, isUnlocked]
        properties:
          threshold:
            type: integer
          isUnlocked:
            type: boolean
          upgrade:
            description: Completing count more activities of this grade raises the slot to its itemLevel.
            allOf:
              - $ref: '#/components/schemas/VaultGrade'
              - type: object
                required: [count]
                properties:
                  count:
                    type: integer
                    minimum: 1
  VaultActivity:
    allOf:
      - $ref: '#/components/schemas/VaultGrade'
      - type: object
        required: [kind]
        properties:
          kind:
            type: string
            enum: [boss, keystone, dungeon, delve, prey, weeklyQuest]
          sourceId:
            type: integer
            description: The journal encounter of a boss, the keystone dungeon of a keystone, the journal instance of a dungeon.
          completedAt:
            type: integer
            format: int64
          isOverTime:
            type: boolean
  VaultContent:
    type: object
    description: The names behind VaultActivity.sourceId.
    x-go-type: vault.Content
    x-go-type-import:
      path: ninefold/server/internal/vault
    required: [raids, dungeons]
    properties:
      raids:
        type: array
        description: Empty when the season data does not cover the current season.
        items:
          type: object
          required: [id, name, bosses]
          properties:
            id:
              type: integer
            name:
              type: string
            bosses:
              type: array
              items:
                type: object
                required: [id, name]
                properties:
                  id:
                    type: integer
                  name:
                    type: string
      dungeons:
        type: array
        items:
          type: object
          required: [id, instanceId, name]
          properties:
            id:
              type: integer
              description: The keystone dungeon id.
            instanceId:
              type: integer
            name:
              type: string
