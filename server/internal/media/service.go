// Package media serves the publisher's icons and portraits from a disk cache.
package media

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strconv"
	"time"

	"ninefold/server/internal/background"
	"ninefold/server/internal/cache"
	"ninefold/server/internal/game"
	"ninefold/server/internal/problem"
)

// Kind says what a picture's id refers to.
type Kind string

// The kinds of picture.
const (
	KindItem         Kind = "item"
	KindForeverItem  Kind = "forever-item"
	KindSpell        Kind = "spell"
	KindForeverSpell Kind = "forever-spell"
	KindAffix        Kind = "affix"
	KindClass        Kind = "class"
	KindSpec         Kind = "spec"
	KindPortrait     Kind = "portrait"
)

const (
	iconMaxAge = 7 * 24 * time.Hour
	// A portrait keeps its URL when the character's appearance changes.
	portraitMaxAge = 24 * time.Hour
)

// Picture is a JPEG or PNG image that clients may keep for MaxAge.
type Picture struct {
	Content     []byte
	ContentType string
	MaxAge      time.Duration
}

// Source is the publisher. Both methods return game.ErrNotFound when there is no picture.
type Source interface {
	FetchIconURL(ctx context.Context, region game.Region, kind Kind, id int) (string, error)
	// DownloadPicture refuses a URL outside the configured publisher hosts.
	DownloadPicture(ctx context.Context, url string) ([]byte, error)
}

// PortraitFinder returns the stored URL of a portrait, or game.ErrNotFound.
type PortraitFinder interface {
	FindPortraitURL(ctx context.Context, portraitID string) (string, error)
}

// Service resolves and caches pictures.
type Service struct {
	Source    Source
	Portraits PortraitFinder
	Cache     *cache.Cache
	Files     *FileCache
	Tasks     *background.Group
	Logger    *slog.Logger
}

// GetPicture returns the picture of kind with id. A stale file is returned while it is replaced in the background.
func (s *Service) GetPicture(ctx context.Context, region game.Region, kind Kind, id string) (Picture, error) {
	url, maxAge, err := s.resolveURL(ctx, region, kind, id)
	if err != nil {
		return Picture{}, err
	}
	content, age, isCached := s.Files.Read(url)
	if !isCached {
		if content, err = s.downloadPicture(ctx, url); err != nil {
			return Picture{}, err
		}
	} else if age >= maxAge {
		s.Tasks.Go(ctx, "refresh picture", func(ctx context.Context) error {
			_, err := s.downloadPicture(ctx, url)
			return err
		})
	}
	return Picture{Content: content, ContentType: http.DetectContentType(content), MaxAge: maxAge}, nil
}

func (s *Service) resolveURL(ctx context.Context, region game.Region, kind Kind, id string) (string, time.Duration, error) {
	if kind == KindPortrait {
		url, err := s.Portraits.FindPortraitURL(ctx, id)
		return url, portraitMaxAge, err
	}
	iconID, err := strconv.ParseInt(id, 10, 32)
	if err != nil || iconID <= 0 {
		return "", 0, problem.New(problem.Invalid, "invalid_request", "id of kind %s must be a positive integer", kind)
	}
	line := game.LineRetail
	if kind == KindForeverItem || kind == KindForeverSpell {
		line = game.LineForever
	}
	key := cache.Key{Name: fmt.Sprintf("icon/%s/%d", kind, iconID), Region: region}
	entry, err := cache.Load(ctx, s.Cache, key, cache.Static(line), func(ctx context.Context) (string, error) {
		return s.Source.FetchIconURL(ctx, region, kind, int(iconID))
	})
	return entry.Value, iconMaxAge, err
}

func (s *Service) downloadPicture(ctx context.Context, url string) ([]byte, error) {
	return background.Share(ctx, s.Tasks, "picture "+url, func(ctx context.Context) ([]byte, error) {
		content, err := s.Source.DownloadPicture(ctx, url)
		if err != nil {
			return nil, err
		}
		if contentType := http.DetectContentType(content); contentType != "image/jpeg" && contentType != "image/png" {
			return nil, fmt.Errorf("GET %s: %w: the body is %s", url, game.ErrUnavailable, contentType)
		}
		if err := s.Files.Write(url, content); err != nil {
			s.Logger.WarnContext(ctx, "picture is served without caching", "error", err)
		}
		return content, nil
	})
}
