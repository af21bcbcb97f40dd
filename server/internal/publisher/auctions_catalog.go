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
	Page    int `json:"page"`
	Results []struct {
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

// FetchCatalogPage returns the next items of catalog, from firstItemID up. The publisher caps the results of a
// query, so pages are id ranges instead of page numbers.
func (c *Client) FetchCatalogPage(
	ctx context.Context, region game.Region, catalog auction.Catalog, firstItemID int32,
) (auction.CatalogPage, error) {
	if catalog == auction.CatalogPets {
		return c.fetchPetCatalog(ctx, region)
	}
	req := newSearchRequest(region, namespaceStatic.forLine(catalog.Line), "item")
	if catalog == auction.CatalogClassicEra {
		req.namespace = namespaceClassicEraStatic
	}
	req.query.Set("id", fmt.Sprintf("[%d,]", firstItemID))
	var body searchPageJSON[catalogItemJSON]
	if _, err := c.fetchJSON(ctx, req, &body); err != nil {
		return auction.CatalogPage{}, err
	}
	if body.Page == 0 {
		return auction.CatalogPage{}, req.reportMissingField("page")
	}

	var page auction.CatalogPage
	for _, result := range body.Results {
		item := result.Data
		if names := item.Name.compact(); names != nil {
			page.Items = append(page.Items, auction.CatalogItem{
				ItemKey: auction.ItemKey{ItemID: item.ID}, Names: names,
				Quality: cmp.Or(item.Quality.Type, commonQuality), Level: item.Level,
				ClassID: item.Class.ID, SubclassID: item.Subclass.ID, IsStackable: item.IsStackable,
			})
		}
	}
	if len(body.Results) == searchPageSize {
		page.NextItemID = body.Results[searchPageSize-1].Data.ID + 1
	}
	return page, nil
}

// FetchRealms returns the current game's realms in region, without the tournament realms.
func (c *Client) FetchRealms(ctx context.Context, region game.Region) ([]auction.TranslatedRealm, error) {
	var body searchPageJSON[struct {
		ID     int `json:"id"`
		Realms []struct {
			Slug         string       `json:"slug"`
			Name         translations `json:"name"`
			IsTournament bool         `json:"is_tournament"`
		} `json:"realms"`
	}]
	req := newSearchRequest(region, namespaceDynamic, "connected-realm")
	if _, err := c.fetchJSON(ctx, req, &body); err != nil {
		return nil, err
	}
	if len(body.Results) == 0 {
		return nil, req.reportMissingField("results")
	}
	var realms []auction.TranslatedRealm
	for _, result := range body.Results {
		for _, realm := range result.Data.Realms {
			if !realm.IsTournament {
				realms = append(realms, auction.TranslatedRealm{
					ConnectedRealmID: result.Data.ID, Slug: realm.Slug, Names: realm.Name.compact(),
				})
			}
		}
	}
	return realms, nil
}

func (c *Client) fetchPetCatalog(ctx context.Context, region game.Region) (auction.CatalogPage, error) {
	var body struct {
		Pets []struct {
			ID   int32        `json:"id"`
			Name translations `json:"name"`
		} `json:"pets"`
	}
	req := request{region: region, namespace: namespaceStatic, path: "/data/wow/pet/index"}
	if _, err := c.fetchJSON(ctx, req, &body); err != nil {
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
