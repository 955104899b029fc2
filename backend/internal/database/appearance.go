package database

// Appearance is the users.appearance column: the id of the equipped cosmetic of each type. It has
// the fields of api.Appearance, so that each converts to the other.
type Appearance struct {
	Banner    string `json:"banner,omitempty"`
	Frame     string `json:"frame,omitempty"`
	NameColor string `json:"nameColor,omitempty"`
}
