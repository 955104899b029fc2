package database

// Appearance is the users.appearance column: what is shown with a user's name. It has the fields
// of api.Appearance, so that each converts to the other.
type Appearance struct {
	AvatarURL string `json:"avatarUrl,omitempty"`
	Banner    string `json:"banner,omitempty"`
	Frame     string `json:"frame,omitempty"`
	IsBot     bool   `json:"isBot,omitempty"`
	IsDeleted bool   `json:"isDeleted,omitempty"`
	NameColor string `json:"nameColor,omitempty"`
}
