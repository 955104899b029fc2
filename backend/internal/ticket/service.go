// Package ticket opens and closes the private channels between a member and a server's staff.
package ticket

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
	"fivestack/backend/internal/ratelimit"
)

// maxOpenTickets is separate from the channel limit, which members could otherwise exhaust.
const maxOpenTickets = 200

var (
	errTicketsDisabled = api.NewError(api.ErrorCodeTicketsDisabled, "server has no ticket panel that the caller can view")
	// participantPermissions are allowed to the opener and to the staff role.
	participantPermissions = int64(permission.NewSet(
		api.PermissionViewChannel, api.PermissionSendMessages, api.PermissionAttachFiles, api.PermissionAddReactions,
	))
)

// Service implements tickets.
type Service struct {
	*admin.Runner
	Servers     admin.ServerGetter
	OpenLimiter *ratelimit.Limiter
}

// Open opens a ticket, or returns the one that the caller has open.
func (s *Service) Open(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.Ticket, error) {
	var ticket database.Ticket
	err := s.Run(ctx, caller, serverID, func(change *admin.Change) (err error) {
		ticket, err = change.Tx.GetOpenTicket(ctx, database.GetOpenTicketParams{ServerID: serverID, OpenerID: caller.UserID})
		if database.IsNoRows(err) {
			ticket, err = s.createTicket(ctx, change)
			change.PublishAccessChange(event.ServerTopic(serverID))
		} else {
			change.PublishAccessChange(event.UserTopic(caller.UserID))
		}
		if err != nil {
			return err
		}
		change.PublishUpdate(event.ChannelTopic(*ticket.ChannelID))
		return nil
	})
	if err != nil {
		return api.Ticket{}, err
	}
	return convertTicket(ticket), nil
}

// Close closes the ticket of a channel, and deletes the channel with its messages.
func (s *Service) Close(ctx context.Context, caller api.Caller, channelID uuid.UUID) error {
	return s.RunInChannel(ctx, caller, channelID, func(change *admin.Change, channel permission.Channel) error {
		ticket, err := change.Tx.CloseTicket(ctx, database.CloseTicketParams{ChannelID: channelID, Now: change.Now})
		if database.IsNoRows(err) {
			return api.NewError(api.ErrorCodeNotFound, "channel is not a ticket")
		}
		if err != nil {
			return fmt.Errorf("close ticket: %w", err)
		}
		if err := change.Tx.DeleteChannel(ctx, channelID); err != nil {
			return fmt.Errorf("delete ticket channel: %w", err)
		}
		change.Publish(event.ChannelTopic(channelID), event.TicketClosed, convertTicket(ticket))
		change.PublishAccessChange(event.ChannelTopic(channelID))
		return change.AuditInChannel(ctx, channel, api.AuditActionTicketClose, ticket.OpenerID, api.AuditDetail{})
	})
}

func (s *Service) createTicket(ctx context.Context, change *admin.Change) (database.Ticket, error) {
	serverID, openerID := change.Server.ID, change.Actor.UserID
	settings, err := getVisibleConfig(ctx, change)
	if err := cmp.Or(err, change.Actor.RequireUnmuted()); err != nil {
		return database.Ticket{}, err
	}
	totals, err := change.Tx.GetTicketTotals(ctx, serverID)
	if err != nil {
		return database.Ticket{}, fmt.Errorf("count tickets: %w", err)
	}
	if totals.OpenCount >= maxOpenTickets {
		return database.Ticket{}, api.NewLimitError(
			api.ErrorCodeChannelLimitReached, "server already has %d open tickets", maxOpenTickets)
	}
	if err := s.OpenLimiter.Admit(ctx, openerID.String()); err != nil {
		return database.Ticket{}, err
	}

	channel, err := insertChannel(ctx, change, totals.NextNumber, settings.StaffRoleID)
	if err != nil {
		return database.Ticket{}, err
	}
	ticket, err := change.Tx.CreateTicket(ctx, database.CreateTicketParams{
		ServerID: serverID, ChannelID: &channel.ID, OpenerID: openerID, Number: totals.NextNumber, Now: change.Now,
	})
	if err != nil {
		return ticket, fmt.Errorf("create ticket: %w", err)
	}
	return ticket, change.AuditInChannel(ctx, channel, api.AuditActionTicketOpen, openerID, api.AuditDetail{})
}

func getVisibleConfig(ctx context.Context, change *admin.Change) (database.TicketConfig, error) {
	settings, err := change.Tx.GetTicketConfig(ctx, change.Server.ID)
	if err == nil {
		_, err = change.Permissions.GetChannel(ctx, change.Actor.UserID, settings.PanelChannelID)
	}
	if _, isHidden := errors.AsType[*api.Error](err); isHidden || database.IsNoRows(err) {
		return settings, errTicketsDisabled
	}
	return settings, err
}

// insertChannel creates the channel that only the actor and the staff role can view.
func insertChannel(ctx context.Context, change *admin.Change, number int, staffRoleID uuid.UUID) (permission.Channel, error) {
	channelID, err := change.Tx.CreateChannel(ctx, database.CreateChannelParams{
		ServerID: change.Server.ID,
		Type:     string(api.ChannelTypeTicket),
		Name:     fmt.Sprintf("ticket-%04d", number),
		Position: -number, // Before every other channel, newest first.
	})
	if err != nil {
		return permission.Channel{}, fmt.Errorf("create ticket channel: %w", err)
	}
	for _, override := range []database.CreateOverrideParams{
		{ChannelID: channelID, RoleID: &change.Server.ID, Deny: int64(permission.NewSet(api.PermissionViewChannel))},
		{ChannelID: channelID, RoleID: &staffRoleID, Allow: participantPermissions},
		{ChannelID: channelID, UserID: &change.Actor.UserID, Allow: participantPermissions},
	} {
		if err := change.Tx.CreateOverride(ctx, override); err != nil {
			return permission.Channel{}, fmt.Errorf("create ticket override: %w", err)
		}
	}
	return change.Permissions.GetChannel(ctx, change.Actor.UserID, channelID)
}

// convertTicket requires a ticket that was read while it had its channel.
func convertTicket(ticket database.Ticket) api.Ticket {
	return api.Ticket{ID: ticket.ID, ServerID: ticket.ServerID, ChannelID: *ticket.ChannelID, Number: ticket.Number}
}
