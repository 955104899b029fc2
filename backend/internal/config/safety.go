package config

// Safety holds the settings of reports.
type Safety struct{}
