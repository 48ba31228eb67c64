package payout

import (
	"regexp"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"temquadra/server/internal/account"
	"temquadra/server/internal/apperror"
	"temquadra/server/internal/brazil"
	"temquadra/server/internal/payment"
)

const (
	minAgeYears = 18
	maxAgeYears = 120
)

var (
	statePattern              = regexp.MustCompile(`^[A-Z]{2}$`)
	bankCodePattern           = regexp.MustCompile(`^\d{3}$`)
	branchNumberPattern       = regexp.MustCompile(`^\d{1,4}$`)
	accountNumberPattern      = regexp.MustCompile(`^\d{1,13}$`)
	checkDigitPattern         = regexp.MustCompile(`^[0-9A-Z]{1,2}$`)
	optionalCheckDigitPattern = regexp.MustCompile(`^[0-9A-Z]?$`)
	separatorPattern          = regexp.MustCompile(`[\s.-]`)
)

// Details is what an owner typed for the partner. It is never stored or logged.
type Details struct {
	Individual  *payment.Person
	Corporation *payment.Corporation
	BankAccount *payment.BankAccount
	PixKey      *PixKey
}

// PixKey is a PIX key as typed.
type PixKey struct {
	Kind brazil.PixKeyKind
	Key  string
}

// Normalize returns the details as the partner takes them. Its error names every invalid field,
// and none of their values.
func (d Details) Normalize(now time.Time) (payment.RecipientRequest, error) {
	var request payment.RecipientRequest
	if (d.Individual == nil) == (d.Corporation == nil) {
		return request, apperror.New(apperror.Invalid, "invalid_request", "exactly one of individual and corporation must be set")
	}
	if d.BankAccount == nil && d.PixKey == nil {
		return request, apperror.New(apperror.Invalid, "invalid_request", "bankAccount or pixKey must be set")
	}

	parser := detailsParser{now: now}
	if d.Individual != nil {
		request.Individual = new(parser.parsePerson("individual", *d.Individual))
	} else {
		request.Corporation = new(parser.parseCorporation("corporation", *d.Corporation))
	}
	if d.BankAccount != nil {
		request.BankAccount = new(parser.parseBankAccount("bankAccount", *d.BankAccount))
	}
	if d.PixKey != nil {
		request.PixKey = parser.parseField("pixKey", d.PixKey.Key, func(text string) (string, bool) {
			return brazil.ParsePixKey(d.PixKey.Kind, text)
		})
	}
	if len(parser.invalidFields) > 0 {
		return payment.RecipientRequest{}, apperror.New(apperror.Invalid, "invalid_payout_details", "fields %v are invalid", parser.invalidFields).
			With("fields", parser.invalidFields)
	}
	return request, nil
}

type parseFunc func(text string) (value string, isValid bool)

// detailsParser collects the paths of the fields that it could not parse.
type detailsParser struct {
	now           time.Time
	invalidFields []string
}

func (p *detailsParser) parseField(path, text string, parse parseFunc) string {
	value, isValid := parse(text)
	if !isValid {
		p.invalidFields = append(p.invalidFields, path)
	}
	return value
}

func (p *detailsParser) parsePerson(path string, person payment.Person) payment.Person {
	if person.BirthDate.After(p.now.AddDate(-minAgeYears, 0, 0)) || person.BirthDate.Before(p.now.AddDate(-maxAgeYears, 0, 0)) {
		p.invalidFields = append(p.invalidFields, path+".birthDate")
	}
	person.Name = p.parseField(path+".name", person.Name, parseRequiredText)
	person.CPF = p.parseField(path+".cpf", person.CPF, brazil.ParseCPF)
	person.Email = p.parseField(path+".email", person.Email, parseEmail)
	person.Phone = p.parseField(path+".phone", person.Phone, brazil.ParseMobilePhone)
	person.Occupation = p.parseField(path+".occupation", person.Occupation, parseRequiredText)
	person.Address = p.parseAddress(path+".address", person.Address)
	return person
}

func (p *detailsParser) parseCorporation(path string, corporation payment.Corporation) payment.Corporation {
	corporation.LegalName = p.parseField(path+".legalName", corporation.LegalName, parseRequiredText)
	corporation.TradeName = p.parseField(path+".tradeName", corporation.TradeName, parseRequiredText)
	corporation.CNPJ = p.parseField(path+".cnpj", corporation.CNPJ, brazil.ParseCNPJ)
	corporation.Email = p.parseField(path+".email", corporation.Email, parseEmail)
	corporation.Phone = p.parseField(path+".phone", corporation.Phone, brazil.ParseMobilePhone)
	corporation.Address = p.parseAddress(path+".address", corporation.Address)
	corporation.Representative = p.parsePerson(path+".representative", corporation.Representative)
	return corporation
}

func (p *detailsParser) parseAddress(path string, address payment.PostalAddress) payment.PostalAddress {
	return payment.PostalAddress{
		Street:     p.parseField(path+".street", address.Street, parseRequiredText),
		Number:     p.parseField(path+".number", address.Number, parseRequiredText),
		Complement: p.parseField(path+".complement", address.Complement, parseOptionalText),
		District:   p.parseField(path+".district", address.District, parseRequiredText),
		City:       p.parseField(path+".city", address.City, parseRequiredText),
		State:      p.parseField(path+".state", address.State, newCodeParser(statePattern)),
		PostalCode: p.parseField(path+".postalCode", address.PostalCode, brazil.ParsePostalCode),
	}
}

func (p *detailsParser) parseBankAccount(path string, bankAccount payment.BankAccount) payment.BankAccount {
	return payment.BankAccount{
		BankCode:          p.parseField(path+".bankCode", bankAccount.BankCode, newCodeParser(bankCodePattern)),
		BranchNumber:      p.parseField(path+".branchNumber", bankAccount.BranchNumber, newCodeParser(branchNumberPattern)),
		BranchCheckDigit:  p.parseField(path+".branchCheckDigit", bankAccount.BranchCheckDigit, newCodeParser(optionalCheckDigitPattern)),
		AccountNumber:     p.parseField(path+".accountNumber", bankAccount.AccountNumber, newCodeParser(accountNumberPattern)),
		AccountCheckDigit: p.parseField(path+".accountCheckDigit", bankAccount.AccountCheckDigit, newCodeParser(checkDigitPattern)),
		Type:              bankAccount.Type,
	}
}

func parseOptionalText(text string) (string, bool) {
	text = strings.Join(strings.Fields(norm.NFC.String(text)), " ")
	return text, !strings.ContainsFunc(text, unicode.IsControl)
}

func parseRequiredText(text string) (string, bool) {
	text, isPrintable := parseOptionalText(text)
	return text, isPrintable && text != ""
}

func parseEmail(text string) (string, bool) {
	email, err := account.NormalizeEmail(text)
	return email, err == nil
}

// newCodeParser accepts text that matches pattern once it is in upper case and without separators.
func newCodeParser(pattern *regexp.Regexp) parseFunc {
	return func(text string) (string, bool) {
		code := strings.ToUpper(separatorPattern.ReplaceAllString(text, ""))
		return code, pattern.MatchString(code)
	}
}
