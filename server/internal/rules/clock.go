package rules

import "time"

const (
	// ignoredSkew absorbs network latency and ordinary drift.
	ignoredSkew = time.Minute
	flaggedSkew = 10 * time.Minute
)

var earliestPlausibleTime = time.Date(2020, time.January, 1, 0, 0, 0, 0, time.UTC)

// ComputeSkewSeconds returns server time minus device time. It counts seconds, because the
// difference to a wrong clock can overflow a time.Duration.
func ComputeSkewSeconds(serverTime time.Time, deviceTime *time.Time) int64 {
	if deviceTime == nil {
		return 0
	}
	return (serverTime.UnixMilli() - deviceTime.UnixMilli()) / 1000
}

// IsPlausibleTime reports whether a transaction received at receivedAt can have happened at candidate.
func IsPlausibleTime(candidate, receivedAt time.Time) bool {
	return !candidate.Before(earliestPlausibleTime) && !candidate.After(receivedAt.Add(ignoredSkew))
}

// ComputeEffectiveTime returns the time at which a transaction counts, in UTC and to the
// millisecond, and whether the device's clock is to be flagged.
func ComputeEffectiveTime(capturedAt, receivedAt time.Time, skewSeconds int64) (effectiveAt time.Time, isFlagged bool) {
	isFlagged = exceedsSkew(skewSeconds, flaggedSkew)
	correctedAt := time.Unix(capturedAt.Unix()+skewSeconds, int64(capturedAt.Nanosecond()))
	switch {
	case exceedsSkew(skewSeconds, ignoredSkew) && IsPlausibleTime(correctedAt, receivedAt):
		effectiveAt = correctedAt
	case IsPlausibleTime(capturedAt, receivedAt):
		effectiveAt = capturedAt
	default:
		effectiveAt, isFlagged = receivedAt, true
	}
	return effectiveAt.UTC().Truncate(time.Millisecond), isFlagged
}

// MeasureClockError returns the seconds by which a flagged device's clock was behind: at the
// upload if it was still wrong then, and otherwise at the capture.
func MeasureClockError(capturedAt, effectiveAt time.Time, skewSeconds int64) int64 {
	if exceedsSkew(skewSeconds, flaggedSkew) {
		return skewSeconds
	}
	return ComputeSkewSeconds(effectiveAt, &capturedAt)
}

func exceedsSkew(skewSeconds int64, limit time.Duration) bool {
	return max(skewSeconds, -skewSeconds) > int64(limit/time.Second)
}
