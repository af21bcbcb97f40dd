package publisher

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"regexp"
	"time"

	"ninefold/server/internal/game"
)

var missingTranslationPattern = regexp.MustCompile(`"(?:name|description|display_string)"\s*:\s*null`)

// fillMissingTranslations replaces the null texts of body with those of the same resource in English.
// The second request is made only when such a null occurs.
func (c *Client) fillMissingTranslations(ctx context.Context, req request, body []byte) ([]byte, error) {
	isTranslated := req.locale != "" && req.locale != game.LocaleEnglish
	if !isTranslated || !bytes.Contains(body, []byte("null")) || !missingTranslationPattern.Match(body) {
		return body, nil
	}
	req.locale, req.ifModifiedSince = game.LocaleEnglish, time.Time{}
	english, err := c.fetchSharedBody(ctx, req)
	if err != nil {
		return nil, fmt.Errorf("fetch the English fallback: %w", err)
	}
	return json.Marshal(replaceNulls(decodeValidJSON(body), decodeValidJSON(english)))
}

func decodeValidJSON(body []byte) (value any) {
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.UseNumber()
	_ = decoder.Decode(&value) // fetchSharedBody has validated body.
	return value
}

// replaceNulls returns value with each null replaced by the string at the same position in fallback.
func replaceNulls(value, fallback any) any {
	switch typed := value.(type) {
	case nil:
		if text, isText := fallback.(string); isText {
			return text
		}
	case map[string]any:
		fallbackObject, _ := fallback.(map[string]any)
		for key, member := range typed {
			typed[key] = replaceNulls(member, fallbackObject[key])
		}
	case []any:
		fallbackArray, _ := fallback.([]any)
		for index, element := range typed {
			typed[index] = replaceNulls(element, findCounterpart(element, index, fallbackArray))
		}
	}
	return value
}

// findCounterpart returns the element of array at index, unless element has an id and that one has another:
// an index response can be sorted by its localized names.
func findCounterpart(element any, index int, array []any) any {
	id := getElementID(element)
	if index < len(array) && getElementID(array[index]) == id {
		return array[index]
	}
	for _, candidate := range array {
		if id != "" && getElementID(candidate) == id {
			return candidate
		}
	}
	return nil
}

func getElementID(element any) json.Number {
	object, _ := element.(map[string]any)
	id, _ := object["id"].(json.Number)
	return id
}
