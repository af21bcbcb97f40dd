package config

// Mail is a SEAM.
type Mail struct{}
