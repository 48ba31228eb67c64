package identity

import (
	"encoding/json"
	"strings"
)

// claims are the parts of an ID token that sign-in uses.
type claims struct {
	Subject string `json:"sub"`
	Name    string `json:"name"`
	Email   string `json:"email"`
	// EmailVerified is a boolean or, from Apple, possibly a string.
	EmailVerified any `json:"email_verified"`
	// HostedDomain is set for a Google Workspace account.
	HostedDomain string `json:"hd"`
}

// isEmailProven reports whether the provider vouches for the current owner of the address. Google
// does so only for the mailboxes that it hosts: any other may have changed hands since it was verified.
func (c claims) isEmailProven(providerID string) bool {
	isVerified := c.EmailVerified == true || c.EmailVerified == "true"
	switch providerID {
	case appleID:
		return isVerified
	case googleID:
		return isVerified && (c.HostedDomain != "" || strings.HasSuffix(strings.ToLower(c.Email), "@gmail.com"))
	default:
		return false
	}
}

// parseAppleName reads the unsigned user field that Apple posts on the first sign-in only. The name
// only pre-fills the profile form, so a missing or malformed field gives an empty name.
func parseAppleName(userJSON string) string {
	var user struct {
		Name struct{ FirstName, LastName string }
	}
	if json.Unmarshal([]byte(userJSON), &user) != nil {
		return ""
	}
	return user.Name.FirstName + " " + user.Name.LastName
}
