// Package problem lists everything that an import can report about a file or a row.
package problem

import "strings"

// Code identifies a cause. Clients translate it, so a code never changes its meaning.
type Code string

// Params holds the values that a code's message refers to, by name.
type Params map[string]string

// Problem is an error or a warning about a file, a row or a cell.
type Problem struct {
	Code    Code   `json:"code"`
	Message string `json:"message"`
	Params  Params `json:"params,omitempty"`
	Location
}

// Location is the position of a problem. RowNumber is 0 when it concerns the whole file.
type Location struct {
	Sheet     string `json:"sheet,omitempty"`
	RowNumber int    `json:"rowNumber"`
	// Column is the header as the file spells it.
	Column string `json:"column,omitempty"`
}

const maxParamLength = 400

// New returns the problem for code, with params shortened and substituted into its message.
func New(code Code, params Params) *Problem {
	replacements := make([]string, 0, 2*len(params))
	for name, value := range params {
		if runes := []rune(value); len(runes) > maxParamLength {
			params[name] = string(runes[:maxParamLength]) + "…"
		}
		replacements = append(replacements, "{"+name+"}", params[name])
	}
	return &Problem{Code: code, Params: params, Message: strings.NewReplacer(replacements...).Replace(messages[code])}
}

// ForValue returns the problem for a code whose only parameter is "value".
func ForValue(code Code, value string) *Problem {
	return New(code, Params{"value": value})
}

// At returns a copy of the problem at location.
func (p *Problem) At(location Location) *Problem {
	located := *p
	located.Location = location
	return &located
}

func (p *Problem) Error() string {
	return p.Message
}
