package httpapi

import (
	"context"

	"ninefold/server/internal/auction"
)

// AuctionHandler serves auction search and prices.
type AuctionHandler struct {
	Auctions *auction.Service
}

// SearchAuctions serves GET /auctions.
func (h AuctionHandler) SearchAuctions(
	ctx context.Context, request SearchAuctionsRequestObject,
) (SearchAuctionsResponseObject, error) {
	params := request.Params
	selection := auction.Selection{
		Region: params.Region, Line: params.Line,
		Ruleset: params.Ruleset, Faction: string(params.Faction), ConnectedRealmID: params.ConnectedRealmID,
	}
	page, err := h.Auctions.SearchItems(ctx, selection, params.Locale, params.Q, params.Page)
	return SearchAuctions200JSONResponse(page), err
}

// GetAuctionPrices serves GET /auctions/prices.
func (h AuctionHandler) GetAuctionPrices(
	ctx context.Context, request GetAuctionPricesRequestObject,
) (GetAuctionPricesResponseObject, error) {
	params := request.Params
	selection := auction.Selection{
		Region: params.Region, Line: params.Line,
		Ruleset: params.Ruleset, Faction: string(params.Faction), ConnectedRealmID: params.ConnectedRealmID,
	}
	prices, err := h.Auctions.ListPrices(ctx, selection, params.Locale, params.ItemIds, params.PetSpeciesIds)
	return GetAuctionPrices200JSONResponse(prices), err
}

// ListAuctionRealms serves GET /auctions/realms.
func (h AuctionHandler) ListAuctionRealms(
	ctx context.Context, request ListAuctionRealmsRequestObject,
) (ListAuctionRealmsResponseObject, error) {
	realms, err := h.Auctions.ListRealms(ctx, request.Params.Region, request.Params.Locale)
	return ListAuctionRealms200JSONResponse{Realms: realms}, err
}

// ListAuctionRulesets serves GET /auctions/rulesets.
func (h AuctionHandler) ListAuctionRulesets(
	_ context.Context, request ListAuctionRulesetsRequestObject,
) (ListAuctionRulesetsResponseObject, error) {
	rulesets := []AuctionRuleset{}
	for _, ruleset := range h.Auctions.ListRulesets(request.Params.Region) {
		rulesets = append(rulesets, AuctionRuleset{Key: ruleset.Key, Name: ruleset.Name})
	}
	return ListAuctionRulesets200JSONResponse{Rulesets: rulesets}, nil
}
