package bot

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/bot/flow"
	"fivestack/backend/internal/database"
)

// runOnce runs entry and logs the run, unless recordStart refuses it. A run that a crash interrupts is
// not resumed: a retry must never repeat an action. failureCode says why the run stopped.
func (s *Service) runOnce(ctx context.Context, installed activeBot, entry flow.Entry, source cause) (failureCode *api.ErrorCode, err error) {
	installation := installed.BotInstallation
	run := &execution{
		Service: s, cause: source, runID: getRunID(source.id, installation.BotID, entry.ID),
		bot: installed.getCaller(), serverID: installation.ServerID, bindings: decodeJSON[bindings](installation.Bindings),
		isMemberRequest: entry.IsMemberRequest(),
	}
	isStarted, err := run.recordStart(ctx, entry, installation.FlowVersion)
	if err != nil || !isStarted {
		return nil, err
	}

	start := time.Now()
	steps, failureCode := run.runEntry(ctx, entry, installed.ServerName)
	// The bot's owner reads the log, and may not be a member of the server.
	steps = api.ConvertAll(steps, func(step api.FlowStep) api.FlowStep {
		return api.FlowStep{BlockID: step.BlockID, Type: step.Type, IsMet: step.IsMet}
	})
	if len(steps) > 0 {
		steps[len(steps)-1].ErrorCode = failureCode
	}
	ctx, cancel := api.NewOperationContext(ctx)
	defer cancel()
	return failureCode, s.DB.EndFlowRun(ctx, database.EndFlowRunParams{
		ID: run.runID, Steps: encodeJSON(steps), ErrorCode: (*string)(failureCode), DurationMs: int(time.Since(start).Milliseconds()),
	})
}

// recordStart reports whether the run may start. A deferred cause starts no new run. It continues
// one that a rate limit has stopped, at the refused block, which had no effect.
func (e *execution) recordStart(ctx context.Context, entry flow.Entry, version int) (isStarted bool, err error) {
	if !e.isDeferred {
		rowCount, err := e.DB.CreateFlowRun(ctx, database.CreateFlowRunParams{
			ID: e.runID, BotID: e.bot.UserID, ServerID: e.serverID, Version: version,
			TriggerType: string(entry.Type), StartID: entry.ID, Now: e.Clock.Now(),
		})
		return rowCount > 0, err
	}
	encodedSteps, err := e.DB.ResumeFlowRun(ctx, database.ResumeFlowRunParams{ID: e.runID, Version: version})
	if database.IsNoRows(err) {
		return false, nil
	}
	e.completedSteps = slices.DeleteFunc(decodeJSON[[]api.FlowStep](encodedSteps), func(step api.FlowStep) bool { return step.ErrorCode != nil })
	return err == nil, err
}

func getRunID(causeID, botID uuid.UUID, entryID string) uuid.UUID {
	return uuid.NewSHA1(causeID, append(botID[:], entryID...))
}

func (e *execution) runEntry(ctx context.Context, entry flow.Entry, serverName string) ([]api.FlowStep, *api.ErrorCode) {
	ctx, cancel := context.WithTimeout(ctx, e.RunTimeout)
	defer cancel()

	var steps []api.FlowStep
	variables, err := e.loadVariables(ctx, serverName)
	if err == nil {
		steps, err = flow.Run(ctx, entry, variables, e, e.completedSteps)
	}
	switch {
	case err == nil:
		return steps, nil
	case ctx.Err() != nil:
		return steps, new(api.ErrorCodeFlowTimeout)
	default:
		return steps, new(api.ExposeError(ctx, e.Logger, "run flow", err).Code)
	}
}

func (e *execution) loadVariables(ctx context.Context, serverName string) (flow.Variables, error) {
	values := map[api.FlowVariable]string{api.FlowVariableServer: serverName, api.FlowVariableText: e.text}
	users, err := e.DB.ListMessageUsers(ctx, database.ListMessageUsersParams{ServerID: e.serverID, UserIDs: []uuid.UUID{e.actorID, e.target.UserID}})
	if err != nil {
		return flow.Variables{}, fmt.Errorf("list users of run: %w", err)
	}
	namesByID := map[uuid.UUID]string{}
	for _, user := range users {
		namesByID[user.ID] = cmp.Or(user.Nickname, user.Username)
	}
	values[api.FlowVariableUser], values[api.FlowVariableTarget] = namesByID[e.actorID], namesByID[e.target.UserID]

	if e.channelID != uuid.Nil {
		channel, err := e.Permissions.GetChannel(ctx, e.bot.UserID, e.channelID)
		if err != nil {
			return flow.Variables{}, err
		}
		values[api.FlowVariableChannel] = channel.Name
	}
	roleNames, err := e.loadRoleNames(ctx)
	return flow.Variables{Values: values, RoleNames: roleNames}, err
}

// loadRoleNames returns the names of the bound roles by setting key.
func (e *execution) loadRoleNames(ctx context.Context) (map[string]string, error) {
	if len(e.bindings) == 0 {
		return nil, nil
	}
	roles, err := e.DB.ListRoles(ctx, e.serverID)
	if err != nil {
		return nil, fmt.Errorf("list roles: %w", err)
	}
	names := map[string]string{}
	for key, bound := range e.bindings {
		if index := slices.IndexFunc(roles, func(role database.Role) bool { return bound.TargetID != nil && role.ID == *bound.TargetID }); index >= 0 {
			names[key] = roles[index].Name
		}
	}
	return names, nil
}

// isRefusal tells a rule's verdict from a failure of the backend.
func isRefusal(err error) bool {
	_, isAPIError := errors.AsType[*api.Error](err)
	return isAPIError
}
