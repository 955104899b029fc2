package picture

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"math"
	"os"

	"github.com/kovidgoyal/imaging"
)

const (
	thumbnailSize    = 640
	thumbnailQuality = 80
	photoQuality     = 90
)

// Photo describes an image that SanitizeFile rewrote.
type Photo struct {
	ContentType   string
	Width, Height int
	Thumbnail     []byte
	ThumbnailType string
}

// SanitizeFile rewrites an uploaded image so that it is upright and has no metadata. A JPEG is
// encoded again. The other formats keep their pixel data, and so their animation, unless they
// have to be rotated.
func SanitizeFile(ctx context.Context, file *os.File) (Photo, error) {
	format, err := checkHeader(io.NewSectionReader(file, 0, math.MaxInt64))
	if err != nil {
		return Photo{}, err
	}
	release, err := acquireDecodeSlot(ctx)
	if err != nil {
		return Photo{}, err
	}
	defer release()

	upload, err := os.ReadFile(file.Name())
	if err != nil {
		return Photo{}, fmt.Errorf("read upload: %w", err)
	}
	decoded, err := decodeUpright(upload, format)
	if err != nil {
		return Photo{}, errInvalidImage
	}
	photo := Photo{ContentType: "image/" + format}
	var sanitized bytes.Buffer
	if format == "jpeg" {
		err = jpeg.Encode(&sanitized, decoded, &jpeg.Options{Quality: photoQuality})
	} else {
		exif, isComplete := strippersByFormat[format](&sanitized, upload)
		if !isComplete {
			return Photo{}, errInvalidImage
		}
		if orient := transformsByOrientation[readOrientation(exif)]; orient != nil {
			decoded, photo.ContentType = orient(decoded), "image/png"
			sanitized.Reset()
			err = png.Encode(&sanitized, decoded)
		}
	}
	if err != nil {
		return Photo{}, fmt.Errorf("encode image: %w", err)
	}

	photo.Width, photo.Height = decoded.Bounds().Dx(), decoded.Bounds().Dy()
	if photo.Thumbnail, photo.ThumbnailType, err = createThumbnail(decoded); err != nil {
		return Photo{}, fmt.Errorf("encode thumbnail: %w", err)
	}
	return photo, os.WriteFile(file.Name(), sanitized.Bytes(), 0o600)
}

func createThumbnail(source image.Image) (content []byte, contentType string, err error) {
	size := source.Bounds().Size()
	if longSide := max(size.X, size.Y); longSide > thumbnailSize {
		size = size.Mul(thumbnailSize).Div(longSide)
		source = imaging.Resize(source, max(size.X, 1), max(size.Y, 1), imaging.CatmullRom)
	}
	var encoded bytes.Buffer
	if imaging.IsOpaque(source) {
		err = jpeg.Encode(&encoded, source, &jpeg.Options{Quality: thumbnailQuality})
		return encoded.Bytes(), "image/jpeg", err
	}
	err = png.Encode(&encoded, source)
	return encoded.Bytes(), "image/png", err
}
