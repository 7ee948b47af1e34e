package main

import (
	"bufio"
	"context"
	"errors"
	"flag"
	"fmt"
	"slices"
	"strings"
	"time"

	"lodeline/internal/model"
	"lodeline/internal/projects"
	"lodeline/internal/store"
	"lodeline/internal/users"
)

func runCreateUser(ctx context.Context, in invocation) error {
	var flags flag.FlagSet
	var profile users.Profile
	slug := flags.String("tenant", "", "")
	role := flags.String("role", "", "")
	flags.StringVar(&profile.Username, "username", "", "")
	flags.StringVar(&profile.DisplayName, "name", "", "")
	flags.StringVar(&profile.Email, "email", "", "")
	projectIDs := defineIDListFlag(&flags, "project")
	locationIDs := defineIDListFlag(&flags, "location")
	if err := parseFlags(&flags, in.args, 0, "tenant", "username", "role"); err != nil {
		return err
	}
	profile.Role = model.Role(*role)
	password, err := readPassword(in)
	if err != nil {
		return err
	}
	return runForTenant(ctx, in, *slug, func(st *store.Store, tenant model.Tenant) error {
		profile.Memberships, err = buildMemberships(ctx, projects.NewService(st, time.Now), tenant.ID, *projectIDs, *locationIDs)
		if err != nil {
			return err
		}
		user, err := users.NewService(st, time.Now).Create(ctx, tenant.ID, nil, profile, password)
		if err != nil {
			return err
		}
		return reportUserChange(ctx, in, st, user, fmt.Sprintf("Created %s %s@%s", user.Role, user.Username, tenant.Slug))
	})
}

func runSetPassword(ctx context.Context, in invocation) error {
	return runForUser(ctx, in, "Set the password of", func(service *users.Service, user model.User) error {
		password, err := readPassword(in)
		if err != nil {
			return err
		}
		return service.SetPassword(ctx, user.TenantID, user.ID, password)
	})
}

func runDeactivateUser(ctx context.Context, in invocation) error {
	return runForUser(ctx, in, "Deactivated", func(service *users.Service, user model.User) error {
		return service.SetActive(ctx, user.TenantID, nil, user.ID, false)
	})
}

// runForUser applies change to the user that --tenant and --username name, and reports it as action.
func runForUser(ctx context.Context, in invocation, action string, change func(*users.Service, model.User) error) error {
	var flags flag.FlagSet
	slug := flags.String("tenant", "", "")
	username := flags.String("username", "", "")
	if err := parseFlags(&flags, in.args, 0, "tenant", "username"); err != nil {
		return err
	}
	return runForTenant(ctx, in, *slug, func(st *store.Store, tenant model.Tenant) error {
		user, err := st.GetUserByUsername(ctx, tenant.ID, strings.ToLower(*username))
		if errors.Is(err, model.ErrNotFound) {
			return fmt.Errorf("tenant %q has no user %q", tenant.Slug, *username)
		}
		if err != nil {
			return err
		}
		if err := change(users.NewService(st, time.Now), user); err != nil {
			return err
		}
		return reportUserChange(ctx, in, st, user, fmt.Sprintf("%s %s@%s", action, user.Username, tenant.Slug))
	})
}

// reportUserChange prints summary and adds it to the audit log of each of the user's projects.
func reportUserChange(ctx context.Context, in invocation, st *store.Store, user model.User, summary string) error {
	for _, projectID := range user.Scope().ProjectIDs() {
		entry := model.AuditEntry{TenantID: user.TenantID, ProjectID: projectID, Summary: summary + ".", CreatedAt: time.Now()}
		if err := st.CreateAuditEntry(ctx, entry); err != nil {
			return err
		}
	}
	_, err := fmt.Fprintf(in.stdout, "%s (%s).\n", summary, user.ID)
	return err
}

// readPassword returns the first line of standard input.
func readPassword(in invocation) (string, error) {
	scanner := bufio.NewScanner(in.stdin)
	if !scanner.Scan() || scanner.Text() == "" {
		return "", errors.Join(errors.New("expected the password on standard input"), scanner.Err())
	}
	return scanner.Text(), nil
}

// buildMemberships gives each project those of locationIDs that belong to it,
// or all of its locations if locationIDs is empty.
func buildMemberships(ctx context.Context, service *projects.Service, tenantID model.ID, projectIDs, locationIDs []model.ID) ([]model.Membership, error) {
	var memberships []model.Membership
	for _, projectID := range projectIDs {
		configuration, err := service.GetCurrent(ctx, tenantID, projectID)
		if errors.Is(err, model.ErrNotFound) {
			return nil, fmt.Errorf("--project %s is not a project of this tenant", projectID)
		}
		if err != nil {
			return nil, err
		}
		membership := model.Membership{ProjectID: projectID, HasAllLocations: len(locationIDs) == 0}
		for _, locationID := range locationIDs {
			if configuration.FindLocation(locationID) != nil {
				membership.LocationIDs = append(membership.LocationIDs, locationID)
			}
		}
		memberships = append(memberships, membership)
	}
	for _, locationID := range locationIDs {
		if !slices.ContainsFunc(memberships, func(membership model.Membership) bool { return membership.HasLocation(locationID) }) {
			return nil, fmt.Errorf("--location %s belongs to no project named with --project", locationID)
		}
	}
	return memberships, nil
}
