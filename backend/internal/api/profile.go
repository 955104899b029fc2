package api

// The values of the ProfileLimits schema.
const (
	MaxBioLength        = int(ProfileLimitsBioLengthMax)
	MaxStatusTextLength = int(ProfileLimitsStatusTextLengthMax)
	GracePeriodDays     = int(ProfileLimitsGracePeriodDaysValue)
)
