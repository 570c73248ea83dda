package seed

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/png"
)

// renderCertificate returns a one-page A4 PDF. title and holderName must be Latin-1.
func renderCertificate(title, holderName string) []byte {
	content := fmt.Sprintf(`0.04 0.19 0.31 RG 0.04 0.19 0.31 rg 3 w 40 40 515 762 re S
1 w 80 630 m 515 630 l S
BT /F1 30 Tf 80 660 Td <%x> Tj /F1 22 Tf 0 -90 Td <%x> Tj /F1 13 Tf 0 -470 Td <%x> Tj ET`,
		encodeLatin1(title), encodeLatin1(holderName), encodeLatin1("Spécimen sans valeur"))
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(content), content),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>",
	}

	file := bytes.NewBufferString("%PDF-1.4\n")
	var crossReferences bytes.Buffer
	for index, object := range objects {
		fmt.Fprintf(&crossReferences, "%010d 00000 n \n", file.Len())
		fmt.Fprintf(file, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	entryCount := len(objects) + 1
	fmt.Fprintf(file, "xref\n0 %d\n0000000000 65535 f \n%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n",
		entryCount, &crossReferences, entryCount, file.Len())
	return file.Bytes()
}

func encodeLatin1(text string) []byte {
	var encoded []byte
	for _, character := range text {
		encoded = append(encoded, byte(character))
	}
	return encoded
}

// renderIDCard returns a PNG of a schematic identity card.
func renderIDCard() ([]byte, error) {
	navy := color.RGBA{0x0a, 0x31, 0x50, 0xff}
	slate := color.RGBA{0x7b, 0x8a, 0x9e, 0xff}
	lightBlue := color.RGBA{0xb5, 0xca, 0xdb, 0xff}
	card := image.NewRGBA(image.Rect(0, 0, 856, 540))
	fillRectangle(card, card.Bounds(), color.RGBA{0xf2, 0xf5, 0xf9, 0xff})
	fillRectangle(card, image.Rect(0, 0, 856, 90), navy)

	portrait := card.SubImage(image.Rect(48, 138, 298, 448)).(*image.RGBA)
	fillRectangle(portrait, portrait.Bounds(), lightBlue)
	fillDisc(portrait, image.Pt(173, 255), 62, slate)
	fillDisc(portrait, image.Pt(173, 448), 115, slate)

	for index, width := range []int{380, 290, 330, 220} {
		top := 146 + index*78
		fillRectangle(card, image.Rect(346, top, 456, top+10), lightBlue)
		fillRectangle(card, image.Rect(346, top+22, 346+width, top+44), slate)
	}
	var file bytes.Buffer
	if err := png.Encode(&file, card); err != nil {
		return nil, fmt.Errorf("encode the identity card: %w", err)
	}
	return file.Bytes(), nil
}

func fillRectangle(target *image.RGBA, rectangle image.Rectangle, fill color.Color) {
	draw.Draw(target, rectangle, image.NewUniform(fill), image.Point{}, draw.Src)
}

func fillDisc(target *image.RGBA, center image.Point, radius int, fill color.Color) {
	for y := -radius; y <= radius; y++ {
		for x := -radius; x <= radius; x++ {
			if x*x+y*y < radius*radius {
				target.Set(center.X+x, center.Y+y, fill)
			}
		}
	}
}
