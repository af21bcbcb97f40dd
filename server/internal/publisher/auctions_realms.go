package publisher

import (
	"context"
	"errors"
	"fmt"

	"golang.org/x/sync/errgroup"

	"ninefold/server/internal/auction"
	"ninefold/server/internal/game"
)

const maxConcurrentRealmRequestCount = 8

type connectedRealmJSON struct {
	ID     int `json:"id"`
	Realms []struct {
		Slug         string       `json:"slug"`
		Name         translations `json:"name"`
		IsTournament bool         `json:"is_tournament"`
	} `json:"realms"`
}

// FetchRealms returns the current game's realms in region, without the tournament realms. The search takes one
// request. When it fails, the index takes one for each connected realm.
func (c *Client) FetchRealms(ctx context.Context, region game.Region) ([]auction.TranslatedRealm, error) {
	connectedRealms, err := c.searchConnectedRealms(ctx, region)
	if errors.Is(err, game.ErrNotFound) || errors.Is(err, game.ErrUnavailable) {
		connectedRealms, err = c.fetchIndexedConnectedRealms(ctx, region)
	}
	if err != nil {
		return nil, err
	}
	var realms []auction.TranslatedRealm
	for _, connectedRealm := range connectedRealms {
		for _, realm := range connectedRealm.Realms {
			if !realm.IsTournament {
				realms = append(realms, auction.TranslatedRealm{
					ConnectedRealmID: connectedRealm.ID, Slug: realm.Slug, Names: realm.Name.compact(),
				})
			}
		}
	}
	if len(realms) == 0 {
		return nil, fmt.Errorf("%w: region %s has no realm", game.ErrUnavailable, region)
	}
	return realms, nil
}

func (c *Client) searchConnectedRealms(ctx context.Context, region game.Region) ([]connectedRealmJSON, error) {
	var body searchPageJSON[connectedRealmJSON]
	if err := c.fetchJSON(ctx, newSearchRequest(region, namespaceDynamic, "connected-realm"), &body); err != nil {
		return nil, err
	}
	var connectedRealms []connectedRealmJSON
	for _, result := range body.Results {
		connectedRealms = append(connectedRealms, result.Data)
	}
	return connectedRealms, nil
}

// fetchIndexedConnectedRealms returns an empty element for an indexed connected realm that no longer exists.
func (c *Client) fetchIndexedConnectedRealms(ctx context.Context, region game.Region) ([]connectedRealmJSON, error) {
	var index struct {
		Links []link `json:"connected_realms"`
	}
	if err := c.fetchJSON(ctx, buildDynamicRequest(region, "", "/data/wow/connected-realm/index"), &index); err != nil {
		return nil, err
	}
	connectedRealms := make([]connectedRealmJSON, len(index.Links))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentRealmRequestCount)
	for linkIndex, realmLink := range index.Links {
		group.Go(func() error {
			path := fmt.Sprintf("/data/wow/connected-realm/%d", realmLink.parseID("connected-realm"))
			err := c.fetchJSON(ctx, buildDynamicRequest(region, "", path), &connectedRealms[linkIndex])
			if errors.Is(err, game.ErrNotFound) {
				return nil
			}
			return err
		})
	}
	return connectedRealms, group.Wait()
}
