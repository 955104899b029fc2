package testsupport

import (
	"net/http"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
)

// RequestFriendship sends or accepts a friend request.
func (c *Client) RequestFriendship(other *Client) Response {
	return c.Post("/friends", api.FriendRequest{UserID: &other.Account.ID})
}

// Befriend makes the client a friend of each of others.
func (c *Client) Befriend(others ...*Client) {
	for _, other := range others {
		c.RequestFriendship(other).RequireStatus(http.StatusOK)
		other.RequestFriendship(c).RequireStatus(http.StatusOK)
	}
}

// Block blocks other.
func (c *Client) Block(other *Client) {
	c.Do(http.MethodPut, "/blocks/"+other.Account.ID.String(), nil).RequireStatus(http.StatusOK)
}

// ListRelationships returns the client's friends, requests and blocks.
func (c *Client) ListRelationships() []api.Relationship {
	return Decode[api.RelationshipList](c.Get("/relationships"), http.StatusOK).Items
}

// PostThread requests a DM with one user or a group with several.
func (c *Client) PostThread(others ...*Client) Response {
	return c.Post("/dms", api.DMThreadCreation{ClientID: uuid.New(), UserIds: ListUserIDs(others...)})
}

// OpenThread is PostThread that must succeed.
func (c *Client) OpenThread(others ...*Client) api.DMThread {
	return Decode[api.DMThread](c.PostThread(others...), http.StatusOK)
}

// ListThreads returns the client's DMs and groups.
func (c *Client) ListThreads() []api.DMThread {
	return Decode[api.DMThreadList](c.Get("/dms"), http.StatusOK).Items
}

// ListUserIDs returns the user id of each client.
func ListUserIDs(clients ...*Client) []uuid.UUID {
	return api.ConvertAll(clients, func(client *Client) uuid.UUID { return client.Account.ID })
}
