// Command standins runs the SMTP and S3 stand-ins for production nodes, as the fault tests and the
// benchmarks need. Its argument is the directory of the objects. It prints JSON lines: first the
// settings of a node that uses the stand-ins, then each email.
package main

import (
	"context"
	"encoding/json"
	"log"
	"os"
	"os/signal"
	"strconv"
	"syscall"

	"fivestack/backend/dev/mailbox"
	"fivestack/backend/dev/objectstore"
)

func main() {
	if len(os.Args) != 2 {
		log.Fatal("usage: standins OBJECT_DIRECTORY")
	}
	if err := runStandIns(os.Args[1]); err != nil {
		log.Fatal(err)
	}
}

func runStandIns(objectDirectory string) error {
	output := json.NewEncoder(os.Stdout)
	objects, err := objectstore.Start(objectDirectory)
	if err != nil {
		return err
	}
	emails, err := mailbox.Start(func(email mailbox.Email) { _ = output.Encode(email) })
	if err != nil {
		return err
	}
	settings := objects.GetEnvironment()
	settings["SMTP_PORT"] = strconv.Itoa(emails.Port)
	if err := output.Encode(settings); err != nil {
		return err
	}

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	<-ctx.Done()
	return nil
}
