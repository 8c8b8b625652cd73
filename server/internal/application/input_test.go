package application_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"ashore/internal/api"
	"ashore/internal/apitest"
)

// field is a parameter of a sample, or a value at any depth of its JSON body.
type field struct {
	name   string
	schema *openapi3.Schema
	// withValue returns the sample with this field replaced.
	withValue func(value any) request
}

func listFields(sample request) []field {
	var fields []field
	for _, parameter := range sample.parameters {
		name := parameter.Value.Name
		fields = append(fields, field{name, parameter.Value.Schema.Value, func(value any) request {
			return sample.withParameter(name, fmt.Sprint(value))
		}})
	}
	if content := sample.getContent(jsonType); content != nil {
		fields = append(fields, listChildFields(field{"", content.Schema.Value, sample.withBody}, sample.body)...)
	}
	return fields
}

// listChildFields returns the properties or the first item of parent, and their descendants.
func listChildFields(parent field, parentValue any) []field {
	var fields []field
	addChild := func(key string, schema *openapi3.Schema, childValue any, buildParentValue func(any) any) {
		child := field{strings.TrimPrefix(parent.name+"."+key, "."), schema, func(value any) request {
			return parent.withValue(buildParentValue(value))
		}}
		fields = append(append(fields, child), listChildFields(child, childValue)...)
	}
	switch current := parentValue.(type) {
	case object:
		for key, property := range listProperties(parent.schema, current) {
			addChild(key, property.Value, current[key], func(value any) any {
				edited := maps.Clone(current)
				edited[key] = value
				return edited
			})
		}
	case []any:
		// The added nil stands for the first item of an empty array.
		items := append(slices.Clone(current), nil)
		addChild("0", parent.schema.Items.Value, items[0], func(value any) any {
			return append([]any{value}, current[min(1, len(current)):]...)
		})
	}
	return fields
}

// listProperties returns the declared properties of schema, or for a map the keys of value.
func listProperties(schema *openapi3.Schema, value object) openapi3.Schemas {
	properties := openapi3.Schemas{}
	for _, part := range append(openapi3.SchemaRefs{{Value: schema}}, schema.AllOf...) {
		maps.Copy(properties, part.Value.Properties)
	}
	if valueSchema := schema.AdditionalProperties.Schema; valueSchema != nil {
		for key := range value {
			properties[key] = valueSchema
		}
	}
	return properties
}

func buildNestedArray(depth int) json.RawMessage {
	return json.RawMessage(strings.Repeat("[", depth) + strings.Repeat("]", depth))
}

// listInvalidValues returns values that schema must refuse, by description.
func listInvalidValues(schema *openapi3.Schema) object {
	values := object{"deep nesting": buildNestedArray(100)}
	if schema.Type.Is("integer") {
		values["integer overflow"] = math.MaxFloat32
	}
	if schema.MaxLength != nil {
		values["too long"] = strings.Repeat("a", int(*schema.MaxLength)+1)
	}
	if schema.MaxItems != nil {
		values["too many items"] = make([]string, *schema.MaxItems+1)
	}
	switch schema.Format {
	case "date":
		values["impossible date"] = "2026-02-31"
	case "date-time":
		values["impossible date"] = "2026-02-31T00:00:00Z"
	}
	return values
}

// listExtremeValues returns values that schema may allow, and that a handler may refuse.
func listExtremeValues(schema *openapi3.Schema) []any {
	switch {
	case schema.Format == "date":
		return []any{"0000-01-01", "9999-12-31"}
	case schema.Format == "date-time":
		return []any{"0000-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"}
	case schema.Type.Is("integer"):
		return []any{-1, 0, math.MaxInt32 + 1}
	case schema.Type.Is("number"):
		return []any{-1, 0, math.MaxFloat64}
	case schema.Type.Is("array"):
		return []any{[]any{}}
	}
	return nil
}

func listRefusedFields(response *apitest.Response) []string {
	var body api.Error
	if json.Unmarshal(response.Body.Bytes(), &body) != nil || body.Fields == nil {
		return nil
	}
	return slices.Collect(maps.Keys(*body.Fields))
}

func (f *fixture) sendInput(input request) *apitest.Response {
	return f.sendAndRollBack(f.getCaller(input.operation), input)
}

func TestOperations_NameTheFieldWithAnInvalidValue(t *testing.T) {
	f := newTransactionFixture(t)

	for _, sample := range f.listSamples() {
		for _, target := range listFields(sample) {
			for description, value := range listInvalidValues(target.schema) {
				actual := f.sendInput(target.withValue(value))

				isNamed := slices.ContainsFunc(listRefusedFields(actual), func(name string) bool { return strings.HasPrefix(name, target.name) })
				assert.True(t, actual.Code == http.StatusBadRequest && isNamed,
					"%s, %s in %s: %d %.200s", sample.id, description, target.name, actual.Code, actual.Body)
			}
		}
	}
}

// assertAcceptsOrNamesField sends text in every string field of every operation.
func (f *fixture) assertAcceptsOrNamesField(text string) {
	for _, sample := range f.listSamples() {
		for _, target := range listFields(sample) {
			if !target.schema.Type.Is("string") {
				continue
			}
			actual := f.sendInput(target.withValue(text))

			assert.NotEqual(f.t, http.StatusInternalServerError, actual.Code, "%s, %s", sample.id, target.name)
			isUnknownPath := actual.Code == http.StatusNotFound && strings.Contains(sample.path, "{"+target.name+"}")
			if actual.Code >= http.StatusBadRequest && len(listRefusedFields(actual)) == 0 && !isUnknownPath {
				// A sample that takes only ids may be refused for another cause.
				assert.Equal(f.t, f.sendInput(sample).Code, actual.Code, "%s, %s: %s", sample.id, target.name, actual.Body)
			}
		}
	}
}

func TestOperations_AcceptEmojiOrNameTheField(t *testing.T) {
	newTransactionFixture(t).assertAcceptsOrNamesField("上岸👩\u200d🎓")
}

func TestOperations_AcceptNULOrNameTheField(t *testing.T) {
	newTransactionFixture(t).assertAcceptsOrNamesField("a\x00b")
}

// A refusal would lose work done offline.
func TestOfflineWrites_RemoveNULFromTypedText(t *testing.T) {
	f := newTransactionFixture(t)

	for operationID, name := range map[string]string{
		"saveHomeworkAnswer": "response.0", "submitHomework": "answers.0.response.0", "saveReminder": "title",
		"saveMockAnswers": "answers.0.response.0", "submitAttempts": "attempts.0.response.0", "saveQuestionNote": "text",
	} {
		fields := listFields(f.buildSample(loadOperations()[operationID]))
		target := fields[slices.IndexFunc(fields, func(candidate field) bool { return candidate.name == name })]

		assert.Less(t, f.sendInput(target.withValue("a\x00b")).Code, http.StatusBadRequest, operationID)
	}
}

func TestOperations_HandleExtremeValues(t *testing.T) {
	f := newTransactionFixture(t)

	for _, sample := range f.listSamples() {
		for _, target := range listFields(sample) {
			for _, value := range listExtremeValues(target.schema) {
				actual := f.sendInput(target.withValue(value))

				assert.Less(t, actual.Code, http.StatusInternalServerError, "%s, %v in %s", sample.id, value, target.name)
			}
		}
	}
}

func TestOperations_RefuseMalformedBody(t *testing.T) {
	f := newTransactionFixture(t)
	bodies := [][]byte{{}, []byte("null"), []byte(`{"a":`), []byte("\x00\xff"), buildNestedArray(20_000)}

	for _, sample := range f.listSamples() {
		if sample.getContent(jsonType) == nil && sample.getContent(multipartType) == nil {
			continue
		}
		for _, body := range bodies {
			actual := f.sendInput(sample.withBody(body))

			assert.Contains(t, []int{http.StatusBadRequest, http.StatusRequestEntityTooLarge}, actual.Code, "%s, body %.10q", sample.id, body)
		}
	}
}

func TestOperations_RefuseOversizedBody(t *testing.T) {
	f := newFixture(t)

	for _, sample := range f.listSamples() {
		oversized := sample.encode(t)
		oversized.ContentLength = 1<<20 + 1
		if maxBodyBytes, isDeclared := sample.Extensions["x-max-body-bytes"].(float64); isDeclared {
			oversized.ContentLength = int64(maxBodyBytes) + 1
		}

		f.getCaller(sample.operation).Do(oversized).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
	}
}

func TestUploads_HandleUnusualFileNames(t *testing.T) {
	f := newTransactionFixture(t)

	for _, sample := range f.listSamples() {
		upload, isForm := sample.body.(file)
		if !isForm {
			continue
		}
		for _, prefix := range []string{"a\x00b", "\xff", "🎓", strings.Repeat("长", 2000)} {
			actual := f.sendInput(sample.withBody(file{prefix + upload.name, upload.content}))

			assert.Less(t, actual.Code, http.StatusInternalServerError, "%s, file name %.10q", sample.id, prefix)
		}
	}
}

// The other tests reach a handler only through a sample that the handler accepts.
func TestSamples_AreAccepted(t *testing.T) {
	f := newTransactionFixture(t)
	isNotID := func(target field) bool { return target.schema.Format != "uuid" }

	for _, sample := range f.listSamples() {
		if slices.ContainsFunc(listFields(sample), isNotID) || sample.body != nil {
			actual := f.sendInput(sample)

			assert.Less(t, actual.Code, http.StatusBadRequest, "%s: %s", sample.id, actual.Body)
		}
	}
}
