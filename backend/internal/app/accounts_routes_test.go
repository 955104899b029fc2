package app_test

import (
	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

// The fixture configures no provider, so the routes that need one give not_found.
var accountRoutes = routeGroup{
	rules: map[string]routeRule{
		"startSocialSignIn":  newPublicRule(notFound),
		"verifySocialSignIn": newPublicRule(api.ErrorCodeAuthorizationExpired),
		"downloadDataExport": newPublicRule(notFound),

		"getProfile":             openToUsers,
		"setAvatar":              {nonMember: api.ErrorCodeInvalidImage, unprivileged: api.ErrorCodeInvalidImage},
		"deleteAvatar":           openToUsers,
		"listDevices":            openToUsers,
		"signOutDevice":          openToUsers,
		"signOutOtherDevices":    openToUsers,
		"createDataExport":       openToUsers,
		"previewAccountDeletion": openToUsers,
		"deleteAccount":          openToUsers,
		"listLinkedAccounts":     openToUsers,
		"unlinkAccount":          openToUsers,
		"startAccountLink":       notInvolved,
		"linkAccount":            notInvolved,
	},
	prepare: func(testsupport.Community) ([]string, map[string]any) {
		return []string{"{deviceId}", uuid.NewString(), "{exportToken}", "unknown", "{provider}", "game"},
			map[string]any{"providerId": "dev", "returnUrl": testsupport.ReturnURL, "verifier": "unknown"}
	},
}
