package publisher

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
)

const (
	// searchPageSize is the publisher's limit for one page, and for all pages of one query together.
	searchPageSize = 1000
	// A full page of items in every language is about 3 MB.
	searchMaxBytes = 32 << 20
	searchTimeout  = time.Minute
	// battlePetClassID is the item class of caged pets.
	battlePetClassID = 17
	commonQuality    = "COMMON"
)

// compact returns the names as auction.CatalogItem.Names describes them, or nil without an English name.
func (t translations) compact() map[game.Locale]string {
	english := t[game.LocaleEnglish]
	if english == "" {
		return nil
	}
	names := map[game.Locale]string{game.LocaleEnglish: english}
	for _, locale := range game.Locales {
		if name := t[locale]; name != "" && name != english {
			names[locale] = name
		}
	}
	return names
}

type searchPageJSON[T any] struct {
	Page      int `json:"page"`
	PageCount int `json:"pageCount"`
	Results   []struct {
		Data T `json:"data"`
	} `json:"results"`
}

type catalogItemJSON struct {
	ID      int32        `json:"id"`
	Name    translations `json:"name"`
	Level   int          `json:"level"`
	Quality struct {
		Type string `json:"type"`
	} `json:"quality"`
	Class struct {
		ID int `json:"id"`
	} `json:"item_class"`
	Subclass struct {
		ID int `json:"id"`
	} `json:"item_subclass"`
	IsStackable bool `json:"is_stackable"`
}

func (j catalogItemJSON) toCatalogItem() auction.CatalogItem {
	return auction.CatalogItem{
		ItemKey: auction.ItemKey{ItemID: j.ID}, Names: j.Name.compact(),
		Quality: cmp.Or(j.Quality.Type, commonQuality), Level: j.Level,
		ClassID: j.Class.ID, SubclassID: j.Subclass.ID, IsStackable: j.IsStackable,
	}
}

// FetchCatalogPage returns the next items of catalog, from firstItemID up. The publisher caps the results of a
// query, so pages are id ranges instead of page numbers.
func (c *Client) FetchCatalogPage(
	ctx context.Context, region game.Region, catalog auction.Catalog, firstItemID int32,
) (auction.CatalogPage, error) {
	if catalog == auction.CatalogPets {
		return c.fetchPetCatalog(ctx, region)
	}
	req := newSearchRequest(region, getCatalogNamespace(catalog), "item")
	req.query.Set("id", fmt.Sprintf("[%d,]", firstItemID))
	var body searchPageJSON[catalogItemJSON]
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return auction.CatalogPage{}, err
	}
	if body.Page == 0 {
		return auction.CatalogPage{}, req.reportMissingField("page")
	}

	var page auction.CatalogPage
	for _, result := range body.Results {
		if item := result.Data.toCatalogItem(); item.Names != nil {
			page.Items = append(page.Items, item)
		}
	}
	// The publisher can send smaller pages than requested, so a short page is the last only if it says so.
	if resultCount := len(body.Results); resultCount == searchPageSize || (resultCount > 0 && body.PageCount > 1) {
		page.NextItemID = body.Results[resultCount-1].Data.ID + 1
	}
	return page, nil
}

// FetchCatalogItem returns one item of catalog. It returns game.ErrNotFound when catalog has no name for itemID.
func (c *Client) FetchCatalogItem(
	ctx context.Context, region game.Region, catalog auction.Catalog, itemID int32,
) (auction.CatalogItem, error) {
	req := request{
		region: region, namespace: getCatalogNamespace(catalog), path: fmt.Sprintf("/data/wow/item/%d", itemID),
		acceptsEmptyNotFound: true,
	}
	var body catalogItemJSON
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return auction.CatalogItem{}, err
	}
	item := body.toCatalogItem()
	if item.ItemID != itemID || item.Names == nil {
		return auction.CatalogItem{}, game.ErrNotFound
	}
	return item, nil
}

func getCatalogNamespace(catalog auction.Catalog) namespace {
	if catalog == auction.CatalogClassicEra {
		return namespaceClassicEraStatic
	}
	return namespaceStatic.forLine(catalog.Line)
}

func (c *Client) fetchPetCatalog(ctx context.Context, region game.Region) (auction.CatalogPage, error) {
	var body struct {
		Pets []struct {
			ID   int32        `json:"id"`
			Name translations `json:"name"`
		} `json:"pets"`
	}
	req := request{region: region, namespace: namespaceStatic, path: "/data/wow/pet/index"}
	if err := c.fetchJSON(ctx, req, &body); err != nil {
		return auction.CatalogPage{}, err
	}
	if len(body.Pets) == 0 {
		return auction.CatalogPage{}, req.reportMissingField("pets")
	}
	var page auction.CatalogPage
	for _, pet := range body.Pets {
		if names := pet.Name.compact(); names != nil {
			page.Items = append(page.Items, auction.CatalogItem{
				ItemKey: auction.ItemKey{ItemID: auction.PetCageItemID, PetSpeciesID: pet.ID},
				Names:   names, Quality: commonQuality, ClassID: battlePetClassID,
			})
		}
	}
	return page, nil
}

func newSearchRequest(region game.Region, searchNamespace namespace, resource string) request {
	return request{
		region: region, namespace: searchNamespace, path: "/data/wow/search/" + resource,
		query:    url.Values{"orderby": {"id"}, "_pageSize": {strconv.Itoa(searchPageSize)}},
		maxBytes: searchMaxBytes, timeout: searchTimeout,
	}
}
