// Package secret creates bearer tokens, hashes them for storage and encrypts the values that must be read back.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
)

// NewToken returns a URL-safe token with at least 128 random bits.
func NewToken() string {
	return rand.Text()
}

// HashToken returns the stored form of token. Tokens are random, so the hash needs no salt.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

// Cipher encrypts with AES-256-GCM.
type Cipher struct {
	aead cipher.AEAD
}

// NewCipher returns a Cipher for key.
func NewCipher(key [32]byte) (*Cipher, error) {
	block, err := aes.NewCipher(key[:])
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Cipher{aead: aead}, nil
}

// Encrypt returns the nonce and ciphertext of plaintext.
func (c *Cipher) Encrypt(plaintext string) []byte {
	return c.aead.Seal(nil, nil, []byte(plaintext), nil) //nolint:gosec // This AEAD draws its own random nonce.
}

// Decrypt reverses Encrypt. It fails when ciphertext was altered or encrypted with another key.
func (c *Cipher) Decrypt(ciphertext []byte) (string, error) {
	plaintext, err := c.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return "", fmt.Errorf("decrypt: %w", err)
	}
	return string(plaintext), nil
}
