package friend

import (
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/permission"
)

// maxFriendCount limits a user's friends, sent requests and blocks together. It never stops a block.
const maxFriendCount = 1000

const (
	typeNone     api.RelationshipType = ""
	typeFriend                        = api.RelationshipTypeFriend
	typeIncoming                      = api.RelationshipTypeIncoming
	typeOutgoing                      = api.RelationshipTypeOutgoing
	typeBlocked                       = api.RelationshipTypeBlocked
)

// pair is the relationship of two users as the caller and as the other user see it.
type pair struct{ own, other api.RelationshipType }

// A transition computes the next pair. ownCount is the number that maxFriendCount limits.
type transition func(current pair, ownCount int) (pair, error)

func requestFriendship(current pair, ownCount int) (pair, error) {
	switch {
	case current.own == typeBlocked || current.other == typeBlocked:
		return current, permission.ErrUserUnavailable
	case current.own == typeFriend || current.own == typeOutgoing:
		return current, nil
	case ownCount >= maxFriendCount:
		return current, api.NewLimitError(
			api.ErrorCodeRelationshipLimitReached, "a user has at most %d relationships", maxFriendCount)
	case current.own == typeIncoming:
		return pair{typeFriend, typeFriend}, nil
	default:
		return pair{typeOutgoing, typeIncoming}, nil
	}
}

func endFriendship(current pair, _ int) (pair, error) {
	return pair{keepBlock(current.own), keepBlock(current.other)}, nil
}

func block(current pair, _ int) (pair, error) {
	return pair{typeBlocked, keepBlock(current.other)}, nil
}

func unblock(current pair, _ int) (pair, error) {
	if current.own == typeBlocked {
		current.own = typeNone
	}
	return current, nil
}

func keepBlock(current api.RelationshipType) api.RelationshipType {
	if current == typeBlocked {
		return typeBlocked
	}
	return typeNone
}
