package fakepartner

import "net/http"

func (s *Server) showIdentityPage(request *http.Request) page {
	recipient := s.store.recipients[request.PathValue("id")]
	switch {
	case recipient.KYCStatus == kycPartiallyDenied:
		return page{statusCode: http.StatusOK, templateName: "identity.gohtml", data: recipient}
	case recipient.Status == recipientActive:
		return newResultPage(pageResult{IsSuccess: true, Title: "Identidade confirmada", Text: "Você já pode voltar ao aplicativo."})
	case recipient.Status == recipientRefused:
		return newResultPage(pageResult{Title: "Identidade não confirmada", Text: "Volte ao aplicativo para ver o que fazer."})
	}
	return notFoundPage
}

func (s *Server) submitIdentityPage(request *http.Request) page {
	recipient := s.store.recipients[request.PathValue("id")]
	if recipient.KYCStatus == kycPartiallyDenied {
		status := "verified"
		if request.PostForm.Has("reject") {
			status = "rejected"
		}
		s.webhooks.sendAsync(s.newRecipientEvent(s.setRecipientStatus(recipient, status)), s.faults)
	}
	return reloadPage
}
