package httpapi

import (
	"context"
	"time"

	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/live"
	"ninefold/server/internal/vault"
)

// CharacterHandler serves the roster, and implements character.Notifier with the same rows.
type CharacterHandler struct {
	Characters *character.Service
	Vault      *vault.Service
	Broker     *live.Broker
	MaxLevel   int
}

// characterEvent and rosterEvent are schemas of the contract. The generator omits them, because no route uses them.
type (
	characterEvent struct {
		Region       game.Region `json:"region"`
		Locale       game.Locale `json:"locale"`
		PendingCount int         `json:"pendingCount"`
		Character    Character   `json:"character"`
	}
	rosterEvent struct {
		Region game.Region `json:"region"`
	}
)

// ListCharacters serves GET /characters.
func (h CharacterHandler) ListCharacters(
	ctx context.Context, request ListCharactersRequestObject,
) (ListCharactersResponseObject, error) {
	list, err := h.getCharacterList(ctx, newRosterView(ctx, request.Params.Region, request.Params.Locale))
	return ListCharacters200JSONResponse(list), err
}

// RefreshCharacters serves POST /characters/refresh.
func (h CharacterHandler) RefreshCharacters(
	ctx context.Context, request RefreshCharactersRequestObject,
) (RefreshCharactersResponseObject, error) {
	view, err := h.getRefreshView(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	if err := h.Characters.RequestRefresh(ctx, view); err != nil {
		return nil, err
	}
	list, err := h.getCharacterList(ctx, view)
	return RefreshCharacters202JSONResponse(list), err
}

// DiscoverCharacters serves POST /characters/discover.
func (h CharacterHandler) DiscoverCharacters(
	ctx context.Context, request DiscoverCharactersRequestObject,
) (DiscoverCharactersResponseObject, error) {
	view := newRosterView(ctx, request.Params.Region, request.Params.Locale)
	addedCount, err := h.Characters.DiscoverCharacters(ctx, view)
	if err != nil {
		return nil, err
	}
	list, err := h.getCharacterList(ctx, view)
	return DiscoverCharacters200JSONResponse{AddedCount: addedCount, Roster: list}, err
}

// UpdateCharacterPreferences serves PATCH /characters/{characterId}/preferences.
func (h CharacterHandler) UpdateCharacterPreferences(
	ctx context.Context, request UpdateCharacterPreferencesRequestObject,
) (UpdateCharacterPreferencesResponseObject, error) {
	preferences := character.Preferences{Pinned: request.Body.Pinned, Hidden: request.Body.Hidden}
	err := h.Characters.SavePreferences(ctx, getAccountID(ctx), request.CharacterID, preferences)
	return UpdateCharacterPreferences204Response{}, err
}

// NotifyRow implements character.Notifier.
func (h CharacterHandler) NotifyRow(
	ctx context.Context, view character.View, refreshed character.Character, pendingCount int,
) error {
	rows, err := h.buildCharacterRows(ctx, view.Region, []character.Character{refreshed})
	if err != nil {
		return err
	}
	return h.Broker.Publish(ctx, live.AccountTopic(view.AccountID), live.Event{Type: "character", Data: characterEvent{
		Region: view.Region, Locale: view.Locale, PendingCount: pendingCount, Character: rows[0],
	}})
}

// NotifyRoster implements character.Notifier.
func (h CharacterHandler) NotifyRoster(ctx context.Context, view character.View) error {
	event := live.Event{Type: "roster", Data: rosterEvent{Region: view.Region}}
	return h.Broker.Publish(ctx, live.AccountTopic(view.AccountID), event)
}

func newRosterView(ctx context.Context, region game.Region, locale game.Locale) character.View {
	return character.View{AccountID: getAccountID(ctx), Region: region, Locale: locale}
}

func (h CharacterHandler) getRefreshView(ctx context.Context, params RefreshCharactersParams) (character.View, error) {
	if params.Region == nil {
		return h.Characters.GetLatestView(ctx, getAccountID(ctx))
	}
	return newRosterView(ctx, *params.Region, params.Locale), nil
}

func (h CharacterHandler) getCharacterList(ctx context.Context, view character.View) (CharacterList, error) {
	roster, err := h.Characters.GetRoster(ctx, view)
	if err != nil {
		return CharacterList{}, err
	}
	rows, err := h.buildCharacterRows(ctx, view.Region, roster.Characters)
	list := CharacterList{
		Characters: rows, PendingCount: roster.PendingCount, MaxLevel: h.MaxLevel,
		UpdatedAt: toNullableMilliseconds(roster.UpdatedAt), OtherRegions: roster.OtherRegions,
	}
	if roster.Failure != "" {
		list.Failure = &roster.Failure
	}
	return list, err
}

func (h CharacterHandler) buildCharacterRows(
	ctx context.Context, region game.Region, characters []character.Character,
) ([]Character, error) {
	vaultsByKey, err := h.Vault.GetStatuses(ctx, region, characters)
	if err != nil {
		return nil, err
	}
	rows := make([]Character, len(characters))
	for index, c := range characters {
		rows[index] = Character{
			ID: c.ID, Region: c.Region, Line: c.Line, Name: c.Name, RealmSlug: c.RealmSlug, Level: c.Level,
			ClassID: c.ClassID, Faction: CharacterFaction(c.Faction),
			RealmName: c.Names.Realm, RulesetName: c.Names.Ruleset, ClassName: c.Names.Class, RaceName: c.Names.Race,
			GuildName: c.Names.Guild, SpecName: c.Names.Spec,
			SpecID: c.SpecID, ItemLevel: c.ItemLevel, MplusScore: c.MplusScore,
			Status: CharacterStatus(c.Status), Pending: c.Pending, Failed: c.Failure != "",
			Pinned: c.Pinned, Hidden: c.Hidden,
			LastLogoutAt: toNullableMilliseconds(c.LastLogoutAt), FetchedAt: c.FetchedAt.UnixMilli(),
		}
		if c.Status == character.StatusAvailable {
			rows[index].PortraitID = &c.PortraitID
		}
		if status, hasVault := vaultsByKey[c.Key]; hasVault {
			rows[index].Vault = &status
		}
	}
	return rows, nil
}

func toNullableMilliseconds(instant time.Time) *int64 {
	if instant.IsZero() {
		return nil
	}
	return new(instant.UnixMilli())
}
