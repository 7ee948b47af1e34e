// Package fonts embeds the typefaces of the back office and the PDF documents.
package fonts

import "embed"

// Files holds one TrueType file per font, named by its PostScript name.
//
//go:embed *.ttf
var Files embed.FS
