package backoffice

import (
	"crypto/sha256"
	"embed"
	"fmt"
	"html/template"
	"io/fs"
	"net/http"
	"path"
	"strings"

	"lodeline/internal/fonts"
	"lodeline/internal/model"
)

//go:embed assets icons/*.svg templates
var embeddedFiles embed.FS

// assetIndex gives the URLs of the static files. They contain a hash of all content, so browsers
// can cache them for good.
type assetIndex struct {
	version     string
	BasePath    string
	StyleSheets []string
	Scripts     []string
}

func indexAssets() assetIndex {
	var index assetIndex
	hash := sha256.New()
	err := fs.WalkDir(embeddedFiles, "assets", func(filePath string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		switch path.Ext(filePath) {
		case ".css":
			index.StyleSheets = append(index.StyleSheets, entry.Name())
		case ".js":
			index.Scripts = append(index.Scripts, entry.Name())
		}
		content, err := embeddedFiles.ReadFile(filePath)
		hash.Write(content)
		return err
	})
	if err != nil {
		panic(fmt.Errorf("index embedded assets: %w", err))
	}
	index.version = fmt.Sprintf("%.6x", hash.Sum(nil))
	index.BasePath = "/admin/assets/" + index.version
	return index
}

func (s *Server) serveAsset(w http.ResponseWriter, r *request) error {
	files, filePath := embeddedFiles, "assets/"+r.PathValue("assetPath")
	if fontName, isFont := strings.CutPrefix(filePath, "assets/fonts/"); isFont {
		files, filePath = fonts.Files, fontName
	}
	if info, err := fs.Stat(files, filePath); err != nil || info.IsDir() {
		return model.ErrNotFound
	}
	// During an upgrade, a page of one instance can ask another instance for its assets.
	if r.PathValue("assetVersion") == s.assets.version {
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	}
	http.ServeFileFS(w, r.Request, files, filePath)
	return nil
}

// readIcon returns the inline SVG of the Lucide icon icons/<name>.svg.
func readIcon(name string) (template.HTML, error) {
	content, err := embeddedFiles.ReadFile("icons/" + name + ".svg")
	return template.HTML(content), err
}
