-- name: AddTokens :exec
-- A negative amount that exceeds the balance violates users_token_balance_check.
WITH entry AS (
    INSERT INTO token_ledger (user_id, amount, reason, created_at) VALUES (@user_id, @amount, @reason, @now)
    RETURNING token_ledger.user_id, token_ledger.amount
)
UPDATE users SET token_balance = token_balance + entry.amount FROM entry WHERE users.id = entry.user_id;

-- name: AddQuestProgress :one
INSERT INTO quest_progress (user_id, quest_id, period_start, value) VALUES (@user_id, @quest_id, @period_start, @value)
ON CONFLICT (user_id, quest_id, period_start) DO UPDATE SET value = quest_progress.value + excluded.value
RETURNING value;

-- name: ListQuestProgress :many
SELECT * FROM quest_progress WHERE user_id = @user_id AND period_start >= @earliest_start;

-- name: LockQuestProgress :one
SELECT * FROM quest_progress
WHERE user_id = @user_id AND quest_id = @quest_id AND period_start = @period_start
FOR UPDATE;

-- name: MarkQuestClaimed :exec
UPDATE quest_progress SET is_claimed = true
WHERE user_id = @user_id AND quest_id = @quest_id AND period_start = @period_start;

-- name: ListOwnedCosmetics :many
SELECT cosmetic_id FROM ownerships WHERE user_id = @user_id;

-- name: CreateOwnership :execrows
INSERT INTO ownerships (user_id, cosmetic_id, purchased_at) VALUES (@user_id, @cosmetic_id, @now)
ON CONFLICT DO NOTHING;

-- name: EquipCosmetic :one
UPDATE users SET appearance = appearance || jsonb_build_object(@type::text, @cosmetic_id::text)
WHERE id = @user_id AND EXISTS (SELECT FROM ownerships o WHERE o.user_id = @user_id AND o.cosmetic_id = @cosmetic_id)
RETURNING *;

-- name: UnequipCosmetic :one
UPDATE users
SET appearance = CASE WHEN appearance ->> @type::text = @cosmetic_id::text THEN appearance - @type::text ELSE appearance END
WHERE id = @user_id
RETURNING *;
