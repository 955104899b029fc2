package bot

import (
	"context"
	"fmt"
	"strings"

	"fivestack/backend/internal/admin"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/bot/template"
	"fivestack/backend/internal/database"
)

// templateVersion is the only version of a ready-made bot in a server.
const templateVersion = 1

func (s *Service) listTemplates(ctx context.Context, caller api.Caller, search string) ([]api.Bot, error) {
	locale, err := s.DB.GetUserLocale(ctx, caller.UserID)
	if err != nil {
		return nil, fmt.Errorf("get locale: %w", err)
	}
	counts, err := s.DB.CountTemplateInstallations(ctx)
	if err != nil {
		return nil, fmt.Errorf("count installations: %w", err)
	}
	countByKey := map[api.BotTemplate]int{}
	for _, row := range counts {
		countByKey[api.BotTemplate(row.Template)] = row.ServerCount
	}
	bots := []api.Bot{}
	for _, readyMade := range s.Templates.List(locale) {
		if strings.Contains(strings.ToLower(readyMade.Name+" "+readyMade.Description), search) {
			listed := convertTemplate(readyMade)
			listed.ServerCount = countByKey[readyMade.Key]
			bots = append(bots, listed)
		}
	}
	return bots, nil
}

func convertTemplate(readyMade template.Template) api.Bot {
	required := flow.GetRequirements(readyMade.Flow)
	return api.Bot{
		ID: template.GetID(readyMade.Key), Kind: api.BotKindFlow, Template: &readyMade.Key,
		Name: readyMade.Name, Description: readyMade.Description,
		Permissions: convertPermissions(required.Permissions), Commands: required.Commands,
	}
}

// storeTemplate gives a ready-made bot its user and its flow in the server of change.
func storeTemplate(ctx context.Context, change *admin.Change, offered offer) error {
	err := createBot(ctx, change.Tx, offered.bot.Name, offered.locale, database.CreateBotParams{
		ID: offered.userID, Template: (*string)(offered.bot.Template), ClientID: change.Server.ID, Kind: string(api.BotKindFlow),
		Description: offered.bot.Description, Draft: encodeJSON(offered.flow), Now: change.Now,
	})
	if err != nil {
		return err
	}
	return storeVersion(ctx, change.Tx, offered.userID, templateVersion, offered.flow, change.Now)
}
