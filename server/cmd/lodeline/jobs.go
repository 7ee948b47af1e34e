package main

import (
	"fmt"
	"time"

	"lodeline/internal/jobs"
	"lodeline/internal/mail"
)

// listJobs returns the periodic work of an instance. The mail jobs need SMTP_URL.
func (s *services) listJobs() ([]jobs.Job, error) {
	scheduledJobs := []jobs.Job{
		{Name: "flag-overdue-units", Schedule: "@every 1m", Run: s.ingest.FlagOverdueUnits},
		{Name: "remove-temporary-photos", Schedule: "@hourly", Run: s.photos.RemoveStaleTemporaryFiles},
	}
	if s.settings.SMTPURL == "" {
		return scheduledJobs, nil
	}
	sender, err := mail.NewSender(s.settings.SMTPURL)
	if err != nil {
		return nil, fmt.Errorf("SMTP_URL: %w", err)
	}
	digest := mail.NewDigest(s.store, s.projects, s.settings.PublicURL, time.Now)
	outbox := mail.NewOutbox(s.store, sender, time.Now)
	return append(scheduledJobs,
		jobs.Job{Name: "queue-digests", Schedule: "*/15 * * * *", Run: digest.QueueDigests},
		jobs.Job{Name: "deliver-mail", Schedule: "@every 5s", Run: outbox.DeliverDueMail},
	), nil
}
