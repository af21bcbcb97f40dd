paths:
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
schemas:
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
