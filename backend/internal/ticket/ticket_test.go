package ticket_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

// helpDesk has a ticket panel, a member of the staff role, and a member who is not involved.
type helpDesk struct {
	testsupport.Community
	staff, bystander *testsupport.Client
}

func startHelpDesk(t *testing.T) helpDesk {
	c := testsupport.StartCommunity(t)
	h := helpDesk{Community: c, staff: c.Join(c.SignUp("staff")), bystander: c.Join(c.Outsider)}
	h.configure(c.Owner, c.CreateRole("Staff", h.staff).ID).RequireSuccess()
	return h
}

func (h helpDesk) configure(actor *testsupport.Client, staffRoleID uuid.UUID) testsupport.Response {
	return actor.Put(h.GetPath("/ticket-config"), api.TicketConfig{
		PanelChannelID: h.ChannelID, ButtonLabel: "Get help", StaffRoleID: staffRoleID,
	})
}

func (h helpDesk) requestTicket() testsupport.Response {
	return h.Member.Post(h.GetPath("/tickets"), nil)
}

func (h helpDesk) openTicket() api.Ticket {
	return testsupport.Decode[api.Ticket](h.requestTicket(), http.StatusOK)
}

func (h helpDesk) canViewTicket(client *testsupport.Client) bool {
	return slices.Contains(client.ListChannelNames(h.Server.ID), "ticket-0001")
}

func closeTicket(client *testsupport.Client, ticket api.Ticket) testsupport.Response {
	return client.Delete(testsupport.GetChannelPath(ticket.ChannelID) + "/ticket")
}

func TestTicketIsVisibleToOpenerAndStaffOnly(t *testing.T) {
	h := startHelpDesk(t)

	h.openTicket()

	assert.True(t, h.canViewTicket(h.Member))
	assert.True(t, h.canViewTicket(h.staff))
	assert.False(t, h.canViewTicket(h.bystander))
}

func TestDoubleTapOpensOneTicket(t *testing.T) {
	h := startHelpDesk(t)

	responses := testsupport.RunConcurrently(6, func(int) testsupport.Response { return h.requestTicket() })

	for _, response := range responses {
		assert.Equal(t, 1, testsupport.Decode[api.Ticket](response, http.StatusOK).Number)
	}
	assert.Equal(t, 1, h.CountRows("channels WHERE type = 'ticket'"))
}

func TestOnlyParticipantsReceiveFrames(t *testing.T) {
	h := startHelpDesk(t)
	staffSocket, bystanderSocket := h.staff.Connect(), h.bystander.Connect()

	ticket := h.openTicket()
	h.Member.SendMessage(ticket.ChannelID, "help")
	closeTicket(h.Member, ticket).RequireSuccess()

	testsupport.ReadEvent[api.ServerReference](staffSocket, event.ServerUpdate)
	testsupport.ReadEvent[api.Message](staffSocket, event.MessageNew)
	assert.Equal(t, ticket, testsupport.ReadEvent[api.Ticket](staffSocket, event.TicketClosed))
	bystanderSocket.RequireNoEvent()
}

func TestCloseDeletesChannelAndLeavesLogEntry(t *testing.T) {
	h := startHelpDesk(t)
	ticket := h.openTicket()
	h.Member.SendMessage(ticket.ChannelID, "help")

	closeTicket(h.staff, ticket).RequireSuccess()

	assert.False(t, h.canViewTicket(h.Owner))
	assert.Zero(t, h.CountRows("messages"))
	assert.Equal(t, 1, h.CountRows("tickets WHERE status = 'closed'"))
	entry := h.GetLastAuditEntry()
	assert.Equal(t, api.AuditActionTicketClose, entry.Action)
	assert.Equal(t, new("ticket-0001"), entry.Detail.ChannelName)
}

func TestNumbersAreNotReused(t *testing.T) {
	h := startHelpDesk(t)
	closeTicket(h.Member, h.openTicket()).RequireSuccess()

	assert.Equal(t, 2, h.openTicket().Number)
}

func TestBystanderCannotClose(t *testing.T) {
	h := startHelpDesk(t)

	closeTicket(h.bystander, h.openTicket()).RequireError(api.ErrorCodeNotFound)
}

func TestChannelRoutesDoNotManageTicket(t *testing.T) {
	h := startHelpDesk(t)

	h.Owner.Delete(testsupport.GetChannelPath(h.openTicket().ChannelID)).RequireError(api.ErrorCodeInvalidRequest)
}

func TestHiddenPanelOpensNoTicket(t *testing.T) {
	h := startHelpDesk(t)

	h.DenyEveryone(api.PermissionViewChannel)

	h.requestTicket().RequireError(api.ErrorCodeTicketsDisabled)
	assert.Nil(t, h.Member.GetServer(h.Server.ID).TicketConfig)
}

func TestDeletedConfigOpensNoTicket(t *testing.T) {
	h := startHelpDesk(t)

	h.Owner.Delete(h.GetPath("/ticket-config")).RequireSuccess()

	h.requestTicket().RequireError(api.ErrorCodeTicketsDisabled)
}

func TestOpenTicketMovesToNewStaffRole(t *testing.T) {
	h := startHelpDesk(t)
	h.openTicket()

	h.configure(h.Owner, h.CreateRole("Support", h.bystander).ID).RequireSuccess()

	assert.True(t, h.canViewTicket(h.bystander))
	assert.False(t, h.canViewTicket(h.staff))
}

func TestManagerCannotReadOpenTicketsByChoosingOwnRole(t *testing.T) {
	h := startHelpDesk(t)
	h.openTicket()

	h.configure(h.bystander, h.CreateRole("Manager", h.bystander, api.PermissionManageServer).ID).RequireSuccess()

	assert.False(t, h.canViewTicket(h.bystander))
}

func TestEveryoneCannotBeStaff(t *testing.T) {
	h := startHelpDesk(t)

	h.configure(h.Owner, h.Server.ID).RequireError(api.ErrorCodeInvalidRequest)
}

func TestServerWithOpenTicketCanBeDeleted(t *testing.T) {
	h := startHelpDesk(t)
	h.openTicket()

	h.Owner.Delete(h.GetPath("")).RequireSuccess()

	assert.Zero(t, h.CountRows("tickets"))
}
