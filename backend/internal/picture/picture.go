// Package picture converts uploaded images to the form in which they are served.
package picture

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/png"
	"io"
	"slices"

	"github.com/kovidgoyal/imaging"

	"fivestack/backend/internal/api"
)

const maxMegapixels = api.MaxImagePixels / 1_000_000

var errInvalidImage = api.NewError(api.ErrorCodeInvalidImage, "body is not a complete JPEG, PNG, GIF or WebP image")

// decodeSlots bounds memory: a decoded image of maxMegapixels takes hundreds of megabytes.
var decodeSlots = make(chan struct{}, 2)

// CreateSquare returns the center of an uploaded image as an upright PNG of size by size pixels,
// without metadata. An animation gives its first frame.
func CreateSquare(ctx context.Context, upload []byte, size int) ([]byte, error) {
	format, err := checkHeader(bytes.NewReader(upload))
	if err != nil {
		return nil, err
	}
	release, err := acquireDecodeSlot(ctx)
	if err != nil {
		return nil, err
	}
	defer release()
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

// checkHeader returns the format of a supported image that is within the pixel limit.
func checkHeader(upload io.Reader) (string, error) {
	header, format, err := image.DecodeConfig(upload)
	isSupported := slices.Contains([]string{"jpeg", "png", "gif", "webp"}, format)
	if err != nil || !isSupported || header.Width == 0 || header.Height == 0 {
		return "", errInvalidImage
	}
	if float64(header.Width)*float64(header.Height) > float64(api.MaxImagePixels) {
		return "", api.NewLimitError(api.ErrorCodeImageTooLarge, "image exceeds %d megapixels", maxMegapixels)
	}
	return format, nil
}

func acquireDecodeSlot(ctx context.Context) (release func(), err error) {
	select {
	case decodeSlots <- struct{}{}:
		return func() { <-decodeSlots }, nil
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

// decodeUpright applies the EXIF orientation of a photo. Formats that can be animated bypass
// imaging.Decode, which would hold every frame in memory.
func decodeUpright(upload []byte, format string) (image.Image, error) {
	if format != "jpeg" {
		decoded, _, err := image.Decode(bytes.NewReader(upload))
		return decoded, err
	}
	// AutoOrientation would reject a photo whose EXIF block is damaged.
	decoded, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(false), imaging.Backends(imaging.GO_IMAGE))
	if orient := transformsByOrientation[readOrientation(findJPEGEXIF(upload))]; err == nil && orient != nil {
		decoded = orient(decoded)
	}
	return decoded, err
}
