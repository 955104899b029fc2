package event

// The events of profiles and linked accounts.
const (
	ProfileUpdate       Name = "profile:update"
	ActivityUpdate      Name = "activity:update"
	LinkedAccountUpdate Name = "linked-account:update"
)
