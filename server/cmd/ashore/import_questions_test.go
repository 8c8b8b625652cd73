package main

import (
	"bytes"
	"encoding/json"
	"io"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ashore/internal/apitest"
)

const gbkQuestions = "stem,answer\n\xcc\xe2\xb8\xc9,1"

func executeImport(t *testing.T, content string, flags ...string) (string, error) {
	t.Setenv("DATABASE_URL", apitest.NewDatabaseURL(t))
	path := filepath.Join(t.TempDir(), "questions.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	var stdout bytes.Buffer
	root := newRootCommand()
	root.SetArgs(append([]string{"import-questions", "--subject", "maths", path}, flags...))
	root.SetOut(&stdout)
	root.SetErr(io.Discard)
	err := root.ExecuteContext(t.Context())
	return stdout.String(), err
}

func TestImportQuestions_PrintsCountsAndFailsOnARejectedRow(t *testing.T) {
	actual, err := executeImport(t, "stem,answer\nQ1 ____,1\nQ2 ____,")

	assert.EqualError(t, err, "1 of 2 rows were rejected")
	assert.JSONEq(t, `{"createdCount": 1, "updatedCount": 0, "unchangedCount": 0, "errors": [
		{"rowNumber": 3, "column": "answer", "code": "answer_missing", "message": "The answer is empty."}
	]}`, actual)
}

func TestImportQuestions_DryRunListsEachRow(t *testing.T) {
	actual, err := executeImport(t, gbkQuestions, "--dry-run", "--encoding", "gb18030")

	require.NoError(t, err)
	assert.JSONEq(t, `{"createdCount": 1, "updatedCount": 0, "unchangedCount": 0, "errors": [],
		"rows": [{"rowNumber": 2, "status": "created"}]}`, actual)
}

func TestImportQuestions_ImportsNothingFromGBKWithoutTheFlag(t *testing.T) {
	stdout, err := executeImport(t, gbkQuestions)

	assert.ErrorContains(t, err, "--encoding gb18030")
	var actual importOutput
	require.NoError(t, json.Unmarshal([]byte(stdout), &actual))
	assert.Zero(t, actual.CreatedCount)
	assert.Contains(t, actual.Errors[0].Message, "GBK")
}
