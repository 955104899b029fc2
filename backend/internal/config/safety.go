package config

// Safety holds the settings of reports.
type Safety struct {
	ReportCreate Rate `env:"RATE_LIMIT_REPORT_CREATE" envDefault:"30/1h"`
}
