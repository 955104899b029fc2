// Package picture converts uploaded images to the form in which they are served.
package picture

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/png"
	"slices"

	"github.com/kovidgoyal/imaging"

	"fivestack/backend/internal/api"
)

const maxMegapixels = 50

var errInvalidImage = api.NewError(api.ErrorCodeInvalidImage, "body is not a complete JPEG, PNG, GIF or WebP image")

// decodeSlots bounds memory: a decoded image of maxMegapixels takes hundreds of megabytes.
var decodeSlots = make(chan struct{}, 2)

// CreateSquare returns the center of an uploaded image as an upright PNG of size by size pixels,
// without metadata. An animation gives its first frame.
func CreateSquare(ctx context.Context, upload []byte, size int) ([]byte, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	isSupported := slices.Contains([]string{"jpeg", "png", "gif", "webp"}, format)
	if err != nil || !isSupported || header.Width == 0 || header.Height == 0 {
		return nil, errInvalidImage
	}
	if float64(header.Width)*float64(header.Height) > maxMegapixels*1e6 {
		return nil, api.NewLimitError(api.ErrorCodeImageTooLarge, "image exceeds %d megapixels", maxMegapixels)
	}

	select {
	case decodeSlots <- struct{}{}:
		defer func() { <-decodeSlots }()
	case <-ctx.Done():
		return nil, ctx.Err()
	}
	decoded, err := decodeUpright(upload, format)
	if err != nil {
		return nil, errInvalidImage
	}
	// Cropping first keeps a very narrow image from being scaled to an enormous one.
	side := min(decoded.Bounds().Dx(), decoded.Bounds().Dy())
	square := imaging.Resize(imaging.CropCenter(decoded, side, side), size, size, imaging.CatmullRom)

	var encoded bytes.Buffer
	if err := png.Encode(&encoded, square); err != nil {
		return nil, fmt.Errorf("encode PNG: %w", err)
	}
	return encoded.Bytes(), nil
}

// decodeUpright applies the EXIF orientation of a photo. Formats that can be animated bypass
// imaging.Decode, which would hold every frame in memory.
func decodeUpright(upload []byte, format string) (image.Image, error) {
	if format == "jpeg" {
		return imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true), imaging.Backends(imaging.GO_IMAGE))
	}
	decoded, _, err := image.Decode(bytes.NewReader(upload))
	return decoded, err
}
