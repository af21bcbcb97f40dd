package standin

import (
	"fmt"
	"math"
	"slices"
	"strings"
	"time"

	"ninefold/server/internal/game"
)

const (
	petCageItemID = 82800
	// Snapshots appear every hour, this long after the hour.
	snapshotOffset = 2 * time.Minute
	// retailPriceFactor makes the current game's prices gold where Forever's are silver.
	retailPriceFactor = 60
)

// The paths of the auction lists. Format the last three with a connected realm id or a house id.
const (
	CommoditiesPath      = "/auctions/commodities"
	RealmAuctionsPath    = "/connected-realm/%d/auctions"
	HouseAuctionsPath    = "/auctions/%d"
	HouseCommoditiesPath = "/auctions/%d/commodities"
)

// Auction is a row of an auction list. It has UnitPrice, Buyout, or only Bid.
type Auction struct {
	Item      AuctionItem `json:"item"`
	Quantity  int64       `json:"quantity"`
	UnitPrice int64       `json:"unit_price,omitempty"`
	Buyout    int64       `json:"buyout,omitempty"`
	Bid       int64       `json:"bid,omitempty"`
}

// AuctionItem is the item of an Auction.
type AuctionItem struct {
	ID           int `json:"id"`
	PetSpeciesID int `json:"pet_species_id,omitempty"`
}

type auctionState struct {
	itemsByNamespace map[namespace][]Item
	auctionsByPath   map[string][]Auction
}

// SetAuctions replaces the generated rows of the list at path, in every region. The list's Last-Modified still
// changes only once an hour.
func (s *Server) SetAuctions(path string, auctions []Auction) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.auctions.auctionsByPath[path] = auctions
}

// ListAuctions returns the rows that the list at path has in the snapshot of snapshotAt.
func (s *Server) ListAuctions(region game.Region, path string, snapshotAt time.Time) []Auction {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	return s.buildAuctions(region, path, snapshotAt)
}

func (s *Server) registerAuctionRoutes() {
	s.auctions.auctionsByPath = map[string][]Auction{}
	s.registerItemRoutes()
	s.handle(namespaceDynamic, "/data/wow/auctions/commodities", func(r *apiRequest) any {
		return s.serveAuctionList(r, CommoditiesPath)
	})
	s.handle(namespaceDynamic, "/data/wow/connected-realm/{id}/auctions", func(r *apiRequest) any {
		return s.serveAuctionList(r, fmt.Sprintf(RealmAuctionsPath, r.getIntParameter("id")))
	})
	// As at the publisher, the house alone selects the market.
	s.handle(namespaceForeverDynamic, "/data/wow/ruleset/{ruleset}/auctions/{house}", func(r *apiRequest) any {
		return s.serveAuctionList(r, fmt.Sprintf(HouseAuctionsPath, r.getIntParameter("house")))
	})
	s.handle(namespaceForeverDynamic, "/data/wow/ruleset/{ruleset}/auctions/{house}/commodities", func(r *apiRequest) any {
		return s.serveAuctionList(r, fmt.Sprintf(HouseCommoditiesPath, r.getIntParameter("house")))
	})
}

func (s *Server) serveAuctionList(r *apiRequest, path string) any {
	snapshotAt := GetSnapshotTime(s.Clock.Now())
	body := object{"_links": object{"self": r.buildLink(r.namespace, "/data/wow%s", path)}}
	if auctions := s.buildAuctions(r.region, path, snapshotAt); len(auctions) > 0 {
		body["auctions"] = auctions
	}
	return modifiedBody{lastModified: snapshotAt, body: body}
}

// GetSnapshotTime returns the time of the latest auction snapshot at instant.
func GetSnapshotTime(instant time.Time) time.Time {
	return instant.Add(-snapshotOffset).Truncate(time.Hour).Add(snapshotOffset)
}

func (s *Server) buildAuctions(region game.Region, path string, snapshotAt time.Time) []Auction {
	if auctions, isSet := s.auctions.auctionsByPath[path]; isSet {
		return slices.Clone(auctions)
	}
	isRealm := strings.HasPrefix(path, "/connected-realm/")
	isRetail := isRealm || path == CommoditiesPath
	items := s.auctions.itemsByNamespace[namespaceClassicEraStatic]
	if isRetail {
		items = s.auctions.itemsByNamespace[namespaceStatic]
	}
	list := auctionList{seed: string(region) + path, snapshotAt: snapshotAt, isRetail: isRetail}

	var auctions []Auction
	for _, item := range items {
		if item.basePrice > 0 && item.IsStackable == strings.HasSuffix(path, "/commodities") {
			auctions = append(auctions, list.generateAuctions(item, AuctionItem{ID: item.ID})...)
		}
	}
	if isRealm {
		for _, pet := range auctionPets {
			auctions = append(auctions, list.generateAuctions(pet, AuctionItem{ID: petCageItemID, PetSpeciesID: pet.ID})...)
		}
	}
	return auctions
}

type auctionList struct {
	seed       string
	snapshotAt time.Time
	isRetail   bool
}

// generateAuctions returns rows whose lowest price follows a trend, a daily cycle and some noise.
func (l auctionList) generateAuctions(item Item, listedItem AuctionItem) []Auction {
	seed := hashSeed(fmt.Sprint(item.ID, l.seed))
	noise := hashSeed(fmt.Sprint(l.snapshotAt.Unix(), seed))
	phase := float64(seed%1000) + float64(l.snapshotAt.Unix())/(24*60*60)*2*math.Pi
	drift := 0.18*math.Sin(phase/float64(9+seed%14)) + 0.04*math.Sin(phase) + 0.0005*float64(noise%100)
	lowestPrice := float64(item.basePrice) * (0.85 + float64(seed%30)/100 + drift)

	auctions := make([]Auction, 2+seed%5)
	for index := range auctions {
		price := max(int64(lowestPrice*(1+0.03*float64(index))), 1)
		if l.isRetail {
			price *= retailPriceFactor
		}
		// The current game has no copper prices, and few sellers use copper beside gold.
		if l.isRetail || price > 10_000 {
			price = max(price/100, 1) * 100
		}
		auctions[index] = Auction{Item: listedItem, Quantity: 1, Buyout: price}
		if item.IsStackable {
			auctions[index] = Auction{Item: listedItem, Quantity: int64(1 + (noise>>index)%(40+400*index)), UnitPrice: price}
		}
	}
	return auctions
}
