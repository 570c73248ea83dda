package httpapi

import (
	"context"
	"fmt"

	"wardline/server/internal/httpapi/apigen"
)

func (h *Handlers) ListTimesheets(ctx context.Context, request apigen.ListTimesheetsRequestObject) (apigen.ListTimesheetsResponseObject, error) {
	list, err := h.Timesheets.List(getRequestContext(ctx), getActor(ctx), request.Params)
	return apigen.ListTimesheets200JSONResponse(list), err
}

func (h *Handlers) GetTimesheetSummary(ctx context.Context, request apigen.GetTimesheetSummaryRequestObject) (apigen.GetTimesheetSummaryResponseObject, error) {
	summary, err := h.Timesheets.GetSummary(getRequestContext(ctx), getActor(ctx), request.Params.Month)
	return apigen.GetTimesheetSummary200JSONResponse(summary), err
}

func (h *Handlers) GetTimesheet(ctx context.Context, request apigen.GetTimesheetRequestObject) (apigen.GetTimesheetResponseObject, error) {
	timesheet, err := h.Timesheets.Get(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.GetTimesheet200JSONResponse(timesheet), err
}

func (h *Handlers) CorrectTimesheet(ctx context.Context, request apigen.CorrectTimesheetRequestObject) (apigen.CorrectTimesheetResponseObject, error) {
	timesheet, err := h.Timesheets.Correct(getRequestContext(ctx), getActor(ctx), request.ID, *request.Body)
	return apigen.CorrectTimesheet200JSONResponse(timesheet), err
}

func (h *Handlers) ApproveTimesheet(ctx context.Context, request apigen.ApproveTimesheetRequestObject) (apigen.ApproveTimesheetResponseObject, error) {
	timesheet, err := h.Timesheets.Approve(getRequestContext(ctx), getActor(ctx), request.ID, request.Params.Version)
	return apigen.ApproveTimesheet200JSONResponse(timesheet), err
}

func (h *Handlers) ApproveAllTimesheets(ctx context.Context, request apigen.ApproveAllTimesheetsRequestObject) (apigen.ApproveAllTimesheetsResponseObject, error) {
	result, err := h.Timesheets.ApproveAll(getRequestContext(ctx), getActor(ctx), *request.Body)
	return apigen.ApproveAllTimesheets200JSONResponse(result), err
}

func (h *Handlers) MarkNoShow(ctx context.Context, request apigen.MarkNoShowRequestObject) (apigen.MarkNoShowResponseObject, error) {
	timesheet, err := h.Timesheets.MarkNoShow(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.MarkNoShow200JSONResponse(timesheet), err
}

func (h *Handlers) ReopenTimesheet(ctx context.Context, request apigen.ReopenTimesheetRequestObject) (apigen.ReopenTimesheetResponseObject, error) {
	timesheet, err := h.Timesheets.Reopen(getRequestContext(ctx), getActor(ctx), request.ID)
	return apigen.ReopenTimesheet200JSONResponse(timesheet), err
}

func (h *Handlers) ExportTimesheets(ctx context.Context, request apigen.ExportTimesheetsRequestObject) (apigen.ExportTimesheetsResponseObject, error) {
	file, err := h.Timesheets.Export(getRequestContext(ctx), getActor(ctx), request.Params.Month)
	if err != nil {
		return nil, err
	}
	return apigen.ExportTimesheets200TextCsvResponse{
		Body:          file,
		ContentLength: int64(file.Len()),
		Headers: apigen.ExportTimesheets200ResponseHeaders{
			ContentDisposition: fmt.Sprintf(`attachment; filename="wardline-hours-%s.csv"`, request.Params.Month),
		},
	}, nil
}
