package database

import "github.com/google/uuid"

// GetPairKey returns the same key for two users in either order.
func GetPairKey(a, b uuid.UUID) string {
	return min(a.String(), b.String()) + ":" + max(a.String(), b.String())
}
