package fakepartner

import (
	"net/http"
	"regexp"
	"time"
)

const (
	recipientRegistration = "registration"
	recipientAffiliation  = "affiliation"
	recipientActive       = "active"
	recipientRefused      = "refused"

	kycPartiallyDenied = "partially_denied"

	identityCheckLinkLifetime = 20 * time.Minute
)

var (
	bankCodePattern      = regexp.MustCompile(`^\d{3}$`)
	branchNumberPattern  = regexp.MustCompile(`^\d{1,4}$`)
	accountNumberPattern = regexp.MustCompile(`^\d{1,13}$`)
	checkDigitPattern    = regexp.MustCompile(`^[0-9A-Za-z]{1,2}$`)
)

// recipientStates maps the statuses of FireRecipientEvent to the partner's.
var recipientStates = map[string]struct{ status, kycStatus string }{
	"verified":       {recipientActive, "approved"},
	"rejected":       {recipientRefused, "denied"},
	"identity_check": {recipientAffiliation, kycPartiallyDenied},
}

func (s *Server) createRecipient(_ *http.Request, body object) apiResponse {
	root := newRootField("recipient", body)
	created := recipient{
		ID:        newID("re"),
		Code:      root.getChild("code").requireText(maxTextLength),
		Status:    recipientRegistration,
		KYCStatus: statusPending,
	}

	information := root.getChild("register_information")
	var document string
	if information.getChild("type").requireOneOf("individual", "corporation") == "corporation" {
		created.Name, document = readCorporation(information)
	} else {
		created.Name, document = readPerson(information)
	}
	validateBankAccount(root.getChild("default_bank_account"), document)
	root.getChild("transfer_settings.transfer_enabled").requireTrue()
	root.getChild("transfer_settings.transfer_interval").requireOneOf("Weekly")
	root.getChild("transfer_settings.transfer_day").requirePositiveInteger()
	if root.hasErrors() {
		return newValidationResponse(root)
	}
	if _, exists := s.store.recipientIDByCode[created.Code]; exists {
		return newErrorResponse(http.StatusPreconditionFailed, "The recipient code must be unique.")
	}
	s.store.save(change{Recipient: &created})
	return newOKResponse(renderRecipient(created))
}

func readPerson(person field) (name, document string) {
	validateContact(person)
	validatePostalAddress(person.getChild("address"))
	person.requireChildren("professional_occupation")
	person.getChild("monthly_income").requirePositiveInteger()
	birthDate := person.getChild("birthdate")
	if date, err := time.Parse("02/01/2006", birthDate.requireText(maxTextLength)); err != nil || date.IsZero() {
		birthDate.addError("The field must be a date.")
	}
	return person.getChild("name").requireText(maxTextLength), person.getChild("document").requireMatch(cpfPattern)
}

func readCorporation(corporation field) (name, document string) {
	validateContact(corporation)
	validatePostalAddress(corporation.getChild("main_address"))
	corporation.requireChildren("trading_name")
	corporation.getChild("annual_revenue").requirePositiveInteger()
	partner := corporation.getChild("managing_partners").requireSingleElement()
	readPerson(partner)
	partner.getChild("self_declared_legal_representative").requireTrue()
	return corporation.getChild("company_name").requireText(maxTextLength),
		corporation.getChild("document").requireMatch(cnpjPattern)
}

func validateContact(parent field) {
	parent.getChild("email").requireMatch(emailPattern)
	phone := parent.getChild("phone_numbers").requireSingleElement()
	phone.getChild("ddd").requireMatch(areaCodePattern)
	phone.getChild("number").requireMatch(phonePattern)
}

func validatePostalAddress(address field) {
	address.requireChildren("street", "street_number", "complementary", "neighborhood", "city", "state", "reference_point")
	address.getChild("zip_code").requireMatch(zipCodePattern)
}

// validateBankAccount ignores pix_key: the partner's reference makes the bank details mandatory.
func validateBankAccount(account field, recipientDocument string) {
	account.requireChildren("holder_name")
	account.getChild("holder_type").requireOneOf("individual", "company")
	account.getChild("holder_document").requireOneOf(recipientDocument)
	account.getChild("bank").requireMatch(bankCodePattern)
	account.getChild("branch_number").requireMatch(branchNumberPattern)
	account.getChild("account_number").requireMatch(accountNumberPattern)
	account.getChild("account_check_digit").requireMatch(checkDigitPattern)
	account.getChild("type").requireOneOf("checking", "savings")
}

func renderRecipient(recipient recipient) object {
	return object{
		"id":          recipient.ID,
		"code":        recipient.Code,
		"name":        recipient.Name,
		"status":      recipient.Status,
		"kyc_details": object{"status": recipient.KYCStatus},
	}
}

func (s *Server) getRecipient(request *http.Request, _ object) apiResponse {
	recipient, ok := s.store.recipients[request.PathValue("id")]
	if !ok {
		return newErrorResponse(http.StatusNotFound, "Recipient not found.")
	}
	return newOKResponse(renderRecipient(recipient))
}

func (s *Server) createIdentityCheckLink(request *http.Request, _ object) apiResponse {
	recipient := s.store.recipients[request.PathValue("id")]
	if recipient.KYCStatus != kycPartiallyDenied {
		return apiResponse{
			statusCode: http.StatusNotFound,
			body:       object{"errors": []object{{"message": "The recipient has no KYC with partially_denied status."}}},
		}
	}
	return newOKResponse(object{
		"url":        s.baseURL + "/kyc/" + recipient.ID,
		"expires_at": formatTime(s.now().Add(identityCheckLinkLifetime)),
	})
}

// setRecipientStatus takes a key of recipientStates.
func (s *Server) setRecipientStatus(recipient recipient, status string) recipient {
	state := recipientStates[status]
	if recipient.Status != state.status {
		recipient.Status, recipient.KYCStatus = state.status, state.kycStatus
		recipient.Revision++
		s.store.save(change{Recipient: &recipient})
	}
	return recipient
}
