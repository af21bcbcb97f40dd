package characterdetail

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"ninefold/server/internal/background"
	"ninefold/server/internal/cache"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/gamedata"
	"ninefold/server/internal/season"
	"ninefold/server/internal/talent"
)

// sectionTimeout is how long a response waits for one section. It exceeds the time for which character.Load waits
// before it returns an outdated document.
const sectionTimeout = 2500 * time.Millisecond

// Source reads from the publisher. A missing resource is game.ErrNotFound.
type Source interface {
	FetchEquipment(ctx context.Context, address character.Address, locale game.Locale) ([]GearItem, error)
	FetchTotals(ctx context.Context, address character.Address) (Totals, error)
	FetchForeverStats(ctx context.Context, address character.Address, locale game.Locale) ([]StatGroup, error)
	FetchSpecializations(ctx context.Context, address character.Address, locale game.Locale) ([]Specialization, error)
	FetchProfessions(ctx context.Context, address character.Address, locale game.Locale) ([]Profession, error)
	FetchHonor(ctx context.Context, address character.Address, locale game.Locale) (Honor, error)
	FetchReputations(ctx context.Context, address character.Address, locale game.Locale) ([]Reputation, error)
	FetchForeverItemLevel(ctx context.Context, region game.Region, itemID int) (int, error)
	FetchForeverTrees(ctx context.Context, region game.Region, locale game.Locale, classID int) ([]talent.Tree, error)
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	Source     Source
	Characters *character.Service
	GameData   *gamedata.Service
	// ListWeekRuns returns the keystone runs that the server has seen this week, repeats of a dungeon included.
	ListWeekRuns func(ctx context.Context, c character.Character) ([]character.KeystoneRun, error)
	Cache        *cache.Cache
	Tasks        *background.Group
	Season       *season.Data
	Logger       *slog.Logger
}

// Service builds character details. It implements character.ForeverDescriber.
type Service struct {
	deps Dependencies
}

// NewService returns a Service that uses deps.
func NewService(deps Dependencies) *Service {
	return &Service{deps: deps}
}

// GetDetail returns the sections of the account's character with this id, or character.ErrNotFound.
// The sections load concurrently, and the failure of one is its State, not an error.
func (s *Service) GetDetail(ctx context.Context, accountID int64, id string, locale game.Locale) (Detail, error) {
	c, err := s.deps.Characters.OpenCharacter(ctx, accountID, id, locale)
	if err != nil {
		return Detail{}, err
	}
	detail := Detail{CharacterID: c.ID, Line: c.Line, Status: c.Status}
	if c.Status != character.StatusAvailable {
		return detail, nil
	}

	var group sync.WaitGroup
	if c.Line == game.LineForever {
		group.Go(func() { detail.Gear = awaitSection(ctx, s, "gear", c, locale, s.loadForeverGear) })
		group.Go(func() { detail.Stats = awaitSection(ctx, s, "stats", c, locale, s.loadStats) })
		group.Go(func() { detail.Talents = awaitSection(ctx, s, "talents", c, locale, s.loadTalents) })
		group.Go(func() { detail.Professions = awaitSection(ctx, s, "professions", c, locale, s.loadProfessions) })
		group.Go(func() { detail.Honor = awaitSection(ctx, s, "honor", c, locale, s.loadHonor) })
		group.Go(func() { detail.Reputations = awaitSection(ctx, s, "reputations", c, locale, s.loadReputations) })
	} else {
		group.Go(func() { detail.Gear = awaitSection(ctx, s, "gear", c, locale, s.loadRetailGear) })
		group.Go(func() { detail.Totals = awaitSection(ctx, s, "totals", c, locale, s.loadTotals) })
		group.Go(func() { detail.MythicPlus = awaitSection(ctx, s, "mythicPlus", c, locale, s.loadMythicPlus) })
		group.Go(func() { detail.Raids = awaitSection(ctx, s, "raids", c, locale, s.loadRaids) })
	}
	group.Wait()
	return detail, nil
}

// awaitSection runs load for at most sectionTimeout. A slower load continues, and the client's next request joins it.
func awaitSection[T any](
	ctx context.Context, s *Service, name string, c character.Character, locale game.Locale,
	load func(context.Context, character.Character, game.Locale) (Section[T], error),
) *Section[T] {
	ctx, cancel := context.WithTimeout(ctx, sectionTimeout)
	defer cancel()
	key := fmt.Sprintf("section %s %d %s %d", name, c.Key, locale, c.LastLogoutAt.UnixMilli())
	section, err := background.Share(ctx, s.deps.Tasks, key, func(ctx context.Context) (Section[T], error) {
		return load(ctx, c, locale)
	})
	switch {
	case err == nil:
		return &section
	case ctx.Err() != nil:
		return &Section[T]{State: StateLoading}
	default:
		s.deps.Logger.WarnContext(ctx, "character section failed", "section", name, "character_id", c.ID, "error", err)
		return &Section[T]{State: StateFailed}
	}
}

// loadDocumentSection returns the section whose data is the stored document of resource.
func loadDocumentSection[T any](
	ctx context.Context, s *Service, resource character.Resource[T], c character.Character, locale game.Locale,
) (Section[T], error) {
	document, err := character.Load(ctx, s.deps.Characters, resource, c, locale)
	if err != nil || !document.Found {
		return Section[T]{State: StateMissing}, err
	}
	return newSection(document.Value, document), nil
}

func newLocalizedResource[T any](
	name string, fetch func(context.Context, character.Address, game.Locale) (T, error),
) character.Resource[T] {
	return character.Resource[T]{Name: name, Localized: true, Fetch: fetch}
}

func (s *Service) getEquipmentResource() character.Resource[[]GearItem] {
	return newLocalizedResource("equipment", s.deps.Source.FetchEquipment)
}
