package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"slices"
	"strings"

	"ninefold/server/internal/application"
	"ninefold/server/internal/character"
	"ninefold/server/internal/game"
	"ninefold/server/internal/quota"
)

var errUsage = errors.New(
	"usage: ninefold [check [-region REGION] [-character REALM-SLUG/NAME] [-forever-character 'NAME SURNAME']]")

// checkCommand calls each publisher endpoint through the server's own mapping code and prints one line for each.
type checkCommand struct {
	region           game.Region
	character        character.Address
	foreverCharacter character.Address
	output           io.Writer
	failureCount     int
}

func parseCheckCommand(arguments []string, output io.Writer) (*checkCommand, error) {
	flags := flag.NewFlagSet("check", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	regionName := flags.String("region", "us", "")
	retailName := flags.String("character", "", "")
	foreverName := flags.String("forever-character", "", "")
	if arguments[0] != "check" || flags.Parse(arguments[1:]) != nil || flags.NArg() > 0 {
		return nil, errUsage
	}
	region := game.Region(strings.ToLower(*regionName))
	realmSlug, nameSlug, hasRealm := strings.Cut(strings.ToLower(*retailName), "/")
	if !slices.Contains(game.Regions, region) || (*retailName != "" && !hasRealm) {
		return nil, errUsage
	}
	foreverSlug := strings.Join(strings.Fields(strings.ToLower(*foreverName)), "-")
	return &checkCommand{
		region: region, output: output,
		character:        character.Address{Region: region, Line: game.LineRetail, RealmSlug: realmSlug, NameSlug: nameSlug},
		foreverCharacter: character.Address{Region: region, Line: game.LineForever, NameSlug: foreverSlug},
	}, nil
}

func (c *checkCommand) run(ctx context.Context, app *application.Application) error {
	ctx = quota.WithPriority(ctx, quota.Player)
	c.checkKeystoneEndpoints(ctx, app)
	c.checkStaticEndpoints(ctx, app)
	c.checkMarketEndpoints(ctx, app)
	c.checkCharacterEndpoints(ctx, app)
	c.checkForeverCharacterEndpoints(ctx, app)
	if c.failureCount > 0 {
		return fmt.Errorf("%d checks failed", c.failureCount)
	}
	return nil
}

// startCheck returns a function that takes the results of a call, prints the outcome and reports success.
func (c *checkCommand) startCheck(name string) func(any, error) bool {
	return func(_ any, err error) bool {
		if err != nil {
			c.failureCount++
			fmt.Fprintf(c.output, "FAILED   %s: %v\n", name, err)
			return false
		}
		fmt.Fprintf(c.output, "ok       %s\n", name)
		return true
	}
}
