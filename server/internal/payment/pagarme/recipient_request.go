package pagarme

import (
	"cmp"

	"temquadra/server/internal/payment"
)

const (
	birthDateLayout     = "02/01/2006"
	centsPerReal        = 100
	mobileNumberLength  = 9
	maxHolderNameLength = 30
	transferDayMonday   = 1
	// absentAddressField fills the address fields that the partner requires and many addresses lack.
	absentAddressField = "N/A"
)

func encodeRecipient(request payment.RecipientRequest) object {
	var information, bankAccount object
	if person := request.Individual; person != nil {
		information = encodePerson(*person)
		bankAccount = encodeHolder("individual", person.Name, person.CPF)
	} else {
		information = encodeCorporation(*request.Corporation)
		bankAccount = encodeHolder("company", request.Corporation.LegalName, request.Corporation.CNPJ)
	}

	if request.PixKey != "" {
		bankAccount["pix_key"] = request.PixKey
	}
	if account := request.BankAccount; account != nil {
		bankAccount["bank"] = account.BankCode
		bankAccount["branch_number"] = account.BranchNumber
		bankAccount["account_number"] = account.AccountNumber
		bankAccount["account_check_digit"] = account.AccountCheckDigit
		bankAccount["type"] = account.Type
		if account.BranchCheckDigit != "" {
			bankAccount["branch_check_digit"] = account.BranchCheckDigit
		}
	}

	return object{
		"code":                 request.AccountID,
		"register_information": information,
		"default_bank_account": bankAccount,
		"transfer_settings": object{
			"transfer_enabled":  true,
			"transfer_interval": "Weekly",
			"transfer_day":      transferDayMonday,
		},
	}
}

func encodeHolder(holderType, name, document string) object {
	return object{
		"holder_type":     holderType,
		"holder_name":     truncateText(name, maxHolderNameLength),
		"holder_document": document,
	}
}

func encodePerson(person payment.Person) object {
	return object{
		"type":                    "individual",
		"name":                    person.Name,
		"document":                person.CPF,
		"email":                   person.Email,
		"phone_numbers":           encodePhoneNumbers(person.Phone),
		"birthdate":               person.BirthDate.Format(birthDateLayout),
		"monthly_income":          person.MonthlyIncomeCents / centsPerReal,
		"professional_occupation": person.Occupation,
		"address":                 encodePostalAddress(person.Address),
	}
}

func encodeCorporation(corporation payment.Corporation) object {
	representative := encodePerson(corporation.Representative)
	representative["self_declared_legal_representative"] = true
	return object{
		"type": "corporation",
		// The partner defines company_name as the trade name and trading_name as the legal name.
		"company_name":      corporation.TradeName,
		"trading_name":      corporation.LegalName,
		"document":          corporation.CNPJ,
		"email":             corporation.Email,
		"phone_numbers":     encodePhoneNumbers(corporation.Phone),
		"annual_revenue":    corporation.AnnualRevenueCents / centsPerReal,
		"main_address":      encodePostalAddress(corporation.Address),
		"managing_partners": []object{representative},
	}
}

func encodePhoneNumbers(phone string) []object {
	areaCode, number := splitPhone(phone)
	encoded := object{"ddd": areaCode, "number": number}
	if len(number) == mobileNumberLength {
		encoded["type"] = "mobile"
	}
	return []object{encoded}
}

func encodePostalAddress(address payment.PostalAddress) object {
	return object{
		"street":          address.Street,
		"street_number":   address.Number,
		"complementary":   cmp.Or(address.Complement, absentAddressField),
		"neighborhood":    address.District,
		"city":            address.City,
		"state":           address.State,
		"zip_code":        address.PostalCode,
		"reference_point": cmp.Or(address.ReferencePoint, absentAddressField),
	}
}
