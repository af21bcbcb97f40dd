package standin

import (
	"fmt"
	"slices"
	"strings"
)

const firstAuctionItemID = 300_001

// Item is an entry of an item catalog.
type Item struct {
	ID          int
	Name        Text
	Quality     string
	Level       int
	ClassID     int
	SubclassID  int
	IsStackable bool

	glyph string
	// basePrice is the copper around which the item's listings move. An item without one is never listed.
	basePrice int64
}

// itemFamily makes one item of each material. Its name holds a %s for the material.
type itemFamily struct {
	name                Text
	materials           []Text
	classID, subclassID int
	glyphs              string
	basePrice           int64
}

var auctionMetals = []Text{
	newText("Copper", "Kupfer", "구리"), newText("Tin", "Zinn", "주석"), newText("Iron", "Eisen", "철"),
	newText("Silver", "Silber", "은"), newText("Gold", "Gold", "금"), newText("Mithril", "Mithril", "미스릴"),
	newText("Truesilver", "Echtsilber", "진은"), newText("Thorium", "Thorium", "토륨"),
	newText("Dark Iron", "Dunkeleisen", "검은무쇠"), newText("Cobalt", "Kobalt", "코발트"),
	newText("Bismuth", "Wismut", "비스무트"), newText("Titanium", "Titan", "티타늄"),
	newText("Platinum", "Platin", "백금"), newText("Nickel", "Nickel", "니켈"), newText("Pyrite", "Pyrit", "황철"),
	newText("Obsidian", "Obsidian", "흑요"), newText("Ashen", "Aschen", "잿빛"), newText("Zinc", "Zink", "아연"),
	newText("Moonsteel", "Mondstahl", "달빛강철"), newText("Frostvein", "Frostader", "서리광맥"),
	newText("Emberstone", "Glutstein", "잉걸불"), newText("Duskiron", "Dämmereisen", "황혼무쇠"),
	newText("Ko'rath", "Ko'rath", "코라스"), newText("Starmetal", "Sternenmetall", "별금속"),
}

var auctionThemes = []Text{
	newText("Meadow", "Wiesen", "초원"), newText("River", "Fluss", "강물"), newText("Ember", "Glut", "불씨"),
	newText("Frost", "Frost", "서리"), newText("Thunder", "Donner", "천둥"), newText("Dawn", "Morgenrot", "여명"),
	newText("Shadow", "Schatten", "암흑"), newText("Tide", "Gezeiten", "파도"), newText("Sun", "Sonnen", "태양"),
	newText("Moon", "Mond", "달빛"), newText("Storm", "Sturm", "폭풍"), newText("Dream", "Traum", "꿈결"),
	newText("Void", "Leeren", "공허"), newText("Dragon", "Drachen", "비룡"),
}

var rankedMetal = auctionMetals[10:11]

// The English names of exactly 120 items contain "ore": those of the first nine families.
var auctionFamilies = []itemFamily{
	{newText("%s Ore", "%serz", "%s 광석"), auctionMetals, 7, 7, "ore gold-nuggets stone-pile minerals coal-pile", 300},
	{newText("%s Ore Fragment", "%serzbruchstück", "%s 광석 파편"), auctionMetals, 7, 7, "rock crystal-growth", 40},
	// Two more crafting ranks, which the publisher lists as separate items with one name.
	{newText("%s Ore", "%serz", "%s 광석"), rankedMetal, 7, 7, "ore", 9000},
	{newText("%s Ore", "%serz", "%s 광석"), rankedMetal, 7, 7, "ore", 30_000},
	{newText("%s Claymore", "%sschwert", "%s 클레이모어"), auctionThemes, 2, 8, "broadsword", 9000},
	{newText("%s Core", "%skern", "%s의 핵"), auctionThemes, 7, 10, "crystal-shine crystal-cluster", 1500},
	{newText("%s Spore", "%sspore", "%s 포자"), auctionThemes, 7, 9, "dandelion-flower", 90},
	{newText("%s Forester's Cloak", "Umhang des %swaldläufers", "%s 숲지기의 망토"), auctionThemes, 4, 1, "cape", 7000},
	{newText("Tome of %s Lore", "Foliant der %skunde", "%s 전승의 고서"), auctionThemes, 9, 0, "scroll-unfurled", 12_000},

	{newText("%s Bar", "%sbarren", "%s 주괴"), auctionMetals, 7, 7, "metal-bar gold-bar", 700},
	{newText("%sbloom", "%sblüte", "%s꽃"), auctionThemes, 7, 9, "herbs-bundle flower-twirl lotus-flower", 250},
	{newText("Bolt of %sweave", "%sstoffballen", "%s 옷감 두루마리"), auctionThemes, 7, 5, "rolled-cloth", 500},
	{newText("%s Leather", "%sleder", "%s 가죽"), auctionThemes, 7, 6, "animal-hide", 200},
	{newText("Flask of %s Insight", "Fläschchen der %seinsicht", "%s 통찰의 영약"), auctionThemes, 0, 3, "round-bottom-flask", 4000},
	{newText("%s Potion", "%strank", "%s 물약"), auctionThemes, 0, 1, "health-potion potion-ball magic-potion", 600},
	{newText("%s Shard", "%ssplitter", "%s 결정"), auctionThemes, 7, 12, "cut-diamond emerald gems", 5000},
	{newText("%s Breastplate", "%sbrustplatte", "%s 가슴보호갑"), auctionThemes, 4, 4, "breastplate", 15_000},
	{newText("%s Satchel", "%stasche", "%s 가방"), auctionThemes, 1, 0, "knapsack", 6000},
}

var auctionPets = []Item{
	{ID: 4001, Name: newText("Ember Fox Kit", "Glutfuchswelpe", "새끼 불씨 여우"), basePrice: 90_000},
	{ID: 4002, Name: newText("Snowy Owlet", "Schneeeulchen", "새끼 흰올빼미"), basePrice: 25_000},
	{ID: 4003, Name: newText("River Frog", "Flussfrosch", "강개구리"), basePrice: 4000},
}

// buildAuctionItems returns the items of every family, ordered by id from firstID. Later materials are rarer and
// dearer, and every ninth item is never for sale.
func buildAuctionItems(firstID int) []Item {
	var items []Item
	for _, family := range auctionFamilies {
		glyphs := strings.Fields(family.glyphs)
		isStackable := !slices.Contains([]int{1, 2, 4, 9}, family.classID)
		for index, material := range family.materials {
			item := Item{
				ID: firstID + len(items),
				Name: newText(fmt.Sprintf(family.name.English, material.English),
					fmt.Sprintf(family.name.German, material.German), fmt.Sprintf(family.name.Korean, material.Korean)),
				Quality: getFixtureQuality(index, len(family.materials)), Level: 10 + 2*index,
				ClassID: family.classID, SubclassID: family.subclassID, IsStackable: isStackable,
				glyph: glyphs[index%len(glyphs)],
			}
			if len(items)%9 != 8 {
				item.basePrice = family.basePrice * int64(2+index*index/3) / 2
			}
			items = append(items, item)
		}
	}
	return items
}

func getFixtureQuality(index, count int) string {
	qualities := []string{"COMMON", "COMMON", "COMMON", "UNCOMMON", "UNCOMMON", "RARE", "EPIC"}
	return qualities[index*len(qualities)/count]
}
