package application

import (
	"context"
	"errors"
	"strconv"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/game"
	"ninefold/server/internal/httpapi"
	"ninefold/server/internal/mail"
	"ninefold/server/internal/notification"
	"ninefold/server/internal/postgres"
	"ninefold/server/internal/quota"
	"ninefold/server/internal/scheduler"
	"ninefold/server/internal/tokenprice"
)

const everyMinute = "* * * * *"

type tokenFeature struct {
	TokenPrices *tokenprice.Service
	// alertDispatchers empty the outbox, by job name. They run after each new price, and on a schedule for the rows
	// that a failure or a restart left behind.
	alertDispatchers map[string]scheduler.Job
}

func (a *Application) wireTokenFeature() error {
	outbox := &postgres.AlertOutbox{Pool: a.Pool}
	emailStore := &postgres.EmailStore{Pool: a.Pool}
	devices := &notification.DeviceService{Store: &postgres.DeviceStore{Pool: a.Pool}, Now: a.Now}
	emails := &notification.EmailService{Store: emailStore, Logger: a.Logger, Now: a.Now}
	pushDispatcher := &notification.PushDispatcher{Outbox: outbox, Broker: a.Broker, Now: a.Now}
	a.alertDispatchers = map[string]scheduler.Job{"alert-push": pushDispatcher.Dispatch}
	if a.Config.Mail.Host != "" {
		sender, err := mail.NewSender(a.Config.Mail, a.Config.PublicURL)
		if err != nil {
			return err
		}
		emails.Sender = sender
		mailDispatcher := &notification.MailDispatcher{Outbox: outbox, Sender: sender, Logger: a.Logger, Now: a.Now}
		a.alertDispatchers["alert-mail"] = mailDispatcher.Dispatch
	}
	a.TokenPrices = &tokenprice.Service{
		Regions: a.Config.Regions, Store: &postgres.TokenPriceStore{Pool: a.Pool}, Source: a.Publisher,
		Broker: a.Broker, Logger: a.Logger, Now: a.Now, OnPriceRecorded: a.startAlertDispatchers,
	}
	alerts := &alert.Service{Store: &postgres.AlertStore{Pool: a.Pool}, Broker: a.Broker, Logger: a.Logger}

	a.handlers.TokenHandler = httpapi.TokenHandler{
		Prices: a.TokenPrices, Alerts: alerts, Devices: devices, Emails: emails, Regions: a.Config.Regions,
	}
	a.liveHandler.FindDeviceID = func(ctx context.Context, pushToken string) (string, error) {
		deviceID, err := devices.Authenticate(ctx, pushToken)
		return strconv.FormatInt(deviceID, 10), err
	}
	return a.scheduleTokenJobs(outbox, emailStore)
}

func (a *Application) scheduleTokenJobs(outbox *postgres.AlertOutbox, emailStore *postgres.EmailStore) error {
	pollPrices := func(ctx context.Context) error {
		// Alerts must keep firing when the background share of the quota is spent.
		return a.TokenPrices.PollRegions(quota.WithPriority(ctx, quota.Player))
	}
	deleteExpiredRows := func(ctx context.Context) error {
		return errors.Join(
			a.TokenPrices.DeleteExpiredPrices(ctx),
			outbox.DeleteEventsBefore(ctx, a.Now().Add(-game.Retention)),
			emailStore.DeleteConfirmationsBefore(ctx, a.Now().Add(-notification.AddressLimitWindow)))
	}
	err := errors.Join(
		a.Scheduler.Add("token-price", everyMinute, pollPrices),
		a.Scheduler.Add("token-retention", "@hourly", deleteExpiredRows))
	for name, dispatch := range a.alertDispatchers {
		err = errors.Join(err, a.Scheduler.Add(name, everyMinute, dispatch))
	}
	return err
}

func (a *Application) startAlertDispatchers(ctx context.Context) {
	for name, dispatch := range a.alertDispatchers {
		a.Tasks.Go(ctx, name, dispatch)
	}
}
