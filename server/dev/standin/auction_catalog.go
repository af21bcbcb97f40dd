package standin

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
)

const maxSearchResultCount = 1000

// SetItems replaces the catalog of a namespace: "static", "static-forever" or "static-classic1x". The items are
// ordered by id. They are for sale only through SetAuctions.
func (s *Server) SetItems(space string, items []Item) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.auctions.itemsByNamespace[namespace(space)] = items
}

func (s *Server) registerItemRoutes() {
	// The same id is another item in each line, and Forever's own catalog has gaps that Classic Era's fills.
	foreverItems := buildAuctionItems(firstAuctionItemID + 1)
	s.auctions.itemsByNamespace = map[namespace][]Item{
		namespaceStatic:           buildAuctionItems(firstAuctionItemID),
		namespaceForeverStatic:    slices.DeleteFunc(slices.Clone(foreverItems), func(item Item) bool { return item.ID%3 == 0 }),
		namespaceClassicEraStatic: foreverItems,
	}
	for space := range s.auctions.itemsByNamespace {
		s.handle(space, "/data/wow/item/{id}", s.serveItem)
		s.handle(space, "/data/wow/search/item", s.serveItemSearch)
	}
	s.handle(namespaceStatic, "/data/wow/pet/index", servePetIndex)
	s.handle(namespaceDynamic, "/data/wow/search/connected-realm", serveConnectedRealmSearch)
	s.handle(namespaceDynamic, "/data/wow/connected-realm/{id}", serveConnectedRealm)
	s.addGlyphChooser(func(r *apiRequest, resource string, id int) string {
		space := r.namespace
		if space == namespaceForeverStatic {
			space = namespaceClassicEraStatic // It also has the items that Forever's catalog lacks.
		}
		if item, isKnown := s.findItem(space, id); isKnown && resource == "item" {
			return item.glyph
		}
		return ""
	})
}

func (s *Server) findItem(space namespace, id int) (Item, bool) {
	items := s.auctions.itemsByNamespace[space]
	if index, isFound := searchItemIndex(items, id); isFound {
		return items[index], true
	}
	return Item{}, false
}

func searchItemIndex(items []Item, id int) (int, bool) {
	return slices.BinarySearchFunc(items, id, func(item Item, id int) int { return cmp.Compare(item.ID, id) })
}

func (s *Server) serveItem(r *apiRequest) any {
	if item, isKnown := s.findItem(r.namespace, r.getIntParameter("id")); isKnown {
		return buildItemBody(item, r.localize(item.Name))
	}
	return findForeverGearItem(r, r.getIntParameter("id"))
}

// serveItemSearch supports the id=[low,] filter. Like the publisher, it sends every translation.
func (s *Server) serveItemSearch(r *apiRequest) any {
	var firstID int
	_, _ = fmt.Sscanf(r.URL.Query().Get("id"), "[%d,]", &firstID)
	pageSize, _ := strconv.Atoi(r.URL.Query().Get("_pageSize"))
	items := s.auctions.itemsByNamespace[r.namespace]
	start, _ := searchItemIndex(items, firstID)
	end := min(start+cmp.Or(pageSize, 100), start+maxSearchResultCount, len(items))

	var results []object
	for _, item := range items[start:end] {
		results = append(results, object{"data": buildItemBody(item, item.Name.buildTranslations())})
	}
	return object{"page": 1, "pageSize": len(results), "results": results}
}

func buildItemBody(item Item, name any) object {
	return object{
		"id": item.ID, "name": name, "quality": object{"type": item.Quality}, "level": item.Level,
		"item_class": object{"id": item.ClassID}, "item_subclass": object{"id": item.SubclassID},
		"is_stackable": item.IsStackable,
	}
}

func servePetIndex(r *apiRequest) any {
	var pets []object
	for _, pet := range auctionPets {
		pets = append(pets, r.buildReference(namespaceStatic, "pet", pet.ID, pet.Name))
	}
	return object{"pets": pets}
}

func serveConnectedRealmSearch(*apiRequest) any {
	var results []object
	for _, realm := range Realms {
		results = append(results, object{"data": buildConnectedRealm(realm)})
	}
	return object{"page": 1, "pageSize": len(results), "results": results}
}

func serveConnectedRealm(r *apiRequest) any {
	for _, realm := range Realms {
		if realm.ID == r.getIntParameter("id") {
			return buildConnectedRealm(realm)
		}
	}
	return nil
}

// buildConnectedRealm makes each realm its own connected realm, with the same id.
func buildConnectedRealm(realm Realm) object {
	return object{"id": realm.ID, "realms": []object{{"id": realm.ID, "slug": realm.Slug, "name": realm.Name.buildTranslations()}}}
}
