package database_test

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/database"
	"fivestack/backend/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunMain(m) }

func TestMigrationsRevertAndReapply(t *testing.T) {
	backend := testsupport.StartCommunity(t)
	const columns = "information_schema.columns WHERE table_schema = 'public' AND table_name <> 'schema_migrations'"
	columnCount := backend.CountRows(columns)

	require.NoError(t, backend.DB.RevertMigrations())
	assert.Zero(t, backend.CountRows(columns))

	require.NoError(t, backend.DB.Migrate())
	assert.Equal(t, columnCount, backend.CountRows(columns))
}

func TestMigrationFindsUploaderOfExistingIcon(t *testing.T) {
	c := testsupport.StartCommunity(t)
	c.Owner.UploadServerIcon(c.Server.ID)
	require.NoError(t, c.DB.MigrateToVersion(20))

	require.NoError(t, c.DB.Migrate())

	assert.Equal(t, 1, c.CountRows("servers WHERE icon_uploader_id = $1", c.Owner.Account.ID))
}

func TestConnectionErrorIsOneLineWithoutPassword(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	require.NoError(t, listener.Close())

	_, postgresErr := database.Open(t.Context(), "postgres://app:hunter2@"+address+"/app")
	_, redisErr := database.OpenRedis(t.Context(), "redis://app:hunter2@"+address)

	for setting, err := range map[string]error{"DATABASE_URL": postgresErr, "REDIS_URL": redisErr} {
		require.Error(t, err)
		assert.Regexp(t, "^"+setting+": .* at "+address+".*$", err.Error())
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestMalformedURLErrorOmitsPassword(t *testing.T) {
	_, postgresErr := database.Open(t.Context(), "postgres://app:hunter2@127.0.0.1:port/app")
	_, redisErr := database.OpenRedis(t.Context(), "redis://app:hunter2@127.0.0.1:port")

	for _, err := range []error{postgresErr, redisErr} {
		require.Error(t, err)
		assert.NotContains(t, err.Error(), "hunter2")
	}
}
