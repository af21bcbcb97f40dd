// Package notification delivers fired alerts to devices and to email addresses, from an outbox in the database.
package notification

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/problem"
	"ninefold/server/internal/secret"
)

// MaxDevicesPerAccount limits an account's devices. Another registration revokes the least recently registered one.
const MaxDevicesPerAccount = 10

const maxEventsPerPage = 100

// ErrPushTokenInvalid means that the push token was never issued or is revoked.
var ErrPushTokenInvalid = problem.New(problem.Unauthenticated, "push_token_invalid", "the push token is not valid")

// DeviceStore keeps the devices and their pending events.
type DeviceStore interface {
	// RenewDevice sets the registration time of the account's device with tokenHash, and reports whether it exists.
	RenewDevice(ctx context.Context, accountID int64, tokenHash []byte, now time.Time) (bool, error)
	// ReplaceDevice deletes the device with previousHash, adds one with tokenHash and applies MaxDevicesPerAccount.
	ReplaceDevice(ctx context.Context, accountID int64, previousHash, tokenHash []byte, now time.Time) error
	// FindDeviceID returns ErrPushTokenInvalid when no device has tokenHash.
	FindDeviceID(ctx context.Context, tokenHash []byte) (int64, error)
	DeleteDevice(ctx context.Context, deviceID int64) error
	ListDeviceEvents(ctx context.Context, deviceID int64, limit int) ([]alert.Event, error)
	DeleteDeviceDelivery(ctx context.Context, deviceID int64, eventID uuid.UUID) error
}

// DeviceService issues push tokens and serves each device its events.
type DeviceService struct {
	Store DeviceStore
	Now   func() time.Time
}

// Register returns heldToken if it belongs to the account. Otherwise it revokes heldToken and issues a new one.
func (s *DeviceService) Register(ctx context.Context, accountID int64, heldToken string) (string, error) {
	heldHash := secret.HashToken(heldToken)
	isRenewed, err := s.Store.RenewDevice(ctx, accountID, heldHash, s.Now())
	if err != nil {
		return "", err
	}
	if isRenewed {
		return heldToken, nil
	}
	pushToken := secret.NewToken()
	return pushToken, s.Store.ReplaceDevice(ctx, accountID, heldHash, secret.HashToken(pushToken), s.Now())
}

// Authenticate returns the id of the device that holds pushToken.
func (s *DeviceService) Authenticate(ctx context.Context, pushToken string) (int64, error) {
	return s.Store.FindDeviceID(ctx, secret.HashToken(pushToken))
}

// Revoke deletes the device that holds pushToken, and its pending events.
func (s *DeviceService) Revoke(ctx context.Context, pushToken string) error {
	deviceID, err := s.Authenticate(ctx, pushToken)
	if err != nil {
		return err
	}
	return s.Store.DeleteDevice(ctx, deviceID)
}

// ListEvents returns the events that the device with pushToken has not acknowledged, oldest first.
func (s *DeviceService) ListEvents(ctx context.Context, pushToken string) ([]alert.Event, error) {
	deviceID, err := s.Authenticate(ctx, pushToken)
	if err != nil {
		return nil, err
	}
	return s.Store.ListDeviceEvents(ctx, deviceID, maxEventsPerPage)
}

// AcknowledgeEvent ends the event's delivery to the device with pushToken.
func (s *DeviceService) AcknowledgeEvent(ctx context.Context, pushToken string, eventID uuid.UUID) error {
	deviceID, err := s.Authenticate(ctx, pushToken)
	if err != nil {
		return err
	}
	return s.Store.DeleteDeviceDelivery(ctx, deviceID, eventID)
}
