package app

type accountHandlers struct{}

func (n *node) wireAccounts(sharedServices, *features) error {
	return nil
}
