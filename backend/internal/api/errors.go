// Package api holds the code generated from api/openapi.yaml and the conventions that the HTTP
// and socket transports share: errors, the caller, text rules and pagination.
package api

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

// statusByCode lists the codes whose HTTP status is not 400.
var statusByCode = map[ErrorCode]int{
	ErrorCodeUnauthorized:       http.StatusUnauthorized,
	ErrorCodeForbidden:          http.StatusForbidden,
	ErrorCodeUsernameRequired:   http.StatusForbidden,
	ErrorCodeNotFound:           http.StatusNotFound,
	ErrorCodeInviteNotFound:     http.StatusNotFound,
	ErrorCodeUsernameTaken:      http.StatusConflict,
	ErrorCodeServerLimitReached: http.StatusConflict,
	ErrorCodeServerFull:         http.StatusConflict,
	ErrorCodeVoiceRoomFull:      http.StatusConflict,
	ErrorCodeInviteExpired:      http.StatusGone,
	ErrorCodePayloadTooLarge:    http.StatusRequestEntityTooLarge,
	ErrorCodeRateLimited:        http.StatusTooManyRequests,
	ErrorCodeInternal:           http.StatusInternalServerError,
	ErrorCodeUnavailable:        http.StatusServiceUnavailable,

	ErrorCodeInvitesPaused:           http.StatusForbidden,
	ErrorCodeBanned:                  http.StatusForbidden,
	ErrorCodeMuted:                   http.StatusForbidden,
	ErrorCodeRankTooLow:              http.StatusForbidden,
	ErrorCodePermissionNotHeld:       http.StatusForbidden,
	ErrorCodeAdministratorNotMutable: http.StatusForbidden,
	ErrorCodeMemberNotFound:          http.StatusNotFound,
	ErrorCodeTemplateNotFound:        http.StatusNotFound,
	ErrorCodeOwnerCannotLeave:        http.StatusConflict,
	ErrorCodeOrderOutdated:           http.StatusConflict,
	ErrorCodeChannelLimitReached:     http.StatusConflict,
	ErrorCodeCategoryLimitReached:    http.StatusConflict,
	ErrorCodeRoleLimitReached:        http.StatusConflict,
	ErrorCodeOverrideLimitReached:    http.StatusConflict,
	ErrorCodeReactionLimitReached:    http.StatusConflict,
	ErrorCodeMessageHeld:             http.StatusConflict,
	ErrorCodeTicketsDisabled:         http.StatusConflict,
	ErrorCodeBotBanned:               http.StatusForbidden,
	ErrorCodeBotLimitReached:         http.StatusConflict,
	ErrorCodeBotOutdated:             http.StatusConflict,
	ErrorCodeBotNotPublished:         http.StatusConflict,
	ErrorCodeInteractionUnavailable:  http.StatusConflict,
	ErrorCodeSlowMode:                http.StatusTooManyRequests,
	ErrorCodeTemplateRateLimited:     http.StatusTooManyRequests,
	ErrorCodeTemplateUnreachable:     http.StatusBadGateway,
	ErrorCodeTemplateMalformed:       http.StatusBadGateway,
	ErrorCodeTemplateTimeout:         http.StatusGatewayTimeout,

	ErrorCodeAccountSuspended:     http.StatusForbidden,
	ErrorCodeAccountDeleted:       http.StatusForbidden,
	ErrorCodeEmailNotVerified:     http.StatusForbidden,
	ErrorCodeAccountAlreadyLinked: http.StatusConflict,
	ErrorCodeProviderUnavailable:  http.StatusBadGateway,
}

// NewError returns an error that the client receives as it is.
func NewError(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewLimitError returns an error that names the exceeded limit. format has one %d verb for it.
func NewLimitError(code ErrorCode, format string, limit int) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, limit), Limit: &limit}
}

// NewRateLimitError returns a rate_limited error with the delay after which a retry can succeed.
func NewRateLimitError(retryAfter time.Duration) *Error {
	err := NewError(ErrorCodeRateLimited, "rate limit exceeded; retry after %s", retryAfter)
	err.RetryAfterMs = new(int(retryAfter.Milliseconds()))
	return err
}

// NewValidationError converts a decoding or schema failure to an invalid_request error.
func NewValidationError(err error) *Error {
	// The text of a SchemaError includes the whole schema and the rejected value.
	if schemaErr, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		pointer := strings.Join(schemaErr.JSONPointer(), "/")
		return NewError(ErrorCodeInvalidRequest, "/%s: %s", pointer, schemaErr.Reason)
	}
	return NewError(ErrorCodeInvalidRequest, "%v", err)
}

// ExposeError returns the form of err that a client may see. It logs an unexpected error and
// replaces it with a generic one.
func ExposeError(ctx context.Context, logger *slog.Logger, operation string, err error) *Error {
	if apiErr, ok := errors.AsType[*Error](err); ok {
		return apiErr
	}
	logger.ErrorContext(ctx, "operation failed", "operation", operation, "error", err)
	if _, ok := errors.AsType[net.Error](err); ok { // Includes context.DeadlineExceeded.
		return NewError(ErrorCodeUnavailable, "a backing service is unreachable or timed out")
	}
	return NewError(ErrorCodeInternal, "internal error")
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// HTTPStatus returns the status of the response that carries the error.
func (e *Error) HTTPStatus() int {
	if status, ok := statusByCode[e.Code]; ok {
		return status
	}
	return http.StatusBadRequest
}
