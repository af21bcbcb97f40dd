package auction

import (
	"cmp"
	"context"
	"slices"
	"strconv"
	"strings"
	"time"

	"ninefold/server/internal/cache"
	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
	"ninefold/server/internal/season"
)

const realmListMaxAge = 24 * time.Hour

// MarketKind says which of the publisher's auction lists a Market is.
type MarketKind string

// The kinds of Market.
const (
	// KindCommodities holds the stackable items of a whole region in the current game.
	KindCommodities MarketKind = "commodities"
	// KindRealm holds the other items of one connected realm in the current game.
	KindRealm MarketKind = "realm"
	// KindHouse holds every item of one ruleset and faction in Forever.
	KindHouse MarketKind = "house"
)

// Market is a set of listings that is replaced as a whole.
type Market struct {
	Region game.Region
	Kind   MarketKind
	// PublisherID is the connected realm id or the house id.
	PublisherID int
	// RulesetID is the publisher's ruleset id of a house.
	RulesetID int
}

func (m Market) getLine() game.Line {
	if m.Kind == KindHouse {
		return game.LineForever
	}
	return game.LineRetail
}

// Selection is a player's choice of markets. Ruleset and Faction apply to Forever, ConnectedRealmID to the current
// game, where 0 selects the commodities alone.
type Selection struct {
	Region           game.Region
	Line             game.Line
	Ruleset          string
	Faction          string
	ConnectedRealmID int
}

// Realm is a realm of the current game. Realms with one ConnectedRealmID share a market.
type Realm struct {
	ConnectedRealmID int    `json:"connectedRealmId"`
	Slug             string `json:"slug"`
	Name             string `json:"name"`
}

// TranslatedRealm is a realm with its name in every language, stored as CatalogItem.Names is.
type TranslatedRealm struct {
	ConnectedRealmID int
	Slug             string
	Names            map[game.Locale]string
}

// ListRealms returns the realms of region, ordered by their name in locale.
func (s *Service) ListRealms(ctx context.Context, region game.Region, locale game.Locale) ([]Realm, error) {
	translatedRealms, err := s.loadRealms(ctx, region)
	if err != nil {
		return nil, err
	}
	realms := make([]Realm, len(translatedRealms))
	for index, realm := range translatedRealms {
		name := cmp.Or(realm.Names[locale], realm.Names[game.LocaleEnglish], realm.Slug)
		realms[index] = Realm{ConnectedRealmID: realm.ConnectedRealmID, Slug: realm.Slug, Name: name}
	}
	slices.SortFunc(realms, func(a, b Realm) int { return cmp.Compare(NewSearchText(a.Name), NewSearchText(b.Name)) })
	return realms, nil
}

// ListRulesets returns the Forever rulesets that exist in region.
func (s *Service) ListRulesets(region game.Region) []season.Ruleset {
	return slices.DeleteFunc(slices.Clone(s.Rulesets), func(ruleset season.Ruleset) bool {
		return !slices.Contains(ruleset.Regions, region)
	})
}

func (s *Service) loadRealms(ctx context.Context, region game.Region) ([]TranslatedRealm, error) {
	entry, err := cache.Load(ctx, s.Cache, cache.Key{Name: "auction-realms", Region: region},
		cache.Dynamic(realmListMaxAge),
		func(ctx context.Context) ([]TranslatedRealm, error) { return s.Source.FetchRealms(ctx, region) })
	return entry.Value, err
}

// resolveMarkets accepts only markets that exist, which bounds the work that callers can start.
func (s *Service) resolveMarkets(ctx context.Context, selection Selection) ([]Market, error) {
	if selection.Line == game.LineForever {
		return s.resolveHouse(selection)
	}
	commodities := Market{Region: selection.Region, Kind: KindCommodities}
	if selection.ConnectedRealmID == 0 {
		return []Market{commodities}, nil
	}
	realms, err := s.loadRealms(ctx, selection.Region)
	if err != nil {
		return nil, err
	}
	isSelected := func(realm TranslatedRealm) bool { return realm.ConnectedRealmID == selection.ConnectedRealmID }
	if !slices.ContainsFunc(realms, isSelected) {
		return nil, problem.New(problem.Invalid, "unknown_market",
			"region %s has no connectedRealmId %d", selection.Region, selection.ConnectedRealmID)
	}
	return []Market{commodities, {Region: selection.Region, Kind: KindRealm, PublisherID: selection.ConnectedRealmID}}, nil
}

func (s *Service) resolveHouse(selection Selection) ([]Market, error) {
	for _, ruleset := range s.ListRulesets(selection.Region) {
		if houseID, hasHouse := ruleset.Houses[selection.Faction]; hasHouse && isRulesetNamed(ruleset, selection.Ruleset) {
			return []Market{{Region: selection.Region, Kind: KindHouse, PublisherID: houseID, RulesetID: ruleset.ID}}, nil
		}
	}
	return nil, problem.New(problem.Invalid, "unknown_market", "region %s has no house for ruleset %q and faction %q",
		selection.Region, selection.Ruleset, selection.Faction)
}

// isRulesetNamed reports whether text is the ruleset's key, its name or the publisher's id, in any case.
func isRulesetNamed(ruleset season.Ruleset, text string) bool {
	return strings.EqualFold(text, ruleset.Key) || strings.EqualFold(text, ruleset.Name) || text == strconv.Itoa(ruleset.ID)
}
