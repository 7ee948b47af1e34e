package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"strings"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/store"
	"lodeline/internal/users"
)

func runCreateTenant(ctx context.Context, in invocation) error {
	var flags flag.FlagSet
	slug := flags.String("slug", "", "")
	name := flags.String("name", "", "")
	if err := parseFlags(&flags, in.args, 0, "slug", "name"); err != nil {
		return err
	}
	st, err := openStore(ctx, in)
	if err != nil {
		return err
	}
	defer st.Close()
	tenant, err := users.NewService(st, time.Now).CreateTenant(ctx, *slug, *name)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(in.stdout, "Created tenant %s (%s).\n", tenant.Slug, tenant.ID)
	return err
}

func runPublishConfig(ctx context.Context, in invocation) error {
	var flags flag.FlagSet
	slug := flags.String("tenant", "", "")
	if err := parseFlags(&flags, in.args, 1, "tenant"); err != nil {
		return err
	}
	document, err := os.ReadFile(flags.Arg(0))
	if err != nil {
		return err
	}
	configuration, err := projects.Parse(document)
	if err != nil {
		return fmt.Errorf("%s: %w", flags.Arg(0), err)
	}
	return runForTenant(ctx, in, *slug, func(st *store.Store, tenant model.Tenant) error {
		version, err := projects.NewService(st, time.Now).Publish(ctx, tenant.ID, configuration, nil)
		if err != nil {
			return fmt.Errorf("%s: %w", flags.Arg(0), err)
		}
		_, err = fmt.Fprintf(in.stdout, "Published version %d of project %q (%s).\n",
			version, configuration.Project.Name, configuration.Project.ID)
		return err
	})
}

// runForTenant opens the store and calls operation with the tenant that has slug.
func runForTenant(ctx context.Context, in invocation, slug string, operation func(*store.Store, model.Tenant) error) error {
	st, err := openStore(ctx, in)
	if err != nil {
		return err
	}
	defer st.Close()
	tenant, err := st.GetTenantBySlug(ctx, strings.ToLower(slug))
	if errors.Is(err, model.ErrNotFound) {
		return fmt.Errorf("no tenant has the slug %q", slug)
	}
	if err != nil {
		return err
	}
	return operation(st, tenant)
}
