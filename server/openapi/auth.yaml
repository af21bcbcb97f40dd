paths:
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
schemas:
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
