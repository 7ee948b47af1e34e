package auth

import (
	"errors"
	"fmt"
	"net/netip"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"
)

var (
	siteAddress  = netip.MustParseAddr("192.0.2.1")
	otherAddress = netip.MustParseAddr("192.0.2.2")
)

func failAttempt() error    { return ErrInvalidCredentials }
func succeedAttempt() error { return nil }

func exhaustAttempts(t *testing.T, limiter *attemptLimiter, address netip.Addr, username string) {
	t.Helper()
	for range usernameFailureBurst {
		expectError(t, limiter.runAttempt(t.Context(), address, username, failAttempt), ErrInvalidCredentials)
	}
}

func expectError(t *testing.T, actual, expected error) {
	t.Helper()
	if !errors.Is(actual, expected) {
		t.Fatalf("error = %v, expected %v", actual, expected)
	}
}

// runWithLimiter runs test on a virtual clock.
func runWithLimiter(t *testing.T, test func(t *testing.T, limiter *attemptLimiter)) {
	synctest.Test(t, func(t *testing.T) { test(t, newAttemptLimiter()) })
}

func TestRepeatedFailuresAreRefused(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		exhaustAttempts(t, limiter, siteAddress, "ana")

		expectError(t, limiter.runAttempt(t.Context(), siteAddress, "ana", succeedAttempt), ErrRateLimited)
	})
}

func TestRefusalEndsAfterTheInterval(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		exhaustAttempts(t, limiter, siteAddress, "ana")

		time.Sleep(usernameFailureInterval + time.Second)

		expectError(t, limiter.runAttempt(t.Context(), siteAddress, "ana", succeedAttempt), nil)
	})
}

func TestFailuresFromOneAddressDoNotLockTheUserOutElsewhere(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		exhaustAttempts(t, limiter, otherAddress, "ana")

		expectError(t, limiter.runAttempt(t.Context(), siteAddress, "ana", succeedAttempt), nil)
	})
}

func TestFailuresAtASharedAddressDoNotLockOutOtherUsers(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		for index := range 2 * addressFailureBurst / usernameFailureBurst {
			exhaustAttempts(t, limiter, siteAddress, fmt.Sprint("user", index))
		}

		expectError(t, limiter.runAttempt(t.Context(), siteAddress, "ana", succeedAttempt), nil)
	})
}

func TestFailuresAcrossUsernamesAreDelayed(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		const excessCount = 50
		startedAt := time.Now()

		for index := range addressFailureBurst + excessCount {
			expectError(t, limiter.runAttempt(t.Context(), siteAddress, fmt.Sprint("user", index), failAttempt), ErrInvalidCredentials)
		}

		if elapsed := time.Since(startedAt); elapsed < excessCount*addressFailureInterval {
			t.Errorf("virtual time = %v, expected at least %v", elapsed, excessCount*addressFailureInterval)
		}
	})
}

func TestSuccessfulAttemptsAreNotCounted(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		for range 2 * addressFailureBurst {
			expectError(t, limiter.runAttempt(t.Context(), siteAddress, "ana", succeedAttempt), nil)
		}
	})
}

func TestParallelFailuresDoNotExceedTheBurst(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		var attemptCount atomic.Int32
		var group sync.WaitGroup

		for range 5 * usernameFailureBurst {
			group.Go(func() {
				_ = limiter.runAttempt(t.Context(), siteAddress, "ana", func() error {
					attemptCount.Add(1)
					return ErrInvalidCredentials
				})
			})
		}
		group.Wait()

		if attemptCount.Load() != usernameFailureBurst {
			t.Errorf("attempt count = %d, expected %d", attemptCount.Load(), usernameFailureBurst)
		}
	})
}

func TestAddressesOfOneIPv6NetworkShareALimit(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		exhaustAttempts(t, limiter, netip.MustParseAddr("2001:db8::1"), "ana")

		expectError(t, limiter.runAttempt(t.Context(), netip.MustParseAddr("2001:db8::2"), "ana", succeedAttempt), ErrRateLimited)
	})
}

func TestIdleBucketsAreDropped(t *testing.T) {
	runWithLimiter(t, func(t *testing.T, limiter *attemptLimiter) {
		exhaustAttempts(t, limiter, siteAddress, "ana")

		time.Sleep(time.Hour)
		exhaustAttempts(t, limiter, siteAddress, "ben")

		if bucketCount := len(limiter.usernames.buckets); bucketCount != 1 {
			t.Errorf("bucket count = %d, expected 1", bucketCount)
		}
	})
}
