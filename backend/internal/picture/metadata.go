package picture

import (
	"bytes"
	"encoding/binary"
	"image"
	"slices"

	"github.com/kovidgoyal/imaging"
)

// A stripper copies the blocks of upload that affect its appearance to output. It returns the EXIF
// block that it omitted, and whether upload has the complete structure of its format.
type stripper func(output *bytes.Buffer, upload []byte) (exif []byte, isComplete bool)

var strippersByFormat = map[string]stripper{"png": stripPNG, "webp": stripWebP, "gif": stripGIF}

var transformsByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV, 5: imaging.Transpose,
	6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

var (
	exifPrefix        = []byte("Exif\x00\x00")
	retainedPNGChunks = []string{
		"IHDR", "PLTE", "IDAT", "IEND", "tRNS", "gAMA", "cHRM", "sRGB", "iCCP", "cICP", "sBIT", "acTL", "fcTL", "fdAT",
	}
	retainedWebPChunks = []string{"VP8 ", "VP8L", "VP8X", "ALPH", "ANIM", "ANMF", "ICCP"}
)

func stripPNG(output *bytes.Buffer, upload []byte) (exif []byte, isComplete bool) {
	const signatureLength, chunkOverhead = 8, 12 // A chunk is its length, type, data and checksum.
	output.Write(upload[:signatureLength])
	for rest := upload[signatureLength:]; len(rest) >= chunkOverhead; {
		length, name := chunkOverhead+int(binary.BigEndian.Uint32(rest)), string(rest[4:8])
		if length > len(rest) {
			break
		}
		if slices.Contains(retainedPNGChunks, name) {
			output.Write(rest[:length])
		}
		switch name {
		case "eXIf":
			exif = rest[8 : length-4]
		case "IEND":
			return exif, true
		}
		rest = rest[length:]
	}
	return nil, false
}

func stripWebP(output *bytes.Buffer, upload []byte) (exif []byte, isComplete bool) {
	const fileHeaderLength, chunkHeaderLength, exifAndXMPFlags = 12, 8, 0x0c
	end := min(len(upload), chunkHeaderLength+int(binary.LittleEndian.Uint32(upload[4:])))
	output.Write(upload[:fileHeaderLength])
	for rest := upload[fileHeaderLength:max(end, fileHeaderLength)]; len(rest) > chunkHeaderLength; {
		name, length := string(rest[:4]), chunkHeaderLength+int(binary.LittleEndian.Uint32(rest[4:]))
		if length > len(rest) {
			return nil, false
		}
		chunk := rest[:min(length+length%2, len(rest))]
		if slices.Contains(retainedWebPChunks, name) {
			output.Write(chunk)
		}
		switch {
		case name == "EXIF":
			exif = rest[chunkHeaderLength:length]
		case name == "VP8X" && length > chunkHeaderLength:
			output.Bytes()[output.Len()-len(chunk)+chunkHeaderLength] &^= exifAndXMPFlags
		}
		rest = rest[len(chunk):]
	}
	binary.LittleEndian.PutUint32(output.Bytes()[4:], uint32(output.Len()-chunkHeaderLength))
	return exif, true
}

func stripGIF(output *bytes.Buffer, upload []byte) (exif []byte, isComplete bool) {
	const (
		headerLength, descriptorLength, extensionHeaderLength = 13, 10, 2
		extensionIntroducer, imageSeparator, trailer          = 0x21, 0x2c, 0x3b
		frameControlPrefix, loopCountPrefix                   = "\x21\xf9", "\x21\xff\x0bNETSCAPE2.0"
	)
	offset := headerLength + getColorTableLength(upload[10])
	output.Write(upload[:offset])
	for offset < len(upload) && upload[offset] != trailer {
		block := upload[offset:]
		var length int
		switch {
		case block[0] == extensionIntroducer:
			length = extensionHeaderLength
		case block[0] == imageSeparator && len(block) >= descriptorLength:
			length = descriptorLength + getColorTableLength(block[descriptorLength-1]) + 1 // And the LZW code size.
		default:
			return nil, false
		}
		for length < len(block) && block[length] != 0 { // Sub-blocks, up to an empty one.
			length += 1 + int(block[length])
		}
		if length++; length > len(block) {
			return nil, false
		}
		if block[0] == imageSeparator ||
			bytes.HasPrefix(block, []byte(frameControlPrefix)) || bytes.HasPrefix(block, []byte(loopCountPrefix)) {
			output.Write(block[:length])
		}
		offset += length
	}
	output.WriteByte(trailer)
	return nil, true
}

func getColorTableLength(flags byte) int {
	if flags&0x80 == 0 {
		return 0
	}
	return 3 << (flags&0x07 + 1)
}

// findJPEGEXIF returns the EXIF block of a JPEG, or nil.
func findJPEGEXIF(upload []byte) []byte {
	const markerLength, segmentHeaderLength, exifMarker = 2, 4, 0xe1
	for rest := upload[markerLength:]; len(rest) >= segmentHeaderLength && rest[0] == 0xff; {
		end := min(markerLength+int(binary.BigEndian.Uint16(rest[markerLength:])), len(rest))
		if content := rest[segmentHeaderLength:max(end, segmentHeaderLength)]; rest[1] == exifMarker && bytes.HasPrefix(content, exifPrefix) {
			return content
		}
		rest = rest[end:]
	}
	return nil
}

// readOrientation returns the Orientation tag of an EXIF block, or 0 when it has none.
func readOrientation(exif []byte) uint16 {
	const headerLength, entryLength, orientationTag = 8, 12, 0x0112
	tiff := bytes.TrimPrefix(exif, exifPrefix)
	if len(tiff) < headerLength {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		order = binary.LittleEndian
	}
	directory := tiff[min(int(order.Uint32(tiff[4:])), len(tiff)-2):]
	entries := directory[2:min(2+entryLength*int(order.Uint16(directory)), len(directory))]
	for entry := range slices.Chunk(entries, entryLength) {
		if len(entry) == entryLength && order.Uint16(entry) == orientationTag {
			return order.Uint16(entry[8:])
		}
	}
	return 0
}
