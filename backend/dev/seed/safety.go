package seed

import (
	"time"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/report"
)

// addSafety makes the first sample account a reviewer, and gives it a report to decide.
func (b *seedBatch) addSafety() {
	b.insert("reviewers (user_id, granted_at) VALUES ($1, $2)", deriveID(accounts[0].username), b.getCreationTime())
	b.insert(`reports (id, reporter_id, target_type, target_id, subject_id, reason, note, snapshot, created_at)
		VALUES ($1, $2, $3, $4, $4, $5, $6, $7, $8)`,
		deriveID("report"), deriveID(accounts[1].username), api.ReportTargetTypeUser, deriveID(accounts[len(accounts)-1].username),
		api.ReportReasonSpam, "Sends the same boosting advert to everyone.", report.Snapshot{Bio: "Cheap rank boosts, DM me"},
		b.now.Add(-3*time.Hour))
}
