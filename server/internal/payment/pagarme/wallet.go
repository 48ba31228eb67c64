package pagarme

import (
	"encoding/json"
	"fmt"
	"strings"

	"temquadra/server/internal/payment"
)

type googlePayToken struct {
	ProtocolVersion        string `json:"protocolVersion"`
	Signature              string `json:"signature"`
	SignedMessage          string `json:"signedMessage"`
	IntermediateSigningKey struct {
		SignedKey  string   `json:"signedKey"`
		Signatures []string `json:"signatures"`
	} `json:"intermediateSigningKey"`
}

type applePayToken struct {
	Version   string `json:"version"`
	Data      string `json:"data"`
	Signature string `json:"signature"`
	Header    struct {
		EphemeralPublicKey string `json:"ephemeralPublicKey"`
		PublicKeyHash      string `json:"publicKeyHash"`
		TransactionID      string `json:"transactionId"`
	} `json:"header"`
}

// encodeWallet returns the credit_card object. The partner nests the two payloads differently.
func (c *Client) encodeWallet(wallet *payment.WalletToken) (object, error) {
	if wallet == nil {
		return nil, newInvalidRequestError("request.Wallet is required with MethodWallet")
	}
	card := object{"billing_address": encodeBillingAddress(wallet.BillingAddress)}
	creditCard := newCreditCard()
	creditCard["card"] = card

	var err error
	switch wallet.Kind {
	case payment.WalletGooglePay:
		creditCard["payload"], err = encodeGooglePayPayload(wallet.Token, c.config.GooglePayMerchantID)
	case payment.WalletApplePay:
		card["payload"], err = encodeApplePayPayload(wallet.Token, c.config.ApplePayMerchantID)
	default:
		err = newInvalidRequestError(fmt.Sprintf("unknown request.Wallet.Kind %q", wallet.Kind))
	}
	return creditCard, err
}

func encodeGooglePayPayload(tokenJSON, merchantID string) (object, error) {
	var token googlePayToken
	if json.Unmarshal([]byte(tokenJSON), &token) != nil || token.SignedMessage == "" {
		return nil, newInvalidRequestError("request.Wallet.Token is not a Google Pay token")
	}
	return object{
		"type": "google_pay",
		"google_pay": object{
			"version":             token.ProtocolVersion,
			"signature":           token.Signature,
			"signed_message":      token.SignedMessage,
			"merchant_identifier": merchantID,
			"intermediate_signing_key": object{
				"signed_key": token.IntermediateSigningKey.SignedKey,
				"signatures": token.IntermediateSigningKey.Signatures,
			},
		},
	}, nil
}

func encodeApplePayPayload(tokenJSON, merchantID string) (object, error) {
	var token applePayToken
	if json.Unmarshal([]byte(tokenJSON), &token) != nil || token.Data == "" {
		return nil, newInvalidRequestError("request.Wallet.Token is not an Apple Pay token")
	}
	return object{
		"type": "apple_pay",
		"apple_pay": object{
			"version":             token.Version,
			"data":                token.Data,
			"signature":           token.Signature,
			"merchant_identifier": merchantID,
			"header": object{
				"ephemeral_public_key": token.Header.EphemeralPublicKey,
				"public_key_hash":      token.Header.PublicKeyHash,
				"transaction_id":       token.Header.TransactionID,
			},
		},
	}, nil
}

// encodeBillingAddress normalises what a wallet returns as typed: a multi-line street and a
// punctuated postal code.
func encodeBillingAddress(address payment.BillingAddress) object {
	return object{
		"line_1":   strings.ReplaceAll(strings.TrimSpace(address.Street), "\n", ", "),
		"zip_code": strings.NewReplacer("-", "", ".", "", " ", "").Replace(address.PostalCode),
		"city":     address.City,
		"state":    address.State,
		"country":  "BR",
	}
}
