package main

import (
	"context"
	"log/slog"
	"os"

	"ninefold/server/dev/mailbox"
	"ninefold/server/dev/standin"
)

// startMailReceiver starts the local SMTP receiver. It prints each mail's subject, and /control/mail lists the mails.
func startMailReceiver(_ context.Context, publisher *standin.Server) (settings map[string]string, stop func(), err error) {
	receiver, err := mailbox.Start(slog.New(slog.NewTextHandler(os.Stderr, nil)))
	if err != nil {
		return nil, nil, err
	}
	standin.HandleControl(publisher, "/mail", func(input struct{ Recipient string }) (any, error) {
		return receiver.ListMessages(input.Recipient), nil
	})
	return receiver.GetSettings(), receiver.Close, nil
}
