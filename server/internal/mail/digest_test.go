package mail_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"time"

	"lodeline/internal/fixture"
	"lodeline/internal/ingesttest"
	"lodeline/internal/mail"
	"lodeline/internal/model"
	"lodeline/internal/testdb"
)

type digestTest struct {
	*ingesttest.Tenant
	t *testing.T
}

func newDigestTest(t *testing.T) digestTest {
	emptyOutbox(t)
	return digestTest{Tenant: ingesttest.NewTenant(t), t: t}
}

func (d digestTest) addRecipient(email string, role model.Role, locations ...*model.Location) model.User {
	user := d.CreatePrincipal(role, locations...).User
	testdb.Connect(d.t).MustExec(`UPDATE users SET email = ? WHERE tenant_id = ? AND id = ?`, email, d.TenantID, user.ID)
	return user
}

func (d digestTest) postGeofenceBreach(unitID string) {
	d.Post(d.NewCapture(d.LoadOut, unitID, fixture.StartTime, fixture.WithDistantFix()))
}

// expectDigests queues the digests, checks the recipients of the whole outbox and returns it.
func (d digestTest) expectDigests(expectedRecipients ...string) []model.QueuedMail {
	d.t.Helper()
	if err := mail.NewDigest(d.Store, d.Projects, "https://lodeline.example", d.GetNow).QueueDigests(d.t.Context()); err != nil {
		d.t.Fatal(err)
	}
	messages, err := d.Store.ListDueMail(d.t.Context(), d.GetNow(), 100)
	if err != nil {
		d.t.Fatal(err)
	}
	var recipients []string
	for _, message := range messages {
		recipients = append(recipients, message.Recipient)
	}
	if slices.Sort(recipients); !slices.Equal(recipients, expectedRecipients) {
		d.t.Fatalf("recipients = %v, expected %v", recipients, expectedRecipients)
	}
	return messages
}

func TestDigestStatesTheMeasuredFact(t *testing.T) {
	d := newDigestTest(t)
	d.addRecipient("ana@example.com", model.RoleSupervisor)
	d.postGeofenceBreach("TL-1")

	message := d.expectDigests("ana@example.com")[0]

	const expected = "TL-1: 2.0 km from the site\nLoad out at North pit, Canal works\n"
	if message.Subject != "Lodeline: 1 new anomaly" || !strings.Contains(message.Body, expected) {
		t.Errorf("message = %+v, expected one anomaly described as %q", message.Mail, expected)
	}
}

func TestDigestGoesOnlyToActiveSupervisorsOfTheLocation(t *testing.T) {
	d := newDigestTest(t)
	d.addRecipient("pit@example.com", model.RoleSupervisor, d.Pit)
	d.addRecipient("landfill@example.com", model.RoleSupervisor, d.Landfill)
	d.addRecipient("operator@example.com", model.RoleOperator, d.Pit)
	d.addRecipient("", model.RoleSupervisor, d.Pit)
	inactive := d.addRecipient("inactive@example.com", model.RoleSupervisor, d.Pit)
	testdb.Connect(t).MustExec(`UPDATE users SET deactivated_at = NOW() WHERE id = ?`, inactive.ID)
	d.postGeofenceBreach("TL-1")

	d.expectDigests("pit@example.com")
}

func TestOverdueUnitIsMailedToBothEndsOfTheMovement(t *testing.T) {
	d := newDigestTest(t)
	d.addRecipient("pit@example.com", model.RoleSupervisor, d.Pit)
	d.addRecipient("landfill@example.com", model.RoleSupervisor, d.Landfill)
	d.SetNow(fixture.AddHours(30))
	d.Post(d.NewCapture(d.LoadOut, "TL-1", fixture.StartTime, fixture.WithDestination(d.Landfill)))

	d.expectDigests("landfill@example.com", "pit@example.com")
}

func TestAnomalyIsMailedOnce(t *testing.T) {
	d := newDigestTest(t)
	d.addRecipient("ana@example.com", model.RoleSupervisor)
	d.postGeofenceBreach("TL-1")
	d.expectDigests("ana@example.com")

	d.expectDigests("ana@example.com")
}

func TestAnomalyWaitingForAnotherDeviceIsMailedOnlyAfter72Hours(t *testing.T) {
	d := newDigestTest(t)
	d.addRecipient("ana@example.com", model.RoleSupervisor)
	unsyncedLoadOut := d.NewCapture(d.LoadOut, "TL-1", fixture.StartTime)
	d.Post(d.NewCapture(d.Receive, "TL-1", fixture.AddHours(1), fixture.WithPrevious(unsyncedLoadOut)))

	d.expectDigests()
	d.SetNow(d.GetNow().Add(72 * time.Hour))
	d.expectDigests("ana@example.com")
}

func TestClearedAnomalyIsNotMailed(t *testing.T) {
	d := newDigestTest(t)
	d.addRecipient("ana@example.com", model.RoleSupervisor)
	d.Post(d.NewCapture(d.Receive, "TL-1", fixture.AddHours(1)))
	d.Post(d.NewCapture(d.LoadOut, "TL-1", fixture.StartTime))

	d.expectDigests()
}

func TestAnomaliesOfOneKindDeviceAndDayAreListedTogether(t *testing.T) {
	d := newDigestTest(t)
	d.addRecipient("ana@example.com", model.RoleSupervisor)
	for index := range 3 {
		d.postGeofenceBreach(fmt.Sprint("TL-", index))
	}

	body := d.expectDigests("ana@example.com")[0].Body

	if strings.Count(body, "from the site") != 1 || !strings.Contains(body, "2 more of this kind") {
		t.Errorf("body = %q, expected one entry for the three anomalies", body)
	}
}
