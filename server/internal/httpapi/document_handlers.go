package httpapi

import (
	"context"
	"fmt"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) ListDocuments(ctx context.Context, request apigen.ListDocumentsRequestObject) (apigen.ListDocumentsResponseObject, error) {
	list, err := h.Documents.List(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.ListDocuments200JSONResponse(list), err
}

func (h *Handlers) UploadDocument(ctx context.Context, request apigen.UploadDocumentRequestObject) (apigen.UploadDocumentResponseObject, error) {
	document, err := h.Documents.Upload(getRequestContext(ctx), getActor(ctx), request.Body)
	return apigen.UploadDocument201JSONResponse(document), err
}

func (h *Handlers) DownloadDocument(ctx context.Context, request apigen.DownloadDocumentRequestObject) (apigen.DownloadDocumentResponseObject, error) {
	file, err := h.Documents.Open(getRequestContext(ctx), getActor(ctx), request.ID)
	// The generated response closes Body.
	return apigen.DownloadDocument200AsteriskResponse{
		Body:          file.Content,
		ContentType:   file.Mime,
		ContentLength: int64(file.SizeBytes),
		Headers:       apigen.DownloadDocument200ResponseHeaders{ContentDisposition: fmt.Sprintf("attachment; filename=%q", file.Name)},
	}, err
}

func (h *Handlers) DeleteDocument(ctx context.Context, request apigen.DeleteDocumentRequestObject) (apigen.DeleteDocumentResponseObject, error) {
	return apigen.DeleteDocument204Response{}, h.Documents.Delete(getRequestContext(ctx), getActor(ctx), request.ID)
}

func (h *Handlers) ListDocumentAccesses(ctx context.Context, request apigen.ListDocumentAccessesRequestObject) (apigen.ListDocumentAccessesResponseObject, error) {
	list, err := h.Documents.ListAccesses(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.ListDocumentAccesses200JSONResponse(list), err
}
