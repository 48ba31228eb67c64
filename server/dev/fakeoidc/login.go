package fakeoidc

import (
	"crypto/rand"
	_ "embed"
	"encoding/json"
	"html/template"
	"net/http"
	"net/url"
	"strings"
)

//go:embed pages.gohtml
var pagesSource string

var pages = template.Must(template.New("").Parse(pagesSource))

// Login is what the user enters on the login page.
type Login struct {
	Email string
	Name  string
	// IsCancelled declines the sign-in.
	IsCancelled bool
	// IsEmailUnverified sets email_verified to false.
	IsEmailUnverified bool
	// HasWrongNonce issues an ID token for another attempt.
	HasWrongNonce bool
	// IsTokenTampered changes the ID token's claims after signing.
	IsTokenTampered bool
}

// grant is what an authorization code stands for.
type grant struct {
	Login
	request url.Values
}

// Callback is the request that the user's browser sends back to the client.
type Callback struct {
	URL        string
	Parameters url.Values
	IsFormPost bool
}

// Authorize answers the query of an authorization URL as the login page does.
func (s *Server) Authorize(request url.Values, login Login) Callback {
	callback := Callback{
		URL: request.Get("redirect_uri"), Parameters: url.Values{"state": {request.Get("state")}},
		IsFormPost: request.Get("response_mode") == "form_post",
	}
	isApple := s.providerID == AppleID
	switch {
	case request.Get("client_id") != clientID || request.Get("response_type") != "code" || isApple && !callback.IsFormPost:
		callback.Parameters.Set("error", "invalid_request")
	case login.IsCancelled && isApple:
		callback.Parameters.Set("error", "user_cancelled_authorize")
	case login.IsCancelled:
		callback.Parameters.Set("error", "access_denied")
	default:
		s.mutex.Lock()
		defer s.mutex.Unlock()
		code := rand.Text()
		s.grantsByCode[code] = grant{Login: login, request: request}
		callback.Parameters.Set("code", code)
		if isApple && !s.knownEmails[login.Email] {
			callback.Parameters.Set("user", encodeAppleUser(login))
		}
		s.knownEmails[login.Email] = true
	}
	return callback
}

func encodeAppleUser(login Login) string {
	firstName, lastName, _ := strings.Cut(login.Name, " ")
	encoded, _ := json.Marshal(map[string]any{ // Strings always encode.
		"name": map[string]string{"firstName": firstName, "lastName": lastName}, "email": login.Email,
	})
	return string(encoded)
}

func (s *Server) serveLoginPage(writer http.ResponseWriter, _ *http.Request) {
	_ = pages.ExecuteTemplate(writer, "login", labels[s.providerID]) // It fails only when the client has gone.
}

func (s *Server) submitLoginPage(writer http.ResponseWriter, request *http.Request) {
	isChecked := func(name string) bool { return request.PostFormValue(name) != "" }
	callback := s.Authorize(request.URL.Query(), Login{
		Email: request.PostFormValue("email"), Name: request.PostFormValue("name"), IsCancelled: isChecked("cancel"),
		IsEmailUnverified: isChecked("unverified"), HasWrongNonce: isChecked("wrongNonce"), IsTokenTampered: isChecked("tampered"),
	})
	if callback.IsFormPost {
		_ = pages.ExecuteTemplate(writer, "formPost", callback)
		return
	}
	http.Redirect(writer, request, callback.URL+"?"+callback.Parameters.Encode(), http.StatusSeeOther)
}
