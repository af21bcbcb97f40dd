package httpapi

import (
	"bytes"
	"context"
	"fmt"

	"ninefold/server/internal/media"
)

// MediaHandler serves pictures.
type MediaHandler struct {
	Media *media.Service
}

// GetMedia serves GET /media/{kind}/{id}.
func (h MediaHandler) GetMedia(ctx context.Context, request GetMediaRequestObject) (GetMediaResponseObject, error) {
	picture, err := h.Media.GetPicture(ctx, request.Params.Region, request.Kind, request.ID)
	return GetMedia200ImageResponse{
		Body: bytes.NewReader(picture.Content), ContentType: picture.ContentType, ContentLength: int64(len(picture.Content)),
		Headers: GetMedia200ResponseHeaders{CacheControl: fmt.Sprintf("public, max-age=%.0f", picture.MaxAge.Seconds())},
	}, err
}
