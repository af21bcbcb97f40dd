paths:
  /characters:
    get:
      operationId: listCharacters
      summary: Lists the account's characters in one region, from the database.
      description: >
        Starts a refresh when the data in this locale is older than 5 minutes. Failed rows are retried after 30 seconds.
      parameters:
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The roster. pendingCount is above 0 while rows are loading.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CharacterList'
        default:
          $ref: '#/components/responses/Problem'
  /characters/refresh:
    post:
      operationId: refreshCharacters
      summary: Starts a refresh, unless the account requested one in the last 10 seconds.
      parameters:
        - name: region
          in: query
          description: Without it, the region and the locale are those of the account's latest refresh.
          schema:
            $ref: '#/components/schemas/Region'
        - $ref: '#/components/parameters/Locale'
      responses:
        '202':
          description: The roster as the refresh starts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CharacterList'
        default:
          $ref: '#/components/responses/Problem'
  /characters/discover:
    post:
      operationId: discoverCharacters
      summary: Looks for new characters in every region.
      description: >
        Answers 409 publisher_sign_in_required once the player's publisher token has expired, and 429 when called
        again within 10 seconds.
      parameters:
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The rosters were read. New rows load in the background.
          content:
            application/json:
              schema:
                type: object
                required: [addedCount, roster]
                properties:
                  addedCount:
                    type: integer
                    description: New characters in the requested region.
                  roster:
                    $ref: '#/components/schemas/CharacterList'
        default:
          $ref: '#/components/responses/Problem'
  /characters/{characterId}/preferences:
    patch:
      operationId: updateCharacterPreferences
      summary: Pins, unpins, hides or unhides a character. An omitted field keeps its value.
      parameters:
        - $ref: '#/components/parameters/CharacterId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              minProperties: 1
              properties:
                pinned:
                  type: boolean
                hidden:
                  type: boolean
      responses:
        '204':
          description: Saved.
        default:
          $ref: '#/components/responses/Problem'
schemas:
  CharacterList:
    type: object
    required: [characters, pendingCount, maxLevel, updatedAt, failure, otherRegions]
    properties:
      characters:
        type: array
        description: Both game lines, hidden rows included, ordered by level and then item level, highest first.
        items:
          $ref: '#/components/schemas/Character'
      pendingCount:
        type: integer
      maxLevel:
        type: integer
        description: The current game's level cap.
      updatedAt:
        type: integer
        format: int64
        nullable: true
        description: When the publisher last answered for this roster; null if it never has.
      failure:
        type: string
        nullable: true
        description: >
          Why the roster or some rows could not be updated: publisher_unavailable or quota_exhausted. A roster that
          has never been read can also have publisher_sign_in_required, or publisher_forbidden, for which the game's
          data-sharing setting is a possible cause.
      otherRegions:
        type: array
        description: The other regions in which the account has characters, largest first.
        items:
          $ref: '#/components/schemas/RegionCharacterCount'
  RegionCharacterCount:
    type: object
    x-go-type: character.RegionCount
    x-go-type-import:
      path: ninefold/server/internal/character
    required: [region, count]
    properties:
      region:
        $ref: '#/components/schemas/Region'
      count:
        type: integer
  Character:
    type: object
    required:
      - id
      - region
      - line
      - name
      - realmSlug
      - realmName
      - rulesetName
      - level
      - classId
      - className
      - raceName
      - guildName
      - faction
      - specId
      - specName
      - itemLevel
      - mplusScore
      - portraitId
      - status
      - pending
      - failed
      - pinned
      - hidden
      - lastLogoutAt
      - fetchedAt
      - vault
    properties:
      id:
        type: string
        description: Opaque, and not limited to ASCII.
      region:
        $ref: '#/components/schemas/Region'
      line:
        $ref: '#/components/schemas/Line'
      name:
        type: string
        description: Includes the surname for Forever.
      realmSlug:
        type: string
        description: Empty for Forever.
      realmName:
        type: string
        description: Like the other names, empty when it is unknown or does not apply.
      rulesetName:
        type: string
      level:
        type: integer
      classId:
        type: integer
      className:
        type: string
      raceName:
        type: string
      guildName:
        type: string
      faction:
        type: string
        enum: [alliance, horde, neutral]
      specId:
        type: integer
        nullable: true
        description: Forever has its own specialization ids.
      specName:
        type: string
      itemLevel:
        type: integer
        nullable: true
      mplusScore:
        type: number
        format: double
        nullable: true
        description: This season's rating, unrounded.
      portraitId:
        type: string
        nullable: true
        description: The id for the media kind portrait; null without a profile. Random, because that route is public.
      status:
        type: string
        enum: [listed, available, no_profile, unavailable]
        description: >
          listed has only the roster fields so far. no_profile is below level 10 and needs no warning.
          unavailable was renamed, transferred or deleted, or its data is not shared.
      pending:
        type: boolean
        description: The row is waiting for a refresh.
      failed:
        type: boolean
        description: The last refresh failed in whole or in part, and the row keeps its earlier data.
      pinned:
        type: boolean
      hidden:
        type: boolean
      lastLogoutAt:
        type: integer
        format: int64
        nullable: true
      fetchedAt:
        type: integer
        format: int64
      vault:
        description: Null unless the character is an available current-game character at the level cap.
        nullable: true
        allOf:
          - $ref: '#/components/schemas/VaultStatus'
  CharacterEvent:
    type: object
    description: The data of the live event "character", which reports one refreshed row.
    required: [region, locale, pendingCount, character]
    properties:
      region:
        $ref: '#/components/schemas/Region'
      locale:
        $ref: '#/components/schemas/Locale'
      pendingCount:
        type: integer
      character:
        $ref: '#/components/schemas/Character'
  RosterEvent:
    type: object
    description: The data of the live event "roster", which ends a refresh. The client reads the list again.
    required: [region]
    properties:
      region:
        $ref: '#/components/schemas/Region'
