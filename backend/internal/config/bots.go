package config

// Bots holds the settings of bots.
type Bots struct{}
