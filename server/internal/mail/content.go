package mail

import (
	"bytes"
	"embed"
	htmltemplate "html/template"
	texttemplate "text/template"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"ninefold/server/internal/alert"
	"ninefold/server/internal/notification"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html"))
)

// printer groups digits with commas, as both interface languages do.
var printer = message.NewPrinter(language.English)

// content fills the templates, for a mail or for an unsubscribe page. Empty parts are left out.
type content struct {
	Language       notification.Language
	Strings        translation
	Subject        string
	Heading        string
	Highlight      string
	Paragraph      string
	SubmitLabel    string
	UnsubscribeURL string
}

func getConfirmationContent(lang notification.Language, code string) content {
	text := translations[lang]
	return content{
		Language:  lang,
		Strings:   text,
		Subject:   printer.Sprintf(text.CodeSubject, code),
		Heading:   text.CodeHeading,
		Highlight: code,
		Paragraph: printer.Sprintf(text.CodeParagraph, int(notification.CodeLifetime.Minutes())),
	}
}

func getAlertContent(lang notification.Language, event alert.Event) content {
	text := translations[lang]
	heading := printer.Sprintf(text.AlertHeadings[event.Direction], text.RegionNames[event.Region], event.TargetGold)
	return content{
		Language:  lang,
		Strings:   text,
		Subject:   heading,
		Heading:   heading,
		Highlight: printer.Sprintf(text.AlertPrice, event.PriceCopper/alert.CopperPerGold),
		Paragraph: text.AlertParagraph,
	}
}

// RenderUnsubscribePage returns the page that asks before unsubscribing. Its form posts to the page's own URL.
func RenderUnsubscribePage(lang notification.Language) (*bytes.Buffer, error) {
	text := translations[lang]
	return renderPage(content{
		Language: lang, Heading: text.UnsubscribeHeading, Paragraph: text.UnsubscribeParagraph, SubmitLabel: text.Unsubscribe,
	})
}

// RenderUnsubscribedPage returns the page that follows unsubscribing.
func RenderUnsubscribedPage(lang notification.Language) (*bytes.Buffer, error) {
	text := translations[lang]
	return renderPage(content{Language: lang, Heading: text.UnsubscribedHeading, Paragraph: text.UnsubscribedParagraph})
}

func renderPage(body content) (*bytes.Buffer, error) {
	body.Strings = translations[body.Language]
	var page bytes.Buffer
	return &page, htmlTemplate.Execute(&page, body)
}
