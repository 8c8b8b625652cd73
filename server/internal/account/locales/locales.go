// Package locales holds the text of the hosted pages and of account mail.
package locales

import (
	_ "embed"
	"encoding/json"
)

// Catalogue maps a key to its text. An error's key is its code.
type Catalogue map[string]string

var (
	//go:embed en.json
	englishJSON []byte
	//go:embed zh.json
	chineseJSON []byte

	catalogues = map[string]Catalogue{"en": mustParse(englishJSON), "zh": mustParse(chineseJSON)}
)

// Get returns the catalogue of language, which is "en" or "zh".
func Get(language string) Catalogue {
	return catalogues[language]
}

func mustParse(data []byte) Catalogue {
	var catalogue Catalogue
	if err := json.Unmarshal(data, &catalogue); err != nil {
		panic(err)
	}
	return catalogue
}
