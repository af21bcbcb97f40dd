package talent

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/cache"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
	"ninefold/server/internal/season"
)

// ErrSpecNotFound means that the publisher has no talent tree for the spec id.
var ErrSpecNotFound = problem.New(problem.NotFound, "spec_not_found", "no specialization has this id")

// Source is the publisher's talent data for the current game.
type Source interface {
	// FetchTalentTreeIDs returns the class tree id of every spec, by spec id.
	FetchTalentTreeIDs(ctx context.Context, region game.Region) (map[int]int, error)
	FetchRawSpec(ctx context.Context, region game.Region, locale game.Locale, treeID, specID int) (RawSpec, error)
	// FetchTalentNames returns the English name of every talent, by talent id.
	FetchTalentNames(ctx context.Context, region game.Region) (map[int]string, error)
	FetchTalentDetails(ctx context.Context, region game.Region, locale game.Locale, talentID int) (Details, error)
	// FetchActiveLoadout returns nil when the character has no active loadout.
	FetchActiveLoadout(ctx context.Context, address character.Address) (*Loadout, error)
}

// Service serves talent trees and loadouts.
type Service struct {
	source     Source
	cache      *cache.Cache
	characters *character.Service
	facts      season.Talents
	logger     *slog.Logger
}

// NewService returns a Service.
func NewService(
	source Source, cache *cache.Cache, characters *character.Service, facts season.Talents, logger *slog.Logger,
) *Service {
	return &Service{source: source, cache: cache, characters: characters, facts: facts, logger: logger}
}

// specRecord is cached as one entry, so that a tree and its node order always come from the same game build.
// It is cached before Normalize, so that a change to the season data applies at once.
type specRecord struct {
	Spec         RawSpec
	ClassNodeIDs []int
}

// GetSpecTalents returns the trees of specID with their text in locale.
func (s *Service) GetSpecTalents(
	ctx context.Context, region game.Region, locale game.Locale, specID int,
) (SpecTalents, error) {
	treeIDs, err := loadStatic(ctx, s, cache.Key{Name: "talent/tree-ids", Region: region},
		func(ctx context.Context) (map[int]int, error) { return s.source.FetchTalentTreeIDs(ctx, region) })
	if err != nil {
		return SpecTalents{}, err
	}
	if _, isListed := treeIDs[specID]; !isListed {
		return SpecTalents{}, ErrSpecNotFound
	}

	record, err := loadStatic(ctx, s, cache.Key{Name: fmt.Sprint("talent/spec/", specID), Region: region, Locale: locale},
		func(ctx context.Context) (specRecord, error) { return s.fetchSpecRecord(ctx, region, locale, specID) })
	if err != nil {
		return SpecTalents{}, err
	}
	talents := Normalize(record.Spec, record.ClassNodeIDs, s.facts)

	if apex := talents.FindApexTalent(); apex != nil {
		key := cache.Key{Name: fmt.Sprint("talent/apex/", apex.ID), Region: region, Locale: locale}
		candidates, err := loadStatic(ctx, s, key,
			func(ctx context.Context) ([]Details, error) {
				return s.fetchSameNameTalents(ctx, region, locale, apex.ID)
			})
		if err != nil {
			s.logger.WarnContext(ctx, "serving a spec without the text of its apex ranks", "specId", specID, "error", err)
		}
		DescribeApexRanks(apex, specID, candidates)
	}
	return talents, nil
}

func loadStatic[T any](ctx context.Context, s *Service, key cache.Key, fetch func(context.Context) (T, error)) (T, error) {
	entry, err := cache.Load(ctx, s.cache, key, cache.Static(game.LineRetail), fetch)
	return entry.Value, err
}

// fetchSpecRecord fetches every spec of the class, because the node order covers them all. It does not use the
// cached tree ids: after a patch that adds a spec they are stale, and the order would lack that spec's nodes.
func (s *Service) fetchSpecRecord(
	ctx context.Context, region game.Region, locale game.Locale, specID int,
) (specRecord, error) {
	treeIDs, err := s.source.FetchTalentTreeIDs(ctx, region)
	if err != nil {
		return specRecord{}, err
	}
	treeID := treeIDs[specID]
	specIDs := []int{specID}
	for otherSpecID, otherTreeID := range treeIDs {
		if otherTreeID == treeID && otherSpecID != specID {
			specIDs = append(specIDs, otherSpecID)
		}
	}
	specs, err := fetchEach(ctx, specIDs, func(ctx context.Context, id int) (RawSpec, error) {
		return s.source.FetchRawSpec(ctx, region, locale, treeID, id)
	})
	if err != nil {
		return specRecord{}, err
	}
	return specRecord{Spec: specs[0], ClassNodeIDs: ListNodeIDs(specs)}, nil
}

// fetchSameNameTalents returns the other talents that have the name of talentID.
func (s *Service) fetchSameNameTalents(
	ctx context.Context, region game.Region, locale game.Locale, talentID int,
) ([]Details, error) {
	names, err := s.source.FetchTalentNames(ctx, region)
	if err != nil {
		return nil, err
	}
	return fetchEach(ctx, ListSameNameIDs(names, talentID), func(ctx context.Context, id int) (Details, error) {
		details, err := s.source.FetchTalentDetails(ctx, region, locale, id)
		if errors.Is(err, game.ErrNotFound) {
			return Details{}, nil
		}
		return details, err
	})
}

// fetchEach calls fetch for all ids concurrently and returns the results in the order of ids.
func fetchEach[T any](ctx context.Context, ids []int, fetch func(context.Context, int) (T, error)) ([]T, error) {
	results := make([]T, len(ids))
	group, ctx := errgroup.WithContext(ctx)
	for index, id := range ids {
		group.Go(func() (err error) {
			results[index], err = fetch(ctx, id)
			return err
		})
	}
	return results, group.Wait()
}

// GetActiveLoadout returns the active loadout of one of the account's current-game characters.
func (s *Service) GetActiveLoadout(ctx context.Context, accountID int64, characterID string) (Loadout, error) {
	owner, err := s.characters.OpenCharacter(ctx, accountID, characterID, game.LocaleEnglish)
	if err != nil {
		return Loadout{}, err
	}
	if owner.Line != game.LineRetail || owner.Status != character.StatusAvailable {
		return Loadout{}, ErrLoadoutMissing
	}
	resource := character.Resource[*Loadout]{
		Name: "loadout",
		Fetch: func(ctx context.Context, address character.Address, _ game.Locale) (*Loadout, error) {
			return s.source.FetchActiveLoadout(ctx, address)
		},
	}
	document, err := character.Load(ctx, s.characters, resource, owner, game.LocaleEnglish)
	if err != nil {
		return Loadout{}, err
	}
	if document.Value == nil {
		return Loadout{}, ErrLoadoutMissing
	}
	return *document.Value, nil
}
