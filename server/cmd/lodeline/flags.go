package main

import (
	"flag"
	"fmt"
	"io"
	"slices"

	"lodeline/internal/model"
)

// parseFlags parses args, and checks that requiredNames are set and that
// operandCount arguments follow the flags.
func parseFlags(flags *flag.FlagSet, args []string, operandCount int, requiredNames ...string) error {
	flags.SetOutput(io.Discard)
	if err := flags.Parse(args); err != nil {
		return err
	}
	if flags.NArg() != operandCount {
		return fmt.Errorf("expected %d argument(s) after the flags, got %q", operandCount, flags.Args())
	}
	for _, name := range requiredNames {
		if flags.Lookup(name).Value.String() == "" {
			return fmt.Errorf("--%s is required", name)
		}
	}
	return nil
}

// defineIDListFlag defines a repeatable flag of UUIDs.
func defineIDListFlag(flags *flag.FlagSet, name string) *[]model.ID {
	var ids []model.ID
	flags.Func(name, "", func(text string) error {
		id, err := model.ParseID(text)
		if err == nil && !slices.Contains(ids, id) {
			ids = append(ids, id)
		}
		return err
	})
	return &ids
}
