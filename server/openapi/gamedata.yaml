paths:
  /week:
    get:
      operationId: getWeek
      summary: Returns the current vault week. Later resets follow at intervals of exactly seven days.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
      responses:
        '200':
          description: The publisher's current period, or the default schedule until the publisher has reported one.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Week'
        default:
          $ref: '#/components/responses/Problem'
  /affixes:
    get:
      operationId: getAffixes
      summary: Returns this week's keystone affixes.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The affixes. During a publisher outage they can be last week's, which weekStart shows.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeeklyAffixes'
        default:
          $ref: '#/components/responses/Problem'
  /classes:
    get:
      operationId: listClasses
      summary: Returns the current game's classes and their specializations.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The classes, by id.
          content:
            application/json:
              schema:
                type: object
                required: [classes]
                properties:
                  classes:
                    type: array
                    items:
                      $ref: '#/components/schemas/PlayableClass'
        default:
          $ref: '#/components/responses/Problem'
  /media/{kind}/{id}:
    get:
      operationId: getMedia
      summary: Returns an icon or a portrait.
      security: []
      parameters:
        - name: kind
          in: path
          required: true
          schema:
            type: string
            enum: [item, forever-item, spell, forever-spell, affix, class, spec, portrait]
            x-go-type: media.Kind
            x-go-type-import:
              path: ninefold/server/internal/media
        - { name: id, in: path, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
        - $ref: '#/components/parameters/Region'
      responses:
        '200':
          description: A JPEG or PNG picture.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/*:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Problem'
schemas:
  Week:
    type: object
    required: [weekStart, nextResetAt]
    properties:
      weekStart:
        type: integer
        format: int64
      nextResetAt:
        type: integer
        format: int64
  WeeklyAffixes:
    type: object
    required: [weekStart, fetchedAt, affixes]
    properties:
      weekStart:
        type: integer
        format: int64
      fetchedAt:
        type: integer
        format: int64
      affixes:
        type: array
        items:
          $ref: '#/components/schemas/Affix'
  Affix:
    type: object
    x-go-type: gamedata.Affix
    x-go-type-import:
      path: ninefold/server/internal/gamedata
    required: [id, name, description, startingLevel, maxLevel]
    properties:
      id:
        type: integer
      name:
        type: string
      description:
        type: string
      startingLevel:
        type: integer
      maxLevel:
        type: integer
        nullable: true
        description: The highest key level with this affix, or null when it has no upper limit.
  PlayableClass:
    type: object
    x-go-type: gamedata.Class
    x-go-type-import:
      path: ninefold/server/internal/gamedata
    required: [id, name, specs]
    properties:
      id:
        type: integer
      name:
        type: string
      specs:
        type: array
        items:
          type: object
          required: [id, name]
          properties:
            id:
              type: integer
            name:
              type: string
