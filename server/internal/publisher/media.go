package publisher

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"

	"ninefold/server/internal/game"
	"ninefold/server/internal/media"
)

// maxPictureBytes is far above an icon (5 kB) or a portrait (10 kB).
const maxPictureBytes = 1 << 20

// iconResources maps each kind of icon to its path segment and to the namespaces to ask, in order.
var iconResources = map[media.Kind]struct {
	pathSegment string
	namespaces  []namespace
}{
	media.KindItem:         {"item", []namespace{namespaceStatic}},
	media.KindSpell:        {"spell", []namespace{namespaceStatic}},
	media.KindAffix:        {"keystone-affix", []namespace{namespaceStatic}},
	media.KindClass:        {"playable-class", []namespace{namespaceStatic}},
	media.KindSpec:         {"playable-specialization", []namespace{namespaceStatic}},
	media.KindForeverItem:  {"item", []namespace{namespaceStatic.forLine(game.LineForever), namespaceClassicEraStatic}},
	media.KindForeverSpell: {"spell", []namespace{namespaceStatic.forLine(game.LineForever)}},
}

// FetchIconURL implements media.Source.
func (c *Client) FetchIconURL(ctx context.Context, region game.Region, kind media.Kind, id int) (string, error) {
	resource := iconResources[kind]
	for _, space := range resource.namespaces {
		var body struct {
			Assets []struct {
				Key   string `json:"key"`
				Value string `json:"value"`
			} `json:"assets"`
		}
		req := request{region: region, namespace: space, path: fmt.Sprintf("/data/wow/media/%s/%d", resource.pathSegment, id)}
		if err := c.fetchJSON(ctx, req, &body); err != nil && !errors.Is(err, game.ErrNotFound) {
			return "", err
		}
		for _, asset := range body.Assets {
			if asset.Key == "icon" {
				return asset.Value, nil
			}
		}
	}
	return "", game.ErrNotFound
}

// DownloadPicture implements media.Source. The picture hosts take no token and do not count against the quota.
func (c *Client) DownloadPicture(ctx context.Context, pictureURL string) ([]byte, error) {
	if !c.isPublisherURL(pictureURL) {
		c.logger.WarnContext(ctx, "picture URL is outside PUBLISHER_MEDIA_URLS", "url", pictureURL)
		return nil, game.ErrNotFound
	}
	ctx, cancel := context.WithTimeout(ctx, c.config.Timeout)
	defer cancel()
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, pictureURL, nil)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", game.ErrUnavailable, err)
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", game.ErrUnavailable, err)
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusNotFound || response.StatusCode == http.StatusForbidden {
		return nil, game.ErrNotFound
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("GET %s: %w: status %d", pictureURL, game.ErrUnavailable, response.StatusCode)
	}
	content, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxPictureBytes))
	if err != nil {
		return nil, fmt.Errorf("GET %s: %w: %w", pictureURL, game.ErrUnavailable, err)
	}
	return content, nil
}

func (c *Client) isPublisherURL(pictureURL string) bool {
	for _, baseURL := range slices.Concat(c.config.MediaURLs, []string{c.config.APIURL}) {
		for _, region := range game.Regions {
			// The slash ends the host, so that a longer host name or user information cannot match.
			if strings.HasPrefix(pictureURL, strings.TrimRight(insertRegion(baseURL, region), "/")+"/") {
				return true
			}
		}
	}
	return false
}
