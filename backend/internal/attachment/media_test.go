package attachment_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fivestack/backend/internal/api"
	"fivestack/backend/internal/testsupport"
)

const location = "+48.8577+002.2950/"

// rotatedEXIF has Orientation 6, which is a quarter turn clockwise, and a GPS directory.
const rotatedEXIF = "MM\x00\x2a\x00\x00\x00\x08\x00\x02" +
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + "\x00\x00\x00\x00" +
	"\x00\x01" + "\x00\x1c\x00\x07\x00\x00\x00\x12\x00\x00\x00\x38" + "\x00\x00\x00\x00" + location

// drawLandscape returns an image whose left half is white and whose right half is black.
func drawLandscape() image.Image {
	canvas := image.NewGray(image.Rect(0, 0, 1280, 320))
	for index := range canvas.Pix {
		if index%1280 < 640 {
			canvas.Pix[index] = 255
		}
	}
	return canvas
}

func encodePNG(t *testing.T, chunkType, chunkData string) (plain, annotated []byte) {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, drawLandscape()))
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(chunkData))), chunkType+chunkData...)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk[4:]))
	const headerEnd = 33
	return encoded.Bytes(), slices.Concat(encoded.Bytes()[:headerEnd], chunk, encoded.Bytes()[headerEnd:])
}

func encodeJPEG(t *testing.T, exif string) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, drawLandscape(), nil))
	marker := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(8+len(exif)))
	return slices.Concat(encoded.Bytes()[:2], marker, []byte("Exif\x00\x00"+exif), encoded.Bytes()[2:])
}

func encodeBox(boxType string, contents ...string) string {
	content := strings.Join(contents, "")
	return string(binary.BigEndian.AppendUint32(nil, uint32(8+len(content)))) + boxType + content
}

func TestRotatedPhotoIsServedUprightWithoutLocation(t *testing.T) {
	c := testsupport.StartCommunity(t)
	_, rotatedPNG := encodePNG(t, "eXIf", rotatedEXIF)

	for _, upload := range [][]byte{encodeJPEG(t, rotatedEXIF), rotatedPNG} {
		file := c.Member.UploadFile(c.ChannelID, "photo", upload)

		assert.Equal(t, image.Pt(320, 1280), image.Pt(*file.Width, *file.Height))
		for path, size := range map[string]image.Point{file.URL: {320, 1280}, *file.ThumbnailURL: {160, 640}} {
			served := c.NewClient().Get(path).Body
			decoded, _, err := image.Decode(bytes.NewReader(served))
			require.NoError(t, err)
			assert.Equal(t, size, decoded.Bounds().Size())
			assert.Greater(t, color.GrayModel.Convert(decoded.At(10, 10)).(color.Gray).Y, uint8(200), "the top is white")
			assert.NotContains(t, string(served), location)
		}
	}
}

func TestPhotoWithDamagedEXIFIsAccepted(t *testing.T) {
	c := testsupport.StartCommunity(t)

	file := c.Member.UploadFile(c.ChannelID, "photo.jpg", encodeJPEG(t, rotatedEXIF[:15]))

	assert.Equal(t, 1280, *file.Width)
}

func TestPNGLosesOnlyMetadata(t *testing.T) {
	c := testsupport.StartCommunity(t)
	plain, annotated := encodePNG(t, "tEXt", "Location\x00"+location)

	served := c.NewClient().Get(c.Member.UploadFile(c.ChannelID, "screenshot.txt", annotated).URL)

	assert.Equal(t, plain, served.Body)
	assert.Equal(t, "image/png", served.Header.Get("Content-Type"))
}

func TestWebPLosesOnlyMetadata(t *testing.T) {
	c := testsupport.StartCommunity(t)
	encodeWebP := func(flags, metadata string) []byte {
		const pixel = "VP8L\x0d\x00\x00\x00\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"
		content := "WEBPVP8X\x0a\x00\x00\x00" + flags + strings.Repeat("\x00", 9) + pixel + metadata
		return append(binary.LittleEndian.AppendUint32([]byte("RIFF"), uint32(len(content))), content...)
	}

	file := c.Member.UploadFile(c.ChannelID, "sticker.webp", encodeWebP("\x04", "XMP \x12\x00\x00\x00"+location))

	assert.Equal(t, encodeWebP("\x00", ""), c.NewClient().Get(file.URL).Body)
}

func TestGIFStaysAnimatedWithoutComment(t *testing.T) {
	c := testsupport.StartCommunity(t)
	frame := image.NewPaletted(image.Rect(0, 0, 8, 8), color.Palette{color.Black, color.White})
	var encoded bytes.Buffer
	require.NoError(t, gif.EncodeAll(&encoded, &gif.GIF{Image: []*image.Paletted{frame, frame}, Delay: []int{5, 9}}))
	annotated := slices.Insert(slices.Clone(encoded.Bytes()), encoded.Len()-1, []byte("\x21\xfe\x12"+location+"\x00")...)

	file := c.Member.UploadFile(c.ChannelID, "clutch.gif", annotated)

	assert.Equal(t, encoded.Bytes(), c.NewClient().Get(file.URL).Body)
}

func TestVideoLosesLocationAndServesRanges(t *testing.T) {
	c := testsupport.StartCommunity(t)
	for brand, contentType := range map[string]string{"isom": "video/mp4", "qt  ": "video/quicktime"} {
		track := encodeBox("trak", encodeBox("tkhd", "rotation"), encodeBox("meta", location))
		video := encodeBox("ftyp", brand, "\x00\x00\x00\x00", brand) +
			encodeBox("moov", track, encodeBox("udta", encodeBox("\xa9xyz", location))) + encodeBox("mdat", "frames")
		file := c.Member.UploadFile(c.ChannelID, "clip", []byte(video))
		player := c.NewClient()

		whole := player.Get(file.URL)
		player.Header.Set("Range", fmt.Sprintf("bytes=%d-", strings.Index(video, "frames")))
		part := player.Get(file.URL)

		assert.Equal(t, contentType, whole.Header.Get("Content-Type"))
		assert.NotContains(t, string(whole.Body), location)
		assert.Contains(t, string(whole.Body), "rotation")
		part.RequireStatus(http.StatusPartialContent)
		assert.Equal(t, "frames", string(part.Body))
	}
}

func TestUnusableMediaIsRefusedWithCause(t *testing.T) {
	c := testsupport.StartCommunity(t)
	plain, _ := encodePNG(t, "tEXt", "")

	for upload, expected := range map[string]api.ErrorCode{
		string(plain[:100]):                                                api.ErrorCodeInvalidImage,
		"GIF89a\x10\x27\x10\x27\x00\x00\x00":                               api.ErrorCodeImageTooLarge,
		encodeBox("ftyp", "heic\x00\x00\x00\x00mif1heic"):                  api.ErrorCodeUnsupportedImage,
		encodeBox("ftyp", "isom\x00\x00\x00\x00") + "\x00\x00\xff\xffmoov": api.ErrorCodeInvalidVideo,
	} {
		c.Member.PostFile(c.ChannelID, "upload", []byte(upload)).RequireError(expected)
	}
}
