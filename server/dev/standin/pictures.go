package standin

import (
	"bytes"
	"encoding/json"
	"fmt"
	"hash/fnv"
	"image"
	"image/png"
	"net/http"
	"os"
	"strings"
	"sync"

	"github.com/go-chi/chi/v5"
	"github.com/srwiley/oksvg"
	"github.com/srwiley/rasterx"
)

const pictureSize = 112

// pictureSVG takes a light colour, a dark colour and the glyph's path elements.
const pictureSVG = `<svg viewBox="0 0 640 640" xmlns="http://www.w3.org/2000/svg">
<defs><linearGradient id="ground" x1="0" y1="0" x2="1" y2="1">
<stop offset="0" stop-color="%s"/><stop offset="1" stop-color="%s"/></linearGradient></defs>
<rect width="640" height="640" fill="url(#ground)"/><g transform="translate(96,96) scale(0.875,0.875)">%s</g></svg>`

// picturePalettes hold a light and a dark background colour and the glyph's colour.
var picturePalettes = [][3]string{
	{"#b8482a", "#45120f", "#ffe2b8"}, {"#2f6fb8", "#0e2148", "#d6f1ff"}, {"#7a45b8", "#22104a", "#f0dcff"},
	{"#2f8f5b", "#0b2e22", "#dcffd9"}, {"#b8862a", "#40280a", "#fff3c9"}, {"#23898f", "#082b36", "#d2fffb"},
	{"#a83a6c", "#380e2a", "#ffdcec"}, {"#5a6488", "#181c33", "#eef1ff"},
}

// defaultGlyphs serve the icons for which no fixture names a glyph.
var defaultGlyphs = strings.Fields(`fireball ice-bolt lightning-arc frozen-orb meteor-impact fire-shield magic-swirl
	sword-spin crossed-swords shield-reflect battle-axe thrown-daggers arrow-cluster claw-slashes wolf-howl eagle-emblem
	healing holy-symbol angel-wings sunbeams moon skull-crack grim-reaper poison-bottle death-zone vine-whip oak-leaf
	water-splash tornado earth-crack hourglass crystal-ball spell-book rune-stone fist punch-blast sprint bleeding-eye
	dragon-breath fire-ring snowflake-2 thunder-struck evil-wings heart-drop portal beams-aura comet-spark spiral-shell`)

type iconSet struct {
	Icons map[string]struct{ Body string }
}

type pictureState struct {
	loadIconSet func() (iconSet, error)
	// glyphChoosers let the fixtures give their own icons a fitting glyph.
	glyphChoosers []func(r *apiRequest, resource string, id int) (glyph string)
}

// addGlyphChooser registers choose, which returns a game-icons name for a media resource, or "" to pass.
func (s *Server) addGlyphChooser(choose func(r *apiRequest, resource string, id int) (glyph string)) {
	s.pictures.glyphChoosers = append(s.pictures.glyphChoosers, choose)
}

// buildPictureURL returns the address of glyph on a background whose colour follows from seed.
func (s *Server) buildPictureURL(glyph string, seed any) string {
	return fmt.Sprintf("%s/render/%s/%v.png", s.URL, glyph, seed)
}

func (s *Server) registerPictureRoutes() {
	s.pictures.loadIconSet = sync.OnceValues(func() (set iconSet, err error) {
		if s.GlyphsFile == "" {
			return set, nil
		}
		content, err := os.ReadFile(s.GlyphsFile)
		if err != nil {
			return set, err
		}
		return set, json.Unmarshal(content, &set)
	})
	for _, space := range []namespace{namespaceStatic, namespaceForeverStatic, namespaceClassicEraStatic} {
		s.handle(space, "/data/wow/media/{resource}/{id}", s.serveIconMedia)
	}
	s.router.With(s.shapeTraffic).Get("/render/{glyph}/{seed}", s.servePicture)
}

func (s *Server) serveIconMedia(r *apiRequest) any {
	resource, id := r.getParameter("resource"), r.getIntParameter("id")
	seed := fmt.Sprint(resource, "-", id)
	glyph := defaultGlyphs[hashSeed("glyph "+seed)%len(defaultGlyphs)]
	for _, choose := range s.pictures.glyphChoosers {
		if chosen := choose(r, resource, id); chosen != "" {
			glyph = chosen
		}
	}
	return object{"id": id, "assets": []object{{"key": "icon", "value": s.buildPictureURL(glyph, seed)}}}
}

func (s *Server) servePicture(w http.ResponseWriter, r *http.Request) {
	content, err := s.drawPicture(chi.URLParam(r, "glyph"), chi.URLParam(r, "seed"))
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	w.Header().Set("Content-Type", "image/png")
	_, _ = w.Write(content)
}

func (s *Server) drawPicture(glyph, seed string) ([]byte, error) {
	set, err := s.pictures.loadIconSet()
	if err != nil {
		return nil, err
	}
	palette := picturePalettes[hashSeed(seed)%len(picturePalettes)]
	paths := strings.ReplaceAll(set.Icons[glyph].Body, "currentColor", palette[2])
	icon, err := oksvg.ReadIconStream(strings.NewReader(fmt.Sprintf(pictureSVG, palette[0], palette[1], paths)))
	if err != nil {
		return nil, err
	}
	canvas := image.NewRGBA(image.Rect(0, 0, pictureSize, pictureSize))
	icon.SetTarget(0, 0, pictureSize, pictureSize)
	scanner := rasterx.NewScannerGV(pictureSize, pictureSize, canvas, canvas.Bounds())
	icon.Draw(rasterx.NewDasher(pictureSize, pictureSize, scanner), 1)
	var encoded bytes.Buffer
	err = (&png.Encoder{CompressionLevel: png.BestSpeed}).Encode(&encoded, canvas)
	return encoded.Bytes(), err
}

func hashSeed(seed string) int {
	hash := fnv.New32a()
	_, _ = hash.Write([]byte(seed))
	return int(hash.Sum32() >> 4)
}
