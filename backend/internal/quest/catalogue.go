package quest

import (
	"time"

	"fivestack/backend/internal/api"
)

const day = 24 * time.Hour

type definition struct {
	// id is stored with progress, so it must not change.
	id     string
	period api.QuestPeriod
	kind   api.QuestKind
	target int
	reward int
}

var catalogue = []definition{
	{"daily_voice", api.QuestPeriodDaily, api.QuestKindVoiceMinutes, 30, 50},
	{"daily_team", api.QuestPeriodDaily, api.QuestKindTeamMatch, 1, 60},
	{"daily_play", api.QuestPeriodDaily, api.QuestKindPlayMinutes, 60, 40},
	{"weekly_team", api.QuestPeriodWeekly, api.QuestKindTeamMatch, 10, 300},
	{"weekly_voice", api.QuestPeriodWeekly, api.QuestKindVoiceMinutes, 300, 250},
	{"weekly_play", api.QuestPeriodWeekly, api.QuestKindPlayMinutes, 600, 200},
}

// getPeriod returns the bounds of the quest's period that contains instant.
func (d definition) getPeriod(instant time.Time) (start, end time.Time) {
	length := day
	if d.period == api.QuestPeriodWeekly {
		length = 7 * day
	}
	// Truncate counts from the zero time, which is a Monday at 00:00 UTC.
	start = instant.Truncate(length)
	return start, start.Add(length)
}

// convertProgress turns a stored value into the unit of the target.
func (d definition) convertProgress(value int64) int {
	if d.kind != api.QuestKindTeamMatch {
		value /= time.Minute.Milliseconds()
	}
	return min(int(value), d.target)
}
