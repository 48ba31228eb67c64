package venue

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/kovidgoyal/imaging"
)

const (
	exifSegmentMarker = 0xE1
	startOfScanMarker = 0xDA
	orientationTag    = 0x0112
	tiffHeaderLength  = 8
	tiffEntryLength   = 12
)

var transformsByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV, 5: imaging.Transpose,
	6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	if transform, isTransformed := transformsByOrientation[orientation]; isTransformed {
		return transform(source)
	}
	return source
}

// readOrientation returns the EXIF orientation of a JPEG, or 0 if it has none. imaging.Decode is
// unfit for uploads: its EXIF parser follows a cycle of directories until memory runs out.
func readOrientation(content []byte) uint16 {
	// After the two bytes that start the file, a segment is 0xFF, a marker and a length that counts itself.
	for offset := 2; offset+4 <= len(content) && content[offset+1] != startOfScanMarker; {
		end := offset + 2 + int(binary.BigEndian.Uint16(content[offset+2:]))
		if end < offset+4 || end > len(content) {
			break
		}
		tiff, isExif := bytes.CutPrefix(content[offset+4:end], []byte("Exif\x00\x00"))
		if isExif && content[offset+1] == exifSegmentMarker {
			return readTIFFOrientation(tiff)
		}
		offset = end
	}
	return 0
}

// readTIFFOrientation reads only the first directory, which is the one that describes the main image.
func readTIFFOrientation(tiff []byte) uint16 {
	if len(tiff) < tiffHeaderLength {
		return 0
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directory := tiff[min(byteOrder.Uint32(tiff[4:]), uint32(len(tiff)-2)):]
	entryCount, entries := byteOrder.Uint16(directory), directory[2:]
	for ; entryCount > 0 && len(entries) >= tiffEntryLength; entryCount, entries = entryCount-1, entries[tiffEntryLength:] {
		if byteOrder.Uint16(entries) == orientationTag {
			return byteOrder.Uint16(entries[8:])
		}
	}
	return 0
}
