package main

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"

	"github.com/redis/go-redis/v9"

	"fivestack/backend/dev/providers"
	"fivestack/backend/dev/sandbox"
	"fivestack/backend/dev/seed"
	"fivestack/backend/internal/api"
	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/database"
	"fivestack/backend/internal/linkedaccount"
	"fivestack/backend/internal/task"
)

// activityControls changes the stand-ins of linked accounts, and has the backend poll them at once.
type activityControls struct {
	providers *providers.Set
	db        *database.DB
	redis     *redis.Client
	tasks     *task.Queue
}

func openActivityControls(ctx context.Context, storage sandbox.Sandbox, set *providers.Set) (*activityControls, error) {
	db, err := database.Open(ctx, storage.DatabaseURL)
	if err != nil {
		return nil, err
	}
	client, err := database.OpenRedis(ctx, storage.RedisURL)
	if err != nil {
		db.Pool.Close()
		return nil, err
	}
	return &activityControls{providers: set, db: db, redis: client, tasks: task.NewQueue(client, storage.KeyPrefix, slog.Default())}, nil
}

func (c *activityControls) close() {
	c.db.Pool.Close()
	_ = c.redis.Close()
}

// seedLinks links some of the sample accounts.
func (c *activityControls) seedLinks(ctx context.Context, settings config.Config) error {
	keys, err := auth.DeriveKeys(settings.TokenSecret)
	if err != nil {
		return err
	}
	return seed.LinkAccounts(ctx, c.db, keys.ProviderToken, c.providers)
}

func (c *activityControls) mount(routes *http.ServeMux) {
	c.providers.Mount(routes)
	for kind, service := range c.providers.Services {
		routes.HandleFunc("PUT /dev/activity/"+string(kind)+"/{account}", func(w http.ResponseWriter, r *http.Request) {
			var activity providers.Activity
			if err := json.NewDecoder(r.Body).Decode(&activity); err != nil {
				api.WriteError(w, api.NewValidationError(err))
				return
			}
			service.SetActivity(r.PathValue("account"), activity)
			c.requestPoll(w, r, kind)
		})
		routes.HandleFunc("DELETE /dev/grants/"+string(kind)+"/{account}", func(w http.ResponseWriter, r *http.Request) {
			service.ExpireGrant(r.PathValue("account"))
			c.requestPoll(w, r, kind)
		})
	}
}

func (c *activityControls) requestPoll(w http.ResponseWriter, r *http.Request, kind api.LinkProvider) {
	// A change of polled_at discards the result of a poll in progress, which would set the next time.
	_, err := c.db.Pool.Exec(r.Context(), `
		UPDATE linked_accounts SET next_poll_at = 'epoch', polled_at = polled_at - interval '1 microsecond'
		WHERE provider = $1 AND display_name = $2`, kind, r.PathValue("account"))
	if err == nil {
		err = c.tasks.Enqueue(r.Context(), linkedaccount.PollTask, nil)
	}
	if err != nil {
		api.WriteError(w, api.ExposeError(r.Context(), slog.Default(), r.Pattern, err))
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
