package auction

import (
	"context"

	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// PageSize is the number of items in a full Page.
const PageSize = 50

// ErrQueryTooShort refuses a query that the index cannot answer.
var ErrQueryTooShort = problem.New(problem.Invalid, "query_too_short",
	"q needs %d characters; a Hangul syllable or Han character counts as two", minQueryWeight)

// Scope selects the catalog, the language and the markets of a read.
type Scope struct {
	Line      game.Line
	Locale    game.Locale
	MarketIDs []int32
}

// Page is one page of search results.
type Page struct {
	Items      []Item `json:"items"`
	HasMore    bool   `json:"hasMore"`
	TotalCount int    `json:"totalCount"`
	Status     Status `json:"status"`
}

// PriceList holds the chosen items of one selection.
type PriceList struct {
	Items  []ItemWithHistory `json:"items"`
	Status Status            `json:"status"`
}

// SearchItems returns page pageNumber, from 1, of the items whose name in locale or in English contains query.
func (s *Service) SearchItems(
	ctx context.Context, selection Selection, locale game.Locale, query string, pageNumber int,
) (Page, error) {
	text := NewSearchText(query)
	if !text.isLongEnough() {
		return Page{}, ErrQueryTooShort
	}
	scope, status, err := s.openScope(ctx, selection, locale)
	if err != nil {
		return Page{}, err
	}
	offset := (pageNumber - 1) * PageSize
	items, totalCount, err := s.Items.SearchItems(ctx, scope, text, offset, PageSize)
	return Page{Items: items, HasMore: offset+len(items) < totalCount, TotalCount: totalCount, Status: status}, err
}

// ListPrices returns the items with itemIDs and the pets with petSpeciesIDs, each with its history.
func (s *Service) ListPrices(
	ctx context.Context, selection Selection, locale game.Locale, itemIDs, petSpeciesIDs []int32,
) (PriceList, error) {
	scope, status, err := s.openScope(ctx, selection, locale)
	if err != nil {
		return PriceList{}, err
	}
	var keys []ItemKey
	for _, itemID := range itemIDs {
		keys = append(keys, ItemKey{ItemID: itemID})
	}
	for _, speciesID := range petSpeciesIDs {
		keys = append(keys, ItemKey{ItemID: PetCageItemID, PetSpeciesID: speciesID})
	}
	items, err := s.Items.ListItems(ctx, scope, keys, s.Now().Add(-HistoryDuration))
	return PriceList{Items: items, Status: status}, err
}

// openScope marks the selected markets as used and starts the loads that the caller is waiting for. The status is
// read before the items, so a ready status never accompanies incomplete ones.
func (s *Service) openScope(ctx context.Context, selection Selection, locale game.Locale) (Scope, Status, error) {
	markets, err := s.resolveMarkets(ctx, selection)
	if err != nil {
		return Scope{}, Status{}, err
	}
	now := s.Now()
	scope := Scope{Line: selection.Line, Locale: locale}
	var marketStates []MarketState
	for _, market := range markets {
		state, err := s.Markets.TrackMarket(ctx, market, now)
		if err != nil {
			return Scope{}, Status{}, err
		}
		if !state.NextCheckAt.After(now) {
			s.startMarketLoad(ctx, state)
		}
		marketStates = append(marketStates, state)
		scope.MarketIDs = append(scope.MarketIDs, state.ID)
	}

	catalogs := catalogsByLine[selection.Line]
	catalogStates, err := s.Catalogs.ListCatalogs(ctx, catalogs)
	if err != nil {
		return Scope{}, Status{}, err
	}
	for index, state := range catalogStates {
		if !state.IsComplete && !state.NextCheckAt.After(now) {
			s.startCatalogLoad(ctx, catalogs[index])
		}
	}
	return scope, calculateStatus(marketStates, catalogStates, now), nil
}
