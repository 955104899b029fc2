package shop_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func startWithBalance(t *testing.T, balance int) testsupport.Community {
	t.Helper()
	community := testsupport.StartCommunity(t)
	community.Execute("UPDATE users SET token_balance = $1", balance)
	return community
}

func getBalance(client *testsupport.Client) int {
	return testsupport.Decode[api.Shop](client.Get("/shop"), http.StatusOK).TokenBalance
}

func buyAndEquip(client *testsupport.Client, cosmeticID string) api.Account {
	client.Post("/shop/"+cosmeticID+"/purchase", nil).RequireStatus(http.StatusOK)
	return testsupport.Decode[api.Account](client.Do(http.MethodPut, "/shop/"+cosmeticID+"/equipment", nil), http.StatusOK)
}

func TestConcurrentPurchasesOfOneCosmeticChargeOnce(t *testing.T) {
	owner := startWithBalance(t, 1000).Owner

	testsupport.RunConcurrently(20, func(int) testsupport.Response { return owner.Post("/shop/orbit/purchase", nil) })

	assert.Equal(t, 900, getBalance(owner))
}

func TestConcurrentPurchasesNeverOverdraw(t *testing.T) {
	community := startWithBalance(t, 1000)
	cosmeticIDs := []string{"circuit", "glacier", "wildfire", "gold", "uptown"} // Each costs over 500.

	responses := testsupport.RunConcurrently(len(cosmeticIDs), func(index int) testsupport.Response {
		return community.Owner.Post("/shop/"+cosmeticIDs[index]+"/purchase", nil)
	})

	assert.Equal(t, map[api.ErrorCode]int{"": 1, api.ErrorCodeInsufficientTokens: 4}, testsupport.CountOutcomes(responses))
	assert.Equal(t, 1, community.CountRows("ownerships"))
}

func TestUnownedCosmeticCannotBeEquipped(t *testing.T) {
	owner := startWithBalance(t, 0).Owner

	owner.Do(http.MethodPut, "/shop/orbit/equipment", nil).RequireError(api.ErrorCodeForbidden)
}

func TestEquipReplacesOnlyTheSameType(t *testing.T) {
	owner := startWithBalance(t, 1000).Owner
	buyAndEquip(owner, "orbit")
	buyAndEquip(owner, "frost")

	assert.Equal(t, api.Appearance{Frame: "catnip", NameColor: "frost"}, buyAndEquip(owner, "catnip").Appearance)
}

func TestUnequipRemovesCosmetic(t *testing.T) {
	owner := startWithBalance(t, 1000).Owner
	buyAndEquip(owner, "orbit")

	response := owner.Do(http.MethodDelete, "/shop/orbit/equipment", nil)

	assert.Zero(t, testsupport.Decode[api.Account](response, http.StatusOK).Appearance)
}

func TestEquippedCosmeticAppearsOnMessages(t *testing.T) {
	community := startWithBalance(t, 1000)
	community.Owner.SendMessage(community.ChannelID, "gg")

	buyAndEquip(community.Owner, "orbit")

	assert.Equal(t, "orbit", community.Member.ListMessages(community.ChannelID).Items[0].Author.Appearance.Frame)
}
