package auction

import "slices"

// bulkQuantity is the number of units that Price.CostOf100 buys.
const bulkQuantity = 100

// Listing is one auction that can be bought outright.
type Listing struct {
	Key       ItemKey
	UnitPrice int64
	Quantity  int64
}

// Price summarizes the listings of one item in one snapshot.
type Price struct {
	Key             ItemKey
	Lowest          int64
	QuantityAtPrice int64
	TotalQuantity   int64
	// CostOf100 is nil when fewer than 100 units are listed.
	CostOf100 *int64
}

// Reducer turns a stream of listings into one Price an item. It keeps only each item's cheapest 100 units,
// so its memory grows with the number of items and not with the number of listings.
type Reducer struct {
	books map[ItemKey]*orderBook
}

// NewReducer returns an empty Reducer.
func NewReducer() *Reducer {
	return &Reducer{books: map[ItemKey]*orderBook{}}
}

// Add counts listing. A listing without a positive price and quantity is ignored.
func (r *Reducer) Add(listing Listing) {
	if listing.UnitPrice <= 0 || listing.Quantity <= 0 {
		return
	}
	book := r.books[listing.Key]
	if book == nil {
		book = &orderBook{}
		r.books[listing.Key] = book
	}
	book.add(listing.UnitPrice, listing.Quantity)
}

// Merge counts every listing that other has counted.
func (r *Reducer) Merge(other *Reducer) {
	for key, book := range other.books {
		for _, level := range book.levels {
			r.Add(Listing{Key: key, UnitPrice: level.unitPrice, Quantity: level.quantity})
		}
		r.books[key].totalQuantity += book.totalQuantity - book.levelQuantity
	}
}

// ListPrices returns the price of every listed item, ordered by key.
func (r *Reducer) ListPrices() []Price {
	prices := make([]Price, 0, len(r.books))
	for key, book := range r.books {
		prices = append(prices, Price{
			Key:             key,
			Lowest:          book.levels[0].unitPrice,
			QuantityAtPrice: book.levels[0].quantity,
			TotalQuantity:   book.totalQuantity,
			CostOf100:       book.calculateBulkCost(),
		})
	}
	slices.SortFunc(prices, func(a, b Price) int { return a.Key.Compare(b.Key) })
	return prices
}

type priceLevel struct {
	unitPrice int64
	quantity  int64
}

// orderBook holds the fewest price levels that cover bulkQuantity units, cheapest first.
type orderBook struct {
	levels        []priceLevel
	levelQuantity int64
	totalQuantity int64
	// highestPrice repeats the last level's price, so that most listings are dismissed without reading levels.
	highestPrice int64
}

func (b *orderBook) add(unitPrice, quantity int64) {
	b.totalQuantity += quantity
	if b.levelQuantity >= bulkQuantity && unitPrice > b.highestPrice {
		return
	}

	index := 0
	for index < len(b.levels) && b.levels[index].unitPrice < unitPrice {
		index++
	}
	if index == len(b.levels) || b.levels[index].unitPrice != unitPrice {
		b.levels = slices.Insert(b.levels, index, priceLevel{unitPrice: unitPrice})
	}
	b.levels[index].quantity += quantity
	b.levelQuantity += quantity

	for last := len(b.levels) - 1; b.levelQuantity-b.levels[last].quantity >= bulkQuantity; last-- {
		b.levelQuantity -= b.levels[last].quantity
		b.levels = b.levels[:last]
	}
	b.highestPrice = b.levels[len(b.levels)-1].unitPrice
}

func (b *orderBook) calculateBulkCost() *int64 {
	if b.levelQuantity < bulkQuantity {
		return nil
	}
	var cost int64
	remaining := int64(bulkQuantity)
	for _, level := range b.levels {
		quantity := min(level.quantity, remaining)
		cost += quantity * level.unitPrice
		remaining -= quantity
	}
	return &cost
}
