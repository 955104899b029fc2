package config

// Accounts holds the settings of profiles, social sign-in and linked accounts.
type Accounts struct{}
