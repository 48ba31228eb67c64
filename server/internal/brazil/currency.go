package brazil

import (
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// FormatAmount writes cents as "R$ 1.200,00".
func FormatAmount(cents int) string {
	return message.NewPrinter(language.BrazilianPortuguese).Sprintf("R$ %d,%02d", cents/100, cents%100)
}
