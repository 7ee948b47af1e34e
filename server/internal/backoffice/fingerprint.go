package backoffice

import (
	"crypto/sha256"
	"fmt"
)

const fingerprintInput = "fingerprint"

// addFingerprint stores a hash of the form's initial values in the form. The part "form-actions" submits it.
func (f *form) addFingerprint() {
	f.Values.Set(fingerprintInput, fmt.Sprintf("%.12x", sha256.Sum256([]byte(f.Values.Encode()))))
}

// checkFingerprint records a problem and returns true if f was opened with other values than
// current holds now. It adopts the current fingerprint, so that saving again overwrites knowingly.
func (f *form) checkFingerprint(current *form) (isOutdated bool) {
	fingerprint := current.Values.Get(fingerprintInput)
	if f.Values.Get(fingerprintInput) == fingerprint {
		return false
	}
	f.Values.Set(fingerprintInput, fingerprint)
	f.Problems = append(f.Problems,
		"Someone else changed this while you were editing, so nothing was saved. Cancel to keep their version, or save again to replace it.")
	return true
}
