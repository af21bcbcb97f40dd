paths:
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
schemas:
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
