openapi: 3.0.3
info:
  title: Ninefold API
  version: 1.0.0
  description: >
    The contract between the Ninefold app and its server. Times are epoch milliseconds and prices are copper.
    Errors are application/problem+json with a stable code.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      responses:
        '204':
          description: The process is running.
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports whether the database answers.
      security: []
      responses:
        '204':
          description: The server can take requests.
        default:
          $ref: '#/components/responses/Problem'
  /talents/{specId}:
    get:
      operationId: getSpecTalents
      summary: Returns the class, hero and spec trees of one specialization.
      security: []
      parameters:
        - name: specId
          in: path
          required: true
          schema:
            type: integer
            minimum: 1
            maximum: 65535
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The trees, ready to draw.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpecTalents'
        default:
          $ref: '#/components/responses/Problem'
  /characters/{characterId}/loadout:
    get:
      operationId: getCharacterLoadout
      summary: Returns the active talent loadout of a current-game character.
      description: Answers 404 with the code loadout_missing when the publisher reports no active loadout.
      parameters:
        - $ref: '#/components/parameters/CharacterId'
      responses:
        '200':
          description: The loadout as the publisher reports it. It can name nodes that the current trees lack.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TalentLoadout'
        default:
          $ref: '#/components/responses/Problem'
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      description: The accessToken from /auth/exchange.
    pushToken:
      type: http
      scheme: bearer
      description: A device's push token. It authorizes only that device's events.
  parameters:
    Region:
      name: region
      in: query
      required: true
      schema:
        $ref: '#/components/schemas/Region'
    Locale:
      name: locale
      in: query
      description: The language of game names. The default is en_US.
      x-go-type-skip-optional-pointer: true
      schema:
        $ref: '#/components/schemas/Locale'
    CharacterId:
      name: characterId
      in: path
      required: true
      schema:
        type: string
        minLength: 1
        maxLength: 200
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: '#/components/schemas/Problem'
  schemas:
    Problem:
      type: object
      required: [status, code, detail]
      properties:
        status:
          type: integer
        code:
          type: string
          description: Stable and machine-readable, such as invalid_request.
        detail:
          type: string
    Region:
      type: string
      enum: [us, eu, kr, tw]
      x-go-type: game.Region
      x-go-type-import:
        path: ninefold/server/internal/game
    Locale:
      type: string
      enum: [en_US, en_GB, de_DE, fr_FR, es_ES, it_IT, pt_BR, ru_RU, ko_KR, zh_CN, zh_TW]
      default: en_US
      x-go-type: game.Locale
      x-go-type-import:
        path: ninefold/server/internal/game
    Line:
      type: string
      enum: [retail, forever]
      x-go-type: game.Line
      x-go-type-import:
        path: ninefold/server/internal/game
    SpecTalents:
      type: object
      x-go-type: talent.SpecTalents
      x-go-type-import:
        path: ninefold/server/internal/talent
      required: [specId, specName, classId, className, classTree, specTree, heroTrees, heroSelectionNodeId, nodeOrder]
      properties:
        specId:
          type: integer
        specName:
          type: string
        classId:
          type: integer
        className:
          type: string
        classTree:
          $ref: '#/components/schemas/TalentTree'
        specTree:
          $ref: '#/components/schemas/TalentTree'
        heroTrees:
          type: array
          description: In the order of the loadout string's hero selection index.
          items:
            $ref: '#/components/schemas/TalentTree'
        heroSelectionNodeId:
          type: integer
          description: The undrawn node that selects the hero tree in a loadout string. 0 when there is none.
        nodeOrder:
          type: array
          description: Every node id of the class, in the order of a loadout string's records.
          items:
            type: integer
    TalentTree:
      type: object
      x-go-type: talent.Tree
      x-go-type-import:
        path: ninefold/server/internal/talent
      required: [id, name, pointLimit, rowCount, columnCount, gates, nodes]
      properties:
        id:
          type: integer
          description: The class id, spec id or hero tree id.
        name:
          type: string
        pointLimit:
          type: integer
        rowCount:
          type: integer
        columnCount:
          type: integer
        gates:
          type: array
          description: Ascending by row.
          items:
            $ref: '#/components/schemas/TalentGate'
        nodes:
          type: array
          description: Ascending by row, then by column.
          items:
            $ref: '#/components/schemas/TalentNode'
    TalentGate:
      type: object
      description: Nodes in this row and below need requiredPoints spent in the rows above it.
      required: [row, requiredPoints]
      properties:
        row:
          type: integer
        requiredPoints:
          type: integer
    TalentNode:
      type: object
      required: [id, kind, row, column, maxRank, granted, parentIds, talents]
      properties:
        id:
          type: integer
        kind:
          type: string
          enum: [active, passive, choice, apex]
        row:
          type: integer
          description: From 0.
        column:
          type: number
          description: From 0, in steps of 0.5.
        maxRank:
          type: integer
        granted:
          type: boolean
          description: A granted node is always active and costs no point.
        parentIds:
          type: array
          items:
            type: integer
        talents:
          type: array
          description: The options of a choice node, in the game's order. Any other node has one talent.
          minItems: 1
          items:
            $ref: '#/components/schemas/Talent'
    Talent:
      type: object
      required: [id, spellId, name, descriptions]
      properties:
        id:
          type: integer
        spellId:
          type: integer
        name:
          type: string
        descriptions:
          type: array
          description: The text of each rank. An entry is empty when the publisher has none.
          items:
            type: string
        castTime:
          type: string
        cooldown:
          type: string
        range:
          type: string
        powerCost:
          type: string
    TalentLoadout:
      type: object
      x-go-type: talent.Loadout
      x-go-type-import:
        path: ninefold/server/internal/talent
      required: [specId, heroTreeId, nodes]
      properties:
        specId:
          type: integer
        heroTreeId:
          type: integer
          nullable: true
        nodes:
          type: array
          items:
            $ref: '#/components/schemas/TalentSelection'
    TalentSelection:
      type: object
      required: [nodeId, rank]
      properties:
        nodeId:
          type: integer
        rank:
          type: integer
        talentId:
          type: integer
