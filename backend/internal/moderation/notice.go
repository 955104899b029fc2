package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/event"
)

var auditActionByKind = map[api.NoticeKind]api.AuditAction{
	api.NoticeKindWarn:   api.AuditActionMemberWarn,
	api.NoticeKindMute:   api.AuditActionMemberMute,
	api.NoticeKindUnmute: api.AuditActionMemberUnmute,
	api.NoticeKindKick:   api.AuditActionMemberKick,
	api.NoticeKindBan:    api.AuditActionMemberBan,
}

// ListNotices returns the caller's oldest unacknowledged notices.
func (s *Service) ListNotices(ctx context.Context, caller api.Caller) (api.NoticeList, error) {
	notices, err := s.DB.ListNotices(ctx, database.ListNoticesParams{UserID: caller.UserID, RowLimit: api.PageSize})
	if err != nil {
		return api.NoticeList{}, fmt.Errorf("list notices: %w", err)
	}
	return api.NoticeList{Items: api.ConvertAll(notices, ConvertNotice)}, nil
}

// AcknowledgeNotice deletes one of the caller's notices from all of their devices.
func (s *Service) AcknowledgeNotice(ctx context.Context, caller api.Caller, noticeID uuid.UUID) error {
	rowCount, err := s.DB.DeleteNotice(ctx, database.DeleteNoticeParams{ID: noticeID, UserID: caller.UserID})
	if err != nil {
		return fmt.Errorf("delete notice: %w", err)
	}
	if rowCount > 0 {
		s.Events.Publish(ctx, event.UserTopic(caller.UserID), event.NoticeDelete, api.NoticeReference{ID: noticeID})
	}
	return nil
}

// reportAction writes the audit entry of an action, and the notice for the member that it affects.
func reportAction(
	ctx context.Context, change *admin.Change, userID uuid.UUID, kind api.NoticeKind, detail api.AuditDetail,
) error {
	notice, err := change.Tx.CreateNotice(ctx, database.CreateNoticeParams{
		UserID:     userID,
		ServerID:   &change.Server.ID,
		ServerName: &change.Server.Name,
		Kind:       string(kind),
		Reason:     detail.Reason,
		MutedUntil: detail.ExpiresAt,
		Now:        change.Now,
	})
	if err != nil {
		return fmt.Errorf("create notice: %w", err)
	}
	change.Publish(event.UserTopic(userID), event.NoticeNew, ConvertNotice(notice))
	return change.Audit(ctx, auditActionByKind[kind], userID, detail)
}

// ConvertNotice returns the API form of a notice.
func ConvertNotice(notice database.Notice) api.Notice {
	return api.Notice{
		ID:         notice.ID,
		Kind:       api.NoticeKind(notice.Kind),
		ServerID:   notice.ServerID,
		ServerName: notice.ServerName,
		Reason:     notice.Reason,
		MutedUntil: notice.MutedUntil,
		CreatedAt:  notice.CreatedAt,
	}
}
