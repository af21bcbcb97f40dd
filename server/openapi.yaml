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
  /auth/start:
    post:
      operationId: startSignIn
      summary: Returns the publisher's sign-in page and the verifier for /auth/exchange.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [region]
              properties:
                region:
                  $ref: '#/components/schemas/Region'
      responses:
        '200':
          description: The sign-in has started and lasts 30 minutes.
          content:
            application/json:
              schema:
                type: object
                required: [authorizeUrl, verifier]
                properties:
                  authorizeUrl:
                    type: string
                  verifier:
                    type: string
        default:
          $ref: '#/components/responses/Problem'
  /auth/callback:
    get:
      operationId: receiveAuthorization
      summary: Receives the publisher's redirect.
      security: []
      parameters:
        - { name: state, in: query, required: true, schema: { type: string, maxLength: 200 } }
        - { name: code, in: query, schema: { type: string, maxLength: 2000 } }
        - { name: error, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '302':
          description: >
            Redirects to /auth/complete with code, or with error set to access_denied, scope_declined or
            publisher_unavailable.
          headers:
            Location:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Problem'
  /auth/complete:
    get:
      operationId: showSignInComplete
      summary: The address that the app's sign-in sheet intercepts. It has no content of its own.
      security: []
      responses:
        '204':
          description: Nothing to show.
  /auth/exchange:
    post:
      operationId: exchangeCode
      summary: Redeems a code for a session. The code works once, for 5 minutes, and only with its verifier.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, region, verifier]
              properties:
                code:
                  type: string
                  maxLength: 200
                region:
                  $ref: '#/components/schemas/Region'
                verifier:
                  type: string
                  maxLength: 200
      responses:
        '200':
          description: The session, which lasts 30 days.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        default:
          $ref: '#/components/responses/Problem'
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the bearer token.
      responses:
        '204':
          description: The token is revoked.
        default:
          $ref: '#/components/responses/Problem'
  /account:
    delete:
      operationId: deleteAccount
      summary: Deletes the account with its sessions, characters, alerts and devices.
      responses:
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Problem'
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
  /token:
    get:
      operationId: getTokenPrice
      summary: Returns a region's latest token price.
      description: Answers 404 token_price_unknown while the publisher has reported no usable price.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
      responses:
        '200':
          description: The latest price.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenSnapshot'
        default:
          $ref: '#/components/responses/Problem'
  /token/history:
    get:
      operationId: getTokenHistory
      summary: Lists a region's token prices of the last 30 days, oldest first.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
        - name: after
          in: query
          description: Only prices with a later updatedAt are listed.
          x-go-type-skip-optional-pointer: true
          schema:
            type: integer
            format: int64
            minimum: 0
            maximum: 253402300799999
      responses:
        '200':
          description: The prices.
          content:
            application/json:
              schema:
                type: object
                required: [snapshots]
                properties:
                  snapshots:
                    type: array
                    items:
                      $ref: '#/components/schemas/TokenSnapshot'
        default:
          $ref: '#/components/responses/Problem'
  /alerts:
    get:
      operationId: listAlerts
      summary: Lists the account's price alerts, oldest first.
      parameters:
        - name: region
          in: query
          description: Without it, the alerts of every region are listed.
          x-go-type-skip-optional-pointer: true
          schema:
            $ref: '#/components/schemas/Region'
      responses:
        '200':
          description: The alerts.
          content:
            application/json:
              schema:
                type: object
                required: [alerts]
                properties:
                  alerts:
                    type: array
                    items:
                      $ref: '#/components/schemas/PriceAlert'
        default:
          $ref: '#/components/responses/Problem'
    put:
      operationId: saveAlert
      summary: Creates one alert, or changes the alert with id.
      description: >
        Answers 409 alert_limit_reached for a sixth alert in a region, 409 alert_duplicate when another alert has the
        same target and direction, 409 alert_changed when version (or, without one, lastFiredAt) is not the current
        one, and 404 alert_not_found when the alert was deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PriceAlertInput'
      responses:
        '200':
          description: The stored alert.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceAlert'
        default:
          $ref: '#/components/responses/Problem'
  /alerts/{alertId}:
    delete:
      operationId: deleteAlert
      summary: Deletes an alert, unless it has changed since the client read it.
      parameters:
        - name: alertId
          in: path
          required: true
          schema:
            type: string
            format: uuid
        - name: version
          in: query
          required: true
          schema:
            type: integer
            format: int32
            minimum: 1
      responses:
        '204':
          description: The alert is deleted.
        default:
          $ref: '#/components/responses/Problem'
  /push-token:
    put:
      operationId: registerDevice
      summary: Issues a push token for this device, or confirms the one that it has.
      description: Only the server issues tokens. Any other pushToken is replaced by the one in the response.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                pushToken:
                  type: string
                  maxLength: 200
                  description: The token that the device holds. It is revoked if it belongs to another account.
                  x-go-type-skip-optional-pointer: true
      responses:
        '200':
          description: The token to use from now on.
          content:
            application/json:
              schema:
                type: object
                required: [pushToken]
                properties:
                  pushToken:
                    type: string
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: revokeDevice
      summary: Revokes the push token that authorizes the request.
      security:
        - pushToken: []
      responses:
        '204':
          description: The token is revoked and its pending events are deleted.
        default:
          $ref: '#/components/responses/Problem'
  /push-events:
    get:
      operationId: listPushEvents
      summary: Lists the events that the device has not acknowledged, oldest first, at most 100.
      security:
        - pushToken: []
      responses:
        '200':
          description: The pending events.
          content:
            application/json:
              schema:
                type: object
                required: [events]
                properties:
                  events:
                    type: array
                    items:
                      $ref: '#/components/schemas/AlertEvent'
        default:
          $ref: '#/components/responses/Problem'
  /push-events/{eventId}:
    delete:
      operationId: acknowledgePushEvent
      summary: Acknowledges an event for this device. Repeating the request changes nothing.
      security:
        - pushToken: []
      parameters:
        - name: eventId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The event is no longer pending.
        default:
          $ref: '#/components/responses/Problem'
  /alert-email:
    get:
      operationId: getAlertEmail
      summary: Returns the account's email subscription.
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertEmail'
        default:
          $ref: '#/components/responses/Problem'
    put:
      operationId: saveAlertEmail
      summary: Mails a confirmation code to an address. For the confirmed address, only the language changes.
      description: >
        Answers 400 email_invalid, 409 email_unavailable without SMTP settings, 429 email_rate_limited after 3 mails
        an hour for an account or 5 a day for an address, and 503 email_not_sent.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [address, language]
              properties:
                address:
                  type: string
                  maxLength: 254
                language:
                  $ref: '#/components/schemas/MailLanguage'
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertEmail'
        default:
          $ref: '#/components/responses/Problem'
    delete:
      operationId: deleteAlertEmail
      summary: Deletes the account's address.
      responses:
        '204':
          description: The account has no address.
        default:
          $ref: '#/components/responses/Problem'
  /alert-email/confirm:
    post:
      operationId: confirmAlertEmail
      summary: Confirms the pending address with its code.
      description: Answers 400 email_code_wrong, or 409 email_code_expired after 15 minutes or 5 attempts.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code:
                  type: string
                  pattern: '^[0-9]{6}$'
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertEmail'
        default:
          $ref: '#/components/responses/Problem'
  /unsubscribe:
    parameters:
      - name: token
        in: query
        required: true
        schema:
          type: string
          maxLength: 200
      - name: language
        in: query
        required: true
        schema:
          $ref: '#/components/schemas/MailLanguage'
    get:
      operationId: getUnsubscribePage
      summary: Shows the page behind a mail's unsubscribe link. It changes nothing, because mail scanners open links.
      security: []
      responses:
        '200':
          description: A page with one button.
          content:
            text/html: {}
        default:
          $ref: '#/components/responses/Problem'
    post:
      operationId: unsubscribe
      summary: Deletes the address that the token belongs to. It is also the one-click target of RFC 8058.
      security: []
      responses:
        '200':
          description: A page that confirms it.
          content:
            text/html: {}
        default:
          $ref: '#/components/responses/Problem'
  /auctions:
    get:
      operationId: searchAuctions
      summary: Searches item names and returns one page of 50 with their prices.
      description: >
        Matches a substring of the name in the locale or in English, ignoring case and accents. The first request
        for a market starts its load; repeat the request while a status is loading.
        Problem codes: query_too_short, unknown_market.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
        - &auctionLine
          name: line
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/Line'
        - &auctionRuleset
          name: ruleset
          in: query
          description: A key or a name from /auctions/rulesets, in any case, or the publisher's id. Forever requires it.
          x-go-type-skip-optional-pointer: true
          schema:
            type: string
            maxLength: 40
        - &auctionFaction
          name: faction
          in: query
          description: Forever requires it.
          x-go-type-skip-optional-pointer: true
          schema:
            $ref: '#/components/schemas/AuctionFaction'
        - &auctionRealm
          name: connectedRealmId
          in: query
          description: Adds a realm's items to the current game's regional commodities.
          x-go-type-skip-optional-pointer: true
          schema:
            type: integer
            minimum: 1
        - name: q
          in: query
          required: true
          description: At least 3 characters. A Hangul syllable or Han character counts as two.
          schema:
            type: string
            maxLength: 100
        - name: page
          in: query
          x-go-type-skip-optional-pointer: true
          schema:
            type: integer
            minimum: 1
            maximum: 1000
            default: 1
      responses:
        '200':
          description: One page of matches.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuctionPage'
        default:
          $ref: '#/components/responses/Problem'
  /auctions/prices:
    get:
      operationId: getAuctionPrices
      summary: Returns the prices and 14 days of history of chosen items in one market.
      description: >
        Without ids it only starts the market's load and reports its status. Unknown ids are left out.
        Problem codes: unknown_market.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
        - *auctionLine
        - *auctionRuleset
        - *auctionFaction
        - *auctionRealm
        - name: itemIds
          in: query
          explode: false
          x-go-type-skip-optional-pointer: true
          schema:
            $ref: '#/components/schemas/AuctionIdList'
        - name: petSpeciesIds
          in: query
          explode: false
          x-go-type-skip-optional-pointer: true
          schema:
            $ref: '#/components/schemas/AuctionIdList'
      responses:
        '200':
          description: The items that the catalog knows.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuctionPriceList'
        default:
          $ref: '#/components/responses/Problem'
  /auctions/realms:
    get:
      operationId: listAuctionRealms
      summary: Lists the current game's realms in a region.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
        - $ref: '#/components/parameters/Locale'
      responses:
        '200':
          description: The realms, by name. Connected realms share one auction house.
          content:
            application/json:
              schema:
                type: object
                required: [realms]
                properties:
                  realms:
                    type: array
                    items:
                      $ref: '#/components/schemas/AuctionRealm'
        default:
          $ref: '#/components/responses/Problem'
  /auctions/rulesets:
    get:
      operationId: listAuctionRulesets
      summary: Lists Forever's rulesets in a region.
      security: []
      parameters:
        - $ref: '#/components/parameters/Region'
      responses:
        '200':
          description: The rulesets. Each has a house for every faction.
          content:
            application/json:
              schema:
                type: object
                required: [rulesets]
                properties:
                  rulesets:
                    type: array
                    items:
                      $ref: '#/components/schemas/AuctionRuleset'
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
    Session:
      type: object
      required: [region, accessToken, expiresAt, accountId, battletag]
      properties:
        region:
          $ref: '#/components/schemas/Region'
        accessToken:
          type: string
        expiresAt:
          type: integer
          format: int64
        accountId:
          type: string
        battletag:
          type: string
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
    TokenSnapshot:
      type: object
      required: [region, priceCopper, updatedAt]
      x-go-type: tokenprice.Snapshot
      x-go-type-import:
        path: ninefold/server/internal/tokenprice
      properties:
        region:
          $ref: '#/components/schemas/Region'
        priceCopper:
          type: integer
          format: int64
        updatedAt:
          type: integer
          format: int64
    AlertDirection:
      type: string
      enum: [above, below]
    AlertTargetGold:
      type: integer
      format: int64
      minimum: 1
      maximum: 10000000
    PriceAlert:
      type: object
      required: [id, region, targetGold, direction, state, lastFiredAt, version]
      x-go-type: alert.Alert
      x-go-type-import:
        path: ninefold/server/internal/alert
      properties:
        id:
          type: string
          format: uuid
        region:
          $ref: '#/components/schemas/Region'
        targetGold:
          $ref: '#/components/schemas/AlertTargetGold'
        direction:
          $ref: '#/components/schemas/AlertDirection'
        state:
          type: string
          enum: [active, triggered, disabled]
        lastFiredAt:
          type: integer
          format: int64
          nullable: true
        version:
          type: integer
          format: int32
          description: Increases with every change, firing included.
    PriceAlertInput:
      type: object
      required: [region, targetGold, direction]
      x-go-type: alert.Input
      x-go-type-import:
        path: ninefold/server/internal/alert
      properties:
        id:
          type: string
          format: uuid
          description: The server generates one for a new alert that has none.
        region:
          $ref: '#/components/schemas/Region'
        targetGold:
          $ref: '#/components/schemas/AlertTargetGold'
        direction:
          $ref: '#/components/schemas/AlertDirection'
        state:
          type: string
          enum: [active, disabled]
          description: The default is active.
        version:
          type: integer
          format: int32
          minimum: 1
          description: The version that the client last read. A new alert has none.
        lastFiredAt:
          type: integer
          format: int64
          nullable: true
          description: The value that the client last read. It is compared only when there is no version, and never stored.
    AlertEvent:
      type: object
      required: [id, alertId, region, targetGold, direction, priceCopper, firedAt]
      x-go-type: alert.Event
      x-go-type-import:
        path: ninefold/server/internal/alert
      properties:
        id:
          type: string
          format: uuid
        alertId:
          type: string
          format: uuid
        region:
          $ref: '#/components/schemas/Region'
        targetGold:
          $ref: '#/components/schemas/AlertTargetGold'
        direction:
          $ref: '#/components/schemas/AlertDirection'
        priceCopper:
          type: integer
          format: int64
        firedAt:
          type: integer
          format: int64
    MailLanguage:
      type: string
      enum: [en, ko]
      x-go-type: notification.Language
      x-go-type-import:
        path: ninefold/server/internal/notification
    AlertEmail:
      type: object
      required: [status]
      x-go-type: notification.Subscription
      x-go-type-import:
        path: ninefold/server/internal/notification
      properties:
        status:
          type: string
          enum: [unavailable, none, pending, confirmed]
          description: It is unavailable when the server has no SMTP settings.
        address:
          type: string
        language:
          $ref: '#/components/schemas/MailLanguage'
    AuctionFaction:
      type: string
      enum: [alliance, horde, neutral]
    AuctionIdList:
      type: array
      maxItems: 50
      items:
        type: integer
        format: int32
        minimum: 1
    AuctionRealm:
      type: object
      x-go-type: auction.Realm
      x-go-type-import:
        path: ninefold/server/internal/auction
      required: [connectedRealmId, slug, name]
      properties:
        connectedRealmId:
          type: integer
        slug:
          type: string
        name:
          type: string
    AuctionRuleset:
      type: object
      required: [key, name]
      properties:
        key:
          type: string
        name:
          type: string
    AuctionLoadStatus:
      type: string
      description: After a failure the server tries again by itself.
      enum: [loading, ready, failed]
    AuctionMarketStatus:
      type: object
      required: [prices, snapshotAt, catalog, catalogItemCount]
      properties:
        prices:
          $ref: '#/components/schemas/AuctionLoadStatus'
        snapshotAt:
          type: integer
          format: int64
          nullable: true
          description: The time of the oldest snapshot behind the prices.
        catalog:
          $ref: '#/components/schemas/AuctionLoadStatus'
        catalogItemCount:
          type: integer
          description: The item names loaded so far, while the catalog is not ready.
    AuctionItem:
      type: object
      required:
        - itemId
        - petSpeciesId
        - itemName
        - quality
        - itemLevel
        - itemClassId
        - itemSubclassId
        - isCommodity
        - priceCopper
        - quantityAtPrice
        - quantity
        - costOf100Copper
        - snapshotAt
      properties:
        itemId:
          type: integer
        petSpeciesId:
          type: integer
          description: 0 unless the item is a caged pet.
        itemName:
          type: string
        quality:
          type: string
        itemLevel:
          type: integer
        itemClassId:
          type: integer
        itemSubclassId:
          type: integer
        isCommodity:
          type: boolean
          description: Whether the current game sells it across the region instead of on one realm.
        priceCopper:
          type: integer
          format: int64
          nullable: true
          description: The lowest unit price, or null when none is for sale.
        quantityAtPrice:
          type: integer
          format: int64
        quantity:
          type: integer
          format: int64
        costOf100Copper:
          type: integer
          format: int64
          nullable: true
          description: The cost of the cheapest 100 units, or null when fewer are for sale.
        snapshotAt:
          type: integer
          format: int64
          nullable: true
          description: The time of the snapshot that lists the item.
    AuctionPage:
      type: object
      x-go-type: auction.Page
      x-go-type-import:
        path: ninefold/server/internal/auction
      required: [items, hasMore, totalCount, status]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AuctionItem'
        hasMore:
          type: boolean
        totalCount:
          type: integer
          description: The matches on all pages, or 0 on a page past the last.
        status:
          $ref: '#/components/schemas/AuctionMarketStatus'
    AuctionPriceList:
      type: object
      x-go-type: auction.PriceList
      x-go-type-import:
        path: ninefold/server/internal/auction
      required: [items, status]
      properties:
        items:
          type: array
          items:
            allOf:
              - $ref: '#/components/schemas/AuctionItem'
              - type: object
                required: [history]
                properties:
                  history:
                    type: array
                    description: The last known price in each 3-hour interval that had a listing, oldest first.
                    items:
                      type: object
                      required: [time, priceCopper]
                      properties:
                        time:
                          type: integer
                          format: int64
                        priceCopper:
                          type: integer
                          format: int64
        status:
          $ref: '#/components/schemas/AuctionMarketStatus'
