package main

import (
	"io"
	"net/http"

	"github.com/go-chi/cors"
)

// signInCompletePage hands the result to the browser preview, whose sign-in sheet cannot read a frame's address.
const signInCompletePage = `<!doctype html>
<script>parent.postMessage({ type: 'sign-in-complete', search: location.search }, '*');</script>`

// addPreviewSupport adds what a browser needs and a phone does not.
func addPreviewSupport(api http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.HandleFunc("GET /auth/complete", func(w http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(w, signInCompletePage)
	})
	return cors.AllowAll().Handler(mux)
}
