package application

import (
	"context"
	"errors"

	"ninefold/server/internal/gamedata"
	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/media"
	"ninefold/server/internal/postgres"
)

func (a *Application) wireGameData() error {
	a.GameData = gamedata.NewService(a.Publisher, postgres.NewCacheStore(a.Pool), a.Cache, a.Now)
	a.handlers.GameDataHandler = httpapi.GameDataHandler{GameData: a.GameData}
	return a.Scheduler.Add("game-data", "*/30 * * * *", func(ctx context.Context) (err error) {
		for _, region := range a.Config.Regions {
			err = errors.Join(err, a.GameData.RefreshRegion(ctx, region))
		}
		return err
	})
}

func (a *Application) wireMedia() error {
	files, err := media.NewFileCache(a.FileSystem, a.Config.MediaDirectory, a.Config.MediaMaxBytes, a.Now)
	if err != nil {
		return err
	}
	a.Media = &media.Service{Source: a.Publisher, Cache: a.Cache, Files: files, Tasks: a.Tasks, Logger: a.Logger}
	a.handlers.MediaHandler = httpapi.MediaHandler{Media: a.Media}
	return a.Scheduler.AddInstanceJob("media-eviction", "@hourly", func(context.Context) error { return files.Evict() })
}
