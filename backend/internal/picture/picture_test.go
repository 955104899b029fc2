package picture_test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/picture"
)

func encodeHalves(t *testing.T, width, height int, encode func(io.Writer, image.Image) error) []byte {
	halves := image.NewGray(image.Rect(0, 0, width, height))
	for index := range halves.Pix {
		if index%width < width/2 {
			halves.Pix[index] = 255 // The left half is white.
		}
	}
	var encoded bytes.Buffer
	require.NoError(t, encode(&encoded, halves))
	return encoded.Bytes()
}

func createSquare(t *testing.T, upload []byte) (encoded []byte, decoded image.Image) {
	encoded, err := picture.CreateSquare(t.Context(), upload, 16)
	require.NoError(t, err)
	decoded, err = png.Decode(bytes.NewReader(encoded))
	require.NoError(t, err)
	return encoded, decoded
}

func isWhite(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y > 200
}

func getErrorCode(t *testing.T, upload []byte) api.ErrorCode {
	_, err := picture.CreateSquare(t.Context(), upload, 16)
	failure, ok := errors.AsType[*api.Error](err)
	require.True(t, ok, err)
	return failure.Code
}

func TestPhotoIsUprightAndLosesMetadata(t *testing.T) {
	photo := encodeHalves(t, 64, 32, func(w io.Writer, m image.Image) error { return jpeg.Encode(w, m, nil) })
	// An APP1 segment with one tag: orientation 6, a quarter turn clockwise.
	exif := "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

	encoded, square := createSquare(t, slices.Concat(photo[:2], []byte(exif), photo[2:]))

	assert.True(t, isWhite(square.At(14, 1)))
	assert.False(t, isWhite(square.At(1, 14)))
	assert.NotContains(t, strings.ToLower(string(encoded)), "exif")
}

func TestAnyAspectRatioGivesSquare(t *testing.T) {
	for _, size := range []image.Point{{1, 1}, {1, 100_000}, {300, 2}, {16, 16}} {
		_, square := createSquare(t, encodeHalves(t, size.X, size.Y, png.Encode))

		assert.Equal(t, image.Pt(16, 16), square.Bounds().Size(), size)
	}
}

func TestOtherBytesAreInvalid(t *testing.T) {
	complete := encodeHalves(t, 64, 64, png.Encode)

	for _, upload := range [][]byte{nil, []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), complete[:len(complete)/2]} {
		assert.Equal(t, api.ErrorCodeInvalidImage, getErrorCode(t, upload))
	}
}

func TestPixelLimitIsCheckedFromHeader(t *testing.T) {
	gifHeader := binary.LittleEndian.AppendUint16(binary.LittleEndian.AppendUint16([]byte("GIF89a"), 10_000), 5_001)

	assert.Equal(t, api.ErrorCodeImageTooLarge, getErrorCode(t, append(gifHeader, 0, 0, 0)))
}
