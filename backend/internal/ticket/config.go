package ticket

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
	"fivestack/backend/internal/permission"
)

// SetConfig turns tickets on or changes their settings.
func (s *Service) SetConfig(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, settings api.TicketConfig,
) (api.Server, error) {
	return s.changeConfig(ctx, caller, serverID, func(change *admin.Change) error {
		label, err := api.NormalizeName(settings.ButtonLabel, api.MaxButtonLabelLength, api.ErrorCodeInvalidName)
		if err != nil {
			return err
		}
		channels, err := change.Permissions.ListChannels(ctx, change.Actor.MemberAccess)
		if err != nil {
			return err
		}
		if err := checkReferences(ctx, change, settings, channels); err != nil {
			return err
		}
		err = change.Tx.SetTicketConfig(ctx, database.SetTicketConfigParams{
			ServerID: serverID, PanelChannelID: settings.PanelChannelID, StaffRoleID: settings.StaffRoleID, ButtonLabel: label,
		})
		if err != nil {
			return fmt.Errorf("set ticket config: %w", err)
		}
		if err := moveOpenTickets(ctx, change, channels, settings.StaffRoleID); err != nil {
			return err
		}
		return change.Audit(ctx, api.AuditActionTicketConfigUpdate, serverID, api.AuditDetail{})
	})
}

// DeleteConfig turns tickets off. Open tickets stay open.
func (s *Service) DeleteConfig(ctx context.Context, caller api.Caller, serverID uuid.UUID) (api.Server, error) {
	return s.changeConfig(ctx, caller, serverID, func(change *admin.Change) error {
		if rowCount, err := change.Tx.DeleteTicketConfig(ctx, serverID); err != nil || rowCount == 0 {
			return err
		}
		return change.Audit(ctx, api.AuditActionTicketConfigDelete, serverID, api.AuditDetail{})
	})
}

func (s *Service) changeConfig(
	ctx context.Context, caller api.Caller, serverID uuid.UUID, apply func(*admin.Change) error,
) (api.Server, error) {
	err := s.RunWithPermission(ctx, caller, serverID, api.PermissionManageServer, func(change *admin.Change) error {
		change.PublishAccessChange(event.ServerTopic(serverID))
		change.PublishServerUpdate()
		return apply(change)
	})
	if err != nil {
		return api.Server{}, err
	}
	return s.Servers.Get(ctx, caller, serverID)
}

func checkReferences(
	ctx context.Context, change *admin.Change, settings api.TicketConfig, visibleChannels []permission.Channel,
) error {
	isPanel := func(channel permission.Channel) bool {
		return channel.ID == settings.PanelChannelID && api.ChannelType(channel.Type) == api.ChannelTypeText
	}
	if !slices.ContainsFunc(visibleChannels, isPanel) {
		return api.NewError(api.ErrorCodeNotFound, "panelChannelId is not a text channel of the server")
	}
	if settings.StaffRoleID == change.Server.ID {
		return api.NewError(api.ErrorCodeInvalidRequest, "staffRoleId cannot be @everyone")
	}
	_, err := change.GetRole(ctx, settings.StaffRoleID)
	return err
}

// moveOpenTickets moves only the tickets that the actor can view, who could otherwise read the
// others by choosing their own role.
func moveOpenTickets(
	ctx context.Context, change *admin.Change, visibleChannels []permission.Channel, staffRoleID uuid.UUID,
) error {
	params := database.SetTicketStaffParams{ServerID: change.Server.ID, StaffRoleID: staffRoleID, Allow: participantPermissions}
	for _, channel := range visibleChannels {
		if api.ChannelType(channel.Type) == api.ChannelTypeTicket {
			params.ChannelIDs = append(params.ChannelIDs, channel.ID)
		}
	}
	return change.Tx.SetTicketStaff(ctx, params)
}
