package testsupport

import (
	"net/http"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
)

// HeldText is message content that the classifier holds.
const HeldText = "you should kill yourself"

// PostReport files a report for harassment.
func (c *Client) PostReport(targetType api.ReportTargetType, targetID uuid.UUID) Response {
	return c.Post("/reports", api.ReportCreation{TargetType: targetType, TargetID: targetID, Reason: api.ReportReasonHarassment})
}

// CreateReport is PostReport that must succeed.
func (c *Client) CreateReport(targetType api.ReportTargetType, targetID uuid.UUID) api.Report {
	c.t.Helper()
	return Decode[api.Report](c.PostReport(targetType, targetID), http.StatusCreated)
}

// ListReports returns the newest page of the client's reports.
func (c *Client) ListReports() []api.Report {
	c.t.Helper()
	return Decode[api.ReportPage](c.Get("/reports"), http.StatusOK).Items
}

// ListContents returns the text of the newest page of a channel, newest first.
func (c *Client) ListContents(channelID uuid.UUID) []string {
	c.t.Helper()
	return api.ConvertAll(c.ListMessages(channelID).Items, func(message api.Message) string { return message.Content })
}
