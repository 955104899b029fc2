package config

import "time"

// Bots holds the settings of bots.
type Bots struct {
	FlowRunTimeout time.Duration `env:"FLOW_RUN_TIMEOUT" envDefault:"5s"`
	BotRequestRate Rate          `env:"RATE_LIMIT_BOT_REQUEST" envDefault:"50/1s"`
	BotCreateRate  Rate          `env:"RATE_LIMIT_BOT_CREATE" envDefault:"30/1h"`
	BotEditRate    Rate          `env:"RATE_LIMIT_BOT_EDIT" envDefault:"120/1m"`
	InteractRate   Rate          `env:"RATE_LIMIT_INTERACTION" envDefault:"10/5s"`
}
