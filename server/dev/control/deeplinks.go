package control

import (
	"html/template"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
)

var deepLinkPage = template.Must(template.New("").Parse(
	`<!doctype html><title>Temquadra</title><script>parent.postMessage({deepLink: {{.}}}, '*')</script>`))

// PostDeepLinksToParent serves the browser preview, whose sign-in browser is an iframe and cannot
// follow a custom scheme. It replaces such a redirect with a page that posts the link to the parent.
func PostDeepLinksToParent(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("Sec-Fetch-Dest") != "iframe" {
			next.ServeHTTP(writer, request)
			return
		}
		response := httptest.NewRecorder()
		next.ServeHTTP(response, request)
		if location := response.Header().Get("Location"); strings.HasPrefix(location, "temquadra://") {
			_ = deepLinkPage.Execute(writer, location) // It fails only when the client has gone.
			return
		}
		maps.Copy(writer.Header(), response.Header())
		writer.WriteHeader(response.Code)
		_, _ = response.Body.WriteTo(writer)
	})
}
