package event

// ReportUpdate tells a reporter that the status of a report changed.
const ReportUpdate Name = "report:update"
