package safetyconsole

import (
	"context"
	"fmt"
	"time"

	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/database"
)

// GrantReviewer gives the account of an email address access to the console.
func GrantReviewer(ctx context.Context, db *database.DB, input string, now time.Time) error {
	email, err := auth.NormalizeEmail(input)
	if err != nil {
		return err
	}
	rowCount, err := db.GrantReviewer(ctx, database.GrantReviewerParams{Email: email, Now: now})
	if err == nil && rowCount == 0 {
		return fmt.Errorf("no account has the address %s; sign up in the app first", email)
	}
	return err
}

// RevokeReviewer ends the access of the account of an email address, at once.
func RevokeReviewer(ctx context.Context, db *database.DB, input string) error {
	email, err := auth.NormalizeEmail(input)
	if err != nil {
		return err
	}
	rowCount, err := db.RevokeReviewer(ctx, email)
	if err == nil && rowCount == 0 {
		return fmt.Errorf("no reviewer has the address %s", email)
	}
	return err
}
