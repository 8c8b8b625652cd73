package config

// AppStore holds the settings for Apple's receipts. docs/billing.md describes each.
type AppStore struct {
	BundleID string `env:"APP_STORE_BUNDLE_ID"`
	// RootCertificate is Base64 DER.
	RootCertificate string `env:"APP_STORE_ROOT_CERTIFICATE"`
	AcceptsSandbox  bool   `env:"APP_STORE_ACCEPT_SANDBOX"`
}

// GooglePlay holds the settings for Google's receipts.
type GooglePlay struct {
	PackageName string `env:"GOOGLE_PLAY_PACKAGE_NAME"`
	// PublicKey is Base64 DER, as the Play Console shows it.
	PublicKey string `env:"GOOGLE_PLAY_PUBLIC_KEY"`
}
