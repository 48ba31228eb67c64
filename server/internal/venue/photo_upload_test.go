package venue_test

import (
	"bytes"
	"crypto/rand"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"temquadra/server/internal/apperror"
	"temquadra/server/internal/venue"
)

func encodeJPEG(t *testing.T, source image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	return encoded.Bytes()
}

// newJPEG returns a black image whose left half is white.
func newJPEG(t *testing.T, width, height int) []byte {
	source := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(source, image.Rect(0, 0, width/2, height), image.White, image.Point{}, draw.Src)
	return encodeJPEG(t, source)
}

func insertExif(content []byte, tiff string) []byte {
	payload := "Exif\x00\x00" + tiff
	return slices.Concat(content[:2], []byte{0xFF, 0xE1, 0, byte(len(payload) + 2)}, []byte(payload), content[2:])
}

func renderUpload(t *testing.T, content []byte, size venue.PhotoSize) (image.Image, []byte) {
	renditions, err := venue.RenderUpload(t.Context(), content)
	require.NoError(t, err)
	rendition, err := jpeg.Decode(bytes.NewReader(renditions[size]))
	require.NoError(t, err)
	return rendition, renditions[size]
}

func TestUploadIsScaledDownToEachSize(t *testing.T) {
	content := newJPEG(t, 2000, 100)

	full, _ := renderUpload(t, content, venue.PhotoFull)
	thumbnail, _ := renderUpload(t, content, venue.PhotoThumbnail)

	assert.Equal(t, image.Pt(1600, 80), full.Bounds().Size())
	assert.Equal(t, image.Pt(480, 24), thumbnail.Bounds().Size())
}

func TestNoiseIsStoredUnderOneMegabyte(t *testing.T) {
	noise := image.NewGray(image.Rect(0, 0, 1600, 1600))
	_, _ = rand.Read(noise.Pix)

	renditions, err := venue.RenderPhoto(noise)

	require.NoError(t, err)
	assert.Less(t, len(renditions[venue.PhotoFull]), 1_000_000)
}

func TestUploadIsStoredUprightWithoutMetadata(t *testing.T) {
	// Orientation 6 asks for a clockwise quarter turn, which puts the left half on top.
	for byteOrder, tiff := range map[string]string{
		"big-endian":    "MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00",
		"little-endian": "II\x2a\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00\x06\x00\x00\x00\x00\x00\x00\x00",
	} {
		t.Run(byteOrder, func(t *testing.T) {
			full, encoded := renderUpload(t, insertExif(newJPEG(t, 64, 32), tiff), venue.PhotoFull)

			assert.Equal(t, image.Pt(32, 64), full.Bounds().Size())
			assert.Greater(t, color.GrayModel.Convert(full.At(16, 8)).(color.Gray).Y, uint8(200))
			assert.NotContains(t, string(encoded), "Exif")
		})
	}
}

func TestDamagedMetadataIsIgnored(t *testing.T) {
	for name, tiff := range map[string]string{
		"truncated header":    "MM",
		"offset past the end": "MM\x00\x2a\xff\xff\xff\xff",
		"missing entries":     "MM\x00\x2a\x00\x00\x00\x08\xff\xff\x01",
	} {
		t.Run(name, func(t *testing.T) {
			full, _ := renderUpload(t, insertExif(newJPEG(t, 64, 32), tiff), venue.PhotoFull)

			assert.Equal(t, image.Pt(64, 32), full.Bounds().Size())
		})
	}
}

func TestUnusableUploadsAreRefused(t *testing.T) {
	validContent := newJPEG(t, 256, 256)
	for name, testCase := range map[string]struct {
		content      []byte
		expectedCode string
	}{
		"empty file":      {nil, "invalid_photo"},
		"not an image":    {[]byte("%PDF-1.7"), "invalid_photo"},
		"truncated":       {validContent[:len(validContent)-100], "invalid_photo"},
		"too many pixels": {newJPEG(t, 4097, 8), "photo_too_large"},
		"too many bytes":  {slices.Concat(validContent, make([]byte, venue.MaxUploadBytes)), "photo_too_large"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := venue.RenderUpload(t.Context(), testCase.content)

			assert.True(t, apperror.HasCode(err, testCase.expectedCode), "error: %v", err)
		})
	}
}
