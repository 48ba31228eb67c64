package objectstore_test

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/dev/fakestore"
	"temquadra/server/internal/objectstore"
)

const key = "photos/1/large.jpg"

var content = []byte{0xff, 0xd8, 0x00, '\r', '\n', 0xd9}

func startStore(t *testing.T, stateDirectory string) (*objectstore.Store, *fakestore.Server) {
	t.Helper()
	server, err := fakestore.Start(stateDirectory)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return objectstore.New(server.Config()), server
}

func assertContent(t *testing.T, store *objectstore.Store) {
	t.Helper()
	body, size, err := store.Get(t.Context(), key)
	require.NoError(t, err)
	actual, err := io.ReadAll(body)
	require.NoError(t, err)
	require.NoError(t, body.Close())
	assert.Equal(t, content, actual)
	assert.EqualValues(t, len(content), size)
}

func TestGetReturnsWhatPutStored(t *testing.T) {
	store, _ := startStore(t, "")

	require.NoError(t, store.Put(t.Context(), key, "image/jpeg", content))

	assertContent(t, store)
}

func TestObjectsSurviveARestartOfTheFake(t *testing.T) {
	stateDirectory := t.TempDir()
	store, server := startStore(t, stateDirectory)
	require.NoError(t, store.Put(t.Context(), key, "image/jpeg", content))
	server.Close()

	store, _ = startStore(t, stateDirectory)

	assertContent(t, store)
}

func TestDeleteIsIdempotent(t *testing.T) {
	for _, stateDirectory := range []string{"", t.TempDir()} {
		store, _ := startStore(t, stateDirectory)
		require.NoError(t, store.Put(t.Context(), key, "image/jpeg", content))

		require.NoError(t, store.Delete(t.Context(), key))
		require.NoError(t, store.Delete(t.Context(), key))

		_, _, err := store.Get(t.Context(), key)
		assert.ErrorIs(t, err, objectstore.ErrNotFound)
	}
}

func TestAnOutageIsNotReportedAsAMissingObject(t *testing.T) {
	store, server := startStore(t, "")
	server.SetDown(true)

	_, _, err := store.Get(t.Context(), key)

	require.Error(t, err)
	assert.NotErrorIs(t, err, objectstore.ErrNotFound)
}

func TestPutSucceedsAgainAfterAnOutage(t *testing.T) {
	store, server := startStore(t, "")
	server.SetDown(true)
	require.Error(t, store.Put(t.Context(), key, "image/jpeg", content))

	server.SetDown(false)

	assert.NoError(t, store.Put(t.Context(), key, "image/jpeg", content))
}
