// Command lodeline runs the Lodeline server and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // Project time zones must not depend on the host's zone files.

	"github.com/caarlos0/env/v11"
)

const usage = `Usage: lodeline COMMAND [FLAGS]

  migrate           Create or update the database schema.
  serve             Serve the API and the back office.
  create-tenant     --slug SLUG --name NAME
  publish-config    --tenant SLUG FILE
  create-user       --tenant SLUG --username NAME --role operator|supervisor|admin
                    [--project ID]... [--location ID]... [--name TEXT] [--email ADDRESS]
                    Reads the password from standard input.
  set-password      --tenant SLUG --username NAME
                    Reads the password from standard input.
  deactivate-user   --tenant SLUG --username NAME

Every command reads DATABASE_DSN from the environment.
`

// invocation is the input and output of one run of a command.
type invocation struct {
	args        []string
	environment map[string]string
	stdin       io.Reader
	stdout      io.Writer
	stderr      io.Writer
}

var commands = map[string]func(context.Context, invocation) error{
	"migrate":         runMigrate,
	"serve":           runServe,
	"create-tenant":   runCreateTenant,
	"publish-config":  runPublishConfig,
	"create-user":     runCreateUser,
	"set-password":    runSetPassword,
	"deactivate-user": runDeactivateUser,
}

func main() {
	// This also formats what the database driver writes through package log.
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// The first signal starts a graceful shutdown; the second ends the process.
	context.AfterFunc(ctx, stop)
	err := run(ctx, invocation{
		args:        os.Args[1:],
		environment: env.ToMap(os.Environ()),
		stdin:       os.Stdin,
		stdout:      os.Stdout,
		stderr:      os.Stderr,
	})
	if err != nil {
		fmt.Fprintln(os.Stderr, "lodeline:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, in invocation) error {
	err := runCommand(ctx, in)
	if errors.Is(err, flag.ErrHelp) {
		_, err = fmt.Fprint(in.stdout, usage)
	}
	return err
}

func runCommand(ctx context.Context, in invocation) error {
	if len(in.args) == 0 {
		return fmt.Errorf("a command is required\n\n%s", usage)
	}
	name := in.args[0]
	if name == "help" || name == "--help" || name == "-h" {
		return flag.ErrHelp
	}
	command, ok := commands[name]
	if !ok {
		return fmt.Errorf("unknown command %q\n\n%s", name, usage)
	}
	in.args = in.args[1:]
	return command(ctx, in)
}
