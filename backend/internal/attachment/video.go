package attachment

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"io"
	"os"

	"fivestack/backend/internal/api"
)

const (
	boxHeaderLength      = 8
	largeBoxHeaderLength = 16
	// maxBoxDepth is the depth of a track's children: moov, trak, udta.
	maxBoxDepth = 2
)

var errInvalidVideo = api.NewError(api.ErrorCodeInvalidVideo, "body is not a complete MP4 or QuickTime file")

// eraseVideoMetadata turns the metadata boxes between the offsets start and end of an MP4 or
// QuickTime file into zeroed free boxes. No box moves, so the sample offsets stay valid. The
// rotation is in the track header, which it keeps.
func eraseVideoMetadata(file *os.File, start, end int64, depth int) error {
	var header [largeBoxHeaderLength]byte
	for end-start >= boxHeaderLength {
		if _, err := file.ReadAt(header[:min(end-start, largeBoxHeaderLength)], start); err != nil {
			return fmt.Errorf("read box header: %w", err)
		}
		length, headerLength := int64(binary.BigEndian.Uint32(header[:])), int64(boxHeaderLength)
		switch length {
		case 0:
			length = end - start
		case 1:
			length, headerLength = int64(binary.BigEndian.Uint64(header[boxHeaderLength:])), largeBoxHeaderLength
		}
		if length < headerLength || length > end-start {
			return errInvalidVideo
		}

		var err error
		switch string(header[4:boxHeaderLength]) {
		case "moov", "trak":
			if depth >= maxBoxDepth {
				return errInvalidVideo
			}
			err = eraseVideoMetadata(file, start+headerLength, start+length, depth+1)
		case "udta", "meta", "uuid", "free": // uuid holds XMP, and free can hold a superseded moov.
			copy(header[4:], "free")
			_, err = io.Copy(io.NewOffsetWriter(file, start), io.MultiReader(
				bytes.NewReader(header[:headerLength]), io.LimitReader(zeroReader{}, length-headerLength)))
		}
		if err != nil {
			return err
		}
		start += length
	}
	return nil
}

type zeroReader struct{}

func (zeroReader) Read(buffer []byte) (int, error) {
	clear(buffer)
	return len(buffer), nil
}
