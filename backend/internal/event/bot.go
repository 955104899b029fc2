package event

// The events of bots.
const (
	InteractionNew  Name = "interaction:new"
	InteractionEnd  Name = "interaction:end"
	PrivateReplyNew Name = "private-reply:new"
)
