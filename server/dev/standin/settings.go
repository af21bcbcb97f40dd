package standin

// BuildServerSettings returns the environment that points our server at the stand-in.
func (s *Server) BuildServerSettings(databaseURL, publicURL string) map[string]string {
	return map[string]string{
		"DATABASE_URL":            databaseURL,
		"PUBLIC_URL":              publicURL,
		"TOKEN_ENCRYPTION_KEY":    "ZGV2ZWxvcG1lbnQta2V5LW5vdC1hLXJlYWwtc2VjcmU=",
		"PUBLISHER_CLIENT_ID":     ClientID,
		"PUBLISHER_CLIENT_SECRET": ClientSecret,
		"PUBLISHER_OAUTH_URL":     s.URL,
		"PUBLISHER_API_URL":       s.URL + "/{region}",
		"PUBLISHER_MEDIA_URLS":    s.URL,
	}
}
