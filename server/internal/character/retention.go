package character

import (
	"context"
	"errors"
	"fmt"
	"time"

	"ninefold/server/internal/game"
)

const (
	// retentionLimit allows for the interval between two runs of DeleteExpiredData.
	retentionLimit     = game.Retention - time.Hour
	validationInterval = 20 * 24 * time.Hour
	// validationBatchSize limits the publisher calls of one RevalidateCharacters.
	validationBatchSize = 1000
)

// DeleteExpiredData deletes the characters and documents that have reached retentionLimit. It must run hourly.
func (s *Service) DeleteExpiredData(ctx context.Context) error {
	return s.deps.Store.DeleteFetchedBefore(ctx, s.deps.Now().Add(-retentionLimit))
}

// RevalidateCharacters asks the publisher whether the characters with the oldest validations may still be kept, and
// deletes the profiles of those that may not.
func (s *Service) RevalidateCharacters(ctx context.Context) error {
	before := s.deps.Now().Add(-validationInterval)
	characters, err := s.deps.Store.ListUnvalidatedCharacters(ctx, before, validationBatchSize)
	if err != nil {
		return err
	}
	var firstErr error
	for _, character := range characters {
		err := s.revalidateCharacter(ctx, character)
		if errors.Is(err, game.ErrQuotaExhausted) || ctx.Err() != nil {
			return err
		}
		if err != nil && firstErr == nil {
			firstErr = fmt.Errorf("revalidate %s: %w", character.ID, err)
		}
	}
	return firstErr
}

func (s *Service) revalidateCharacter(ctx context.Context, character Character) error {
	validity, err := s.deps.Source.FetchValidity(ctx, character.Address)
	if isMissing(err) || err == nil && !validity.confirms(character) {
		return s.deleteProfile(ctx, character)
	}
	if err != nil {
		return err
	}
	return s.deps.Store.SaveValidation(ctx, character.Key, s.deps.Now())
}

func (v Validity) confirms(character Character) bool {
	return v.Valid && v.PublisherID == character.PublisherID
}

func (s *Service) deleteProfile(ctx context.Context, character Character) error {
	status := StatusUnavailable
	if character.Level < minProfileLevel {
		status = StatusNoProfile
	}
	if err := s.observer.ForgetCharacter(ctx, character.Key); err != nil {
		return err
	}
	return s.deps.Store.DeleteProfile(ctx, character.Key, status, s.deps.Now())
}
