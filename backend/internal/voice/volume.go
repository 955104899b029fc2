package voice

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

// SetVolume stores how loud the caller hears another user, in percent.
func (s *Service) SetVolume(ctx context.Context, caller api.Caller, targetUserID uuid.UUID, volume int) error {
	if err := s.VolumeLimiter.Admit(ctx, caller.UserID.String()); err != nil {
		return err
	}
	err := s.DB.SetVoiceVolume(ctx, database.SetVoiceVolumeParams{
		UserID: caller.UserID, TargetUserID: targetUserID, Volume: volume,
	})
	if database.IsViolation(err, "voice_settings_target_user_id_fkey") {
		return api.NewError(api.ErrorCodeNotFound, "user not found")
	}
	if err != nil {
		return fmt.Errorf("set voice volume: %w", err)
	}
	return nil
}

func (s *Service) listVolumes(ctx context.Context, userID uuid.UUID) (map[string]int, error) {
	rows, err := s.DB.ListVoiceVolumes(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list voice volumes: %w", err)
	}
	volumes := make(map[string]int, len(rows))
	for _, row := range rows {
		volumes[row.TargetUserID.String()] = row.Volume
	}
	return volumes, nil
}
