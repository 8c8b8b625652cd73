package course

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func FuzzDescribeUpload(f *testing.F) {
	f.Add("第 1 讲.PDF", []byte("%PDF-1.7"))
	f.Add("page.html", []byte("PK\x03\x04<html>"))
	f.Add(strings.Repeat("长", 200)+"\xff.mp3", []byte("ID3\x04\x00\x00\x00\x00\x00\x00"))
	f.Add(".pdf", []byte("<svg/>"))

	f.Fuzz(func(t *testing.T, fileName string, head []byte) {
		if material, err := describeUpload(Upload{FileName: fileName}, head); err == nil {
			assert.Regexp(t, `^(pdf|png|jpg|mp3|zip|docx|pptx|xlsx)$`, material.Extension)
			assert.Regexp(t, `^.{1,100}$`, material.Title)
			assert.True(t, utf8.ValidString(material.Title))
		}
	})
}
