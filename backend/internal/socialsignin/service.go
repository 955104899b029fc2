// Package socialsignin signs users in through the configured OpenID Connect issuers.
package socialsignin

import (
	"cmp"
	"context"
	"crypto/rand"
	"encoding/json"
	"log/slog"
	"net/netip"
	"slices"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/oauthflow"
	"fivestack/backend/internal/ratelimit"
)

const flowOwner = "sign-in"

// Service implements social sign-in.
type Service struct {
	Issuers   []*Issuer
	Flows     *oauthflow.Store
	Sessions  *auth.Service
	IPLimiter *ratelimit.Limiter
	Logger    *slog.Logger
}

// ListProviders returns the issuers in the order of their settings.
func (s *Service) ListProviders() []api.SignInProvider {
	return api.ConvertAll(s.Issuers, func(issuer *Issuer) api.SignInProvider {
		return api.SignInProvider{ID: issuer.settings.ID, Name: issuer.settings.Name}
	})
}

// Start begins a browser flow at an issuer.
func (s *Service) Start(ctx context.Context, clientIP netip.Addr, request api.SocialSignInStart) (api.BrowserFlow, error) {
	index := slices.IndexFunc(s.Issuers, func(issuer *Issuer) bool { return issuer.settings.ID == request.ProviderID })
	if index < 0 {
		return api.BrowserFlow{}, api.NewError(api.ErrorCodeNotFound, "providerId is not a configured issuer")
	}
	if err := s.IPLimiter.Admit(ctx, auth.GetIPSubject(clientIP)); err != nil {
		return api.BrowserFlow{}, err
	}
	issuer := s.Issuers[index]
	flow := oauthflow.Flow{Provider: issuer.getFlowProvider(), Owner: flowOwner, ReturnURL: request.ReturnURL, Nonce: rand.Text()}
	client, err := issuer.discover(ctx)
	if err != nil {
		return api.BrowserFlow{}, oauthflow.ExposeProviderError(ctx, s.Logger, flow.Provider, err)
	}
	return s.Flows.Start(ctx, flow, func(state, verifier string) string {
		return issuer.createAuthorizationURL(client, state, verifier, flow.Nonce)
	})
}

// Verify exchanges the result of a browser flow for a session.
func (s *Service) Verify(ctx context.Context, request api.SocialSignInVerification) (api.SignInResult, error) {
	flow, err := s.Flows.Finish(ctx, flowOwner, api.BrowserFlowResult{Code: request.Code, Verifier: request.Verifier})
	if err != nil {
		return api.SignInResult{}, err
	}
	identity, err := s.resolveIdentity(ctx, flow, request.Verifier)
	if err != nil {
		return api.SignInResult{}, err
	}

	options := auth.SignInOptions{DeviceName: request.DeviceName, ShouldRestore: request.ShouldRestore}
	result, err := s.Sessions.SignInWithIdentity(ctx, identity, *cmp.Or(request.Locale, new(api.LocaleEn)), options)
	if auth.IsAccountRefusal(err) {
		// The issuer's code is used up, so the repeated request needs the identity.
		flow.Result, _ = json.Marshal(identity) // Strings always encode.
		err = cmp.Or(s.Flows.Keep(ctx, request.Code, flow), err)
	}
	return result, err
}

func (s *Service) resolveIdentity(ctx context.Context, flow oauthflow.Flow, verifier string) (identity auth.Identity, err error) {
	if flow.Result != nil {
		err = json.Unmarshal(flow.Result, &identity)
		return identity, err
	}
	index := slices.IndexFunc(s.Issuers, func(issuer *Issuer) bool { return issuer.getFlowProvider() == flow.Provider })
	if index < 0 {
		return identity, oauthflow.ErrExpired // The issuer was removed from the settings.
	}
	if identity, err = s.Issuers[index].fetchIdentity(ctx, flow, verifier); err != nil {
		return identity, oauthflow.ExposeProviderError(ctx, s.Logger, flow.Provider, err)
	}
	return identity, nil
}
