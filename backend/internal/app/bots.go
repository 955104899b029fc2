package app

type botHandlers struct{}

func (n *node) wireBots(sharedServices, *features) error {
	return nil
}
