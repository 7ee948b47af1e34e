package auth

import (
	"context"
	"crypto/sha256"
	"errors"
	"maps"
	"net/netip"
	"sync"
	"time"

	"golang.org/x/time/rate"
)

const (
	usernameFailureBurst    = 10
	usernameFailureInterval = time.Minute
	addressFailureBurst     = 100
	addressFailureInterval  = time.Second
	maxAddressDelay         = 10 * time.Second
	pruneInterval           = time.Minute
	// ipv6ClientPrefixBits is the smallest network that a provider gives one client.
	ipv6ClientPrefixBits = 64
)

// attemptLimiter counts failed sign-ins. Failures for one username from one
// address refuse only that pair, so no client locks a user out elsewhere.
// Failures across usernames only delay their address, so a crew that shares it
// can still sign in.
type attemptLimiter struct {
	usernames *bucketSet
	addresses *bucketSet
}

func newAttemptLimiter() *attemptLimiter {
	return &attemptLimiter{
		usernames: newBucketSet(usernameFailureInterval, usernameFailureBurst),
		addresses: newBucketSet(addressFailureInterval, addressFailureBurst),
	}
}

// runAttempt calls attempt unless the limit is reached, and counts a failure
// when it returns ErrInvalidCredentials.
func (l *attemptLimiter) runAttempt(ctx context.Context, address netip.Addr, username string, attempt func() error) error {
	client := identifyClient(address)
	addressBucket := l.addresses.getBucket(client)
	delayCtx, cancel := context.WithTimeout(ctx, maxAddressDelay)
	defer cancel()
	if addressBucket.Tokens() < 1 && addressBucket.Wait(delayCtx) != nil {
		return ErrRateLimited
	}

	// Attempts for one pair run in sequence, so parallel guesses cannot pass the check together.
	usernameBucket := l.usernames.getBucket(client + " " + username)
	usernameBucket.attemptMutex.Lock()
	defer usernameBucket.attemptMutex.Unlock()
	if usernameBucket.Tokens() < 1 {
		return ErrRateLimited
	}
	err := attempt()
	if errors.Is(err, ErrInvalidCredentials) {
		usernameBucket.Allow()
		addressBucket.Allow()
	}
	return err
}

func identifyClient(address netip.Addr) string {
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return address.String()
}

type bucket struct {
	*rate.Limiter
	attemptMutex sync.Mutex
	lastUsedAt   time.Time
}

// bucketSet holds one token bucket per key, and drops those that have had time to refill.
type bucketSet struct {
	interval time.Duration
	burst    int

	mutex sync.Mutex
	// buckets is keyed by a digest, because clients choose the length of a key.
	buckets  map[[sha256.Size]byte]*bucket
	prunedAt time.Time
}

func newBucketSet(interval time.Duration, burst int) *bucketSet {
	return &bucketSet{interval: interval, burst: burst, buckets: map[[sha256.Size]byte]*bucket{}}
}

func (s *bucketSet) getBucket(key string) *bucket {
	digest := sha256.Sum256([]byte(key))
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := time.Now()
	if now.Sub(s.prunedAt) > pruneInterval {
		refillDuration := s.interval * time.Duration(s.burst)
		maps.DeleteFunc(s.buckets, func(_ [sha256.Size]byte, b *bucket) bool {
			return now.Sub(b.lastUsedAt) > refillDuration
		})
		s.prunedAt = now
	}
	if s.buckets[digest] == nil {
		s.buckets[digest] = &bucket{Limiter: rate.NewLimiter(rate.Every(s.interval), s.burst)}
	}
	s.buckets[digest].lastUsedAt = now
	return s.buckets[digest]
}
