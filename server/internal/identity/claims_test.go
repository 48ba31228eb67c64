package identity

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEmailIsProvenOnlyByAnAuthoritativeProvider(t *testing.T) {
	for _, testCase := range []struct {
		providerID       string
		tokenClaims      claims
		expectedIsProven bool
	}{
		{appleID, claims{Email: "ana@example.com", EmailVerified: true}, true},
		{appleID, claims{Email: "ana@example.com", EmailVerified: "true"}, true},
		{appleID, claims{Email: "ana@example.com", EmailVerified: "false"}, false},
		{appleID, claims{Email: "ana@example.com"}, false},
		{googleID, claims{Email: "Ana@Gmail.com", EmailVerified: true}, true},
		{googleID, claims{Email: "ana@example.com", EmailVerified: true, HostedDomain: "example.com"}, true},
		{googleID, claims{Email: "ana@example.com", EmailVerified: true}, false},
		{googleID, claims{Email: "ana@notgmail.com", EmailVerified: true}, false},
		{googleID, claims{Email: "ana@gmail.com", EmailVerified: false}, false},
		{"other", claims{Email: "ana@gmail.com", EmailVerified: true}, false},
	} {
		assert.Equal(t, testCase.expectedIsProven, testCase.tokenClaims.isEmailProven(testCase.providerID), "%+v", testCase)
	}
}
