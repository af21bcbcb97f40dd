package standin

import (
	"math"
	"math/rand/v2"
	"time"

	"ninefold/server/internal/game"
)

// TokenUpdatePeriod is the interval at which the publisher sets a new token price.
const TokenUpdatePeriod = 20 * time.Minute

// TokenQuote is the body of the token index. A zero field is left out of the response.
type TokenQuote struct {
	PriceCopper int64 `json:"price,omitzero"`
	UpdatedAt   int64 `json:"last_updated_timestamp,omitzero"`
}

type tokenState struct {
	// quotesByRegion replace the generated prices.
	quotesByRegion map[game.Region]TokenQuote
}

// averageTokenGold is high enough that no generated price is below 200,000 gold.
var averageTokenGold = map[game.Region]float64{
	game.RegionUS: 262_000, game.RegionEU: 224_000, game.RegionKR: 238_000, game.RegionTW: 305_000,
}

// tokenCycles add up to a daily rhythm on a weekly one and a slow drift. The amplitudes are fractions of the average.
var tokenCycles = []struct{ periodHours, amplitude float64 }{
	{7.3, 0.003}, {24, 0.014}, {61, 0.011}, {168, 0.028}, {590, 0.04},
}

// GenerateTokenQuote returns the region's invented price at instant. It depends on nothing else.
func GenerateTokenQuote(region game.Region, instant time.Time) TokenQuote {
	updatedAt := instant.Truncate(TokenUpdatePeriod)
	average := averageTokenGold[region]
	noise := rand.New(rand.NewPCG(uint64(updatedAt.Unix()), uint64(average))).Float64()
	factor := 1 + 0.002*noise
	for _, cycle := range tokenCycles {
		factor += cycle.amplitude * math.Sin(2*math.Pi*float64(updatedAt.Unix())/3600/cycle.periodHours+average)
	}
	return TokenQuote{PriceCopper: int64(average*factor) * 10_000, UpdatedAt: updatedAt.UnixMilli()}
}

// SetTokenPrice makes the region report priceCopper from now on, with a timestamp later than the previous one.
func (s *Server) SetTokenPrice(region game.Region, priceCopper int64) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	updatedAt := max(s.Clock.Now().UnixMilli(), s.getTokenQuote(region).UpdatedAt+1)
	s.token.quotesByRegion[region] = TokenQuote{PriceCopper: priceCopper, UpdatedAt: updatedAt}
}

// SetTokenQuote makes the region report exactly quote, which can be invalid.
func (s *Server) SetTokenQuote(region game.Region, quote TokenQuote) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.token.quotesByRegion[region] = quote
}

func (s *Server) getTokenQuote(region game.Region) TokenQuote {
	if quote, isSet := s.token.quotesByRegion[region]; isSet {
		return quote
	}
	return GenerateTokenQuote(region, s.Clock.Now())
}

func (s *Server) registerTokenRoutes() {
	s.token.quotesByRegion = map[game.Region]TokenQuote{}
	s.handle(namespaceDynamic, "/data/wow/token/index", func(r *apiRequest) any { return s.getTokenQuote(r.region) })
	HandleControl(s, "/token", func(input struct {
		Region      game.Region
		PriceCopper int64
	}) (any, error) {
		s.SetTokenPrice(input.Region, input.PriceCopper)
		return nil, nil
	})
}
