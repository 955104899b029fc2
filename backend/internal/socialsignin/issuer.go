package socialsignin

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"sync/atomic"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/jonboulle/clockwork"
	"golang.org/x/oauth2"

	"fivestack/backend/internal/auth"
	"fivestack/backend/internal/config"
	"fivestack/backend/internal/oauthflow"
)

// Issuer is the client of one OpenID Connect issuer.
type Issuer struct {
	settings    config.Issuer
	callbackURL string
	clock       clockwork.Clock
	discovered  atomic.Pointer[issuerClient]
}

type issuerClient struct {
	oauth    *oauth2.Config
	verifier *oidc.IDTokenVerifier
}

// NewIssuer makes no request, so an unreachable issuer does not stop the node from starting.
func NewIssuer(settings config.Issuer, flows *oauthflow.Store) *Issuer {
	issuer := &Issuer{settings: settings, clock: flows.Clock}
	issuer.callbackURL = flows.GetCallbackURL(issuer.getFlowProvider())
	return issuer
}

func (i *Issuer) getFlowProvider() string {
	return "sign-in/" + i.settings.ID
}

// discover reads the issuer's discovery document on first use.
func (i *Issuer) discover(ctx context.Context) (*issuerClient, error) {
	if client := i.discovered.Load(); client != nil {
		return client, nil
	}
	provider, err := oidc.NewProvider(oauthflow.WithHTTPClient(ctx), i.settings.URL)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", oauthflow.ErrUnavailable, err)
	}
	client := &issuerClient{
		oauth: &oauth2.Config{
			ClientID: i.settings.ClientID, ClientSecret: i.settings.ClientSecret, Endpoint: provider.Endpoint(),
			RedirectURL: i.callbackURL, Scopes: []string{oidc.ScopeOpenID, "email"},
		},
		verifier: provider.Verifier(&oidc.Config{ClientID: i.settings.ClientID, Now: i.clock.Now}),
	}
	i.discovered.Store(client)
	return client, nil
}

func (i *Issuer) createAuthorizationURL(client *issuerClient, state, verifier, nonce string) string {
	options := []oauth2.AuthCodeOption{oauth2.S256ChallengeOption(verifier), oidc.Nonce(nonce)}
	if i.settings.ResponseMode != "" {
		options = append(options, oauth2.SetAuthURLParam("response_mode", i.settings.ResponseMode))
	}
	return client.oauth.AuthCodeURL(state, options...)
}

// fetchIdentity exchanges the code of flow, and returns the identity of the verified ID token.
func (i *Issuer) fetchIdentity(ctx context.Context, flow oauthflow.Flow, verifier string) (auth.Identity, error) {
	client, err := i.discover(ctx)
	if err != nil {
		return auth.Identity{}, err
	}
	tokens, err := client.oauth.Exchange(oauthflow.WithHTTPClient(ctx), flow.ProviderCode, oauth2.VerifierOption(verifier))
	if err != nil {
		return auth.Identity{}, err
	}
	encoded, _ := tokens.Extra("id_token").(string) // Verify rejects a missing token.
	idToken, err := client.verifier.Verify(ctx, encoded)
	if err != nil {
		return auth.Identity{}, err
	}

	var claims struct {
		Email string `json:"email"`
		// Some issuers send a string.
		EmailVerified   any    `json:"email_verified"`
		AuthorizedParty string `json:"azp"`
	}
	if err := idToken.Claims(&claims); err != nil {
		return auth.Identity{}, err
	}
	// Verify checks the signature, the issuer, the audience and the expiry, and none of these.
	switch {
	case idToken.Nonce != flow.Nonce:
		return auth.Identity{}, errors.New("ID token has the wrong nonce")
	case claims.AuthorizedParty != "" && claims.AuthorizedParty != i.settings.ClientID:
		return auth.Identity{}, errors.New("ID token was issued to another client")
	case idToken.Subject == "":
		return auth.Identity{}, errors.New("ID token has no subject")
	}

	identity := auth.Identity{Issuer: i.settings.URL, Subject: idToken.Subject}
	if (claims.EmailVerified == true || claims.EmailVerified == "true") && i.isTrustedFor(claims.Email) {
		identity.VerifiedEmail = claims.Email
	}
	return identity, nil
}

func (i *Issuer) isTrustedFor(email string) bool {
	return slices.ContainsFunc(i.settings.EmailDomains, func(domain string) bool {
		domain = strings.ToLower(strings.TrimSpace(domain))
		return domain == "*" || strings.HasSuffix(strings.ToLower(email), "@"+domain)
	})
}
