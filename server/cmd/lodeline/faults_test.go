package main

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"sync"
	"testing"

	"lodeline/internal/apitest"
	"lodeline/internal/events"
	"lodeline/internal/model"
)

const (
	faultRecordCount = 120
	// faultPoint is the number of acknowledgements after which a fault strikes.
	faultPoint = 40
)

func killAtFaultPoint(target *process) func(count int) {
	return func(count int) {
		if count == faultPoint {
			target.stop(os.Kill)
		}
	}
}

func TestAcknowledgedRecordsSurviveAServerKillDuringIngest(t *testing.T) {
	i := newInstallation(t)
	server := i.startInstance()
	token := server.signIn()
	w := newWorkload(t, i.project, faultRecordCount)

	w.send(server.client.WithToken(token), w.records, killAtFaultPoint(server.process))

	w.expectRecovery(i.startInstance().client.WithToken(token))
}

func TestServerKillDuringAPhotoUploadLeavesNoPhoto(t *testing.T) {
	i := newInstallation(t)
	server := i.startInstance()
	token := server.signIn()
	upload := apitest.NewPhotoUpload(model.NewID(), apitest.GenerateJPEG(1600, 1200))
	contentType, content := upload.Encode()
	bodyReader, bodyWriter := io.Pipe()
	request, err := http.NewRequest(http.MethodPost, server.url+"/photos", bodyReader)
	checkError(t, err)
	// With Expect, the client sends the body only once the handler reads it.
	request.Header = http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {contentType}, "Expect": {"100-continue"}}
	go func() {
		_, _ = bodyWriter.Write(content[:len(content)/2])
		server.stop(os.Kill)
		_ = bodyWriter.Close()
	}()

	if _, err := http.DefaultClient.Do(request); err == nil {
		t.Fatal("the interrupted upload got a response")
	}

	client, photoPath := i.startInstance().client.WithToken(token), "/photos/"+string(upload["id"])
	client.Get(photoPath).ExpectStatus(http.StatusNotFound)
	client.Post("/photos", upload).ExpectStatus(http.StatusOK)
	if !bytes.Equal(client.Get(photoPath).Body, upload["file"]) {
		t.Error("the photo differs from the retried upload")
	}
}

func TestServerRecoversFromADatabaseCrashDuringIngest(t *testing.T) {
	database := startPrivateDatabase(t)
	i := newInstallationOn(t, database.getDSN())
	server := i.startInstance()
	client := server.client.WithToken(server.signIn())
	w := newWorkload(t, i.project, faultRecordCount)

	w.send(client, w.records, killAtFaultPoint(database.process))
	client.Get("/ready").ExpectError(http.StatusServiceUnavailable, "notReady")
	client.Get("/health").ExpectStatus(http.StatusNoContent)
	database.start()

	client.Get("/ready").ExpectStatus(http.StatusNoContent)
	w.expectRecovery(client)
}

func TestFullPhotoDirectoryLosesNoRecord(t *testing.T) {
	i := newInstallation(t)
	w := newWorkload(t, i.project, 10)
	healthyServer := i.startInstance()
	token := healthyServer.signIn()
	w.send(healthyServer.client.WithToken(token), w.records[:5], nil)
	// A file size limit of zero fails each write after its file is created, as a full disk does.
	client := i.startInstance("sh", "-c", `ulimit -f 0 && exec "$@"`, "sh").client.WithToken(token)

	w.send(client, w.records, nil)

	client.Post("/photos", w.records[9].photo).ExpectError(http.StatusServiceUnavailable, "storageUnavailable")
	client.Get("/ready").ExpectStatus(http.StatusServiceUnavailable)
	w.expectRecovery(healthyServer.client.WithToken(token))
}

func TestTwoInstancesCountEachRecordOnce(t *testing.T) {
	i := newInstallation(t)
	first, second := i.startInstance(), i.startInstance()
	token := first.signIn()
	w := newWorkload(t, i.project, faultRecordCount)

	var devices sync.WaitGroup
	devices.Go(func() { w.send(first.client.WithToken(token), w.records, nil) })
	devices.Go(func() { w.send(second.client.WithToken(token), w.records, nil) })
	devices.Wait()

	if len(w.acknowledged) != 2*faultRecordCount {
		t.Errorf("acknowledgement count = %d, expected %d", len(w.acknowledged), 2*faultRecordCount)
	}
	w.expectStored(second.client.WithToken(token), w.records)
	w.expectNothingHalfApplied(second.client.WithToken(token))
}

func TestSocketLearnsOfIngestOnAnotherInstance(t *testing.T) {
	i := newInstallation(t)
	first, second := i.startInstance(), i.startInstance()
	token := first.signIn()
	socket := first.client.WithToken(token).OpenSocket()
	w := newWorkload(t, i.project, 1)

	w.send(second.client.WithToken(token), w.records, nil)

	socket.WaitForEvent(events.Event{Type: model.ChangeAnomalies, ProjectID: i.project.ID})
}
