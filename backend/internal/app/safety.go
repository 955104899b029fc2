package app

type safetyHandlers struct{}

func (n *node) wireSafety(sharedServices, *features) error {
	return nil
}
