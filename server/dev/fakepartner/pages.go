package fakepartner

import (
	"embed"
	"html/template"
	"log/slog"
	"net/http"
)

//go:embed templates/*.gohtml
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.gohtml"))

// page is a template to render or, with statusCode 303, a redirect to the requested path.
type page struct {
	statusCode   int
	templateName string
	data         any
}

// pageHandler runs inside a transaction, after the form was parsed.
type pageHandler func(request *http.Request) page

// reloadPage follows a successful POST, so that a browser's refresh does not repeat it.
var reloadPage = page{statusCode: http.StatusSeeOther}

var notFoundPage = page{
	statusCode:   http.StatusNotFound,
	templateName: "result.gohtml",
	data:         pageResult{Title: "Página não encontrada", Text: "Volte ao aplicativo e tente de novo."},
}

type pageResult struct {
	IsSuccess bool
	Title     string
	Text      string
}

func newResultPage(result pageResult) page {
	return page{statusCode: http.StatusOK, templateName: "result.gohtml", data: result}
}

func (s *Server) wrapPage(handler pageHandler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := r.ParseForm(); err != nil {
			http.Error(w, "malformed form", http.StatusBadRequest)
			return
		}
		var result page
		s.runTransaction(func() { result = handler(r) })
		if result.statusCode == http.StatusSeeOther {
			http.Redirect(w, r, r.URL.Path, http.StatusSeeOther)
			return
		}
		w.Header().Set("Content-Type", "text/html; charset=utf-8")
		w.Header().Set("Cache-Control", "no-store")
		w.WriteHeader(result.statusCode)
		if err := templates.ExecuteTemplate(w, result.templateName, result.data); err != nil {
			slog.Warn("fakepartner: render page", "template", result.templateName, "error", err)
		}
	})
}
