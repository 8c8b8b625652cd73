package gateway_test

import (
	"encoding/json"
	"maps"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
	"ashore/internal/chat/gateway"
)

func buildNestedArray(depth int) json.RawMessage {
	return json.RawMessage(strings.Repeat("[", depth) + strings.Repeat("]", depth))
}

func (s sample) withField(name string, value any) apitest.JSON {
	payload := maps.Clone(s.payload)
	payload[name] = value
	return payload
}

func TestEvents_RefuseAPayloadThatIsNotAnObject(t *testing.T) {
	f := newFixture(t)
	teacher := f.join(f.Teacher)

	for _, eventName := range gateway.ListEventNames() {
		for _, payload := range []any{nil, "text", 1, buildNestedArray(4000)} {
			assert.Equal(t, "invalid_request", teacher.request(eventName, payload).Error.Code, "%s, %.20v", eventName, payload)
		}
	}
}

func TestEvents_NameTheFieldWithAnInvalidValue(t *testing.T) {
	f := newFixture(t)
	invalidValues := map[string]any{
		"wrong type": 1, "NUL": "a\x00b", "too long": strings.Repeat("🎓", 501), "deep nesting": buildNestedArray(4000),
	}

	for eventName, sample := range f.buildSamples() {
		teacher := f.join(f.Teacher)
		for name := range sample.payload {
			for description, value := range invalidValues {
				actual := teacher.request(eventName, sample.withField(name, value)).Error

				require.NotNil(t, actual.Fields, "%s, %s in %s", eventName, description, name)
				assert.Contains(t, *actual.Fields, name, "%s, %s", eventName, description)
			}
		}
	}
	f.assertUnchanged()
}

func TestMessage_DeliversEmojiAsTyped(t *testing.T) {
	f := newFixture(t)
	const expected = "上岸👩\u200d🎓"
	teacher := f.join(f.Teacher)

	f.join(f.AddOwner()).send(expected)

	assert.Equal(t, expected, receiveEvent[apitest.JSON](teacher, "message")["text"])
}

func TestEvents_CloseTheConnectionOnAnOversizedPayload(t *testing.T) {
	f := newFixture(t)

	for eventName, sample := range f.buildSamples() {
		teacher := f.join(f.Teacher)

		teacher.emit(eventName, sample.withField("padding", strings.Repeat("a", 17<<10)))

		teacher.requireClosed()
	}
	f.assertUnchanged()
}

func TestConnection_ClosesOnAMalformedPacket(t *testing.T) {
	f := newFixture(t)
	owner := f.AddOwner()

	for _, packet := range []string{"\x00", "49", `42["message",{"text":`, `42{"text":"Hello"}`, `42["disconnect"]`} {
		student := f.join(owner)

		require.NoError(t, student.connection.WriteMessage(websocket.TextMessage, []byte(packet)))

		student.requireClosed()
	}
}
