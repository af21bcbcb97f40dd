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
        '200':
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports whether the database answers.
      security: []
      responses:
        '200':
          description: The server can take requests.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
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
  Health:
    type: object
    required: [status]
    properties:
      status:
        type: string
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
