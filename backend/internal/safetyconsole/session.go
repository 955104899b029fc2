package safetyconsole

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/database"
)

const (
	// The cookie holds the refresh token of an ordinary session, so the reviewer sees it among
	// their devices, and whatever ends their sessions ends it too.
	cookieName      = "fivestack_safety"
	deviceName      = "Safety console"
	sessionLifetime = 12 * time.Hour
)

var errNotReviewer = api.NewError(api.ErrorCodeForbidden, "This account is not a safety reviewer.")

var sentencesByCode = map[api.ErrorCode]string{
	api.ErrorCodeInvalidEmail:  "Enter a valid email address.",
	api.ErrorCodeCodeIncorrect: "That code is not right.",
	api.ErrorCodeCodeExpired:   "That code has expired. Request a new one.",
	api.ErrorCodeRateLimited:   "Too many attempts. Try again later.",
}

type reviewer = database.GetReviewerByRefreshTokenRow

// signInForm asks for the code once IsCodeSent is set.
type signInForm struct {
	Email      string
	IsCodeSent bool
}

// requireReviewer sends a visitor who is not signed in as a reviewer to the sign-in page.
func (c *Console) requireReviewer(handle func(http.ResponseWriter, *http.Request, reviewer) error) pageHandler {
	return func(w http.ResponseWriter, r *http.Request) error {
		current, err := c.getReviewer(r.Context(), getRefreshToken(r))
		if errors.Is(err, errNotReviewer) {
			http.Redirect(w, r, Path+"/sign-in", http.StatusSeeOther)
			return nil
		}
		if err != nil {
			return err
		}
		return handle(w, r, current)
	}
}

func (c *Console) getReviewer(ctx context.Context, refreshToken string) (reviewer, error) {
	now := c.Clock.Now()
	current, err := c.DB.GetReviewerByRefreshToken(ctx, database.GetReviewerByRefreshTokenParams{
		RefreshToken: []byte(refreshToken), Now: now, SignedInAfter: now.Add(-sessionLifetime),
	})
	if database.IsNoRows(err) {
		return current, errNotReviewer
	}
	if err != nil {
		return current, fmt.Errorf("get reviewer: %w", err)
	}
	return current, nil
}

func (c *Console) showSignIn(w http.ResponseWriter, r *http.Request) error {
	return c.renderSignIn(w, r, signInForm{}, nil)
}

func (c *Console) requestCode(w http.ResponseWriter, r *http.Request) error {
	email := r.PostFormValue("email")
	err := c.Sessions.RequestCode(r.Context(), middleware.GetClientIPAddr(r.Context()), api.SignInCodeRequest{Email: email})
	return c.renderSignIn(w, r, signInForm{Email: email, IsCodeSent: err == nil}, err)
}

func (c *Console) verifyCode(w http.ResponseWriter, r *http.Request) error {
	ctx, email := r.Context(), r.PostFormValue("email")
	result, err := c.Sessions.VerifyCode(ctx, middleware.GetClientIPAddr(ctx), api.SignInVerification{
		Email: email, Code: r.PostFormValue("code"), DeviceName: deviceName,
	})
	if err != nil {
		return c.renderSignIn(w, r, signInForm{Email: email, IsCodeSent: true}, err)
	}
	refreshToken := result.Tokens.RefreshToken
	if _, err := c.getReviewer(ctx, refreshToken); err != nil {
		return c.renderSignIn(w, r, signInForm{Email: email}, cmp.Or(c.Sessions.SignOut(ctx, refreshToken), err))
	}
	c.setCookie(w, refreshToken, int(sessionLifetime.Seconds()))
	http.Redirect(w, r, Path+"/", http.StatusSeeOther)
	return nil
}

func (c *Console) signOut(w http.ResponseWriter, r *http.Request) error {
	if err := c.Sessions.SignOut(r.Context(), getRefreshToken(r)); err != nil {
		return err
	}
	c.setCookie(w, "", -1)
	http.Redirect(w, r, Path+"/sign-in", http.StatusSeeOther)
	return nil
}

func (c *Console) renderSignIn(w http.ResponseWriter, r *http.Request, form signInForm, err error) error {
	content, status := page{Title: "Sign in", Content: form}, http.StatusOK
	if err != nil {
		failure := c.exposeError(r.Context(), err)
		content.Error, status = cmp.Or(sentencesByCode[failure.Code], failure.Message), failure.HTTPStatus()
	}
	c.render(w, r, status, "signin", content)
	return nil
}

func (c *Console) setCookie(w http.ResponseWriter, value string, maxAgeSec int) {
	http.SetCookie(w, &http.Cookie{
		Name: cookieName, Value: value, Path: Path, MaxAge: maxAgeSec,
		HttpOnly: true, Secure: c.IsSecure, SameSite: http.SameSiteLaxMode,
	})
}

func getRefreshToken(r *http.Request) string {
	cookie, err := r.Cookie(cookieName)
	if err != nil {
		return ""
	}
	return cookie.Value
}
