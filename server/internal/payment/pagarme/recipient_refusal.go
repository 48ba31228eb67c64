package pagarme

import (
	"regexp"
	"slices"
	"strings"

	"temquadra/server/internal/payment"
)

const (
	fieldIndividual     = "individual"
	fieldCorporation    = "corporation"
	fieldRepresentative = "corporation.representative"
	fieldBankAccount    = "bankAccount"
	fieldPixKey         = "pixKey"
)

// pathNoisePattern matches array indices and underscores. With those removed and case folded,
// snake_case and PascalCase spellings of a path are equal.
var pathNoisePattern = regexp.MustCompile(`\[\d+\]|_`)

// fieldTree maps a normalised segment of a partner's path to a path into payment.RecipientRequest.
type fieldTree map[string]fieldNode

type fieldNode struct {
	path     string
	children fieldTree
}

func buildAddressNode(path string) fieldNode {
	return fieldNode{path: path, children: fieldTree{
		"street":         {path: path + ".street"},
		"streetnumber":   {path: path + ".number"},
		"complementary":  {path: path + ".complement"},
		"neighborhood":   {path: path + ".district"},
		"city":           {path: path + ".city"},
		"state":          {path: path + ".state"},
		"zipcode":        {path: path + ".postalCode"},
		"referencepoint": {path: path + ".referencePoint"},
	}}
}

func buildPersonTree(path string) fieldTree {
	return fieldTree{
		"name":                   {path: path + ".name"},
		"document":               {path: path + ".cpf"},
		"email":                  {path: path + ".email"},
		"phonenumbers":           {path: path + ".phone"},
		"birthdate":              {path: path + ".birthDate"},
		"monthlyincome":          {path: path + ".monthlyIncomeCents"},
		"professionaloccupation": {path: path + ".occupation"},
		"address":                buildAddressNode(path + ".address"),
	}
}

func buildCorporationTree() fieldTree {
	return fieldTree{
		"companyname":      {path: fieldCorporation + ".tradeName"},
		"tradingname":      {path: fieldCorporation + ".legalName"},
		"document":         {path: fieldCorporation + ".cnpj"},
		"email":            {path: fieldCorporation + ".email"},
		"phonenumbers":     {path: fieldCorporation + ".phone"},
		"annualrevenue":    {path: fieldCorporation + ".annualRevenueCents"},
		"mainaddress":      buildAddressNode(fieldCorporation + ".address"),
		"managingpartners": {path: fieldRepresentative, children: buildPersonTree(fieldRepresentative)},
	}
}

func buildRecipientTree(request payment.RecipientRequest) fieldTree {
	information := buildPersonTree(fieldIndividual)
	holderName := information["name"]
	if request.Corporation != nil {
		information = buildCorporationTree()
		holderName = information["tradingname"]
	}

	bankAccount := fieldTree{"holdername": holderName, "holderdocument": information["document"]}
	// Without a bank account, every other refusal in this object means that one is required.
	if request.BankAccount != nil {
		bankAccount["pixkey"] = fieldNode{path: fieldPixKey}
		bankAccount["bank"] = fieldNode{path: fieldBankAccount + ".bankCode"}
		bankAccount["branchnumber"] = fieldNode{path: fieldBankAccount + ".branchNumber"}
		bankAccount["branchcheckdigit"] = fieldNode{path: fieldBankAccount + ".branchCheckDigit"}
		bankAccount["accountnumber"] = fieldNode{path: fieldBankAccount + ".accountNumber"}
		bankAccount["accountcheckdigit"] = fieldNode{path: fieldBankAccount + ".accountCheckDigit"}
		bankAccount["type"] = fieldNode{path: fieldBankAccount + ".type"}
	}
	return fieldTree{
		"registerinformation": {children: information},
		"defaultbankaccount":  {path: fieldBankAccount, children: bankAccount},
	}
}

// findField returns the deepest match of partnerPath, or "". It skips unknown segments, such as the
// name of the request object that the partner prepends.
func (t fieldTree) findField(partnerPath string) string {
	node := fieldNode{children: t}
	for segment := range strings.SplitSeq(strings.ToLower(pathNoisePattern.ReplaceAllString(partnerPath, "")), ".") {
		if child, ok := node.children[segment]; ok {
			node = child
		}
	}
	return node.path
}

func convertRecipientRefusal(request payment.RecipientRequest, partnerPaths []string) *payment.InvalidRecipientError {
	tree := buildRecipientTree(request)
	var fields []string
	for _, partnerPath := range partnerPaths {
		if field := tree.findField(partnerPath); field != "" {
			fields = append(fields, field)
		}
	}
	// Missing bank details are the documented cause of an unexplained refusal of a PIX key alone.
	if len(fields) == 0 && request.BankAccount == nil {
		fields = []string{fieldBankAccount}
	}
	slices.Sort(fields)
	return &payment.InvalidRecipientError{
		Fields:              slices.Compact(fields),
		BankAccountRequired: request.BankAccount == nil && slices.Contains(fields, fieldBankAccount),
	}
}
