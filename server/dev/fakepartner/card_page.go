package fakepartner

import (
	"net/http"
	"regexp"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

const (
	approvedCardNumber = "4000000000000010"
	declinedCardNumber = "4000000000000028"
	// declinedCVVPrefix declines any card, as in the partner's sandbox.
	declinedCVVPrefix = "6"
)

var (
	nonDigitPattern = regexp.MustCompile(`\D`)
	cvvPattern      = regexp.MustCompile(`^\d{3,4}$`)
)

type cardForm struct {
	Number     string
	HolderName string
	Expiry     string
	CVV        string
}

// cardPage is the data of card.gohtml. Its Errors has a message in place of each invalid value.
type cardPage struct {
	Description      string
	Total            string
	InstallmentCount int
	Installment      string
	Values           cardForm
	Errors           cardForm
}

func formatCents(cents int) string {
	return message.NewPrinter(language.BrazilianPortuguese).Sprintf("R$\u00a0%d,%02d", cents/100, cents%100)
}

func newCardPage(statusCode int, link paymentLink, values, errors cardForm) page {
	largestInstallmentCents := (link.AmountCents + link.Installments - 1) / link.Installments
	return page{statusCode: statusCode, templateName: "card.gohtml", data: cardPage{
		Description:      link.Name,
		Total:            formatCents(link.AmountCents),
		InstallmentCount: link.Installments,
		Installment:      formatCents(largestInstallmentCents),
		Values:           values,
		Errors:           errors,
	}}
}

func (s *Server) isLinkOpen(link paymentLink) bool {
	return link.OrderID == "" && s.now().Before(link.ExpiresAt)
}

func (s *Server) showCardPage(request *http.Request) page {
	link, ok := s.store.links[request.PathValue("id")]
	if !ok {
		return notFoundPage
	}
	if s.isLinkOpen(link) {
		return newCardPage(http.StatusOK, link, cardForm{}, cardForm{})
	}
	switch s.store.orders[link.OrderID].Status {
	case statusPaid:
		return newResultPage(pageResult{IsSuccess: true, Title: "Pagamento aprovado", Text: "Aguarde a confirmação no aplicativo."})
	case statusFailed:
		return newResultPage(pageResult{Title: "Pagamento recusado", Text: "Nada foi cobrado. Tente de novo pelo aplicativo."})
	}
	return newResultPage(pageResult{Title: "O prazo para pagar terminou", Text: "Nada foi cobrado. Tente de novo pelo aplicativo."})
}

// submitCardPage does not use the link's attempt on an invalid form.
func (s *Server) submitCardPage(request *http.Request) page {
	link, ok := s.store.links[request.PathValue("id")]
	if !ok || !s.isLinkOpen(link) {
		return reloadPage
	}
	values := cardForm{
		Number:     request.PostForm.Get("number"),
		HolderName: request.PostForm.Get("holder_name"),
		Expiry:     request.PostForm.Get("expiry"),
		CVV:        strings.TrimSpace(request.PostForm.Get("cvv")),
	}
	if errors := validateCardForm(values, s.now()); errors != (cardForm{}) {
		return newCardPage(http.StatusUnprocessableEntity, link, values, errors)
	}
	number := removeNonDigits(values.Number)
	isDeclined := number == declinedCardNumber || strings.HasPrefix(values.CVV, declinedCVVPrefix)
	s.settleCardOrder(s.submitLink(link, number), isDeclined)
	return reloadPage
}

func validateCardForm(values cardForm, now time.Time) (errors cardForm) {
	if number := removeNonDigits(values.Number); number != approvedCardNumber && number != declinedCardNumber {
		errors.Number = "Use um dos cartões de teste abaixo."
	}
	if strings.TrimSpace(values.HolderName) == "" {
		errors.HolderName = "Digite o nome como está no cartão."
	}
	if month, err := time.Parse("0106", removeNonDigits(values.Expiry)); err != nil {
		errors.Expiry = "Use o formato MM/AA."
	} else if !now.Before(month.AddDate(0, 1, 0)) {
		errors.Expiry = "Cartão vencido."
	}
	if !cvvPattern.MatchString(values.CVV) {
		errors.CVV = "Digite 3 ou 4 dígitos."
	}
	return errors
}

func removeNonDigits(text string) string {
	return nonDigitPattern.ReplaceAllString(text, "")
}
