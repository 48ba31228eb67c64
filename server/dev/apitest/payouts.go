package apitest

import "temquadra/server/internal/httpapi/openapi"

// NewPayoutAccountInput returns an individual with a bank account, punctuated as people type it.
func NewPayoutAccountInput() openapi.PayoutAccountInput {
	return openapi.PayoutAccountInput{
		Individual: &openapi.PayoutPerson{
			Name: "Roberto Almeida", Cpf: "529.982.247-25", Email: " Roberto@Example.com ", Phone: "+55 (11) 98765-4321",
			BirthDate: MarchDate(1).AddDays(-40 * 365), MonthlyIncomeCents: 800000, Occupation: "Empresário",
			Address: openapi.PostalAddress{
				Street: "Rua Harmonia", Number: "820", District: "Vila Madalena", City: "São Paulo", State: "sp", PostalCode: "05435-001",
			},
		},
		BankAccount: &openapi.BankAccount{
			BankCode: "341", BranchNumber: "1234", AccountNumber: "56.789", AccountCheckDigit: "x", Type: openapi.BankAccountTypeChecking,
		},
	}
}
